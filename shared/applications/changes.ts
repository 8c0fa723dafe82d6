import type { Step, Terms } from '../contract/applications';

export const TERMS_FIELDS = ['product', 'amount', 'term_months', 'rate_pct', 'purpose', 'collateral'] as const;
export type TermsField = (typeof TERMS_FIELDS)[number];

/** Just the terms, out of any record that has them. */
export function termsOf({ product, amount, term_months, rate_pct, purpose, collateral }: Terms): Terms {
  const items = collateral.map(({ id, type, value, description }) => ({ id, type, value, description }));
  return { product, amount, term_months, rate_pct, purpose, collateral: items };
}

// Ids and order say nothing about the security that is offered.
const collateralKey = ({ collateral }: Terms): string =>
  JSON.stringify(collateral.map(({ type, value, description }) => JSON.stringify([type, value, description])).sort());

export function changedFields(before: Terms, after: Terms): TermsField[] {
  return TERMS_FIELDS.filter((field) =>
    field === 'collateral' ? collateralKey(before) !== collateralKey(after) : before[field] !== after[field],
  );
}

export interface Resubmission {
  before: Terms;
  after: Terms;
  fields: TermsField[];
}

/** What each submission after the first changed, by the id of its step. */
export function resubmissions(steps: readonly Step[]): Map<string, Resubmission> {
  const changes = new Map<string, Resubmission>();
  let before: Terms | null = null;
  for (const { id, terms: after } of steps) {
    if (!after) continue;
    if (before) changes.set(id, { before, after, fields: changedFields(before, after) });
    before = after;
  }
  return changes;
}
