import { asc, sql } from 'drizzle-orm';
import { MAX_LEVELS } from '@/shared/applications/lifeCycle';
import { allowedActions, mayRead } from '@/shared/applications/permissions';
import { tatDaysOf } from '@/shared/applications/turnaround';
import type { ApplicationDetail } from '@/shared/contract/applications';
import { exposureOf } from '@/shared/loans/delinquency';
import type { Money } from '@/shared/money';
import { withoutCustomerKeys } from '../customers/columns';
import { isAmongIds, prepared } from '../db/prepared';
import { applications, approvalSteps } from '../db/schema';
import { documentOf, nestedDocuments } from '../documents/storage';
import { found } from '../http/found';
import type { Scope } from '../http/route';
import { arrearsOn } from '../loans/columns';
import { nameOf } from '../users/storage';
import { nestedCollateral } from './columns';
import { queueHead } from './lists';

const approverLimits = sql<Money[]>`to_json(array(
  select u.approval_limit::text from users u
  where u.role = 'approver' and not u.disabled and u.id <> all(${applications.owner_ids} || ${applications.round_approver_ids})
  order by u.approval_limit desc limit ${sql.raw(String(MAX_LEVELS))}))`;

const findApplications = prepared('application_details', (db) =>
  db.query.applications.findMany({
    where: isAmongIds(applications.id, 'ids'),
    extras: {
      owner_name: nameOf<string>(applications.owner_id).as('owner_name'),
      approver_limits: approverLimits.as('approver_limits'),
    },
    with: {
      collateral: nestedCollateral,
      steps: {
        columns: { version: false },
        extras: { actor_name: nameOf<string>(approvalSteps.actor_id).as('actor_name') },
        orderBy: asc(approvalSteps.version),
      },
      documents: nestedDocuments,
      customer: {
        columns: withoutCustomerKeys,
        with: {
          loans: {
            columns: { id: true, application_id: true, status: true, outstanding: true },
            extras: { arrears: arrearsOn(sql.placeholder('today')).as('arrears') },
          },
        },
      },
    },
  }),
);

/** Unknown ids and other people's drafts are left out. */
export async function loadApplicationDetails(scope: Scope, ids: readonly string[]): Promise<ApplicationDetail[]> {
  const { db, user, now, today } = scope;
  const rows = await findApplications(db).execute({ ids, today });
  const queue = await queueHead(db, user, 2);

  return rows
    .filter((application) => mayRead(application, user))
    .map((row) => {
      const { loans, ...customer } = row.customer;
      const { exposure, arrears } = exposureOf(loans);
      return {
        ...row,
        customer,
        customer_name: customer.name,
        customer_exposure: exposure,
        customer_arrears: arrears,
        documents: row.documents.map(documentOf),
        tat_days: tatDaysOf(row, now),
        loan_id: loans.find((loan) => loan.application_id === row.id)?.id ?? null,
        allowed_actions: allowedActions(row, user),
        next_in_queue_id: queue.find((waiting) => waiting.id !== row.id)?.id ?? null,
      };
    });
}

export async function loadApplication(scope: Scope, id: string): Promise<ApplicationDetail> {
  return found(await loadApplicationDetails(scope, [id]));
}
