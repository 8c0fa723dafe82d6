import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, space } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
  top?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: ColumnProps): ReactElement {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = 'sm', wrap, spread, top, style, ...rest }: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
      {...rest}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

// Registered once: the browser build converts an inline style anew on each render.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries({ ...space, none: 0 }).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  divider: { height: 1, backgroundColor: colors.line },
});
