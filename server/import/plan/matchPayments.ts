import type { Payment } from '@/shared/contract/loans';
import { referenceKey } from '@/shared/loans/payments';
import type { Fault } from '../faults';
import { describePlace, type Row } from '../records';

export type StoredPayment = Pick<
  Payment,
  'id' | 'reference' | 'paid_on' | 'amount' | 'settle' | 'recorded_by' | 'reversed_at'
> & {
  /** The main system's reference for it, where the administrator has said that the two are one payment. */
  alias: string | null;
};

/** The administrator's word on look-alike payments: each entry is `LOAN:REFERENCE`, or `all`. */
export interface PaymentAnswers {
  samePayment: string[];
  separatePayment: string[];
}

export interface PaymentMatches {
  added: Row<'payments'>[];
  aliases: { payment_id: string; reference: string }[];
  faults: Fault[];
  warnings: Fault[];
}

function answerFor(name: string, { samePayment, separatePayment }: PaymentAnswers): 'same' | 'separate' | undefined {
  for (const entry of [name, 'all']) {
    const [same, separate] = [samePayment.includes(entry), separatePayment.includes(entry)];
    if (same !== separate) return same ? 'same' : 'separate';
  }
  return undefined;
}

const keysOf = ({ reference, alias }: StoredPayment): string[] =>
  (alias === null ? [reference] : [reference, alias]).map(referenceKey);

/** Sorts one loan's rows into payments already on its ledger and new ones. */
export function matchPayments(
  loanNumber: string,
  rows: Row<'payments'>[],
  stored: StoredPayment[],
  answers: PaymentAnswers,
): PaymentMatches {
  const matches: PaymentMatches = { added: [], aliases: [], faults: [], warnings: [] };
  const firstRows = new Map<string, Row<'payments'>>();
  for (const row of rows.toReversed()) firstRows.set(referenceKey(row.fields.reference), row);
  const storedByKey = new Map<string, StoredPayment[]>();
  for (const payment of stored) {
    for (const key of keysOf(payment)) storedByKey.set(key, [...(storedByKey.get(key) ?? []), payment]);
  }
  const recordedInApp = stored.filter((payment) => payment.recorded_by !== null);
  const unmatched = new Set(
    recordedInApp.filter((payment) => payment.alias === null && !firstRows.has(referenceKey(payment.reference))),
  );

  function matchKnown({ place, fields }: Row<'payments'>, known: StoredPayment[]): void {
    const echoed = known.findLast((payment) => payment.amount === fields.amount);
    if (!echoed) {
      const cause = `Payment ${fields.reference} is already recorded with the amount ${known.at(-1)?.amount}, not ${fields.amount}. Correct the file, or reverse the payment in the app and record it again.`;
      matches.faults.push({ ...place, column: 'amount', cause });
    } else if (echoed.paid_on !== fields.paid_on && echoed.recorded_by === null && echoed.reversed_at === null) {
      const cause = `Payment ${fields.reference} keeps its date, ${echoed.paid_on}. To change it, reverse the payment in the app and record it again.`;
      matches.warnings.push({ ...place, column: 'paid_on', cause });
    }
  }

  function matchNew(row: Row<'payments'>): void {
    const { reference, paid_on, amount } = row.fields;
    const twins = recordedInApp.filter((payment) => payment.paid_on === paid_on && payment.amount === amount);
    const name = `${loanNumber}:${reference}`;
    const answer = twins.length === 0 ? 'separate' : answerFor(name, answers);
    if (answer === 'separate') return void matches.added.push(row);

    const free = twins.filter((payment) => unmatched.has(payment));
    const twin = free.find((payment) => payment.reversed_at === null) ?? free[0];
    if (answer === 'same' && twin) {
      unmatched.delete(twin);
      return void matches.aliases.push({ payment_id: twin.id, reference });
    }
    const advice = twin
      ? `If it is the same payment, add --same-payment "${name}". If it is another, add`
      : 'That one already has its counterpart in the main system. If this is another payment, add';
    const cause = `${reference} has the loan, date and amount of ${(twin ?? twins[0])?.reference}, which was recorded in the app. ${advice} --separate-payment "${name}".`;
    matches.faults.push({ ...row.place, column: 'reference', cause });
  }

  for (const row of rows) {
    const key = referenceKey(row.fields.reference);
    const first = firstRows.get(key) ?? row;
    const known = storedByKey.get(key);
    if (first !== row) {
      const cause = `Loan ${loanNumber} has this reference in ${describePlace(first.place)} too.`;
      matches.faults.push({ ...row.place, column: 'reference', cause });
    } else if (known) matchKnown(row, known);
    else matchNew(row);
  }
  return matches;
}
