import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { ApplicationStatus } from '@/shared/applications/vocabulary';
import type { Application } from '@/shared/contract/applications';
import type { Home } from '@/shared/contract/home';
import { NEEDS_YOU_LENGTH } from '@/shared/applications/vocabulary';
import { applicationColumns } from '../applications/columns';
import { awaitsApprover, hasStatus, queueHead } from '../applications/lists';
import { prepared, preparedRows, unseen } from '../db/prepared';
import { applications, customers, installation } from '../db/schema';
import { found } from '../http/found';
import type { Scope } from '../http/route';
import { recoveryMonth } from '../recovery/month';

const userId = unseen('id', 'uuid');
const mine = (status: ApplicationStatus): SQL | undefined => and(eq(applications.owner_id, userId), hasStatus(status));

const countOf = (where: SQL | undefined): SQL<number> =>
  sql<number>`(select count(*)::int from ${applications} where ${where})`;

const readCounters = prepared('home_counters', (db) =>
  db
    .select({
      my_drafts: countOf(mine('draft')),
      my_returned: countOf(mine('returned')),
      my_submitted: countOf(mine('submitted')),
      my_approved: countOf(mine('approved')),
      awaiting_my_approval: countOf(and(sql`${unseen('role', 'text')} = 'approver'`, awaitsApprover())),
      has_customers: sql<boolean>`exists (select from ${customers})`,
    })
    .from(installation),
);

const readOwnWork = preparedRows('home_own_work', (db) => {
  const latest = (status: ApplicationStatus) =>
    db
      .select(applicationColumns)
      .from(applications)
      .where(mine(status))
      .orderBy(desc(applications.updated_at))
      .limit(NEEDS_YOU_LENGTH);
  return unionAll(latest('returned'), latest('approved'), latest('draft')).limit(NEEDS_YOU_LENGTH);
});

export async function loadHome(scope: Scope): Promise<Home> {
  const { db, user } = scope;
  const loadOwnWork = (): Promise<Application[]> => readOwnWork(db).execute({ id: user.id });
  const [counterRows, queue, officersWork, month] = await Promise.all([
    readCounters(db).execute({ ...user }),
    queueHead(db, user, NEEDS_YOU_LENGTH),
    user.role === 'officer' ? loadOwnWork() : null,
    user.role === 'recovery' ? recoveryMonth(scope) : null,
  ]);
  const counters = found(counterRows);
  // Others have applications of their own only after a change of role.
  const hasOwnWork = counters.my_returned + counters.my_approved + counters.my_drafts > 0;
  const ownWork = officersWork ?? (hasOwnWork ? await loadOwnWork() : []);
  return {
    user,
    ...counters,
    my_overdue_loans: month?.loans ?? 0,
    needs_you: [...queue, ...ownWork].slice(0, NEEDS_YOU_LENGTH),
    recovery_month: month,
  };
}
