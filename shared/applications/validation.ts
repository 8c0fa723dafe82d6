import type { Terms } from '../contract/applications';
import type { LoanTerms } from '../loans/schedule';
import type { MessageCode } from '../messages';
import { toCents, type Money } from '../money';

export const MAX_AMOUNT: Money = '50000000.00';
export const MAX_TERM_MONTHS = 360;
export const MAX_RATE_PCT = 100;
export const PURPOSE_LENGTH = { min: 10, max: 500 };

export type TermsErrors = Partial<Record<keyof Terms, MessageCode>>;

export const isValidAmount = (amount: Money): boolean => toCents(amount) > 0 && toCents(amount) <= toCents(MAX_AMOUNT);

export const isValidTerm = (months: number): boolean =>
  Number.isInteger(months) && months >= 1 && months <= MAX_TERM_MONTHS;

export const isValidRate = (ratePct: number): boolean => ratePct >= 0 && ratePct <= MAX_RATE_PCT;

/** In characters as people count them, so an emoji is one. Outer spaces do not count. */
export const purposeLength = (purpose: string): number => [...purpose.trim().normalize('NFC')].length;

function collateralError({ product, collateral }: Terms): MessageCode | null {
  if (collateral.some(({ value }) => value === null || toCents(value) <= 0)) return 'collateral_value_missing';
  const lacksProperty = product === 'mortgage' && !collateral.some(({ type }) => type === 'property');
  return lacksProperty ? 'mortgage_needs_property' : null;
}

/** Everything that stands in the way of submitting. Empty when nothing does. */
export function termsErrors(terms: Terms): TermsErrors {
  const errors: TermsErrors = {};
  if (terms.product === null) errors.product = 'required';
  if (terms.amount === null || !isValidAmount(terms.amount)) errors.amount = 'amount_range';
  if (terms.term_months === null || !isValidTerm(terms.term_months)) errors.term_months = 'term_range';
  if (terms.rate_pct === null || !isValidRate(terms.rate_pct)) errors.rate_pct = 'rate_range';
  const length = purposeLength(terms.purpose);
  if (length < PURPOSE_LENGTH.min || length > PURPOSE_LENGTH.max) errors.purpose = 'purpose_length';
  const collateral = collateralError(terms);
  if (collateral) errors.collateral = collateral;
  return errors;
}

/** Null until amount, term and rate are all valid. */
export function loanTermsOf({
  amount,
  term_months,
  rate_pct,
}: Pick<Terms, 'amount' | 'term_months' | 'rate_pct'>): LoanTerms | null {
  if (amount === null || term_months === null || rate_pct === null) return null;
  const valid = isValidAmount(amount) && isValidTerm(term_months) && isValidRate(rate_pct);
  return valid ? { principal: amount, term_months, rate_pct } : null;
}
