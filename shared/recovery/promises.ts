import type { Payment } from '../contract/loans';
import type { PromiseToPay } from '../contract/recoveryRecords';
import type { Day } from '../days';
import { fromCents, toCents } from '../money';
import type { PromiseStatus } from './vocabulary';

/** A promise as stored: its status is never stored, only judged. */
export type MadePromise = Omit<PromiseToPay, 'status' | 'paid_amount'>;

export type LedgerPayment = Pick<Payment, 'id' | 'amount' | 'paid_on' | 'recorded_at' | 'reversed_at'>;

function statusOf(
  promise: MadePromise,
  paidCents: number,
  successor: MadePromise | undefined,
  today: Day,
): PromiseStatus {
  if (paidCents >= toCents(promise.amount)) return 'kept';
  if (successor && successor.made_on <= promise.due_on) return 'replaced';
  if (today <= promise.due_on) return 'open';
  return paidCents > 0 ? 'partly_kept' : 'broken';
}

function mayCount(payment: LedgerPayment, promise: MadePromise, successor: MadePromise | undefined): boolean {
  return (
    payment.paid_on >= promise.made_on &&
    payment.paid_on <= promise.due_on &&
    (!successor || payment.paid_on <= successor.made_on) &&
    !promise.earlier_payment_ids.includes(payment.id)
  );
}

/**
 * Judges one loan's promises from its payments, and returns them oldest first.
 * A payment that could count toward two promises goes to the newer one.
 */
export function judgePromises(
  promises: readonly MadePromise[],
  payments: readonly LedgerPayment[],
  today: Day,
): PromiseToPay[] {
  const newestFirst = [...promises].sort((a, b) => Date.parse(a.made_at) - Date.parse(b.made_at)).reverse();
  const unclaimed = new Set(payments.filter((payment) => payment.reversed_at === null));
  const judged = newestFirst.map((promise, index) => {
    const successor = newestFirst[index - 1];
    let paidCents = 0;
    for (const payment of unclaimed) {
      if (!mayCount(payment, promise, successor)) continue;
      paidCents += toCents(payment.amount);
      unclaimed.delete(payment);
    }
    return { ...promise, paid_amount: fromCents(paidCents), status: statusOf(promise, paidCents, successor, today) };
  });
  return judged.reverse();
}

/** The payments of a promise's first day or later that were on the ledger before it was made. */
export function paymentsRecordedBefore(payments: readonly LedgerPayment[], madeAt: Date, madeOn: Day): string[] {
  return payments
    .filter((payment) => payment.paid_on >= madeOn && Date.parse(payment.recorded_at) <= madeAt.getTime())
    .map((payment) => payment.id);
}
