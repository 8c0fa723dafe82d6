import { eq } from 'drizzle-orm';
import type { LoanDetail } from '@/shared/contract/loans';
import { conflict } from '@/shared/problem';
import type { AssignedLoan } from '@/shared/recovery/assignment';
import type { Db } from '../db/database';
import { loanEvents, loans, promises, recoveryActions } from '../db/schema';

type Changed = AssignedLoan & Partial<Pick<LoanDetail, 'promises'>>;

function addedTo<Row extends { id: string }>(before: readonly Row[] = [], after: readonly Row[] = []): Row[] {
  const known = new Set(before.map(({ id }) => id));
  return after.filter(({ id }) => !known.has(id));
}

/** The rules see one loan, so an id that a client also used on another loan shows only here. */
function requireAll(rows: readonly unknown[], inserted: readonly unknown[]): void {
  if (inserted.length < rows.length) throw conflict('id_taken');
}

/** Stores the difference that a rule made to a loan, whose row the transaction must have locked. */
export async function saveChanges(db: Db, before: Changed, after: Changed): Promise<void> {
  if (after === before) return;

  const newActions = addedTo(before.recovery_actions, after.recovery_actions);
  if (newActions.length > 0) {
    const insert = db.insert(recoveryActions).values(newActions).onConflictDoNothing();
    requireAll(newActions, await insert.returning({ id: recoveryActions.id }));
  }
  const settled = new Set([...before.recovery_actions, ...newActions]);
  for (const { id, loan_id, ...action } of after.recovery_actions.filter((candidate) => !settled.has(candidate))) {
    await db.update(recoveryActions).set(action).where(eq(recoveryActions.id, id));
  }

  const newPromises = addedTo(before.promises, after.promises);
  if (newPromises.length > 0) {
    const insert = db.insert(promises).values(newPromises).onConflictDoNothing();
    requireAll(newPromises, await insert.returning({ id: promises.id }));
  }

  const newEvents = addedTo(before.events, after.events);
  if (newEvents.length > 0) await db.insert(loanEvents).values(newEvents);

  // Also when the assignee is the same, since the update raises the loan's revision.
  await db.update(loans).set({ assignee_id: after.assignee_id }).where(eq(loans.id, after.id));
}
