import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/hooks/useTranslation';

const MORE_AT_A_TIME = 30;

interface Props<Item> {
  items: readonly Item[];
  count: number;
  /** The element must have a key. */
  renderItem: (item: Item) => ReactElement;
}

/** The head of a list inside a card, so that years of records do not slow the screen down. */
export function FirstFew<Item>({ items, count, renderItem }: Props<Item>): ReactElement {
  const { t } = useTranslation('loans');
  const [shown, setShown] = useState(count);
  const left = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {left > 0 && (
        <Button variant="secondary" label={t('showMore', { left })} onPress={() => setShown(shown + MORE_AT_A_TIME)} />
      )}
    </>
  );
}
