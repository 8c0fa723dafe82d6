import { asc, desc, sql } from 'drizzle-orm';
import { mayRead } from '@/shared/applications/permissions';
import type { CustomerDetail } from '@/shared/contract/customers';
import { exposureOf } from '@/shared/loans/delinquency';
import { withoutParticipants } from '../applications/columns';
import { isAmongIds, prepared } from '../db/prepared';
import { applications, collateral, customers, loans } from '../db/schema';
import { listDocuments } from '../documents/storage';
import type { Scope } from '../http/route';
import { arrearsOn, withDpd, withoutLoanKeys } from '../loans/columns';
import { nestedPayments } from '../payments/columns';
import { loadRecoveryRecords } from '../recovery/records';
import { withoutCustomerKeys } from './columns';

const findCustomers = prepared('customer_details', (db) =>
  db.query.customers.findMany({
    where: isAmongIds(customers.id, 'ids'),
    columns: withoutCustomerKeys,
    with: {
      applications: {
        columns: withoutParticipants,
        orderBy: desc(applications.updated_at),
        with: { collateral: { columns: { position: false }, orderBy: asc(collateral.position) } },
      },
      loans: {
        columns: withoutLoanKeys,
        extras: { arrears: arrearsOn(sql.placeholder('today')).as('arrears') },
        orderBy: [desc(loans.disbursed_on), desc(loans.entry)],
        with: { payments: nestedPayments },
      },
    },
  }),
);

/** Customer 360, as this user may see it. Unknown ids are left out. */
export async function loadCustomerDetails(
  { db, user, today }: Scope,
  ids: readonly string[],
): Promise<CustomerDetail[]> {
  const rows = await findCustomers(db).execute({ ids, today });
  const recoveryOf = await loadRecoveryRecords(
    db,
    rows.flatMap((row) => row.loans),
    today,
  );

  const details: CustomerDetail[] = [];
  for (const { applications: everyApplication, loans: held, ...customer } of rows) {
    const readable = everyApplication.filter((application) => mayRead(application, user));
    const pledging = readable.filter(({ status }) => status !== 'rejected' && status !== 'withdrawn');
    const recovery = held.map((loan) => recoveryOf(loan.id));
    const { exposure, arrears } = exposureOf(held);
    details.push({
      ...customer,
      total_exposure: exposure,
      total_arrears: arrears,
      applications: readable.map(({ collateral: _, ...application }) => ({
        ...application,
        customer_name: customer.name,
      })),
      loans: held.map(({ payments: _, ...loan }) => withDpd(loan, today)),
      collateral: pledging.flatMap((application) => application.collateral),
      payments: held.flatMap((loan) => loan.payments),
      recovery_actions: recovery.flatMap((records) => records.recovery_actions),
      promises: recovery.flatMap((records) => records.promises),
      events: recovery.flatMap((records) => records.events),
      documents: await listDocuments(db, { customer_id: customer.id }),
    });
  }
  return details;
}
