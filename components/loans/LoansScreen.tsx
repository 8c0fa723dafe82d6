import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { DataList } from '@/components/ui/DataList';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { ListDetail } from '@/components/ui/ListDetail';
import { RECORD_CARD_HEIGHT, RecordCard } from '@/components/ui/RecordCard';
import { Pills } from '@/components/ui/Pills';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useList } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';
import type { Loan, LoanQuery } from '@/shared/contract/loans';
import { DPD_BANDS, type DpdBand } from '@/shared/loans/vocabulary';
import { LoanRow } from './LoanRow';
import { LoanScreen } from './LoanScreen';

const STATUS_FILTERS = ['active', 'overdue', 'closed', 'written_off'] as const;

export function LoansScreen(): ReactElement {
  const { t } = useTranslation('loans');
  return (
    <ListDetail kind="loan" placeholder={t('choose')} renderDetail={(id) => <LoanScreen id={id} />}>
      <LoanList />
    </ListDetail>
  );
}

const loanCard = (loan: Loan): ReactElement => (
  <RecordCard id={loan.id}>
    <LoanRow showsCustomer loan={loan} />
  </RecordCard>
);

function LoanList(): ReactElement {
  const { t } = useTranslation(['loans', 'common']);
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
        rowHeight={RECORD_CARD_HEIGHT}
        renderItem={loanCard}
        empty={emptyState()}
      />
    </Screen>
  );
}
