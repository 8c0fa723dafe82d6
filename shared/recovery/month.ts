import type { LoanDetail } from '../contract/loans';
import { OVERDUE_BANDS, type PromiseToPay, type RecoveryMonth } from '../contract/recoveryRecords';
import type { Day } from '../days';
import { dpdBandOf } from '../loans/delinquency';
import { fromCents, sumCents, toCents, type Cents } from '../money';
import type { RecoveryCase } from './cases';
import type { LedgerPayment } from './promises';
import type { Viewer } from './worklist';

export const monthStartOf = (day: Day): Day => `${day.slice(0, 8)}01`;

/** What one loan adds to this month's figures. */
export interface MonthShare {
  paidCents: Cents;
  /** Those that have been kept or failed. */
  promises: Pick<PromiseToPay, 'made_by' | 'status'>[];
}

export function monthShareOf(
  loan: Pick<LoanDetail, 'promises'> & { payments: readonly LedgerPayment[] },
  today: Day,
): MonthShare {
  const isThisMonth = (day: Day): boolean => monthStartOf(day) === monthStartOf(today);
  const payments = loan.payments.filter((payment) => payment.reversed_at === null && isThisMonth(payment.paid_on));
  return {
    paidCents: sumCents(payments, (payment) => toCents(payment.amount)),
    promises: loan.promises
      .filter(({ due_on, status }) => isThisMonth(due_on) && status !== 'open' && status !== 'replaced')
      .map(({ made_by, status }) => ({ made_by, status })),
  };
}

/** An officer's month, from the loans assigned to them and the loans on which they took a promise. */
export function monthOf(
  cases: readonly (RecoveryCase & { month: MonthShare })[],
  contactsMade: number,
  { userId, today }: Viewer,
): RecoveryMonth {
  const mine = cases.filter(({ item }) => item.assignee_id === userId);
  const overdue = mine.filter(({ isOverdue }) => isOverdue);
  const promises = cases.flatMap(({ month }) => month.promises).filter(({ made_by }) => made_by === userId);
  const totalsOf = (group: readonly RecoveryCase[]): { loans: number; arrears: string } => ({
    loans: group.length,
    arrears: fromCents(sumCents(group, ({ arrearsCents }) => arrearsCents)),
  });
  return {
    since: monthStartOf(today),
    ...totalsOf(overdue),
    bands: OVERDUE_BANDS.map((band) => ({
      band,
      ...totalsOf(overdue.filter(({ item }) => dpdBandOf(item.dpd) === band)),
    })),
    contacts_made: contactsMade,
    promises_kept: promises.filter(({ status }) => status === 'kept').length,
    promises_judged: promises.length,
    amount_paid: fromCents(sumCents(mine, ({ month }) => month.paidCents)),
  };
}
