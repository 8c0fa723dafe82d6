import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '@/constants/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface Bar {
  label: string;
  value: number;
  /** The value in words, as it is printed beside the label. */
  text: string;
  tone?: Tone;
}

/** Horizontal bars, scaled to the largest. Every value is also written out. */
export function BarChart({ bars }: { bars: readonly Bar[] }): ReactElement {
  const largest = Math.max(...bars.map((bar) => bar.value));
  return (
    <Column gap="sm">
      {bars.map(({ label, value, text, tone = 'primary' }) => (
        <Column key={label} gap="xs" accessible>
          <Row spread wrap>
            <Text variant="caption">{label}</Text>
            <Text variant="label" tabular>
              {text}
            </Text>
          </Row>
          <View style={styles.track}>
            {value > 0 && (
              <View style={[styles.bar, { width: `${(100 * value) / largest}%`, backgroundColor: tones[tone].ink }]} />
            )}
          </View>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.inset },
  bar: { height: space.sm, minWidth: space.sm, borderRadius: radius.pill },
});
