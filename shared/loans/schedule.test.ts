import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumCents, toCents } from '../money';
import { anyLoanTerms } from '../testing/arbitraries';
import { buildSchedule, quote } from './schedule';

// The first three are figures from Apache Fineract's tests.
test.each([
  ['10000', 12, 3, '3400.22', '3400.23'],
  ['100', 12, 6, '17.25', '17.28'],
  ['100', 9.4822, 6, '17.13', '17.13'],
  ['250000', 6.5, 360, '1580.17', '1580.55'],
  ['10000', 36, 360, '300.01', '299.05'],
  ['100', 0, 360, '0.27', '3.07'],
  ['12000', 0, 12, '1000.00', '1000.00'],
  ['100.10', 0, 4, '25.03', '25.01'],
])(
  '%s at %s%% over %s months is %s a month, and %s last',
  (principal, rate_pct, term_months, installment, last_installment) => {
    expect(quote({ principal, rate_pct, term_months })).toMatchObject({ installment, last_installment });
  },
);

test('every valid schedule has n equal rows, none negative, that repay the principal', () => {
  fc.assert(
    fc.property(anyLoanTerms, (terms) => {
      const rows = buildSchedule(terms, '2027-01-31');
      expect(rows).toHaveLength(terms.term_months);
      expect(sumCents(rows, (row) => toCents(row.principal))).toBe(toCents(terms.principal));
      expect(rows.filter((row) => toCents(row.interest) < 0 || toCents(row.principal) < 0)).toEqual([]);
      expect(rows.filter((row) => toCents(row.interest) + toCents(row.principal) !== toCents(row.amount))).toEqual([]);
      expect(new Set(rows.slice(0, -1).map((row) => row.amount)).size).toBeLessThanOrEqual(1);
      expect(toCents(rows.at(-1).principal)).toBeGreaterThan(0);
      expect(toCents(quote(terms).total_repayable)).toBe(sumCents(rows, (row) => toCents(row.amount)));
    }),
    { numRuns: 1500 },
  );
});

test('the installment stays within two cents of the formula', () => {
  fc.assert(
    fc.property(anyLoanTerms, (terms) => {
      const [principal, rate, months] = [toCents(terms.principal), terms.rate_pct / 1200, terms.term_months];
      const formula = rate === 0 ? principal / months : (principal * rate) / -Math.expm1(-months * Math.log1p(rate));
      expect(Math.abs(toCents(quote(terms).installment) - formula)).toBeLessThan(2);
    }),
    { numRuns: 1500 },
  );
});
