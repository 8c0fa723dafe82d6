import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addDays } from '@/shared/days';
import { replayLedger } from '@/shared/loans/ledger';
import { fromCents } from '@/shared/money';
import { startTestServer } from '../testing';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const pay = (id, body) => server.officer.send('recordPayment', { id, body });
const reverse = (id) => server.officer.send('reversePayment', { id, body: { reason: 'Wrong loan' } });
const read = (id) => server.officer.call('getLoan', { id });

test('the whole schedule closes the loan, a cent more is refused, and a reversal reopens it', async () => {
  const { id } = await server.make.loan({ dpd: 10 });
  expect((await pay(id, { amount: '12000.01' })).body.fields).toEqual({
    amount: 'More than the 12000.00 left on the schedule',
  });
  const { body: payment } = await pay(id, { amount: 12000 });
  expect(await read(id)).toMatchObject({ status: 'closed', outstanding: '0.00', dpd: 0, arrears: '0.00' });
  expect((await pay(id, { amount: 1 })).body.code).toBe('loan_not_active');

  const { body: reversed } = await reverse(payment.id);
  expect(await read(id)).toMatchObject({ status: 'active', outstanding: '12000.00', dpd: 10, payments: [reversed] });
  expect((await reverse(payment.id)).body.code).toBe('payment_already_reversed');
});

test('dates lie from disbursement to today, and a reference is used once until reversed', async () => {
  const { id, disbursed_on } = await server.make.loan({ dpd: 10 });
  expect((await pay(id, { amount: 1, paid_on: addDays(server.clock.today(), 1) })).body.field_codes).toEqual({
    paid_on: 'payment_in_future',
  });
  expect((await pay(id, { amount: 1, paid_on: addDays(disbursed_on, -1) })).body.field_codes).toEqual({
    paid_on: 'payment_before_disbursement',
  });
  const { body: first } = await pay(id, { amount: 1, reference: 'r-1' });
  expect((await pay(id, { amount: 1, reference: ' R-1 ' })).body.field_codes).toEqual({ reference: 'reference_taken' });
  for (const reference of ['İ1', 'i1', 'ΑΣ', 'ασ']) expect((await pay(id, { amount: 1, reference })).status).toBe(201);
  await reverse(first.id);
  expect((await pay(id, { amount: 1, reference: 'R-1' })).status).toBe(201);
});

test('a settlement freezes the ledger, and its reversal restores the schedule', async () => {
  const { id } = await server.make.loan({ amount: '10000', rate_pct: 12, term_months: 3, dpd: 10 });
  const { body: earlier } = await pay(id, { amount: 100 });
  const before = await read(id);
  expect((await pay(id, { settle: true, amount: 10000 })).body.params).toEqual({ cost: '10021.61' });
  expect((await pay(id, { settle: true, paid_on: before.disbursed_on })).body.field_codes).toEqual({
    paid_on: 'settlement_before_payment',
  });

  const { body: settlement } = await pay(id, { settle: true });
  expect(await read(id)).toMatchObject({ status: 'closed', dpd: 0, arrears: '0.00' });
  expect([(await pay(id, { amount: 1 })).body.code, (await reverse(earlier.id)).body.code]).toEqual([
    'loan_settled',
    'loan_settled',
  ]);
  await reverse(settlement.id);
  expect((await read(id)).installments).toEqual(before.installments);
});

test('the database refuses to alter or delete a payment', async () => {
  for (const statement of ['update payments set amount = amount + 1', 'delete from payments']) {
    await expect(server.sql(statement)).rejects.toHaveProperty('cause.message', 'payments is append-only');
  }
});

test('after any payments and reversals, the stored figures equal a replay of the ledger', async () => {
  const operation = fc.record({
    kind: fc.constantFrom('pay', 'pay', 'pay', 'reverse', 'reverse', 'settle'),
    cents: fc.integer({ min: 1, max: 300_000 }),
    daysAgo: fc.integer({ min: 0, max: 130 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(operation, { minLength: 6, maxLength: 12 }), async (operations) => {
      let loan = await server.make.loan({ amount: '5000', rate_pct: 19.5, term_months: 6, dpd: 100 });
      for (const { kind, cents, daysAgo } of operations) {
        const target = kind === 'reverse' && loan.payments[cents % loan.payments.length];
        const body =
          kind === 'settle'
            ? { settle: true }
            : { amount: fromCents(cents), paid_on: addDays(server.clock.today(), -daysAgo) };
        expect((await (target ? reverse(target.id) : pay(loan.id, body))).status).toBeLessThan(500);

        loan = await read(loan.id);
        const { remaining, unapplied, ...replayed } = replayLedger(loan);
        expect(loan).toMatchObject(replayed);
        expect(unapplied).toBe('0.00');
        const { items } = await server.officer.call('listLoans', { query: { q: loan.number } });
        expect(loan).toMatchObject(items[0]);
      }
    }),
    { numRuns: 15 },
  );
});
