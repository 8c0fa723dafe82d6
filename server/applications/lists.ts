import { and, eq, isNotNull, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Parsed } from '@/shared/contract';
import type { Application, ApplicationFilter, ApplicationStatus } from '@/shared/contract/applications';
import type { User } from '@/shared/contract/auth';
import type { Page, PageQuery } from '@/shared/contract/fields';
import type { Db } from '../db/database';
import { readPage } from '../db/paging';
import { prepared } from '../db/prepared';
import { applications } from '../db/schema';
import type { Scope } from '../http/route';
import { applicationColumns } from './columns';

const source = { table: applications, columns: applicationColumns };

const STATUS_OF_FILTER: Record<ApplicationFilter, ApplicationStatus> = {
  drafts: 'draft',
  returned: 'returned',
  submitted: 'submitted',
  approved: 'approved',
};

/** Written into the statement, since a prepared one can use a partial index only for a constant. */
export const hasStatus = (status: ApplicationStatus): SQL => eq(applications.status, status).inlineParams();

export function listApplications(
  { db, user }: Scope,
  query: Parsed<'listApplications', 'query'>,
): Promise<Page<Application>> {
  const mine = eq(applications.owner_id, user.id);
  const whose = query.customer_id
    ? and(eq(applications.customer_id, query.customer_id), or(mine, isNotNull(applications.submitted_at)))
    : mine;
  const where = and(whose, query.filter && hasStatus(STATUS_OF_FILTER[query.filter]));
  return readPage(db, query, source, [{ where, keys: [applications.updated_at, applications.id], descending: true }]);
}

/** `refusalOf('approve')` as a condition, for the queue and its counter. A test holds the two together. */
export function awaitsApprover(userId: string | Placeholder, limit: string | Placeholder): SQL {
  const { amount, owner_ids, round_approver_ids } = applications;
  return sql`${hasStatus('submitted')} and ${amount} <= ${limit} and ${userId}::uuid <> all(${owner_ids}) and ${userId}::uuid <> all(${round_approver_ids})`;
}

const queueOrder = [applications.submitted_at, applications.id];

export function listApprovalQueue({ db, user }: Scope, query: PageQuery): Promise<Page<Application>> {
  return readPage(db, query, source, [{ where: awaitsApprover(user.id, user.approval_limit), keys: queueOrder }]);
}

const findQueueHead = prepared('queue_head', (db) =>
  db
    .select(applicationColumns)
    .from(applications)
    .where(awaitsApprover(sql.placeholder('id'), sql.placeholder('approval_limit')))
    .orderBy(...queueOrder)
    .limit(sql.placeholder('length')),
);

/** The oldest applications in the user's queue. Empty for anyone but an approver. */
export async function queueHead(db: Db, user: User, length: number): Promise<Application[]> {
  return user.role === 'approver' ? findQueueHead(db).execute({ ...user, length }) : [];
}
