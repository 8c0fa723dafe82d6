import { useIsFocused } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { Read } from '@/hooks/data';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Loading, NotLoaded } from './Loaded';
import { pageStyles, usePullToRefresh } from './page';

interface Props<Item> {
  list: Read<unknown> & { items: readonly Item[]; isLoadingMore?: boolean; loadMore?: () => void };
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  /** A search box and filters. They stay in view, whatever the state of the list. */
  header?: ReactNode;
}

/** Opening a record takes the focus from its list, and drawing every row again would hold the record up. */
const Pausable = memo(
  ({ children }: { paused: boolean; children: ReactNode }) => children,
  (_, next) => next.paused,
);
Pausable.displayName = 'Pausable';

/** A paged list with its loading, empty, error and offline states. Put it in a `<Screen scroll={false}>`. */
export function DataList<Item>({ list, keyOf, renderItem, empty, header }: Props<Item>): ReactElement {
  const { t } = useTranslation('sync');
  // What the device holds may not be all, so finding nothing there proves nothing.
  const whenEmpty: EmptyStateProps = list.partial ? { icon: 'cloud-offline-outline', title: t('noMatchHeld') } : empty;
  const refreshControl = usePullToRefresh(list.refetch);
  const isFocused = useIsFocused();
  return (
    <Pausable paused={!isFocused}>
      {header ? <View style={[pageStyles.content, styles.header]}>{header}</View> : null}
      <FlatList
        data={list.items}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderItem(item)}
        ListEmptyComponent={list.status === 'ready' ? <EmptyState {...whenEmpty} /> : <NotLoaded read={list} />}
        ListFooterComponent={list.isLoadingMore ? <Loading /> : null}
        onEndReached={() => list.loadMore?.()}
        refreshControl={refreshControl}
        initialNumToRender={8}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[pageStyles.content, styles.rows, Boolean(header) && styles.belowHeader]}
      />
    </Pausable>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md, paddingBottom: space.sm, gap: space.sm },
  rows: { gap: 10 },
  belowHeader: { paddingTop: space.xs },
});
