import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { ApplicationRow } from '@/components/applications/ApplicationRow';
import { CollateralRow } from '@/components/applications/CollateralRow';
import { DocumentList } from '@/components/documents/DocumentList';
import { LoanRow } from '@/components/loans/LoanRow';
import { RecoveryHistory } from '@/components/recovery/RecoveryHistory';
import { BelowFold } from '@/components/ui/BelowFold';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/hooks/data';
import { useMayCall } from '@/hooks/useMayCall';
import { useTranslation } from '@/hooks/useTranslation';
import type { CustomerDetail } from '@/shared/contract/customers';
import type { Loan } from '@/shared/contract/loans';
import { CustomerActions } from './CustomerActions';
import { CustomerHeader } from './CustomerHeader';
import { ListSection, Section } from './Section';

const openApplication = (id: string): void => router.push(`/applications/${id}`);
const isActive = (loan: Loan): boolean => loan.status === 'active';
const loanRow = (loan: Loan): ReactElement => <LoanRow loan={loan} onPress={() => router.push(`/loans/${loan.id}`)} />;

/** Customer 360. */
export function CustomerScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('customers');
  const read = useRead('getCustomer', { id });
  const mayAct = useMayCall('createApplication');
  return (
    <Screen
      title={read.data?.number ?? t('detailTitle')}
      back
      read={read}
      footer={mayAct && read.data && <CustomerActions customer={read.data} />}
    >
      <Loaded read={read}>{(customer) => <Sections customer={customer} />}</Loaded>
    </Screen>
  );
}

const Sections = memo(function Sections({ customer }: { customer: CustomerDetail }): ReactElement {
  return (
    <>
      <CustomerHeader customer={customer} />
      <ListSection
        name="applications"
        items={customer.applications}
        renderItem={(item) => <ApplicationRow byNumber application={item} onPress={() => openApplication(item.id)} />}
      />
      <ListSection name="loans" items={customer.loans.filter(isActive)} renderItem={loanRow} />
      <BelowFold>
        <ListSection name="pastLoans" items={customer.loans.filter((loan) => !isActive(loan))} renderItem={loanRow} />
        <ListSection
          name="collateral"
          items={customer.collateral}
          renderItem={(item) => <CollateralRow item={item} onPress={() => openApplication(item.application_id)} />}
        />
        <Section name="recovery" count={customer.recovery_actions.length}>
          <RecoveryHistory source={customer} />
        </Section>
        <DocumentList documents={customer.documents} />
      </BelowFold>
    </>
  );
});
