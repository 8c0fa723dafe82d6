import { and, desc, eq, or, sql } from 'drizzle-orm';
import { MAX_WORKING_SET_APPLICATIONS, MAX_WORKING_SET_LOANS, type SyncKind } from '@/shared/contract/sync';
import { addDays } from '@/shared/days';
import { hasStatus, queueHead } from '../applications/lists';
import { isAnyOf } from '../db/bulk';
import { rowsOf, type Db } from '../db/database';
import { applications, customers, loans } from '../db/schema';
import type { Scope } from '../http/route';
import { caseLoans } from '../recovery/cases';

export interface Member {
  kind: SyncKind;
  id: string;
  revision: string;
}

interface Stamp {
  id: string;
  customer_id: string;
  version: number;
}

/** Each read takes one more than fits, which tells whether there were more. */
async function loanStamps({ db, user, today }: Scope): Promise<Stamp[]> {
  if (user.role !== 'recovery') return [];
  // A session can run past midnight, when the loans that are due today become overdue.
  const ids = (await caseLoans(db, user.id, addDays(today, 1))).map(({ id }) => id);
  return db
    .select({ id: loans.id, customer_id: loans.customer_id, version: loans.revision })
    .from(loans)
    .where(isAnyOf(loans.id, ids))
    .orderBy(loans.next_due_on, loans.id)
    .limit(MAX_WORKING_SET_LOANS + 1);
}

async function applicationStamps({ db, user }: Scope): Promise<Stamp[]> {
  const editable = await db
    .select({ id: applications.id, customer_id: applications.customer_id, version: applications.version })
    .from(applications)
    .where(and(eq(applications.owner_id, user.id), or(hasStatus('draft'), hasStatus('returned'))))
    .orderBy(desc(applications.updated_at))
    .limit(MAX_WORKING_SET_APPLICATIONS + 1);
  return [...editable, ...(await queueHead(db, user, MAX_WORKING_SET_APPLICATIONS + 1))];
}

/** Customer 360 has no version of its own, so it takes one from the versions of all that it shows. */
async function customerRevisions(db: Db, ids: string[]): Promise<Map<string, string>> {
  const rows = await rowsOf<{ id: string; revision: string }>(
    db,
    sql`select customers.id, concat_ws('.', customers.version,
          (select count(*) + coalesce(sum(l.revision), 0) from loans l where l.customer_id = customers.id),
          (select coalesce(sum(a.version), 0) from applications a where a.customer_id = customers.id),
          (select count(*) || '-' || count(*) filter (where d.status = 'ready') || '-' || count(*) filter (where d.status = 'failed')
             from documents d where d.customer_id = customers.id)) as revision
        from customers where ${isAnyOf(customers.id, ids)}`,
  );
  return new Map(rows.map(({ id, revision }) => [id, revision]));
}

/**
 * The records that the user needs offline. Each customer comes right after their loan or application,
 * where compression finds what the two have in common.
 */
export async function readMembers(scope: Scope): Promise<{ members: Member[]; isComplete: boolean }> {
  const [allLoans, allApplications] = await Promise.all([loanStamps(scope), applicationStamps(scope)]);
  const work = [
    ...allLoans.slice(0, MAX_WORKING_SET_LOANS).map((stamp) => ({ ...stamp, kind: 'loan' as const })),
    ...allApplications
      .slice(0, MAX_WORKING_SET_APPLICATIONS)
      .map((stamp) => ({ ...stamp, kind: 'application' as const })),
  ];
  const revisions = await customerRevisions(
    scope.db,
    work.map(({ customer_id }) => customer_id),
  );

  const listedCustomers = new Set<string>();
  const members = work.flatMap(({ kind, id, customer_id, version }): Member[] => {
    const customer: Member = { kind: 'customer', id: customer_id, revision: revisions.get(customer_id) ?? '' };
    // An application's detail also has its documents and its customer's exposure.
    const member = { kind, id, revision: kind === 'loan' ? String(version) : `${version}/${customer.revision}` };
    if (listedCustomers.has(customer_id)) return [member];
    listedCustomers.add(customer_id);
    return [member, customer];
  });
  return { members, isComplete: work.length === allLoans.length + allApplications.length };
}
