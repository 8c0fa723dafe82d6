import { useState, type ReactElement } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from './Button';

const MORE_AT_A_TIME = 30;

interface Props<Item> {
  items: readonly Item[];
  /** How many show at first. */
  count?: number;
  /** The element must have a key. */
  renderItem: (item: Item) => ReactElement;
}

/** The head of a list inside a card, so that years of records do not slow the screen down. */
export function FirstFew<Item>({ items, count = 5, renderItem }: Props<Item>): ReactElement {
  const { t } = useTranslation();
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
