import type { Installment, Loan } from '../contract/loans';
import { DPD_BANDS, type DpdBand } from './vocabulary';
import { daysBetween, type Day } from '../days';
import { fromCents, sumCents, toCents, type Cents, type Money } from '../money';

type Dues = Pick<Installment, 'due_date' | 'amount' | 'paid_amount' | 'waived_amount'>;

export function unpaidCents(installment: Omit<Dues, 'due_date'>): Cents {
  return toCents(installment.amount) - toCents(installment.paid_amount) - toCents(installment.waived_amount);
}

/** Days past due, from the due date of the oldest unpaid installment: 0 on that date, 1 the day after. */
export function dpdOf(nextDueOn: Day | null, today: Day): number {
  return nextDueOn === null ? 0 : Math.max(0, daysBetween(nextDueOn, today));
}

/** The unpaid amounts of installments due before today. */
export function arrearsOf(installments: readonly Dues[], today: Day): Money {
  return fromCents(
    sumCents(installments, (installment) => (installment.due_date < today ? unpaidCents(installment) : 0)),
  );
}

export function isOverdue(loan: Pick<Loan, 'status' | 'next_due_on'>, today: Day): boolean {
  return loan.status === 'active' && dpdOf(loan.next_due_on, today) > 0;
}

/** Both ends are included. */
export const DPD_BAND_RANGES: Record<DpdBand, { from: number; to: number }> = {
  '0': { from: 0, to: 0 },
  '1-30': { from: 1, to: 30 },
  '31-60': { from: 31, to: 60 },
  '61-90': { from: 61, to: 90 },
  'over-90': { from: 91, to: Infinity },
};

export function dpdBandOf(dpd: number): DpdBand {
  return DPD_BANDS.find((band) => dpd <= DPD_BAND_RANGES[band].to) ?? 'over-90';
}

/** A customer's totals over their active loans. */
export function exposureOf(loans: readonly Pick<Loan, 'status' | 'outstanding' | 'arrears'>[]): {
  exposure: Money;
  arrears: Money;
} {
  const active = loans.filter((loan) => loan.status === 'active');
  return {
    exposure: fromCents(sumCents(active, (loan) => toCents(loan.outstanding))),
    arrears: fromCents(sumCents(active, (loan) => toCents(loan.arrears))),
  };
}
