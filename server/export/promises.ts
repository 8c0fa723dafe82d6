import { sql } from 'drizzle-orm';
import { addDays, type Day, type Instant } from '@/shared/days';
import { readInBatches } from '../db/cursor';
import type { Db } from '../db/database';
import { loans, payments, promises, recoveryActions, users } from '../db/schema';
import { isAnyOf } from '../db/bulk';
import { byLoan } from '../loans/byLoan';
import { loadPromises } from '../recovery/records';

export const PROMISE_COLUMNS = [
  'loan_number',
  'amount',
  'made_on',
  'due_on',
  'status',
  'paid_amount',
  'made_by',
  'action_id',
  'id',
];

const LOANS_PER_READ = 500;

/** Every promise of each loan on which one was made, or may have changed its status, since then. */
export async function* promiseRows(db: Db, since: { day: Day; instant: Instant }, today: Day): AsyncGenerator<object> {
  const accounts = await db.select({ id: users.id, email: users.email }).from(users);
  const emails = new Map(accounts.map(({ id, email }) => [id, email]));
  const affectedLoans = sql`
    select ${loans.id}, ${loans.number} from ${loans} where ${loans.id} in (
      select ${promises.loan_id} from ${promises} join ${recoveryActions} on ${recoveryActions.id} = ${promises.action_id}
      where ${recoveryActions.received_at} >= ${since.instant} or ${promises.due_on} >= ${addDays(since.day, -1)}
        or exists (
          select from ${payments}
          where ${payments.loan_id} = ${promises.loan_id}
            and ${payments.paid_on} between ${promises.made_on} and ${promises.due_on}
            and greatest(${payments.recorded_at}, ${payments.reversed_at}) >= ${since.instant}))
    order by ${loans.entry}`;

  for await (const batch of readInBatches<{ id: string; number: string }>(db, affectedLoans, LOANS_PER_READ)) {
    const numbers = new Map(batch.map(({ id, number }) => [id, number]));
    const paymentsOf = byLoan(
      await db
        .select()
        .from(payments)
        .where(isAnyOf(payments.loan_id, [...numbers.keys()])),
    );
    const paidLoans = batch.map(({ id }) => ({ id, payments: paymentsOf(id) }));
    for (const promise of await loadPromises(db, paidLoans, today)) {
      yield { ...promise, loan_number: numbers.get(promise.loan_id), made_by: emails.get(promise.made_by) };
    }
  }
}
