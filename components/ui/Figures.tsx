import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone } from '@/constants/theme';
import { Text } from './Text';

interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
  testID?: string;
}

/** A row of `Figure` tiles. It wraps rather than cut a number. */
export function Figures({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.figures}>{children}</View>;
}

/** With `half`, tiles line up two to a row. */
export function Figure({ label, value, tone, half, testID }: FigureProps & { half?: boolean }): ReactElement {
  return (
    <View style={[styles.cell, half && styles.half]}>
      <View style={styles.figure} accessible testID={testID}>
        <Text variant="caption">{label}</Text>
        <Text variant="value" tone={tone}>
          {value}
        </Text>
      </View>
    </View>
  );
}

/** A label and its value on one line. */
export function Fact({ label, value, tone, testID }: FigureProps): ReactElement {
  return (
    <View style={styles.fact} accessible testID={testID}>
      <Text tone="neutral">{label}</Text>
      <Text variant="strong" tone={tone} selectable>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  // The cells hold the gaps, so that two halves fill a row exactly and line up with the next.
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%', padding: space.xs },
  figure: {
    flexGrow: 1,
    backgroundColor: colors.inset,
    borderRadius: radius.tile,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
  },
  half: { minWidth: '49.9%' },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
