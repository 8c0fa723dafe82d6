import type { Calendar } from '../calendar';
import type { LoanDetail } from '../contract/loans';
import type { LoanEvent, RecoveryAction } from '../contract/recoveryRecords';
import type { Day } from '../days';
import { unpaidCents } from '../loans/delinquency';
import { conflict, invalid, notFound } from '../problem';
import type { ContactPolicy } from './contact';

/** The part of a loan's detail that recovery writes read and change. */
export type RecoveryLoan = Pick<
  LoanDetail,
  | 'id'
  | 'status'
  | 'next_due_on'
  | 'assignee_id'
  | 'assignee_name'
  | 'installments'
  | 'payments'
  | 'recovery_actions'
  | 'promises'
  | 'events'
>;

export interface Person {
  id: string;
  full_name: string;
}

export interface WriteContext {
  user: Person;
  now: Date;
  calendar: Calendar;
  policy: ContactPolicy;
  /** Gives the recovery officer with this id, if there is one. */
  findOfficer: (id: string) => Person | undefined;
  /** Makes the ids that the request leaves out. */
  newId: () => string;
}

/** A write's effect: the loan after it, and the action that it was about. Untouched records keep their identity. */
export interface Applied<Loan> {
  loan: Loan;
  action: RecoveryAction;
}

export function officerFor(id: string, field: string, context: WriteContext): Person {
  const officer = id === context.user.id ? context.user : context.findOfficer(id);
  if (!officer) throw invalid({ [field]: 'assignee_not_recovery' });
  return officer;
}

export function actionOf(loan: RecoveryLoan, id: string): RecoveryAction {
  const action = loan.recovery_actions.find((candidate) => candidate.id === id);
  if (!action) throw notFound();
  return action;
}

/** The planned action that is about to be executed or cancelled. A handover since `version` is no conflict. */
export function plannedActionOf(loan: RecoveryLoan, id: string, version: number | undefined): RecoveryAction {
  const action = actionOf(loan, id);
  if (action.status !== 'planned') throw conflict(`action_already_${action.status}`, action);
  if (version !== undefined && (version < action.edited_version || version > action.version)) {
    throw conflict('stale_version', action);
  }
  return action;
}

export function revised(action: RecoveryAction, changes: Partial<RecoveryAction>, now: Date): RecoveryAction {
  const version = action.version + 1;
  return { ...action, version, edited_version: version, updated_at: now.toISOString(), ...changes };
}

export function withAction<Loan extends RecoveryLoan>(loan: Loan, action: RecoveryAction): Loan {
  const actions = loan.recovery_actions;
  const isKnown = actions.some(({ id }) => id === action.id);
  return {
    ...loan,
    recovery_actions: isKnown ? actions.map((old) => (old.id === action.id ? action : old)) : [...actions, action],
  };
}

export function withEvent<Loan extends Pick<RecoveryLoan, 'id' | 'events'>>(
  loan: Loan,
  facts: Partial<LoanEvent> & Pick<LoanEvent, 'kind'>,
  { user, now, newId }: { user: Person | null; now: Date; newId: () => string },
): Loan {
  const event: LoanEvent = {
    id: newId(),
    loan_id: loan.id,
    at: now.toISOString(),
    actor_id: user?.id ?? null,
    actor_name: user?.full_name ?? null,
    action_id: null,
    from_id: null,
    from_name: null,
    to_id: null,
    to_name: null,
    earlier_notes: null,
    earlier_outcome: null,
    reason: null,
    ...facts,
  };
  return { ...loan, events: [...loan.events, event] };
}

/** Whether the ledger shows the loan overdue when `day` began, even if it was cured on that day or since. */
export function wasOverdueOn(loan: RecoveryLoan, day: Day): boolean {
  return (
    loan.status !== 'written_off' &&
    loan.installments.some((row) => row.due_date < day && (unpaidCents(row) > 0 || (row.paid_on ?? '') >= day))
  );
}
