import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FirstFew } from '@/components/ui/FirstFew';
import { Divider } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/useTranslation';

type ListName = 'applications' | 'loans' | 'collateral';

interface SectionProps {
  name: ListName | 'pastLoans' | 'recovery';
  count: number;
  children: ReactNode;
}

/** One part of Customer 360, with its count. */
export function Section({ name, count, children }: SectionProps): ReactElement {
  const { t } = useTranslation('customers');
  return (
    <Card title={t(`sections.${name}`)} trailing={<Badge label={String(count)} />} testID={`section-${name}`}>
      {children}
    </Card>
  );
}

interface ListProps<Item> {
  name: ListName | 'pastLoans';
  items: readonly Item[];
  /** A row that links to the record. */
  renderItem: (item: Item) => ReactElement;
}

/** Past loans are left out when there are none. */
export function ListSection<Item extends { id: string }>({
  name,
  items,
  renderItem,
}: ListProps<Item>): ReactElement | null {
  const { t } = useTranslation('customers');
  if (items.length === 0) {
    return name === 'pastLoans' ? null : (
      <Section name={name} count={0}>
        <Text tone="neutral">{t(`none.${name}`)}</Text>
      </Section>
    );
  }
  return (
    <Section name={name} count={items.length}>
      <FirstFew
        items={items}
        renderItem={(item) => (
          <Fragment key={item.id}>
            <Divider />
            {renderItem(item)}
          </Fragment>
        )}
      />
    </Section>
  );
}
