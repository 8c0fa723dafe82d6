import { DECIMAL_MARKS, formatDecimal, readAmount, readRate, readWholeNumber, type Reading } from '@/shared/amountText';
import { termsOf, type TermsField } from '@/shared/applications/changes';
import { termsErrors, type TermsErrors } from '@/shared/applications/validation';
import { draftFieldsSchema, type Terms } from '@/shared/contract/applications';
import type { Language } from '@/shared/messages/define';

const NUMBER_FIELDS = ['amount', 'term_months', 'rate_pct'] as const;
type NumberField = (typeof NUMBER_FIELDS)[number];

/** The application form as it is typed. */
export type DraftText = Omit<Terms, NumberField> & Record<NumberField, string>;

export const EDITOR_STEPS = ['product', 'terms', 'purpose', 'collateral', 'review'] as const;
export type EditorStep = (typeof EDITOR_STEPS)[number];

export const STEP_FIELDS: Record<Exclude<EditorStep, 'review'>, readonly TermsField[]> = {
  product: ['product'],
  terms: NUMBER_FIELDS,
  purpose: ['purpose'],
  collateral: ['collateral'],
};

export function draftTextOf(terms: Terms, language: Language): DraftText {
  const shown = (value: string | number | null): string => (value === null ? '' : formatDecimal(value, language));
  return {
    ...termsOf(terms),
    amount: shown(terms.amount),
    term_months: shown(terms.term_months),
    // A rate is read without thousands marks.
    rate_pct: String(terms.rate_pct ?? '').replace('.', DECIMAL_MARKS[language]),
  };
}

/** The terms are always ones that the server will store: a number that it would refuse is left empty. */
export function readDraftText(text: DraftText, language: Language): { terms: Terms; errors: TermsErrors } {
  const misread: TermsErrors = {};

  function valueOf<Value>(field: NumberField, reading: Reading<Value>): Value | null {
    if (reading.ok) return draftFieldsSchema.shape[field].safeParse(reading.value).success ? reading.value : null;
    misread[field] = reading.code;
    return null;
  }

  const terms = {
    ...text,
    amount: valueOf('amount', readAmount(text.amount, language)),
    term_months: valueOf('term_months', readWholeNumber(text.term_months, language)),
    rate_pct: valueOf('rate_pct', readRate(text.rate_pct)),
  };
  return { terms, errors: { ...termsErrors(terms), ...misread } };
}

/** Review answers for the whole form. */
export function isStepComplete(step: EditorStep, errors: TermsErrors): boolean {
  const fields = step === 'review' ? Object.values(STEP_FIELDS).flat() : STEP_FIELDS[step];
  return fields.every((field) => !errors[field]);
}

/** Where the work was left: the first step with something missing, or else Review. */
export function openingStep(terms: Terms): EditorStep {
  const errors = termsErrors(terms);
  return EDITOR_STEPS.find((step) => !isStepComplete(step, errors)) ?? 'review';
}
