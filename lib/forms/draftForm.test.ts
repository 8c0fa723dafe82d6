import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { draftFieldsSchema } from '@/shared/contract/applications';
import { LANGUAGES } from '@/shared/messages/define';
import { fromCents } from '@/shared/money';
import { draftTextOf, openingStep, readDraftText } from './draftForm';

const complete = {
  product: 'term_loan',
  amount: '30000.00',
  term_months: 12,
  rate_pct: 12,
  purpose: 'Stock for the season',
  collateral: [],
};
const language = fc.constantFrom(...LANGUAGES);

describe('the application form', () => {
  it('reads back exactly the terms that it shows, in each language', () => {
    const numbers = fc.record({
      amount: fc.option(fc.integer({ min: -100, max: 9e13 }).map(fromCents)),
      term_months: fc.option(fc.integer({ min: 0, max: 999_999 })),
      rate_pct: fc.option(fc.integer({ min: 0, max: 9_999_999_999 }).map((units) => units / 10_000)),
    });
    fc.assert(
      fc.property(numbers, language, (typed, lang) => {
        const terms = { ...complete, ...typed };
        expect(readDraftText(draftTextOf(terms, lang), lang).terms).toEqual(terms);
      }),
    );
  });

  it('gives a draft that the server stores, whatever is typed', () => {
    const typed = fc.stringMatching(/^-?[\d., ]{0,6}\d{0,14}x?$/);
    fc.assert(
      fc.property(typed, typed, typed, language, (amount, term_months, rate_pct, lang) => {
        const { terms } = readDraftText({ ...complete, amount, term_months, rate_pct }, lang);
        expect(draftFieldsSchema.safeParse(terms).error).toBeUndefined();
      }),
    );
  });

  it('opens at the first step that lacks something', () => {
    const drafts = [
      { product: null, purpose: '' },
      { rate_pct: null },
      { purpose: 'Short' },
      { product: 'mortgage' },
      {},
    ];
    expect(drafts.map((gaps) => openingStep({ ...complete, ...gaps }))).toEqual([
      'product',
      'terms',
      'purpose',
      'collateral',
      'review',
    ]);
  });
});
