import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DataList } from '@/components/ui/DataList';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { ListDetail, useListDetail } from '@/components/ui/ListDetail';
import { Pills } from '@/components/ui/Pills';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useList } from '@/hooks/data';
import { DPD_BANDS, type DpdBand, type Loan, type LoanQuery } from '@/shared/contract/loans';
import { LoanRow } from './LoanRow';
import { LoanScreen } from './LoanScreen';

const STATUS_FILTERS = ['active', 'overdue', 'closed', 'written_off'] as const;

export function LoansScreen(): ReactElement {
  const { t } = useTranslation('loans');
  return (
    <ListDetail path="/loans" placeholder={t('choose')} renderDetail={(id) => <LoanScreen id={id} />}>
      <LoanList />
    </ListDetail>
  );
}

function LoanList(): ReactElement {
  const { t } = useTranslation(['loans', 'common']);
  const { open, selectedId } = useListDetail();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<LoanQuery['status']>('active');
  const [band, setBand] = useState<DpdBand>();
  const list = useList('listLoans', { query: { q: query || undefined, status, dpd_band: band } });

  function clearFilters(): void {
    setStatus(undefined);
    setBand(undefined);
  }

  function emptyState(): EmptyStateProps {
    if (!query && !band && (status ?? 'active') === 'active') {
      const action = <Button label={t('toCustomers')} onPress={() => router.navigate('/customers')} />;
      return { icon: 'wallet-outline', title: t('empty'), text: t('emptyText'), action };
    }
    const action = (status || band) && <Button variant="secondary" label={t('clearFilters')} onPress={clearFilters} />;
    return { icon: 'search', title: t('noMatch'), text: t('noMatchText'), action };
  }

  const statuses = STATUS_FILTERS.map((value) => ({ value, label: t(`statuses.${value}`) }));
  const bands = DPD_BANDS.map((value) => ({ value, label: t(`bands.${value}`) }));
  return (
    <Screen title={t('common:tabs.loans')} read={list} scroll={false}>
      <DataList<Loan>
        list={list}
        header={
          <>
            <SearchBox label={t('search')} onSearch={setQuery} />
            <Pills
              scroll
              label={t('statusFilter')}
              options={[...statuses, { value: undefined, label: t('statuses.all') }]}
              value={status}
              onChange={setStatus}
            />
            <Pills
              scroll
              label={t('bandFilter')}
              options={[{ value: undefined, label: t('anyBand') }, ...bands]}
              value={band}
              onChange={setBand}
            />
          </>
        }
        keyOf={(loan) => loan.id}
        renderItem={(loan) => (
          <Card onPress={() => open(loan.id)} selected={loan.id === selectedId}>
            <LoanRow showsCustomer loan={loan} />
          </Card>
        )}
        empty={emptyState()}
      />
    </Screen>
  );
}
