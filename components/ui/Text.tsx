import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, tones, typography, type Tone } from '@/constants/theme';
import { HEADLINE_MAX_SCALE } from './textScale';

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
      maxFontSizeMultiplier={variant === 'figure' ? HEADLINE_MAX_SCALE : undefined}
      style={[
        styles.base,
        variants[variant],
        tone && inks[tone],
        tabular && styles.tabular,
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typography);

const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(tones).map(([tone, { ink }]) => [tone, { color: ink }])),
);

const styles = StyleSheet.create({
  base: { color: colors.text, flexShrink: 1, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
});
