import type { Calendar } from '../calendar';
import type { Customer } from '../contract/customerRecord';
import type { LoanDetail } from '../contract/loans';
import type { PlannedStep, WorkItem } from '../contract/recovery';
import type { PromiseToPay, RecoveryAction } from '../contract/recoveryRecords';
import { addDays, type Day } from '../days';
import { dpdOf, isOverdue } from '../loans/delinquency';
import { toCents } from '../money';
import { contactStanding, executedInOrder, type ActionTrace } from './contact';
import { plannedInOrder } from './planning';
import type { WorkReason } from './vocabulary';

/** The part of a loan's detail that the work list reads, with its arrears and promises as of today. */
export type CaseSource = Pick<
  LoanDetail,
  | 'id'
  | 'number'
  | 'customer_id'
  | 'customer_name'
  | 'assignee_id'
  | 'status'
  | 'next_due_on'
  | 'outstanding'
  | 'arrears'
  | 'promises'
> & {
  customer: Pick<Customer, 'phone'>;
  recovery_actions: readonly (ActionTrace & PlannedStep & Pick<RecoveryAction, 'status'>)[];
};

/** A loan boiled down to what recovery officers' lists need. It holds for the whole of one day. */
export interface RecoveryCase {
  item: Omit<WorkItem, 'reason' | 'next_action'>;
  isOverdue: boolean;
  arrearsCents: number;
  oldestDue: Day;
  /** Earliest first. */
  planned: PlannedStep[];
  hasUnansweredBreach: boolean;
  /** Those that were kept, partly kept or broken. */
  judgedPromises: Pick<PromiseToPay, 'made_by' | 'due_on' | 'status'>[];
}

export function caseOf(loan: CaseSource, today: Day, calendar: Calendar): RecoveryCase {
  const last = executedInOrder(loan.recovery_actions).at(-1);
  const promise = loan.promises.at(-1);
  const oldestDue = loan.next_due_on ?? today;
  // Once all that was due by its date has been paid, a broken promise has no bearing on later arrears.
  const isBreached = (promise?.status === 'broken' || promise?.status === 'partly_kept') && oldestDue <= promise.due_on;
  const endOfToday = new Date(calendar.startOf(addDays(today, 1)).getTime() - 1);
  return {
    item: {
      id: loan.id,
      number: loan.number,
      customer_id: loan.customer_id,
      customer_name: loan.customer_name,
      customer_phone: loan.customer.phone,
      assignee_id: loan.assignee_id,
      outstanding: loan.outstanding,
      arrears: loan.arrears,
      dpd: dpdOf(loan.next_due_on, today),
      last_action: last
        ? { type: last.type, result: last.result, outcome: last.outcome, executed_at: last.executed_at }
        : null,
      promise: promise
        ? { amount: promise.amount, due_on: promise.due_on, paid_amount: promise.paid_amount, status: promise.status }
        : null,
      standing: contactStanding(loan.recovery_actions, endOfToday, calendar),
    },
    isOverdue: isOverdue(loan, today),
    arrearsCents: toCents(loan.arrears),
    oldestDue,
    planned: plannedInOrder(loan.recovery_actions).map(({ id, type, planned_on, assignee_id, version }) => ({
      id,
      type,
      planned_on,
      assignee_id,
      version,
    })),
    hasUnansweredBreach: isBreached && (!last || calendar.dayOf(last.executed_at) <= promise.due_on),
    judgedPromises: loan.promises
      .filter(({ status }) => status !== 'open' && status !== 'replaced')
      .map(({ made_by, due_on, status }) => ({ made_by, due_on, status })),
  };
}

/**
 * Why the loan needs this officer today, if it does. The loan's officer answers for all of it, including
 * an action that a colleague missed; the colleague answers only for that action.
 */
export function reasonFor(
  { item, planned, hasUnansweredBreach }: RecoveryCase,
  userId: string,
  today: Day,
): WorkReason | null {
  const isMine = item.assignee_id === userId;
  const openPromise = item.promise?.status === 'open' ? item.promise : null;
  if (isMine && hasUnansweredBreach) return 'promise_broken';
  if (isMine && openPromise?.due_on === today) return 'promise_due';
  if (planned.some((step) => step.planned_on < today && (isMine || step.assignee_id === userId))) {
    return 'action_missed';
  }
  if (planned.some((step) => step.planned_on === today && step.assignee_id === userId)) return 'action_due';
  return isMine && planned.length === 0 && !openPromise ? 'no_next_step' : null;
}

export const ownStep = ({ planned }: RecoveryCase, userId: string): PlannedStep | undefined =>
  planned.find((step) => step.assignee_id === userId);

export function workItemOf(recoveryCase: RecoveryCase, userId: string, today: Day): WorkItem {
  return {
    ...recoveryCase.item,
    reason: reasonFor(recoveryCase, userId, today),
    next_action: ownStep(recoveryCase, userId) ?? recoveryCase.planned[0] ?? null,
  };
}
