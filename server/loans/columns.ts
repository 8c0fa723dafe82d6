import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Loan } from '@/shared/contract/loans';
import type { Day } from '@/shared/days';
import { dpdOf } from '@/shared/loans/delinquency';
import type { Money } from '@/shared/money';
import { loans } from '../db/schema';

const { entry, created_at, number_key, search_name, search_text, ...wireColumns } = getTableColumns(loans);

export const loanColumns = wireColumns;

/** The same choice, as nested queries take it. */
export const withoutLoanKeys = {
  entry: false,
  created_at: false,
  number_key: false,
  search_name: false,
  search_text: false,
} as const;

/** `arrearsOf` for a row of loans, so that a list need not load schedules. A test holds the two together. */
export function arrearsOn(today: Day | Placeholder): SQL<Money> {
  const sum = sql`case when ${loans.next_due_on} < ${today} then (
    select sum(i.amount - i.paid_amount - i.waived_amount) from installments i where i.loan_id = ${loans.id} and i.due_date < ${today}
  ) end`;
  return sql<Money>`coalesce(${sum}, 0.00)::text`;
}

export function withDpd<Row extends Pick<Loan, 'next_due_on'>>(loan: Row, today: Day): Row & Pick<Loan, 'dpd'> {
  return { ...loan, dpd: dpdOf(loan.next_due_on, today) };
}
