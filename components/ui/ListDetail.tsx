import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback, useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
import { colors, layout } from '@/constants/theme';
import { usePreload } from '@/hooks/data';
import type { SyncKind } from '@/shared/contract/sync';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { PaneContext, type Pane } from './pane';

interface Props {
  /** The list's `Screen`. Its rows call `useListDetail().open`. */
  children: ReactNode;
  /** The record's `Screen`. */
  renderDetail: (id: string) => ReactNode;
  kind: SyncKind;
  /** Shown beside the list until a record is chosen. */
  placeholder: string;
}

/** A list beside its detail on a wide screen. Turning the device narrow keeps the open detail and its state. */
export function ListDetail({ children, renderDetail, kind, placeholder }: Props): ReactElement {
  const split = useWindowDimensions().width >= layout.wide;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const preload = usePreload(kind);
  const detailOnly = !split && selectedId !== null;

  const panes = useMemo(() => {
    const open = (id: string): void =>
      split || selectedId ? setSelectedId(id) : router.push(`/${kind}s/${id}` satisfies Href);
    const shared = { split, selectedId, preload, open, close: () => setSelectedId(null) };
    return { list: { ...shared, side: 'list' }, detail: { ...shared, side: 'detail' } } as const;
  }, [split, selectedId, kind, preload]);

  useFocusEffect(
    useCallback(() => {
      if (!detailOnly || Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedId(null);
        return true;
      });
      return () => listener.remove();
    }, [detailOnly]),
  );

  return (
    <View style={styles.panes}>
      <View style={[split ? styles.list : styles.fill, detailOnly && styles.hidden]}>
        <PaneContext value={panes.list}>{children}</PaneContext>
      </View>
      {(split || detailOnly) && (
        <View key={selectedId} style={styles.fill}>
          <PaneContext value={panes.detail}>
            {selectedId ? (
              renderDetail(selectedId)
            ) : (
              <View style={styles.placeholder}>
                <Header title="" />
                <EmptyState icon="reader-outline" title={placeholder} />
              </View>
            )}
          </PaneContext>
        </View>
      )}
    </View>
  );
}

export function useListDetail(): Pane {
  const pane = useContext(PaneContext);
  if (!pane) throw new Error('useListDetail needs a ListDetail above it');
  return pane;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { width: layout.listPane, borderRightWidth: 1, borderRightColor: colors.line },
  placeholder: { flex: 1, backgroundColor: colors.page },
  hidden: { display: 'none' },
});
