import { useState, type ReactElement } from 'react';
import { WaitingMark } from '@/components/sync/WaitingMark';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/data';
import { useFairContact } from '@/hooks/useFairContact';
import { useFormat } from '@/hooks/useFormat';
import { useMayCall } from '@/hooks/useMayCall';
import type { OutcomeTarget } from '@/hooks/useOutcomeForm';
import { useTranslation } from '@/hooks/useTranslation';
import { likelyType } from '@/lib/forms/outcomeForm';
import type { LoanDetail } from '@/shared/contract/loans';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import { isOverdue } from '@/shared/loans/delinquency';
import { plannedInOrder } from '@/shared/recovery/planning';
import { ActionBadge } from './ActionBadge';
import { Assignee } from './Assignee';
import { CallButton } from './CallButton';
import { TYPE_ICONS } from './looks';
import { openAction } from './openAction';
import { OutcomeSheet } from './outcome/OutcomeSheet';
import { PromiseRow } from './PromiseRow';

/** Where a loan's recovery stands: whose it is, the latest promise and what is planned. */
export function CaseCard({ loan }: { loan: LoanDetail }): ReactElement {
  const { t } = useTranslation('recovery');
  const [today, mayAct] = [useToday(), useMayCall('addRecoveryAction')];
  const { standingOf } = useFairContact();
  const [target, setTarget] = useState<OutcomeTarget | null>(null);
  const overdue = isOverdue(loan, today);
  const planned = plannedInOrder(loan.recovery_actions);
  const promise = loan.promises.at(-1);
  const about = { loanId: loan.id, customerName: loan.customer_name };

  return (
    <>
      {(overdue || planned.length > 0 || promise) && (
        <Card title={t('assignment.title')} testID="recovery-case">
          <Assignee loan={loan} />
          {promise && <PromiseRow promise={promise} />}
          {planned.map((action) => (
            <PlannedRow key={action.id} action={action} />
          ))}
          {mayAct && overdue && (
            <ButtonRow>
              <CallButton
                variant={loan.assignee_id ? 'primary' : 'secondary'}
                target={about}
                phone={loan.customer.phone}
                standing={standingOf(loan.recovery_actions)}
                onCall={setTarget}
              />
              <Button
                variant="secondary"
                icon="create-outline"
                label={t('recordOutcome')}
                onPress={() => setTarget({ ...about, type: likelyType(planned[0], today) })}
              />
            </ButtonRow>
          )}
        </Card>
      )}
      {target && <OutcomeSheet target={target} onClose={() => setTarget(null)} />}
    </>
  );
}

function PlannedRow({ action }: { action: RecoveryAction }): ReactElement {
  const { t } = useTranslation('recovery');
  const format = useFormat();
  return (
    <ListRow
      testID="planned-action"
      leading={<IconTile name={TYPE_ICONS[action.type]} tone="info" />}
      title={t('card.planned', { type: t(`types.${action.type}`), day: format.shortDay(action.planned_on) })}
      subtitle={action.assignee_name}
      trailing={
        <>
          <ActionBadge action={action} />
          <WaitingMark id={action.id} />
        </>
      }
      onPress={() => openAction(action)}
    />
  );
}
