import { randomUUID } from 'node:crypto';
import { handOver, handOverPlan, type AssignedLoan, type HandoverContext } from '@/shared/recovery/assignment';
import type { Person } from '@/shared/recovery/recoveryLoan';
import type { Db } from '../db/database';
import { lockLoan } from '../loans/storage';
import { loadActions } from './records';
import { saveChanges } from './save';

async function reassign(db: Db, loanId: string, change: (loan: AssignedLoan) => AssignedLoan): Promise<void> {
  const { id, assignee_id } = await lockLoan(db, loanId);
  // Names and earlier events are not stored again, so they need not be read.
  const loan = { id, assignee_id, assignee_name: null, recovery_actions: await loadActions(db, [id]), events: [] };
  await saveChanges(db, loan, change(loan));
}

/** Hands a loan over, or unassigns it, inside the caller's transaction. `to` must be a recovery officer. */
export function handOverLoan(
  db: Db,
  loanId: string,
  to: Person | null,
  context: Omit<HandoverContext, 'newId'>,
): Promise<void> {
  return reassign(db, loanId, (loan) => handOver(loan, to, { ...context, newId: randomUUID }));
}

/** For actions that a leaver was to carry out on a loan of someone else's. */
export function handOverPlans(db: Db, loanId: string, from: Person, to: Person, now: Date): Promise<void> {
  return reassign(db, loanId, (loan) => ({
    ...loan,
    recovery_actions: loan.recovery_actions.map((action) =>
      action.assignee_id === from.id ? handOverPlan(action, to, now) : action,
    ),
  }));
}
