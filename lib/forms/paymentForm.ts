import { readAmount } from '@/shared/amountText';
import { paymentInputSchema, type LoanDetail } from '@/shared/contract/loans';
import type { Day } from '@/shared/days';
import type { LedgerEntry } from '@/shared/loans/ledger';
import { checkPayment } from '@/shared/loans/payments';
import type { Language } from '@/shared/messages/define';
import { fieldCodesOf, invalid, type Problem } from '@/shared/problem';

/** The payment form as it is typed. A settlement has no amount of its own. */
export interface PaymentText {
  settle: boolean;
  amount: string;
  paid_on: Day;
  reference: string;
}

/** The ledger entry that the form makes, or why it is refused. */
export function readPayment(
  text: PaymentText,
  loan: LoanDetail,
  today: Day,
  language: Language,
): LedgerEntry | Problem {
  const amount = text.settle ? null : readAmount(text.amount, language);
  if (amount && !amount.ok) return invalid({ amount: amount.code });
  const input = paymentInputSchema.safeParse({ ...text, amount: amount?.value });
  return input.success ? checkPayment(loan, input.data, today) : invalid(fieldCodesOf(input.error));
}
