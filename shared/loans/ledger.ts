import type { Installment, Payment } from '../contract/loans';
import type { LoanStatus } from './vocabulary';
import { daysBetween, type Day } from '../days';
import { divideHalfUp, fromCents, sumCents, toCents, type Cents, type Money } from '../money';
import type { ScheduleRow } from './schedule';

export type LedgerEntry = Pick<Payment, 'amount' | 'paid_on' | 'settle' | 'reversed_at'>;

export interface Ledger<Row extends ScheduleRow = ScheduleRow> {
  disbursed_on: Day;
  status: LoanStatus;
  /** Oldest first. */
  installments: readonly Row[];
  /** In order of entry. */
  payments: readonly LedgerEntry[];
}

export type PaidState = Pick<Installment, 'paid_amount' | 'waived_amount' | 'paid_on'>;

export interface LedgerState<Row extends ScheduleRow = ScheduleRow> {
  installments: (Row & PaidState)[];
  outstanding: Money;
  next_due_on: Day | null;
  status: LoanStatus;
  /** All that is left to pay on the schedule, interest included. */
  remaining: Money;
  /** Money that found no installment. Above 0 only in a ledger that the rules would have refused. */
  unapplied: Money;
}

interface Account<Row extends ScheduleRow = ScheduleRow> {
  row: Row;
  interest: Cents;
  principal: Cents;
  paid: Cents;
  waived: Cents;
  paidOn: Day | null;
}

const unpaidOf = (account: Account): Cents => account.interest + account.principal - account.paid - account.waived;

// Within an installment, money goes to interest before principal.
const unpaidPrincipalOf = (account: Account): Cents => Math.min(account.principal, unpaidOf(account));

/** What each installment costs to clear on `day`: its unpaid principal, and the interest earned by then and not paid. */
function settlementShares(accounts: readonly Account[], disbursedOn: Day, day: Day): Cents[] {
  return accounts.map((account, index) => {
    if (day >= account.row.due_date) return unpaidOf(account);
    const periodStart = accounts[index - 1]?.row.due_date ?? disbursedOn;
    const daysRun = daysBetween(periodStart, day);
    const earned =
      daysRun > 0
        ? divideHalfUp(BigInt(account.interest) * BigInt(daysRun), daysBetween(periodStart, account.row.due_date))
        : 0;
    return (
      unpaidPrincipalOf(account) +
      Math.max(0, Math.min(earned - account.paid, unpaidOf(account) - unpaidPrincipalOf(account)))
    );
  });
}

function settle(accounts: readonly Account[], disbursedOn: Day, entry: LedgerEntry): Cents {
  const shares = settlementShares(accounts, disbursedOn, entry.paid_on);
  accounts.forEach((account, index) => {
    if (unpaidOf(account) === 0) return;
    account.paid += shares[index] ?? 0;
    account.waived = unpaidOf(account);
    account.paidOn = entry.paid_on;
  });
  return toCents(entry.amount) - sumCents(shares, (share) => share);
}

function pay(accounts: readonly Account[], entry: LedgerEntry): Cents {
  let left = toCents(entry.amount);
  for (const account of accounts) {
    if (left === 0) break;
    const applied = Math.min(left, unpaidOf(account));
    account.paid += applied;
    left -= applied;
    if (applied > 0 && unpaidOf(account) === 0) account.paidOn = entry.paid_on;
  }
  return left;
}

export function standingPayments<Entry extends LedgerEntry>(payments: readonly Entry[]): Entry[] {
  return payments.filter((payment) => payment.reversed_at === null);
}

function replay<Row extends ScheduleRow>(ledger: Ledger<Row>): { accounts: Account<Row>[]; unapplied: Cents } {
  const accounts = ledger.installments.map((row) => ({
    row,
    interest: toCents(row.interest),
    principal: toCents(row.principal),
    paid: 0,
    waived: 0,
    paidOn: null,
  }));
  // The sort is stable, so payments of one day keep their order of entry.
  const entries = standingPayments(ledger.payments).sort((one, other) => daysBetween(other.paid_on, one.paid_on));
  let unapplied = 0;
  for (const entry of entries) {
    unapplied += entry.settle ? settle(accounts, ledger.disbursed_on, entry) : pay(accounts, entry);
  }
  return { accounts, unapplied };
}

/** The one source of every paid amount, balance and status. What the loan and its installments store is a copy. */
export function replayLedger<Row extends ScheduleRow>(ledger: Ledger<Row>): LedgerState<Row> {
  const { accounts, unapplied } = replay(ledger);
  const nextDue = accounts.find((account) => unpaidOf(account) > 0);
  const openStatus = ledger.status === 'written_off' ? 'written_off' : 'active';
  return {
    // A spread followed by new keys is many times slower than this on Node 20.
    installments: accounts.map(({ row, paid, waived, paidOn }) =>
      Object.assign({}, row, { paid_amount: fromCents(paid), waived_amount: fromCents(waived), paid_on: paidOn }),
    ),
    outstanding: fromCents(sumCents(accounts, unpaidPrincipalOf)),
    next_due_on: nextDue?.row.due_date ?? null,
    status: nextDue || openStatus === 'written_off' ? openStatus : 'closed',
    remaining: fromCents(sumCents(accounts, unpaidOf)),
    unapplied: fromCents(unapplied),
  };
}

/** The cost of settling in full on `day`, and the later interest that it waives. */
export function settlementQuote(ledger: Ledger, day: Day): { cost: Money; waived: Money } {
  const { accounts } = replay(ledger);
  const cost = sumCents(settlementShares(accounts, ledger.disbursed_on, day), (share) => share);
  return { cost: fromCents(cost), waived: fromCents(sumCents(accounts, unpaidOf) - cost) };
}
