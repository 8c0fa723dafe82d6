import { and, count, isNull, sql } from 'drizzle-orm';
import type { Worklist, WorklistQuery } from '@/shared/contract/recovery';
import { isDay } from '@/shared/days';
import { invalid } from '@/shared/problem';
import { COUNT_CAP } from '@/shared/recovery/vocabulary';
import { positionOf, worklistOf } from '@/shared/recovery/worklist';
import { prepared, preparedRows, unseen, unseenLimit } from '../db/prepared';
import { loans } from '../db/schema';
import { found } from '../http/found';
import type { Scope } from '../http/route';
import { caseLoans, isOverdueToday, loadCases, stampColumns, type LoanStamp } from './cases';

const isUnassigned = and(isNull(loans.assignee_id), isOverdueToday);
// All of the index's columns, since PostgreSQL does not see that "is null" fixes the first.
const indexOrder = [loans.assignee_id, loans.status, loans.next_due_on, loans.id];

const countUnassigned = prepared('count_unassigned', (db) =>
  db.select({ count: count() }).from(
    db
      .select({ id: loans.id })
      .from(loans)
      .where(isUnassigned)
      .orderBy(...indexOrder)
      .limit(unseenLimit('cap'))
      .as('counted'),
  ),
);

const readUnassigned = preparedRows('unassigned_loans', (db) => {
  const isAfter = sql`(${loans.next_due_on}, ${loans.id}) > (${unseen('rank', 'date')}, ${unseen('id', 'uuid')})`;
  return db
    .select(stampColumns)
    .from(loans)
    .where(and(isUnassigned, isAfter))
    .orderBy(...indexOrder)
    .limit(unseenLimit('limit'));
});

const BEFORE_ALL = { rank: '1900-01-01', id: '00000000-0000-0000-0000-000000000000' };

/** One more than the page, which tells whether another follows. */
function unassignedPage({ db, today }: Scope, { cursor, limit }: WorklistQuery): Promise<LoanStamp[]> {
  const { rank, id } = cursor ? positionOf(cursor) : BEFORE_ALL;
  if (!isDay(rank)) throw invalid({ cursor: 'cursor_invalid' });
  return readUnassigned(db).execute({ today, rank, id, limit: limit + 1 });
}

export async function loadWorklist(scope: Scope, query: WorklistQuery): Promise<Worklist> {
  const { db, user, today } = scope;
  const [unassigned, own, unassignedCount] = await Promise.all([
    query.list === 'unassigned' ? unassignedPage(scope, query) : [],
    caseLoans(db, user.id, today),
    countUnassigned(db).execute({ today, cap: COUNT_CAP }),
  ]);
  // An unassigned loan can be one of the officer's too, through a planned action.
  const stamps = new Map([...own, ...unassigned].map((stamp) => [stamp.id, stamp]));
  const worklist = worklistOf(await loadCases(scope, [...stamps.values()]), query, { userId: user.id, today });
  return { ...worklist, counts: { ...worklist.counts, unassigned: found(unassignedCount).count } };
}
