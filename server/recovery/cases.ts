import { and, eq, exists, gte, isNull, lt, ne, sql, type SQL } from 'drizzle-orm';
import type { Day } from '@/shared/days';
import { caseOf, type RecoveryCase } from '@/shared/recovery/cases';
import type { Db } from '../db/database';
import { preparedRows, unseen, type RowsQuery } from '../db/prepared';
import { customers, loans, payments, promises, recoveryActions } from '../db/schema';
import type { Scope } from '../http/route';
import { byLoan } from '../loans/byLoan';
import { arrearsOn, loanColumns } from '../loans/columns';
import { isAmongLoans, loadPromises } from './records';

export interface LoanStamp {
  id: string;
  revision: number;
}

export const stampColumns = { id: loans.id, revision: loans.revision };
export const userId = unseen('userId', 'uuid');
export const isOverdueToday: SQL | undefined = and(
  sql`${loans.status} = 'active'`,
  lt(loans.next_due_on, unseen('today', 'date')),
);

/** The stamps of an officer's overdue loans, and of the loans among `otherIds` that meet `condition`. */
export function ownLoansAnd(name: string, otherIds: SQL, condition?: SQL): (db: Db) => RowsQuery<LoanStamp> {
  // Nearly all of the others are the officer's own too, and need not be looked up again.
  const isOther = sql`${loans.id} = any(array(${otherIds} except select id from own))`;
  const stamps = sql`(
    with own as (select id, revision from ${loans} where ${and(eq(loans.assignee_id, userId), isOverdueToday)})
    select * from own union all select id, revision from ${loans} where ${and(isOther, condition)}) stamps`;
  return preparedRows(name, (db) => db.select({ id: sql<string>`id`, revision: sql<number>`revision` }).from(stamps));
}

const loansOfOfficer = ownLoansAnd(
  'case_loans',
  sql`select loan_id from ${recoveryActions} where assignee_id = ${userId} and status = 'planned'`,
  isOverdueToday,
);

/** The overdue loans that an officer works on: their own, and those with a planned action of theirs. */
export function caseLoans(db: Db, officerId: string, today: Day): Promise<LoanStamp[]> {
  return loansOfOfficer(db).execute({ userId: officerId, today });
}

const readLoans = preparedRows('case_sources', (db) =>
  db
    .select({ ...loanColumns, arrears: arrearsOn(sql.placeholder('today')), phone: customers.phone })
    .from(loans)
    .innerJoin(customers, eq(customers.id, loans.customer_id))
    .where(isAmongLoans(loans.id)),
);

const readActions = preparedRows('case_actions', (db) => {
  const { id, loan_id, type, status, planned_on, assignee_id, version, result, outcome, executed_at } = recoveryActions;
  return db
    .select({ id, loan_id, type, status, planned_on, assignee_id, version, result, outcome, executed_at })
    .from(recoveryActions)
    .where(and(isAmongLoans(loan_id), ne(status, 'cancelled')))
    .orderBy(recoveryActions.entry);
});

const readPaymentsSincePromises = preparedRows('case_payments', (db) => {
  const { id, loan_id, amount, paid_on, recorded_at, reversed_at } = payments;
  const earlierPromise = db
    .select({ id: promises.id })
    .from(promises)
    .where(and(eq(promises.loan_id, loan_id), gte(paid_on, promises.made_on)));
  return db
    .select({ id, loan_id, amount, paid_on, recorded_at, reversed_at })
    .from(payments)
    .where(and(isAmongLoans(loan_id), isNull(reversed_at), exists(earlierPromise)));
});

interface KeptCase {
  revision: number;
  day: Day;
  recoveryCase: RecoveryCase;
}

async function readCases({ db, today, calendar }: Scope, loanIds: readonly string[]): Promise<KeptCase[]> {
  // The revision is read first. A write that lands between these queries then only costs another read.
  const rows = await readLoans(db).execute({ loanIds, today });
  const paymentsOf = byLoan(await readPaymentsSincePromises(db).execute({ loanIds }));
  const paidLoans = rows.map(({ id }) => ({ id, payments: paymentsOf(id) }));
  const promisesOf = byLoan(await loadPromises(db, paidLoans, today));
  const actionsOf = byLoan(await readActions(db).execute({ loanIds }));
  return rows.map(({ phone, ...loan }) => ({
    revision: loan.revision,
    day: today,
    recoveryCase: caseOf(
      { ...loan, customer: { phone }, recovery_actions: actionsOf(loan.id), promises: promisesOf(loan.id) },
      today,
      calendar,
    ),
  }));
}

const MAX_KEPT_CASES = 20_000;
const keptByDatabase = new WeakMap<Db, Map<string, KeptCase>>();

/**
 * The cases of these loans. A case is worked out once per day and revision of its loan, and then kept in memory.
 * Every request reads the revisions afresh, so servers that share a database never answer from a stale one.
 */
export async function loadCases(scope: Scope, stamps: readonly LoanStamp[]): Promise<RecoveryCase[]> {
  const kept = keptByDatabase.get(scope.db) ?? new Map<string, KeptCase>();
  keptByDatabase.set(scope.db, kept);

  const cases: RecoveryCase[] = [];
  const changedIds: string[] = [];
  for (const { id, revision } of stamps) {
    const known = kept.get(id);
    if (known?.revision === revision && known.day === scope.today) cases.push(known.recoveryCase);
    else changedIds.push(id);
  }
  if (changedIds.length === 0) return cases;

  for (const fresh of await readCases(scope, changedIds)) {
    const { id } = fresh.recoveryCase.item;
    kept.delete(id);
    kept.set(id, fresh);
    cases.push(fresh.recoveryCase);
  }
  for (const oldest of kept.keys()) {
    if (kept.size <= MAX_KEPT_CASES) break;
    kept.delete(oldest);
  }
  return cases;
}
