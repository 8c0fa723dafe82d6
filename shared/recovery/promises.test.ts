import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../days';
import { fromCents, sumCents, toCents } from '../money';
import { judgePromises } from './promises';
import { asOf, at, loanOf, pay, promise } from './testing/desk';

const statuses = (loan, today) => asOf(loan, today).promises.map(({ status }) => status);
const promised = () => promise(loanOf(), at('2027-03-11'), '500', '2027-03-15');

describe('a promise of 500 made on 11 March for 15 March', () => {
  it.each([
    ['nothing paid, on its date', [], '2027-03-15', 'open'],
    ['nothing paid, the day after', [], '2027-03-16', 'broken'],
    ['paid early', [['500.00', '2027-03-12']], '2027-03-12', 'kept'],
    ['paid on its date', [['500.00', '2027-03-15']], '2027-03-16', 'kept'],
    ['paid on the day it was made', [['500.00', '2027-03-11']], '2027-03-16', 'kept'],
    ['a cent short, on its date', [['499.99', '2027-03-12']], '2027-03-15', 'open'],
    ['a cent short, the day after', [['499.99', '2027-03-12']], '2027-03-16', 'partly_kept'],
    ['paid a day late', [['500.00', '2027-03-16']], '2027-03-16', 'broken'],
    ['paid before it was made, posted after', [['500.00', '2027-03-10']], '2027-03-16', 'broken'],
  ])('%s', (_, payments, today, status) => {
    const loan = payments.reduce((paid, [amount, day]) => pay(paid, at(today, '12:00'), amount, day), promised());
    expect(statuses(loan, today)).toEqual([status]);
  });

  it('leaves out a payment recorded before it, even at the same instant', () => {
    const now = at('2027-03-11');
    const loan = promise(pay(loanOf(), now, '500.00'), now, '500', '2027-03-15');
    expect(statuses(loan, '2027-03-16')).toEqual(['broken']);
    expect(statuses(pay(loan, now, '500.00'), '2027-03-16')).toEqual(['kept']);
  });

  it('is replaced by a new one while open, and takes no later payment', () => {
    const loan = promise(promised(), at('2027-03-12'), '300', '2027-03-13');
    expect(statuses(loan, '2027-03-12')).toEqual(['replaced', 'open']);
    expect(statuses(pay(loan, at('2027-03-14'), '500.00'), '2027-03-16')).toEqual(['replaced', 'broken']);
  });

  it('stays broken or kept when a new one follows', () => {
    const next = (loan) => statuses(promise(loan, at('2027-03-16'), '300', '2027-03-20'), '2027-03-16');
    expect(next(promised())).toEqual(['broken', 'open']);
    expect(next(pay(promised(), at('2027-03-12'), '500.00'))).toEqual(['kept', 'open']);
  });

  it('gives a payment that fits two promises to the newer', () => {
    const both = promise(promised(), at('2027-03-12'), '500', '2027-03-15');
    expect(statuses(pay(both, at('2027-03-12', '15:00'), '500.00'), '2027-03-16')).toEqual(['replaced', 'kept']);
  });

  it('outranks an older promise that syncs after it', () => {
    const late = promise(promised(), at('2027-03-09'), '900', '2027-03-20');
    expect(asOf(late, '2027-03-12').promises).toMatchObject([
      { amount: '900.00', status: 'replaced' },
      { amount: '500.00', status: 'open' },
    ]);
  });
});

describe('any run of promises, payments and reversals', () => {
  const step = fc.record({
    kind: fc.constantFrom('promise', 'payment', 'reversal'),
    hoursLater: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 200 })),
    cents: fc.integer({ min: 1, max: 30_000 }),
    days: fc.integer({ min: 0, max: 8 }),
  });

  const books = fc.array(step, { maxLength: 14 }).map((steps) => {
    let loan = loanOf({ principal: '1200000.00' });
    let now = at('2027-03-11');
    let today = '2027-03-11';
    for (const { kind, hoursLater, cents, days } of steps) {
      now = new Date(now.getTime() + hoursLater * 3_600_000);
      today = new Date(now.getTime() + 3 * 3_600_000).toISOString().slice(0, 10);
      const reversed = (payment, index) => (index === days ? { ...payment, reversed_at: now.toISOString() } : payment);
      if (kind === 'promise') loan = promise(loan, now, fromCents(cents), addDays(today, days));
      if (kind === 'payment') loan = pay(loan, now, fromCents(cents), addDays(today, -(days % 4)));
      if (kind === 'reversal') loan = { ...loan, payments: loan.payments.map(reversed) };
    }
    return { loan: asOf(loan, today), today };
  });

  it('leaves at most the newest promise open, and a status that agrees with the amount paid', () => {
    fc.assert(
      fc.property(books, ({ loan, today }) => {
        expect(loan.promises.slice(0, -1).filter(({ status }) => status === 'open')).toEqual([]);
        expect(loan.promises.at(-1)?.status).not.toBe('replaced');
        for (const { status, amount, paid_amount, due_on } of loan.promises) {
          expect(status === 'kept').toBe(toCents(paid_amount) >= toCents(amount));
          if (status === 'open') expect(due_on >= today).toBe(true);
          if (status === 'broken') expect([paid_amount, due_on < today]).toEqual(['0.00', true]);
          if (status === 'partly_kept') expect([toCents(paid_amount) > 0, due_on < today]).toEqual([true, true]);
        }
      }),
    );
  });

  it('counts each payment toward one promise at most, and a reversed one toward none', () => {
    fc.assert(
      fc.property(books, ({ loan, today }) => {
        const shares = loan.payments.map((payment) => judgePromises(loan.promises, [payment], today));
        shares.forEach((share, index) => {
          const takers = share.filter(({ paid_amount }) => paid_amount !== '0.00');
          expect(takers.length).toBeLessThanOrEqual(loan.payments[index].reversed_at ? 0 : 1);
        });
        loan.promises.forEach(({ paid_amount }, index) => {
          expect(toCents(paid_amount)).toBe(sumCents(shares, (share) => toCents(share[index].paid_amount)));
        });
      }),
    );
  });

  it('is judged the same whatever the order of the payments, and when judged again', () => {
    fc.assert(
      fc.property(books, ({ loan, today }) => {
        expect(judgePromises(loan.promises, [...loan.payments].reverse(), today)).toEqual(loan.promises);
      }),
    );
  });
});
