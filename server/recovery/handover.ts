import { randomUUID } from 'node:crypto';
import { handOver, type HandoverContext } from '@/shared/recovery/assignment';
import type { Person } from '@/shared/recovery/recoveryLoan';
import type { Db } from '../db/database';
import { lockLoan } from '../loans/storage';
import { loadActions } from './records';
import { saveChanges } from './save';

/** Hands a loan over, or unassigns it, inside the caller's transaction. `to` must be a recovery officer. */
export async function handOverLoan(
  db: Db,
  loanId: string,
  to: Person | null,
  context: Omit<HandoverContext, 'newId'>,
): Promise<void> {
  const { id, assignee_id } = await lockLoan(db, loanId);
  // Names and earlier events are not stored again, so they need not be read.
  const loan = { id, assignee_id, assignee_name: null, recovery_actions: await loadActions(db, [id]), events: [] };
  await saveChanges(db, loan, handOver(loan, to, { ...context, newId: randomUUID }));
}
