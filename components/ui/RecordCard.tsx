import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { useListDetail } from './ListDetail';

/** Of a card around a `ListRow`, with the gap below it. */
export const RECORD_CARD_HEIGHT = 84;

/** A row of a `ListDetail`'s list, which opens its record. */
export function RecordCard({ id, children }: { id: string; children: ReactNode }): ReactElement {
  const { preload, open, selectedId } = useListDetail();
  return (
    <Card onPressIn={() => preload(id)} onPress={() => open(id)} selected={id === selectedId}>
      {children}
    </Card>
  );
}
