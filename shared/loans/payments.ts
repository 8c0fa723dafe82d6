import type { Payment, PaymentInput } from '../contract/loans';
import type { Day } from '../days';
import type { MessageCode } from '../messages';
import { fromCents, toCents, type Money } from '../money';
import { conflict, invalid, Problem } from '../problem';
import { unpaidCents } from './delinquency';
import { replayLedger, settlementQuote, standingPayments, type Ledger, type LedgerEntry } from './ledger';

interface PaymentLedger extends Ledger {
  payments: readonly (LedgerEntry & Pick<Payment, 'reference'>)[];
}

/** Receipt references are compared without case. */
export function referenceKey(reference: string): string {
  return reference.toLowerCase();
}

export function paymentDateFault(paidOn: Day, disbursedOn: Day, today: Day): MessageCode | null {
  if (paidOn > today) return 'payment_in_future';
  return paidOn < disbursedOn ? 'payment_before_disbursement' : null;
}

function checkAmount(ledger: Ledger, input: PaymentInput, paidOn: Day): Money | Problem {
  if (input.settle) {
    if (standingPayments(ledger.payments).some((payment) => payment.paid_on > paidOn)) {
      return invalid({ paid_on: 'settlement_before_payment' });
    }
    const { cost } = settlementQuote(ledger, paidOn);
    return input.amount && input.amount !== cost ? invalid({ amount: 'settlement_amount_differs' }, { cost }) : cost;
  }
  if (!input.amount) return invalid({ amount: 'required' });
  const { remaining } = replayLedger(ledger);
  return toCents(input.amount) > toCents(remaining)
    ? invalid({ amount: 'payment_too_large' }, { remaining })
    : input.amount;
}

/** The ledger entry that the input makes, or why it is refused. */
export function checkPayment(ledger: PaymentLedger, input: PaymentInput, today: Day): LedgerEntry | Problem {
  const standing = standingPayments(ledger.payments);
  if (standing.some((payment) => payment.settle)) return conflict('loan_settled');
  if (ledger.status !== 'active') return conflict('loan_not_active');

  const paidOn = input.paid_on ?? today;
  const dateFault = paymentDateFault(paidOn, ledger.disbursed_on, today);
  if (dateFault) return invalid({ paid_on: dateFault });

  const key = referenceKey(input.reference ?? '');
  if (standing.some((payment) => referenceKey(payment.reference) === key))
    return invalid({ reference: 'reference_taken' });

  const amount = checkAmount(ledger, input, paidOn);
  return amount instanceof Problem
    ? amount
    : { amount, paid_on: paidOn, settle: input.settle ?? false, reversed_at: null };
}

/** Why the payment cannot be reversed, or null when it can. */
export function reversalRefusal(ledger: Pick<Ledger, 'payments'>, payment: LedgerEntry): Problem | null {
  if (payment.reversed_at !== null) return conflict('payment_already_reversed');
  const settled = standingPayments(ledger.payments).some((other) => other.settle);
  return settled && !payment.settle ? conflict('loan_settled') : null;
}

export interface Coverage {
  seq: number;
  due_date: Day;
  applied: Money;
  /** Left on the installment afterwards. */
  unpaid: Money;
}

/** Which installments a new entry covers, and by how much. */
export function previewPayment(ledger: Ledger, entry: LedgerEntry): Coverage[] {
  const before = replayLedger(ledger).installments;
  const after = replayLedger({ ...ledger, payments: [...ledger.payments, entry] }).installments;
  return after.flatMap((installment, index) => {
    const applied = toCents(installment.paid_amount) - toCents(before[index]?.paid_amount ?? '0');
    const { seq, due_date } = installment;
    return applied > 0
      ? [{ seq, due_date, applied: fromCents(applied), unpaid: fromCents(unpaidCents(installment)) }]
      : [];
  });
}
