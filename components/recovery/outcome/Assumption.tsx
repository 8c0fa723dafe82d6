import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

interface Props {
  icon: IconName;
  text: string;
  /** Says what a tap does. */
  hint: string;
  onChange: () => void;
}

/** One line of what will be saved unless the officer changes it. */
export function Assumption({ icon, text, hint, onChange }: Props): ReactElement {
  const { t } = useTranslation('recovery');
  return (
    <Touchable aria-label={`${text} ${hint}`} onPress={onChange} style={styles.line}>
      <Icon name={icon} tone="neutral" size={16} />
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
      <Text variant="label" style={styles.change}>
        {t('change')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target reaches into the gaps around the line.
  line: { minHeight: layout.touch, marginVertical: -6, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexGrow: 1 },
  change: { flexShrink: 0 },
});
