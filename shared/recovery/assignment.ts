import type { AssignmentBody } from '../contract/recovery';
import type { RecoveryAction } from '../contract/recoveryRecords';
import { conflict } from '../problem';
import { officerFor, revised, withEvent, type Person, type RecoveryLoan, type WriteContext } from './recoveryLoan';

export interface HandoverContext {
  /** Null when the administrator or an import does it. */
  user: Person | null;
  now: Date;
  newId: () => string;
}

export type AssignedLoan = Pick<RecoveryLoan, 'id' | 'assignee_id' | 'assignee_name' | 'recovery_actions' | 'events'>;

/** Moves an action that is still planned. That is no edit, so an outcome recorded offline still fits it. */
export function handOverPlan(action: RecoveryAction, to: Person, now: Date): RecoveryAction {
  if (action.status !== 'planned' || action.assignee_id === to.id) return action;
  return revised(
    action,
    { assignee_id: to.id, assignee_name: to.full_name, edited_version: action.edited_version },
    now,
  );
}

/**
 * Gives the loan and its planned actions to a recovery officer, and notes that in its history.
 * Given to nobody, the loan is unassigned and its planned actions stay with whoever has them.
 */
export function handOver<Loan extends AssignedLoan>(loan: Loan, to: Person | null, context: HandoverContext): Loan {
  const [to_id, to_name] = [to?.id ?? null, to?.full_name ?? null];
  if (loan.assignee_id === to_id) return loan;
  const recovery_actions = loan.recovery_actions.map((action) => (to ? handOverPlan(action, to, context.now) : action));
  return withEvent(
    { ...loan, assignee_id: to_id, assignee_name: to_name, recovery_actions },
    { kind: 'handover', from_id: loan.assignee_id, from_name: loan.assignee_name, to_id, to_name },
    context,
  );
}

/** A recovery officer takes a loan or hands it over. */
export function assignLoan<Loan extends RecoveryLoan>(loan: Loan, body: AssignmentBody, context: WriteContext): Loan {
  const to = officerFor(body.assignee_id, 'assignee_id', context);
  if (loan.status !== 'active') throw conflict('loan_not_assignable', loan);
  const expected = body.from_assignee_id;
  const hasMoved = expected !== undefined && loan.assignee_id !== expected && loan.assignee_id !== to.id;
  if (hasMoved) throw conflict('loan_assignee_changed', loan);
  return handOver(loan, to, context);
}
