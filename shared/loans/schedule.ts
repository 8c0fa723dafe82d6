import type { Installment } from '../contract/loans';
import { addMonths, type Day } from '../days';
import { divideHalfUp, fromCents, sumCents, toCents, type Cents, type Money } from '../money';

export interface LoanTerms {
  principal: Money;
  rate_pct: number;
  term_months: number;
}

/** An installment as planned, before any payment. */
export type ScheduleRow = Pick<Installment, 'seq' | 'due_date' | 'amount' | 'interest' | 'principal'>;

interface Split {
  interest: Cents;
  principal: Cents;
}

// The monthly rate is rate / RATE_SCALE: 1200, times 10,000 for the rate's four decimals.
const RATE_SCALE = 12_000_000n;

const amountOf = ({ interest, principal }: Split): Cents => interest + principal;

/** Null when the balance runs out before the last month. */
function amortize(
  principal: Cents,
  months: number,
  installment: Cents,
  interestOn: (balance: Cents, monthsPaid: number) => Cents,
): Split[] | null {
  const splits: Split[] = [];
  let balance = principal;
  for (let monthsPaid = 0; monthsPaid < months; monthsPaid++) {
    if (balance <= 0) return null;
    const interest = interestOn(balance, monthsPaid);
    const repaid = monthsPaid === months - 1 ? balance : installment - interest;
    splits.push({ interest, principal: repaid });
    balance -= repaid;
  }
  return splits;
}

/** Each month's interest on the formula's exact balance, which rounding has not touched. */
function exactInterests(principal: Cents, rate: bigint, months: number): Cents[] {
  if (rate === 0n) return [];
  const finalGrowth = (RATE_SCALE + rate) ** BigInt(months);
  let growth = RATE_SCALE ** BigInt(months);
  const divisor = (finalGrowth - growth) * RATE_SCALE;
  return Array.from({ length: months }, () => {
    const interest = divideHalfUp(BigInt(principal) * rate * (finalGrowth - growth), divisor);
    growth = (growth / RATE_SCALE) * (RATE_SCALE + rate);
    return interest;
  });
}

/** P·r / (1 − (1+r)^−n) as an exact fraction, rounded once. */
function formulaInstallment(principal: Cents, rate: bigint, months: number): Cents {
  if (rate === 0n) return divideHalfUp(principal, months);
  const growth = (RATE_SCALE + rate) ** BigInt(months);
  return divideHalfUp(BigInt(principal) * rate * growth, RATE_SCALE * (growth - RATE_SCALE ** BigInt(months)));
}

function splitsOf(terms: LoanTerms): Split[] {
  const principal = toCents(terms.principal);
  const months = terms.term_months;
  const rate = BigInt(Math.round(terms.rate_pct * 10_000));
  const regular = formulaInstallment(principal, rate, months);

  const plain = amortize(principal, months, regular, (balance) => divideHalfUp(BigInt(balance) * rate, RATE_SCALE));
  const last = plain?.at(-1);
  if (plain && last && 2 * amountOf(last) >= regular && 2 * amountOf(last) <= 3 * regular) return plain;

  // At long terms and high rates the rounding compounds and throws the last installment far off.
  const interests = exactInterests(principal, rate, months);
  for (let installment = regular; installment >= 0; installment--) {
    const splits = amortize(principal, months, installment, (_, month) => Math.min(interests[month] ?? 0, installment));
    if (splits) return splits;
  }
  throw new RangeError('A schedule needs a principal above 0');
}

/** Equal monthly installments, the last one absorbing the rounding. The terms must be valid. */
export function buildSchedule(terms: LoanTerms, disbursedOn: Day): ScheduleRow[] {
  return splitsOf(terms).map((split, index) => ({
    seq: index + 1,
    due_date: addMonths(disbursedOn, index + 1),
    amount: fromCents(amountOf(split)),
    interest: fromCents(split.interest),
    principal: fromCents(split.principal),
  }));
}

/** The loan's id with the sequence number in its last digits. Random ids would be most of what a sync sends. */
export function installmentId(loanId: string, seq: number): string {
  return loanId.slice(0, -4) + seq.toString(16).padStart(4, '0');
}

export interface Quote {
  installment: Money;
  last_installment: Money;
  total_interest: Money;
  total_repayable: Money;
}

/** What a loan on these terms costs, to the cent of its schedule. The terms must be valid. */
export function quote(terms: LoanTerms): Quote {
  const splits = splitsOf(terms);
  return {
    installment: fromCents(sumCents(splits.slice(0, 1), amountOf)),
    last_installment: fromCents(sumCents(splits.slice(-1), amountOf)),
    total_interest: fromCents(sumCents(splits, (split) => split.interest)),
    total_repayable: fromCents(sumCents(splits, amountOf)),
  };
}
