import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { Read } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Loading, NotLoaded } from './Loaded';
import { pageStyles, usePullToRefresh } from './page';
import { useRows, type Rows } from './useRows';

interface Props<Item> extends Rows<Item> {
  list: Read<unknown> & { items: readonly Item[]; isLoadingMore?: boolean; loadMore?: () => void };
  empty: EmptyStateProps;
  /** A search box and filters. They stay in view, whatever the state of the list. */
  header?: ReactNode;
}

/** A paged list with its loading, empty, error and offline states. Put it in a `<Screen scroll={false}>`. */
export function DataList<Item extends { id: string }>({ list, empty, header, ...given }: Props<Item>): ReactElement {
  const { t } = useTranslation('sync');
  // What the device holds may not be all, so finding nothing there proves nothing.
  const whenEmpty: EmptyStateProps = list.partial ? { icon: 'cloud-offline-outline', title: t('noMatchHeld') } : empty;
  const refreshControl = usePullToRefresh(list.refetch);
  const rows = useRows(given);
  return (
    <>
      {header ? <View style={[pageStyles.content, styles.header]}>{header}</View> : null}
      <FlatList
        data={list.items}
        {...rows}
        ListEmptyComponent={list.status === 'ready' ? <EmptyState {...whenEmpty} /> : <NotLoaded read={list} />}
        ListFooterComponent={list.isLoadingMore ? <Loading /> : null}
        onEndReached={() => list.loadMore?.()}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[pageStyles.content, styles.rows, Boolean(header) && styles.belowHeader]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md, paddingBottom: space.sm, gap: space.sm },
  rows: { gap: 10 },
  belowHeader: { paddingTop: space.xs },
});
