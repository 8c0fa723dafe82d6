import { and, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { Parsed } from '@/shared/contract';
import type { Application } from '@/shared/contract/applications';
import { STATUS_OF_FILTER, type ApplicationFilter, type ApplicationStatus } from '@/shared/applications/vocabulary';
import type { User } from '@/shared/contract/auth';
import type { Page, PageQuery } from '@/shared/contract/fields';
import type { Db } from '../db/database';
import { pagedList } from '../db/paging';
import { preparedRows, unseenLimit } from '../db/prepared';
import { applications } from '../db/schema';
import type { Scope } from '../http/route';
import { applicationColumns } from './columns';

const source = { table: applications, columns: applicationColumns };

/** Written into the statement, since a prepared one can use a partial index only for a constant. */
export const hasStatus = (status: ApplicationStatus): SQL => eq(applications.status, status).inlineParams();

const readApplications = pagedList(source, (shape: { filter?: ApplicationFilter; isOfCustomer: boolean }) => {
  const mine = eq(applications.owner_id, sql.placeholder('userId'));
  const whose = shape.isOfCustomer
    ? and(eq(applications.customer_id, sql.placeholder('customer_id')), or(mine, isNotNull(applications.submitted_at)))
    : mine;
  const where = and(whose, shape.filter && hasStatus(STATUS_OF_FILTER[shape.filter]));
  return [{ where, keys: [applications.updated_at, applications.id], descending: true }];
});

export function listApplications(
  { db, user }: Scope,
  query: Parsed<'listApplications', 'query'>,
): Promise<Page<Application>> {
  const { filter, customer_id } = query;
  return readApplications(db, query, { filter, isOfCustomer: Boolean(customer_id) }, { userId: user.id, customer_id });
}

/** `refusalOf('approve')` as a condition, with a user's fields as its placeholders. A test holds the two together. */
export function awaitsApprover(): SQL {
  const { amount, owner_ids, round_approver_ids } = applications;
  const [userId, limit] = [sql.placeholder('id'), sql.placeholder('approval_limit')];
  return sql`${hasStatus('submitted')} and ${amount} <= ${limit} and ${userId}::uuid <> all(${owner_ids}) and ${userId}::uuid <> all(${round_approver_ids})`;
}

const queueOrder = [applications.submitted_at, applications.id];

const readQueue = pagedList(source, () => [{ where: awaitsApprover(), keys: queueOrder }]);

export function listApprovalQueue({ db, user }: Scope, query: PageQuery): Promise<Page<Application>> {
  return readQueue(db, query, null, user);
}

const findQueueHead = preparedRows('queue_head', (db) =>
  db
    .select(applicationColumns)
    .from(applications)
    .where(awaitsApprover())
    .orderBy(...queueOrder)
    .limit(unseenLimit('length')),
);

/** The oldest applications in the user's queue. Empty for anyone but an approver. */
export async function queueHead(db: Db, user: User, length: number): Promise<Application[]> {
  return user.role === 'approver' ? findQueueHead(db).execute({ ...user, length }) : [];
}
