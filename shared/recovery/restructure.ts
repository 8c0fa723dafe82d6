import type { Day } from '../days';
import { replayLedger, settlementQuote, type Ledger } from '../loans/ledger';
import { quote, type LoanTerms } from '../loans/schedule';
import type { Money } from '../money';

export interface Repayment {
  installment: Money;
  months: number;
  /** All that would still be paid. */
  total: Money;
}

export interface RestructureComparison {
  /** What the proposal spreads out: the cost of settling today. */
  balance: Money;
  current: Repayment;
  proposed: Repayment;
}

/** Sets a proposal beside what is left of the schedule. Null when nothing is left. The terms must be valid. */
export function compareRestructure(
  loan: Ledger,
  terms: Pick<LoanTerms, 'term_months' | 'rate_pct'>,
  today: Day,
): RestructureComparison | null {
  const { installments, remaining } = replayLedger(loan);
  const unpaid = installments.filter((installment) => installment.paid_on === null);
  if (!unpaid[0]) return null;
  const balance = settlementQuote(loan, today).cost;
  const proposal = quote({ ...terms, principal: balance });
  return {
    balance,
    current: { installment: unpaid[0].amount, months: unpaid.length, total: remaining },
    proposed: { installment: proposal.installment, months: terms.term_months, total: proposal.total_repayable },
  };
}
