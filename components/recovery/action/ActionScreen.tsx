import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NoticeLetterButton } from '@/components/documents/NoticeLetterButton';
import { ParkedNotice } from '@/components/sync/ParkedNotice';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ReasonSheet } from '@/components/ui/ReasonSheet';
import { Screen } from '@/components/ui/Screen';
import { queueWrite } from '@/hooks/data';
import { useFairContact } from '@/hooks/useFairContact';
import { useMayCall } from '@/hooks/useMayCall';
import type { OutcomeTarget } from '@/hooks/useOutcomeForm';
import { useRecoveryAction } from '@/hooks/useRecoveryAction';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import { CallButton } from '../CallButton';
import { RestructureTable } from '../details/RestructureTable';
import { VisitBrief } from '../details/VisitBrief';
import { openActionEditor } from '../openAction';
import { OutcomeSheet } from '../outcome/OutcomeSheet';
import { Warnings } from '../Warnings';
import { ActionCard } from './ActionCard';
import { ActionPlaceholder } from './ActionPlaceholder';
import { CorrectionSheet } from './CorrectionSheet';
import { LoanHeading } from './LoanHeading';

export function ActionScreen({ id, loanId }: { id: string; loanId: string | undefined }): ReactElement {
  const { t } = useTranslation(['recovery', 'common']);
  const mayAct = useMayCall('editRecoveryAction');
  const { standingOf, warningsFor } = useFairContact();
  const { read, action } = useRecoveryAction(id, loanId);
  const [sheet, setSheet] = useState<OutcomeTarget | 'cancel' | 'correct' | null>(null);
  const loan = read.data;
  if (!loan || !action) return <ActionPlaceholder id={id} read={read} />;

  const { type, status, version } = action;
  const isPlanned = status === 'planned';
  const standing = standingOf(loan.recovery_actions);
  const about = { loanId: loan.id, customerName: loan.customer_name, actionId: id };
  const close = (): void => setSheet(null);

  const footer = isPlanned ? (
    <ButtonRow>
      <Button variant="secondary" label={t('common:edit')} onPress={() => openActionEditor(action)} />
      {type === 'call' && (
        <CallButton
          variant="secondary"
          target={about}
          phone={loan.customer.phone}
          standing={standing}
          onCall={setSheet}
        />
      )}
      <Button icon="checkmark" label={t('action.execute')} onPress={() => setSheet({ ...about, type })} />
    </ButtonRow>
  ) : (
    <Button variant="secondary" icon="create-outline" label={t('action.correct')} onPress={() => setSheet('correct')} />
  );

  return (
    <Screen back title={t('title')} read={read} footer={mayAct && status !== 'cancelled' && footer}>
      <ParkedNotice id={id} />
      {isPlanned && <Warnings warnings={warningsFor(type, standing)} />}
      <ActionCard action={action} promise={loan.promises.find((promise) => promise.action_id === id)} />
      <Card>
        <LoanHeading loan={loan} onPress={() => router.push(`/loans/${loan.id}`)} />
        {type === 'visit' && <VisitBrief loan={loan} />}
        {type === 'restructure' && action.details.term_months ? (
          <RestructureTable loan={loan} details={action.details} />
        ) : null}
      </Card>
      <NoticeLetterButton action={action} loan={loan} />
      {mayAct && isPlanned && <Button variant="danger" label={t('action.cancel')} onPress={() => setSheet('cancel')} />}

      {sheet === 'correct' && <CorrectionSheet loan={loan} action={action} onClose={close} />}
      {sheet === 'cancel' && (
        <ReasonSheet
          title={t('action.cancel')}
          subtitle={joinParts(t(`types.${type}`), loan.customer_name)}
          note={t('action.cancelNote')}
          onConfirm={(reason) => queueWrite('cancelRecoveryAction', { id, body: { reason, version } }, loan)}
          onClose={close}
        />
      )}
      {sheet && typeof sheet === 'object' && <OutcomeSheet target={sheet} onClose={close} />}
    </Screen>
  );
}
