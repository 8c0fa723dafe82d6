import { asc, getTableColumns, sql } from 'drizzle-orm';
import { applications, collateral } from '../db/schema';

const { owner_ids, round_approver_ids, ...ownColumns } = getTableColumns(applications);

/** An application as lists show it. */
export const applicationColumns = {
  ...ownColumns,
  customer_name: sql<string>`(select c.name from customers c where c.id = ${sql`${applications.customer_id}`})`,
};

/** What lists leave out, as nested queries take it. */
export const withoutParticipants = { owner_ids: false, round_approver_ids: false } as const;

/** An application's collateral in a nested query, in the officer's order. */
export const nestedCollateral = { columns: { position: false } as const, orderBy: asc(collateral.position) };
