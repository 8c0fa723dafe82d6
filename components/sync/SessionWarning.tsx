import { millisecondsInMinute } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, tones } from '@/constants/theme';
import { useClock, useOnline, useSession } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { RenewSheet } from './RenewSheet';
import { Strip } from './Strip';

/** Minutes before the end. A warning that was put off comes back at the next. */
const WARNINGS = [5, 30];

export function SessionWarning(): ReactElement | null {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const isOnline = useOnline();
  const { bottom } = useSafeAreaInsets();
  const expiresAt = useSession().expiresAt ?? Infinity;
  const warning = useClock(
    (now) => WARNINGS.find((minutes) => expiresAt - now <= minutes * millisecondsInMinute) ?? null,
  );
  const [putOff, setPutOff] = useState<string>();
  const [isRenewing, setRenewing] = useState(false);
  const identity = `${expiresAt}/${warning}`;

  if (isRenewing) return <RenewSheet onClose={() => setRenewing(false)} />;
  if (warning === null || putOff === identity) return null;
  const title = t('session.ending', { time: format.time(expiresAt) });
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <Strip icon="time-outline" tone="warning" title={title} note={!isOnline && t('session.endingOffline')}>
        {isOnline && (
          <Touchable onPress={() => setRenewing(true)} style={styles.link}>
            <Text variant="strong">{t('session.renew')}</Text>
          </Touchable>
        )}
        <IconButton plain icon="close" label={t('session.later')} onPress={() => setPutOff(identity)} />
      </Strip>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: tones.warning.tint },
  link: { minHeight: layout.touch, maxWidth: '35%', justifyContent: 'center' },
});
