import { memo, useState, type ReactElement } from 'react';
import { AddActionButton } from '@/components/recovery/AddActionButton';
import { CaseCard } from '@/components/recovery/CaseCard';
import { RecoveryHistory } from '@/components/recovery/RecoveryHistory';
import { ParkedNotice } from '@/components/sync/ParkedNotice';
import { BelowFold } from '@/components/ui/BelowFold';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/hooks/data';
import { useMayCall } from '@/hooks/useMayCall';
import { useTranslation } from '@/hooks/useTranslation';
import type { LoanDetail } from '@/shared/contract/loans';
import { LoanSummary } from './LoanSummary';
import { PaymentActions, type PaymentKind } from './PaymentActions';
import { PaymentsCard } from './PaymentsCard';
import { PaymentSheet } from './PaymentSheet';
import { ScheduleCard } from './ScheduleCard';

export function LoanScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('loans');
  const [mayRecord, mayRecover] = [useMayCall('recordPayment'), useMayCall('addRecoveryAction')];
  const [recording, setRecording] = useState<PaymentKind | null>(null);
  const read = useRead('getLoan', { id });

  function footerOf(loan: LoanDetail): ReactElement | null {
    if (mayRecover) return <AddActionButton loan={loan} />;
    return mayRecord && loan.status === 'active' ? <PaymentActions onChoose={setRecording} /> : null;
  }

  return (
    <Screen back title={read.data?.number ?? t('title')} read={read} footer={read.data && footerOf(read.data)}>
      <Loaded read={read}>
        {(loan) => (
          <>
            <Cards loan={loan} historyFirst={mayRecover} />
            {recording && (
              <PaymentSheet loan={loan} settle={recording === 'settlement'} onClose={() => setRecording(null)} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const Cards = memo(function Cards({ loan, historyFirst }: { loan: LoanDetail; historyFirst: boolean }): ReactElement {
  return (
    <>
      <ParkedNotice id={loan.id} />
      <LoanSummary loan={loan} />
      <CaseCard loan={loan} />
      <BelowFold>
        {historyFirst && <HistoryCard loan={loan} />}
        <PaymentsCard loan={loan} />
        <ScheduleCard loan={loan} />
        {!historyFirst && <HistoryCard loan={loan} />}
      </BelowFold>
    </>
  );
});

function HistoryCard({ loan }: { loan: LoanDetail }): ReactElement {
  const { t } = useTranslation('recovery');
  return (
    <Card title={t('history.title')}>
      <RecoveryHistory source={loan} />
    </Card>
  );
}
