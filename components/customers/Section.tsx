import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const SHOWN_AT_FIRST = 5;

interface Props<Item> {
  name: 'applications' | 'loans' | 'pastLoans' | 'collateral';
  items: readonly Item[];
  /** A row that links to the record. */
  renderItem: (item: Item) => ReactElement;
}

/** One part of Customer 360, with its count. */
export function Section<Item extends { id: string }>({ name, items, renderItem }: Props<Item>): ReactElement {
  const { t } = useTranslation('customers');
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? items : items.slice(0, SHOWN_AT_FIRST);
  return (
    <Card title={t(`sections.${name}`)} trailing={<Badge label={String(items.length)} />} testID={`section-${name}`}>
      {items.length === 0 && name !== 'pastLoans' && <Text tone="neutral">{t(`none.${name}`)}</Text>}
      {shown.map((item) => (
        <Fragment key={item.id}>
          <Divider />
          {renderItem(item)}
        </Fragment>
      ))}
      {shown.length < items.length && (
        <Button variant="plain" label={t('showAll', { total: items.length })} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}
