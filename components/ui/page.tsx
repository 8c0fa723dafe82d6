import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, StyleSheet, type RefreshControlProps } from 'react-native';
import { colors, layout, space } from '@/constants/theme';

export const pageStyles = StyleSheet.create({
  /** A padded column that stays readable on a wide screen. */
  content: { width: '100%', maxWidth: layout.readable, alignSelf: 'center', padding: space.lg, gap: space.md },
});

/** Pull to refresh. Its spinner shows only for a pull, never for a refresh behind the scenes. */
export function usePullToRefresh(refetch?: () => Promise<void>): ReactElement<RefreshControlProps> | undefined {
  const [pulled, setPulled] = useState(false);
  if (!refetch || Platform.OS === 'web') return undefined;

  const refresh = (): void => {
    setPulled(true);
    void refetch().finally(() => setPulled(false));
  };
  return <RefreshControl refreshing={pulled} onRefresh={refresh} tintColor={colors.primary} />;
}
