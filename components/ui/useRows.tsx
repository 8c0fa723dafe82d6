import { memo, useCallback, type ReactElement } from 'react';
import { useWindowDimensions, type FlatListProps, type ListRenderItem } from 'react-native';

/** What the header and a list's heading or filters take, at least. */
const ABOVE_ROWS = 120;

export interface Rows<Item> {
  /** Must keep its identity, or every row is drawn again with the screen. */
  renderItem: (item: Item) => ReactElement;
  /** The least that a row takes. */
  rowHeight: number;
}

function Row<Item>({ item, render }: { item: Item; render: Rows<Item>['renderItem'] }): ReactElement {
  return render(item);
}

const KeptRow = memo(Row) as typeof Row;

/** Has a `FlatList` open with one screenful, add rows a few at a time, and draw a row again only when it changes. */
export function useRows<Item>({
  renderItem,
  rowHeight,
}: Rows<Item>): Pick<FlatListProps<Item>, 'renderItem' | 'initialNumToRender' | 'maxToRenderPerBatch' | 'windowSize'> {
  const rowsInView = Math.ceil((useWindowDimensions().height - ABOVE_ROWS) / rowHeight);
  return {
    renderItem: useCallback<ListRenderItem<Item>>(
      ({ item }) => <KeptRow item={item} render={renderItem} />,
      [renderItem],
    ),
    initialNumToRender: rowsInView,
    maxToRenderPerBatch: Math.ceil(rowsInView / 2),
    windowSize: 7,
  };
}
