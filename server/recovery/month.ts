import { and, eq, gte, isNull, sql } from 'drizzle-orm';
import type { RecoveryMonth } from '@/shared/contract/recoveryRecords';
import type { Money } from '@/shared/money';
import { monthOf, monthStartOf } from '@/shared/recovery/month';
import { CONTACT_TYPES } from '@/shared/recovery/vocabulary';
import { prepared, unseen } from '../db/prepared';
import { loans, payments, promises, recoveryActions } from '../db/schema';
import { isOneOf } from '../db/schema/columns';
import { found } from '../http/found';
import type { Scope } from '../http/route';
import { loadCases, ownLoansAnd, userId } from './cases';

const since = unseen('since', 'date');

const loansOfMonth = ownLoansAnd(
  'month_loans',
  sql`select loan_id from ${promises} where made_by = ${userId} and due_on >= ${since}`,
);

const readTallies = prepared('month_tallies', (db) => {
  const isContactOfMonth = and(
    eq(recoveryActions.executed_by, userId),
    gte(recoveryActions.executed_at, unseen('sinceInstant', 'timestamptz')),
    isOneOf(recoveryActions.type, CONTACT_TYPES),
  );
  return db
    .select({
      contacts_made: sql<number>`(select count(*)::int from ${recoveryActions} where ${isContactOfMonth})`,
      amount_paid: sql<Money>`coalesce(sum(${payments.amount}), 0.00)::text`,
    })
    .from(loans)
    .innerJoin(payments, eq(payments.loan_id, loans.id))
    .where(and(eq(loans.assignee_id, userId), gte(payments.paid_on, since), isNull(payments.reversed_at)));
});

export async function recoveryMonth(scope: Scope): Promise<RecoveryMonth> {
  const { db, user, today, calendar } = scope;
  const viewer = { userId: user.id, today };
  const since = monthStartOf(today);
  const [stamps, tallies] = await Promise.all([
    loansOfMonth(db).execute({ ...viewer, since }),
    readTallies(db).execute({ ...viewer, since, sinceInstant: calendar.startOf(since).toISOString() }),
  ]);
  return monthOf(await loadCases(scope, stamps), found(tallies), viewer);
}
