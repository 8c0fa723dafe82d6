import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '@/constants/theme';

interface Props {
  label: string;
  done: number;
  total: number;
  tone?: Tone;
}

/** A few steps as a segmented bar. */
export function Progress({ label, done, total, tone = 'success' }: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.bar}
    >
      {Array.from({ length: total }, (_, step) => (
        <View key={step} style={[styles.segment, step < done && { backgroundColor: tones[tone].ink }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 7, borderRadius: radius.pill, backgroundColor: colors.lineStrong },
});
