import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A link at the end of a card's title. Its target reaches into the card's padding, so the title stays one line high. */
export function TextLink({ label, accessibilityLabel, onPress }: Props): ReactElement {
  return (
    <Touchable role="link" aria-label={accessibilityLabel ?? label} onPress={onPress} style={styles.link}>
      <Text variant="label">{label}</Text>
      <Icon name="chevron-forward" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: layout.touch,
    marginVertical: -space.md,
    paddingLeft: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
