import { desc, sql } from 'drizzle-orm';
import { pledgesCollateral } from '@/shared/applications/assessment';
import { mayRead } from '@/shared/applications/permissions';
import type { CustomerDetail } from '@/shared/contract/customers';
import { exposureOf } from '@/shared/loans/delinquency';
import { judgePromises } from '@/shared/recovery/promises';
import { nestedCollateral, withoutParticipants } from '../applications/columns';
import { isAmongIds, prepared } from '../db/prepared';
import { applications, customers, loans } from '../db/schema';
import { documentOf, nestedDocuments } from '../documents/storage';
import type { Scope } from '../http/route';
import { arrearsOn, withDpd, withoutLoanKeys } from '../loans/columns';
import { nestedPayments } from '../payments/columns';
import { nestedRecovery } from '../recovery/records';
import { withoutCustomerKeys } from './columns';

const findCustomers = prepared('customer_details', (db) =>
  db.query.customers.findMany({
    where: isAmongIds(customers.id, 'ids'),
    columns: withoutCustomerKeys,
    with: {
      applications: {
        columns: withoutParticipants,
        orderBy: desc(applications.updated_at),
        with: { collateral: nestedCollateral },
      },
      loans: {
        columns: withoutLoanKeys,
        extras: { arrears: arrearsOn(sql.placeholder('today')).as('arrears') },
        orderBy: [desc(loans.disbursed_on), desc(loans.entry)],
        with: { payments: nestedPayments, ...nestedRecovery },
      },
      documents: nestedDocuments,
    },
  }),
);

/** Customer 360, as this user may see it. Unknown ids are left out. */
export async function loadCustomerDetails(
  { db, user, today }: Scope,
  ids: readonly string[],
): Promise<CustomerDetail[]> {
  const rows = await findCustomers(db).execute({ ids, today });
  return rows.map(({ applications: everyApplication, loans: held, ...customer }) => {
    const readable = everyApplication.filter((application) => mayRead(application, user));
    const pledging = readable.filter(pledgesCollateral);
    const { exposure, arrears } = exposureOf(held);
    return {
      ...customer,
      total_exposure: exposure,
      total_arrears: arrears,
      applications: readable.map(({ collateral: _, ...application }) => ({
        ...application,
        customer_name: customer.name,
      })),
      loans: held.map(({ payments, recovery_actions, promises, events, ...loan }) => withDpd(loan, today)),
      collateral: pledging.flatMap((application) => application.collateral),
      payments: held.flatMap((loan) => loan.payments),
      recovery_actions: held.flatMap((loan) => loan.recovery_actions),
      promises: held.flatMap((loan) => judgePromises(loan.promises, loan.payments, today)),
      events: held.flatMap((loan) => loan.events),
      documents: customer.documents.map(documentOf),
    };
  });
}
