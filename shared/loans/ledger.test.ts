import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../days';
import { fromCents, sumCents, toCents } from '../money';
import { anyLoanTerms } from '../testing/arbitraries';
import { arrearsOf, dpdBandOf, dpdOf } from './delinquency';
import { replayLedger, settlementQuote } from './ledger';
import { previewPayment } from './payments';
import { buildSchedule } from './schedule';

const entry = (amount, paid_on, settle = false) => ({ amount, paid_on, settle, reversed_at: null });

// Three installments from 1 March: 3,400.22 (interest 100.00), 3,400.22 (67.00) and 3,400.23 (33.67).
function ledger(payments = [], terms = { principal: '10000', rate_pct: 12, term_months: 3 }) {
  return {
    disbursed_on: '2027-02-01',
    status: 'active' as const,
    installments: buildSchedule(terms, '2027-02-01'),
    payments,
  };
}

test('DPD is 0 on the due date and counts on while a cent is short', () => {
  const { next_due_on, installments } = replayLedger(ledger([entry('3400.21', '2027-03-01')]));
  expect(['2027-02-20', '2027-03-01', '2027-03-11'].map((today) => dpdOf(next_due_on, today))).toEqual([0, 0, 10]);
  expect(['2027-03-01', '2027-03-11'].map((today) => arrearsOf(installments, today))).toEqual(['0.00', '0.01']);
});

test('bands meet at their ends', () => {
  expect([0, 1, 30, 31, 60, 61, 90, 91].map(dpdBandOf).join()).toBe('0,1-30,1-30,31-60,31-60,61-90,61-90,over-90');
});

test('a payment goes to interest before principal', () => {
  expect(replayLedger(ledger([entry('100.00', '2027-03-01')])).outstanding).toBe('10000.00');
  expect(replayLedger(ledger([entry('150.00', '2027-03-01')])).outstanding).toBe('9950.00');
});

test('payments replay by date, whatever their order of entry', () => {
  const { installments } = replayLedger(ledger([entry('3400.22', '2027-04-02'), entry('3400.22', '2027-03-02')]));
  expect(installments.map((row) => row.paid_on)).toEqual(['2027-03-02', '2027-04-02', null]);
});

test('the preview lists what a payment covers', () => {
  expect(previewPayment(ledger(), entry('4000.00', '2027-03-01'))).toEqual([
    { seq: 1, due_date: '2027-03-01', applied: '3400.22', unpaid: '0.00' },
    { seq: 2, due_date: '2027-04-01', applied: '599.78', unpaid: '2800.44' },
  ]);
});

test('settling costs the principal, the interest due, and the running interest by days', () => {
  // 10,000 + 100.00 + 67.00 × 10/31
  expect(settlementQuote(ledger(), '2027-03-11')).toEqual({ cost: '10121.61', waived: '79.06' });
  // 10.00 of the running interest was paid ahead, and is not charged again.
  expect(settlementQuote(ledger([entry('3410.22', '2027-03-01')]), '2027-03-11').cost).toBe('6711.39');
});

test('a settlement closes any loan, with every cent accounted for', () => {
  fc.assert(
    fc.property(
      anyLoanTerms,
      fc.integer({ min: 0, max: 99 }),
      fc.integer({ min: 0, max: 2000 }),
      (terms, share, days) => {
        const paid = Math.floor((toCents(replayLedger(ledger([], terms)).remaining) * share) / 100);
        const day = addDays('2027-02-01', days);
        const before = [entry(fromCents(paid), day)];
        const { cost, waived } = settlementQuote(ledger(before, terms), day);
        const after = replayLedger(ledger([...before, entry(cost, day, true)], terms));
        expect(after).toMatchObject({ status: 'closed', outstanding: '0.00', next_due_on: null, unapplied: '0.00' });
        expect(sumCents(after.installments, (row) => toCents(row.paid_amount))).toBe(paid + toCents(cost));
        expect(sumCents(after.installments, (row) => toCents(row.waived_amount))).toBe(toCents(waived));
        expect(after.installments.filter((row) => toCents(row.waived_amount) > toCents(row.interest))).toEqual([]);
      },
    ),
  );
});
