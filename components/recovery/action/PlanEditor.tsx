import { useState, type ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { goBack } from '@/components/ui/goBack';
import { Pills } from '@/components/ui/Pills';
import { Screen } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { SubmitError } from '@/components/ui/SubmitError';
import { TextField } from '@/components/ui/TextField';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useAccount, useToday, type Read } from '@/hooks/data';
import { useFairContact } from '@/hooks/useFairContact';
import { usePlanForm } from '@/hooks/usePlanForm';
import { useRecoveryOfficers } from '@/hooks/useRecoveryOfficers';
import { useRecoveryText } from '@/hooks/useRecoveryText';
import { useTranslation } from '@/hooks/useTranslation';
import type { LoanDetail } from '@/shared/contract/loans';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import { MAX_NOTE_LENGTH } from '@/shared/recovery/vocabulary';
import { DayChoice } from '../DayChoice';
import { DetailFields } from '../details/DetailFields';
import { VisitBrief } from '../details/VisitBrief';
import { OutcomeSheet } from '../outcome/OutcomeSheet';
import { Warnings } from '../Warnings';
import { LoanHeading } from './LoanHeading';

interface Props {
  read: Read<LoanDetail>;
  loan: LoanDetail;
  /** Left out for a new one. */
  action?: RecoveryAction;
}

export function PlanEditor({ read, loan, action }: Props): ReactElement {
  const { t } = useTranslation(['recovery', 'common']);
  const { user } = useAccount();
  const today = useToday();
  const { typeOptions } = useRecoveryText();
  const { standingOf, warningsFor } = useFairContact();
  const officers = useRecoveryOfficers();
  const { id, text, dirty, change, submission, save } = usePlanForm(loan, action);
  const [next, setNext] = useState<'leave' | 'execute' | null>(null);
  const release = useLeaveGuard(dirty);

  // The two that are already known can be chosen before the list of colleagues has loaded.
  const assignees = new Map([
    [user.id, t('action.me', { name: user.full_name })],
    ...[...(action ? [{ id: action.assignee_id, full_name: action.assignee_name }] : []), ...officers.items]
      .filter((officer) => officer.id !== user.id)
      .map((officer) => [officer.id, officer.full_name] as const),
  ]);
  const warnings = warningsFor(text.type, standingOf(loan.recovery_actions)).filter(
    (warning) => warning !== 'outside_hours' || text.planned_on <= today,
  );

  async function saveThen(step: 'leave' | 'execute'): Promise<void> {
    if (next || !(await save())) return;
    release();
    setNext(step);
    if (step === 'leave') goBack();
  }

  function closeSheet(): void {
    setNext('leave');
    goBack();
  }

  const footer = (
    <>
      <SubmitError submission={submission} />
      <ButtonRow>
        <Button variant="secondary" label={t('action.execute')} onPress={() => void saveThen('execute')} />
        <Button
          icon="checkmark"
          label={t('common:save')}
          busy={submission.isBusy}
          onPress={() => void saveThen('leave')}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen back title={t(action ? 'action.edit' : 'action.add')} read={read} footer={next !== 'execute' && footer}>
      <Card>
        <LoanHeading loan={loan} />
      </Card>
      <Field label={t('fields.type')}>
        <Pills label={t('fields.type')} options={typeOptions} value={text.type} onChange={(type) => change({ type })} />
      </Field>
      <Warnings warnings={warnings} />
      {text.type === 'visit' && (
        <Card>
          <VisitBrief loan={loan} />
        </Card>
      )}
      <DayChoice
        label={t('fields.planned_on')}
        shortcuts={['today', 'tomorrow', 'inThreeDays']}
        min={today}
        value={text.planned_on}
        error={submission.errorOf('planned_on')}
        onChange={(planned_on) => change({ planned_on })}
      />
      <SelectField
        label={t('fields.assignee')}
        options={[...assignees].map(([value, label]) => ({ value, label }))}
        value={text.assignee_id}
        error={submission.errorOf('assignee_id')}
        onChange={(assignee_id) => change({ assignee_id })}
      />
      <DetailFields
        type={text.type}
        loan={loan}
        text={text.details}
        errorOf={submission.errorOf}
        onChange={(details) => change({ details })}
      />
      <TextField
        multiline
        label={t('fields.notes')}
        maxLength={MAX_NOTE_LENGTH}
        value={text.notes}
        error={submission.errorOf('notes')}
        onChange={(notes) => change({ notes })}
      />
      {next === 'execute' && (
        <OutcomeSheet
          target={{ loanId: loan.id, customerName: loan.customer_name, type: text.type, actionId: id }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
