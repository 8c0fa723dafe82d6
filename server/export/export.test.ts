import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { importPaths, SAMPLES, scratchFolder, writeRows } from '../import/testing/files';
import { startTestServer, type TestServer } from '../testing';
import { exportFiles } from './exportFiles';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ env: { TIME_ZONE: 'Africa/Nairobi' } });
  await importPaths(server.context, SAMPLES);
});
afterAll(() => server.close());

async function exportSince(day: string) {
  const folder = scratchFolder();
  const counts = await exportFiles(server.context, day, folder);
  const file = (name: string) => path.join(folder, `${name}.csv`);
  const rows = (name: string) => parse(fs.readFileSync(file(name)), { columns: true });
  return { folder, counts, file, rows };
}

it('leaves out what only came from the main system, and never overwrites an export', async () => {
  const { folder, counts, file } = await exportSince('2020-01-01');
  expect(Object.values(counts)).toEqual(Array(7).fill(0));
  expect(fs.readFileSync(file('installments'), 'utf8')).toBe('loan_number,seq,due_date,amount,interest\n');
  await expect(exportFiles(server.context, '2020-01-01', folder)).rejects.toThrow('already exists');
});

it('writes what happened here, in files that come back as unchanged', async () => {
  const { officer, recovery, make, clock } = server;
  const customer = await make.customer({ name: '=HYPERLINK("http://example.com")', address: 'Flat 1,\nHigh Street' });
  const { id, number } = await make.loan({ customer_id: customer.id, dpd: 10 });
  const execution = { result: 'promise_to_pay', outcome: '@home', promise: { amount: '300', due_on: '2027-03-20' } };
  await recovery.call('addRecoveryAction', { id, body: { type: 'call', execution } });
  clock.advance({ hours: 1 });
  await officer.call('recordPayment', { id, body: { amount: '300', reference: 'A' } });
  const mistake = await officer.call('recordPayment', { id, body: { amount: '5', reference: 'B' } });
  await officer.call('reversePayment', { id: mistake.id, body: { reason: '-wrong loan' } });

  const { rows, file, counts } = await exportSince('2027-01-01');
  expect(Object.values(counts)).toEqual([1, 1, 12, 2, 1, 1, 1]);
  expect(rows('customers')).toMatchObject([{ name: `'${customer.name}`, address: customer.address }]);
  expect(rows('loans')).toMatchObject([{ number, principal: '12000.00', assignee_email: recovery.email }]);
  expect(rows('payments')[0]).toMatchObject({ paid_on: '2027-03-17', recorded_at: '2027-03-17T11:00:00.000Z' });
  expect(rows('reversals')).toMatchObject([{ reversed_reference: 'B', reason: "'-wrong loan" }]);
  expect(rows('recovery_actions')).toMatchObject([{ loan_number: number, status: 'executed', outcome: "'@home" }]);
  expect(rows('promises')).toMatchObject([{ loan_number: number, status: 'kept', made_by: recovery.email }]);

  const echo = await importPaths(server.context, ['customers', 'loans', 'installments', 'payments'].map(file));
  expect(Object.values(echo.rows).map(({ unchanged }) => unchanged)).toEqual([1, 1, 12, 2]);
});

it("starts at the institution's midnight, and finds an edit that an import has followed", async () => {
  const { officer, clock, context } = server;
  const [{ id, version }] = (await officer.call('listCustomers', { query: { q: '000101' } })).items;
  clock.set('2027-04-01T21:30:00Z');
  await officer.call('updateCustomer', { id, body: { version, sector: 'Fishing' } });
  clock.advance({ days: 2 });
  await importPaths(context, writeRows({ customers: ['000101,Amara Okonkwo,individual,00481516,555,9'] }));
  expect((await exportSince('2027-04-02')).rows('customers')).toMatchObject([{ sector: 'Fishing', risk_grade: '9' }]);
  expect(Object.values((await exportSince('2027-04-03')).counts)).toEqual(Array(7).fill(0));
});
