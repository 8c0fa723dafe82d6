import { afterAll, beforeAll, expect, test } from 'vitest';
import { matchRank } from '@/shared/search';
import { startTestServer } from '../testing';

const PEOPLE = [
  ['Mary Wanjiku Otieno', 'AB123'],
  ['Rosemary Kamau', 'AB1234'],
  ['José Núñez', '12.345.678-9'],
  ['100% Cotton_Co', 'XAB123'],
  ['Søren O’Brien-Łaski', 'S1'],
  ['Тимур Алиев', 'T1'],
  ['अनिल कुमार', 'T2'],
];

let server;
const customers = [];
beforeAll(async () => {
  server = await startTestServer();
  for (const [name, national_id] of PEOPLE) customers.push(await server.make.customer({ name, national_id }));
});
afterAll(() => server.close());

/** Reads one row at a time, so that every cursor is used. */
async function search(q) {
  const names = [];
  let cursor;
  do {
    const page = await server.recovery.call('listCustomers', { query: { q, cursor, limit: 1 } });
    names.push(...page.items.map((customer) => customer.name));
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return names;
}

test.each([
  ['mary', [0, 1]],
  ['WANJIKU', [0]],
  ['otieno mary', [0]],
  ['Otieno, Mary', [0]],
  ['jose', [2]],
  [' ab-123 ', [0, 1, 3]],
  ['12 345 678', [2]],
  ['cu-m000002', [1]],
  ['%', [3]],
  ['_', [3]],
  ['\\', []],
  ["soren o'brien laski", [4]],
  ['алиев', [5]],
  ['कुमार', [6]],
])('searching for "%s" finds the right people, best first, as the phone does offline', async (q, expected) => {
  const names = expected.map((index) => PEOPLE[index][0]);
  expect(await search(q)).toEqual(names);
  const offline = customers
    .filter((customer) => matchRank(q, customer) !== null)
    .sort((a, b) => matchRank(q, a) - matchRank(q, b));
  expect(offline.map((customer) => customer.name)).toEqual(names);
});

test('without a query, everyone is listed once', async () => {
  expect((await search('')).sort()).toEqual(PEOPLE.map(([name]) => name).sort());
});

test('a national ID is unique whatever its case, spaces, dots or dashes', async () => {
  const refusal = {
    status: 422,
    body: { message: 'National ID already exists', fields: { national_id: 'National ID already exists' } },
  };
  expect(
    await server.officer.send('createCustomer', {
      body: { name: 'Twin', type: 'individual', national_id: ' ab-123 ' },
    }),
  ).toMatchObject(refusal);
  expect(
    await server.officer.send('updateCustomer', { id: customers[1].id, body: { version: 1, national_id: 'a.b 123' } }),
  ).toMatchObject(refusal);
});

test('an edit keeps what it leaves out, needs the version, and reaches the customer’s loans', async () => {
  const { id } = customers[1];
  const loan = await server.make.loan({ customer_id: id });
  const saved = await server.officer.call('updateCustomer', {
    id,
    body: { version: 1, name: 'Rosemary Achieng', phone: '' },
  });
  expect(saved).toEqual({ ...customers[1], name: 'Rosemary Achieng', phone: null, version: 2 });
  expect(
    (await server.officer.send('updateCustomer', { id, body: { version: 1, name: 'Late' } })).body.current,
  ).toEqual(saved);
  const [found] = (await server.officer.call('listLoans', { query: { q: 'achieng' } })).items;
  expect([found.id, found.customer_name, found.revision]).toEqual([loan.id, 'Rosemary Achieng', loan.revision + 1]);
});

test('Customer 360 sums active loans and hides other people’s drafts', async () => {
  const { id } = customers[0];
  await server.make.application({ customer_id: id, collateral: [{ type: 'vehicle', value: 1 }] });
  await server.make.loan({ customer_id: id, dpd: 10, collateral: [{ type: 'deposit', value: 2 }] });
  const closed = await server.make.loan({ customer_id: id });
  await server.officer.call('recordPayment', { id: closed.id, body: { amount: '12000' } });

  const seen = await server.otherOfficer.call('getCustomer', { id });
  expect([seen.total_exposure, seen.total_arrears, seen.loans.length]).toEqual(['12000.00', '1000.00', 2]);
  expect([seen.applications.length, seen.collateral.map((item) => item.type)]).toEqual([2, ['deposit']]);
  expect((await server.otherOfficer.call('listApplications', { query: { customer_id: id } })).items).toHaveLength(2);
  expect((await server.officer.call('getCustomer', { id })).applications).toHaveLength(3);
});
