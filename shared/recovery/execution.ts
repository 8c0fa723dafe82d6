import type { ExecutionBody } from '../contract/recovery';
import type { RecoveryAction } from '../contract/recoveryRecords';
import { addDays, type Day } from '../days';
import { resultLabels } from '../messages/recovery';
import { invalid } from '../problem';
import { contactStanding, contactWarnings, isContact } from './contact';
import { detailsFor, plannedAction } from './planning';
import { judgePromises, paymentsRecordedBefore, type MadePromise } from './promises';
import { wasOverdueOn, withAction, type Applied, type RecoveryLoan, type WriteContext } from './recoveryLoan';
import { MAX_BACKDATING_DAYS, MAX_PROMISE_DAYS, RESULTS_BY_TYPE, type ActionResult } from './vocabulary';

/** A phone's corrected clock can still run a little ahead, which is no reason to refuse its work. */
const CLOCK_TOLERANCE_MS = 10 * 60_000;

export function executionTime({ executed_at }: ExecutionBody, { now, calendar }: WriteContext): Date {
  if (!executed_at) return now;
  const at = new Date(executed_at);
  if (at.getTime() > now.getTime() + CLOCK_TOLERANCE_MS) throw invalid({ executed_at: 'executed_in_future' });
  const earliest = calendar.startOf(addDays(calendar.dayOf(now), -MAX_BACKDATING_DAYS));
  if (at < earliest) throw invalid({ executed_at: 'executed_too_long_ago' });
  return at > now ? now : at;
}

function resultOf({ type }: RecoveryAction, { result, promise }: ExecutionBody): ActionResult | null {
  if (!result) return promise && isContact(type) ? 'promise_to_pay' : null;
  if (!RESULTS_BY_TYPE[type].includes(result)) throw invalid({ result: 'result_not_for_type' });
  if (result === 'promise_to_pay' && !promise) throw invalid({ promise: 'promise_required' });
  return result;
}

function outcomeText(typed: string | null | undefined, result: ActionResult | null): string {
  if (typed) return typed;
  if (!result) throw invalid({ outcome: 'outcome_required' });
  return resultLabels.en[result];
}

/** The dates that a promise made on `madeOn` may name. */
export function promiseDateRange(madeOn: Day): { earliest: Day; latest: Day } {
  return { earliest: madeOn, latest: addDays(madeOn, MAX_PROMISE_DAYS) };
}

function withPromise<Loan extends RecoveryLoan>(
  loan: Loan,
  terms: NonNullable<ExecutionBody['promise']>,
  { actionId, at }: { actionId: string; at: Date },
  { user, now, calendar, newId }: WriteContext,
): Loan {
  const madeOn = calendar.dayOf(at);
  const { earliest, latest } = promiseDateRange(madeOn);
  if (terms.due_on < earliest) throw invalid({ 'promise.due_on': 'promise_date_past' });
  if (terms.due_on > latest) throw invalid({ 'promise.due_on': 'promise_date_too_far' });
  if (loan.promises.some(({ id }) => id === terms.id)) throw invalid({ 'promise.id': 'id_taken' });
  const promise: MadePromise = {
    id: terms.id ?? newId(),
    loan_id: loan.id,
    action_id: actionId,
    amount: terms.amount,
    due_on: terms.due_on,
    made_on: madeOn,
    made_at: at.toISOString(),
    made_by: user.id,
    made_by_name: user.full_name,
    earlier_payment_ids: paymentsRecordedBefore(loan.payments, at, madeOn),
  };
  return { ...loan, promises: judgePromises([...loan.promises, promise], loan.payments, calendar.dayOf(now)) };
}

function withFollowUp<Loan extends RecoveryLoan>(
  loan: Loan,
  plan: NonNullable<ExecutionBody['follow_up']>,
  context: WriteContext,
): Loan {
  if (loan.recovery_actions.some(({ id }) => id === plan.id)) throw invalid({ 'follow_up.id': 'id_taken' });
  // After a handover the next step belongs to the loan's new officer, not to whoever recorded the outcome.
  const owner = loan.assignee_id && context.findOfficer(loan.assignee_id)?.id;
  const assigned = { ...plan, assignee_id: plan.assignee_id ?? owner };
  return withAction(loan, plannedAction(loan.id, assigned, context, 'follow_up.assignee_id'));
}

/** Records what happened, with the promise and the follow-up that came of it. */
export function recordExecution<Loan extends RecoveryLoan>(
  loan: Loan,
  planned: RecoveryAction,
  body: ExecutionBody,
  context: WriteContext,
): Applied<Loan> {
  const { user, now, calendar, policy } = context;
  const at = executionTime(body, context);
  const result = resultOf(planned, body);
  const standing = contactStanding(loan.recovery_actions, at, calendar);
  const action: RecoveryAction = {
    ...planned,
    status: 'executed',
    result,
    outcome: outcomeText(body.outcome, result),
    details: detailsFor(planned.type, { ...planned.details, ...body.details }),
    warnings: contactWarnings(planned.type, standing, { at, calendar, policy }),
    executed_at: at.toISOString(),
    executed_by: user.id,
    executed_by_name: user.full_name,
    received_at: now.toISOString(),
  };

  let next = withAction(loan, action);
  if (body.promise) next = withPromise(next, body.promise, { actionId: action.id, at }, context);
  // A cured loan takes no new plan, but that must not cost the officer the outcome.
  if (body.follow_up && wasOverdueOn(loan, calendar.dayOf(at))) next = withFollowUp(next, body.follow_up, context);
  return { loan: next, action };
}
