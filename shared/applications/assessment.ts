import type { ApplicationDetail, Terms } from '../contract/applications';
import { quote, type Quote } from '../loans/schedule';
import { fromCents, percentOf, sumCents, toCents, type Money } from '../money';
import { requiredLevels } from './lifeCycle';
import { limitCovers } from './permissions';
import { loanTermsOf } from './validation';
import { OPEN_STATUSES } from './vocabulary';

export function collateralTotal(collateral: Terms['collateral']): Money {
  return fromCents(sumCents(collateral, ({ value }) => toCents(value ?? '0')));
}

/** Whether an application's collateral counts as the customer's pledge. */
export function pledgesCollateral({ status }: Pick<ApplicationDetail, 'status'>): boolean {
  return status !== 'rejected' && status !== 'withdrawn';
}

/** The figures behind a decision. Each is null when what it needs is missing. */
export interface Assessment {
  quote: Quote | null;
  income_share_pct: number | null;
  collateral_total: Money;
  collateral_cover_pct: number | null;
  exposure_now: Money;
  /** With this application paid out; null once it has been, or never will be. */
  exposure_after: Money | null;
}

type Assessed = Terms &
  Pick<ApplicationDetail, 'status' | 'customer_exposure'> & {
    customer: Pick<ApplicationDetail['customer'], 'monthly_income'>;
  };

export function assess(application: Assessed): Assessment {
  const terms = loanTermsOf(application);
  const cost = terms && quote(terms);
  const total = collateralTotal(application.collateral);
  const open = OPEN_STATUSES.includes(application.status);
  return {
    quote: cost,
    income_share_pct: cost && percentOf(toCents(cost.installment), toCents(application.customer.monthly_income ?? '0')),
    collateral_total: total,
    collateral_cover_pct: terms && percentOf(toCents(total), toCents(terms.principal)),
    exposure_now: application.customer_exposure,
    exposure_after: terms && open ? fromCents(toCents(application.customer_exposure) + toCents(terms.principal)) : null,
  };
}

/** Set when fewer approvers can act than levels remain, so that the application would wait for ever. */
export function approverShortfall(
  application: Pick<ApplicationDetail, 'status' | 'amount' | 'levels_done' | 'approver_limits'>,
): { needed: number; available: number } | null {
  const { status, amount, levels_done, approver_limits } = application;
  if (amount === null || !['draft', 'returned', 'submitted'].includes(status)) return null;
  const needed = requiredLevels(amount) - levels_done;
  const available = approver_limits.filter((limit) => limitCovers(limit, amount)).length;
  return available < needed ? { needed, available } : null;
}
