import { useState, type ReactElement } from 'react';
import { DataList } from '@/components/ui/DataList';
import { IconTile } from '@/components/ui/Icon';
import { ListDetail } from '@/components/ui/ListDetail';
import { RECORD_CARD_HEIGHT, RecordCard } from '@/components/ui/RecordCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useList } from '@/hooks/data';
import { useMayCall } from '@/hooks/useMayCall';
import { useTranslation } from '@/hooks/useTranslation';
import type { Customer } from '@/shared/contract/customerRecord';
import { CustomerScreen } from './CustomerScreen';
import { GradeBadge } from './GradeBadge';
import { NewCustomerButton } from './NewCustomerButton';

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation('customers');
  return (
    <ListDetail kind="customer" placeholder={t('choose')} renderDetail={(id) => <CustomerScreen id={id} />}>
      <CustomerList />
    </ListDetail>
  );
}

const customerCard = ({ id, name, type, number, national_id, risk_grade }: Customer): ReactElement => (
  <RecordCard id={id}>
    <ListRow
      leading={<IconTile name={type === 'business' ? 'business' : 'person'} />}
      title={name}
      subtitle={`${number} · ${national_id}`}
      trailing={<GradeBadge grade={risk_grade} />}
    />
  </RecordCard>
);

function CustomerList(): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const mayCreate = useMayCall('createCustomer');
  const [query, setQuery] = useState('');
  const list = useList('listCustomers', { query: { q: query || undefined } });
  return (
    <Screen title={t('common:tabs.customers')} read={list} scroll={false} footer={mayCreate && <NewCustomerButton />}>
      <DataList<Customer>
        list={list}
        header={<SearchBox label={t('search')} onSearch={setQuery} />}
        rowHeight={RECORD_CARD_HEIGHT}
        renderItem={customerCard}
        empty={
          query
            ? { icon: 'search', title: t('noMatch', { query }), text: t('noMatchText') }
            : { icon: 'people-outline', title: t('empty'), text: t('emptyText') }
        }
      />
    </Screen>
  );
}
