import { asc } from 'drizzle-orm';
import type { LoanDetail } from '@/shared/contract/loans';
import type { Day } from '@/shared/days';
import { arrearsOf } from '@/shared/loans/delinquency';
import { installmentId } from '@/shared/loans/schedule';
import { judgePromises } from '@/shared/recovery/promises';
import { nestedCollateral } from '../applications/columns';
import { withoutCustomerKeys } from '../customers/columns';
import type { Db } from '../db/database';
import { isAmongIds, prepared } from '../db/prepared';
import { installments, loans } from '../db/schema';
import { found } from '../http/found';
import { nestedPayments } from '../payments/columns';
import { nestedRecovery } from '../recovery/records';
import { nameOf } from '../users/storage';
import { withDpd, withoutLoanKeys } from './columns';

// One statement, so that the balance, the schedule and the history are of one moment.
const findLoans = prepared('loan_details', (db) =>
  db.query.loans.findMany({
    where: isAmongIds(loans.id, 'ids'),
    columns: withoutLoanKeys,
    extras: { assignee_name: nameOf(loans.assignee_id).as('assignee_name') },
    with: {
      customer: { columns: withoutCustomerKeys },
      application: {
        columns: { id: true },
        with: { collateral: nestedCollateral },
      },
      installments: { columns: { loan_id: false }, orderBy: asc(installments.seq) },
      payments: nestedPayments,
      ...nestedRecovery,
    },
  }),
);

/** In no particular order. Unknown ids are left out. */
export async function loadLoanDetails(db: Db, ids: readonly string[], today: Day): Promise<LoanDetail[]> {
  const rows = await findLoans(db).execute({ ids });
  return rows.map(({ application, ...loan }) => ({
    ...withDpd(loan, today),
    promises: judgePromises(loan.promises, loan.payments, today),
    arrears: arrearsOf(loan.installments, today),
    collateral: application?.collateral ?? [],
    installments: loan.installments.map((row) => ({ id: installmentId(loan.id, row.seq), loan_id: loan.id, ...row })),
  }));
}

export async function loadLoan(db: Db, id: string, today: Day): Promise<LoanDetail> {
  return found(await loadLoanDetails(db, [id], today));
}
