import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, space, tones } from '@/constants/theme';
import { useRecoveryText } from '@/hooks/useRecoveryText';
import type { ContactWarning } from '@/shared/recovery/vocabulary';

interface Props {
  warnings: readonly ContactWarning[];
  note?: string;
}

/** Reasons to think twice before a contact. It draws nothing when there are none. */
export function Warnings({ warnings, note }: Props): ReactElement | null {
  const text = useRecoveryText();
  if (warnings.length === 0) return null;
  return (
    <View testID="contact-warnings" style={styles.box}>
      <Icon name="warning" tone="warning" size={16} />
      <Column gap="none" grow>
        {warnings.map((warning) => (
          <Text key={warning} variant="label" tone="warning">
            {text.warning(warning)}
          </Text>
        ))}
        {note ? <Text variant="caption">{note}</Text> : null}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    backgroundColor: tones.warning.tint,
  },
});
