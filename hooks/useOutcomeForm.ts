import { useState } from 'react';
import {
  DETAIL_NAMES,
  detailsTextOf,
  mergeEdits,
  readDetails,
  suggestedDetails,
  type Edits,
} from '@/lib/forms/actionDetails';
import { instantOf, planFulfilledBy, readOutcome, type OutcomeText } from '@/lib/forms/outcomeForm';
import type { LoanDetail } from '@/shared/contract/loans';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import { addDays, type Day } from '@/shared/days';
import { toCents } from '@/shared/money';
import { proposeFollowUp, type ProposedFollowUp } from '@/shared/recovery/followUp';
import { wasOverdueOn } from '@/shared/recovery/recoveryLoan';
import { RESULTS_BY_TYPE, type ActionType, type ContactWarning } from '@/shared/recovery/vocabulary';
import { newId, queueWrite, serverNow, useAccount, useCalendar, useToday } from './data';
import { useFairContact } from './useFairContact';
import { useFormat } from './useFormat';
import { useSubmit, type Submission } from './useSubmit';

const USUAL_PROMISE_DAYS = 3;
const FIELDS = ['outcome', 'executed_at', 'promise.amount', 'promise.due_on', ...DETAIL_NAMES];

/** What an outcome is being recorded for. */
export interface OutcomeTarget {
  loanId: string;
  customerName: string;
  type: ActionType;
  /** The planned action that was chosen for execution. */
  actionId?: string;
  /** The call that was started from the app. */
  call?: { at: Date; number: string; wasDialled: boolean };
}

export interface OutcomeForm {
  loan: LoanDetail;
  text: OutcomeText;
  dirty: boolean;
  change(edit: Edits<OutcomeText>): void;
  /** The planned action that saving executes. Without one, it adds an action that is already executed. */
  plan: RecoveryAction | undefined;
  /** The day on which it happened. */
  day: Day;
  warnings: ContactWarning[];
  /** What is proposed as the next step. Null until there is an outcome, and for a loan that is no longer overdue. */
  proposal: ProposedFollowUp | null;
  submission: Submission;
  save(): Promise<boolean>;
}

/** Null until the loan has loaded. */
export function useOutcomeForm(
  loan: LoanDetail | undefined,
  { type, actionId, call }: OutcomeTarget,
): OutcomeForm | null {
  const [format, today, calendar] = [useFormat(), useToday(), useCalendar()];
  const { user } = useAccount();
  const { standingOf, warningsFor } = useFairContact();
  const submission = useSubmit(FIELDS);
  const [id] = useState(newId);
  const [edits, setEdits] = useState<Edits<OutcomeText>>({});
  if (!loan) return null;

  const plan = actionId
    ? loan.recovery_actions.find((action) => action.id === actionId)
    : planFulfilledBy(type, loan.recovery_actions, user.id, today);
  const text: OutcomeText = {
    outcome: '',

    promisedAmount: toCents(loan.arrears) > 0 ? format.money(loan.arrears) : '',
    promisedOn: addDays(today, USUAL_PROMISE_DAYS),
    followUp: null,
    happened: null,
    ...edits,
    details: { ...detailsTextOf({ ...suggestedDetails(loan), ...plan?.details }, format.language), ...edits.details },
    result: RESULTS_BY_TYPE[type].find((result) => result === edits.result) ?? null,
  };

  const happenedAt = (): Date => (text.happened ? instantOf(text.happened, calendar) : (call?.at ?? serverNow()));
  const at = happenedAt();
  const day = calendar.dayOf(at);
  const standing = standingOf(loan.recovery_actions, at);
  const outcome = {
    type,
    result: text.result,
    promise: text.result === 'promise_to_pay' ? { due_on: text.promisedOn } : null,
    details: readDetails(type, text.details, format.language).details,
  };
  const hasOutcome = text.result !== null || text.outcome.trim() !== '';
  const proposal = hasOutcome && wasOverdueOn(loan, day) ? proposeFollowUp(outcome, standing, today) : null;

  function change(edit: Edits<OutcomeText>): void {
    setEdits((before) => mergeEdits(before, edit));
    submission.reset();
  }

  const queue = async (): Promise<void> => {
    const followUp = proposal && text.followUp !== 'none' ? (text.followUp ?? proposal) : null;
    const execution = readOutcome(text, { type, at: happenedAt(), followUp, language: format.language });
    await (plan
      ? queueWrite('executeRecoveryAction', { id: plan.id, body: { ...execution, version: plan.version } }, loan)
      : queueWrite('addRecoveryAction', { id: loan.id, body: { id, type, execution } }, loan));
  };

  const warnings = warningsFor(type, standing, at);
  const dirty = Object.keys(edits).length > 0;
  return { loan, text, dirty, change, plan, day, warnings, proposal, submission, save: () => submission.run(queue) };
}
