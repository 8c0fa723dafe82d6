import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, tones, typography, type Tone } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** Digits of equal width, for columns. */
  tabular?: boolean;
  center?: boolean;
}

export function Text({ variant = 'body', tone, tabular, center, style, ...rest }: Props): ReactElement {
  return (
    <NativeText
      style={[
        styles.base,
        variants[variant],
        tone && { color: tones[tone].ink },
        tabular && styles.tabular,
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  base: { color: colors.text, flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
});
