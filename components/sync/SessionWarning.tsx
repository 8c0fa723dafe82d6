import { millisecondsInMinute } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { layout, tones } from '@/constants/theme';
import { useAccount, useClock, useOnline, useSession } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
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

function RenewSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['sync', 'auth']);
  const { signIn } = useSession();
  const { email } = useAccount().user;
  const [password, setPassword] = useState('');
  const [attempt, setAttempt] = useState<{ busy?: boolean; error?: unknown }>({});

  function submit(): void {
    setAttempt({ busy: true });
    signIn(email, password).then(onClose, (error: unknown) => setAttempt({ error }));
  }

  return (
    <Sheet title={t('session.renew')} subtitle={email} busy={attempt.busy} onClose={onClose}>
      <TextField
        label={t('auth:password')}
        value={password}
        onChange={setPassword}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={attempt.error} />
      <Button label={t('auth:signIn')} busy={attempt.busy} onPress={submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: tones.warning.tint },
  link: { minHeight: layout.touch, maxWidth: '35%', justifyContent: 'center' },
});
