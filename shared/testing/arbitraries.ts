import fc from 'fast-check';
import { fromCents } from '../money';

/** The whole valid range, with tiny amounts and the extremes of rate and term well represented. */
export const anyLoanTerms = fc.record({
  principal: fc
    .oneof(fc.integer({ min: 1, max: 5e9 }), fc.integer({ min: 1, max: 1e6 }), fc.integer({ min: 1, max: 500 }))
    .map(fromCents),
  rate_pct: fc.oneof(fc.constantFrom(0, 1, 1e6), fc.integer({ min: 0, max: 1e6 })).map((units) => units / 1e4),
  term_months: fc.oneof(fc.constantFrom(1, 360), fc.integer({ min: 1, max: 360 })),
});
