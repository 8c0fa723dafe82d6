import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '@/server/testing';
import { fromCents } from '@/shared/money';
import { detailKey } from '../cacheKeys';
import { DraftSaver } from '../draftSaver';
import { readView } from '../testing/readView';
import { diskSettled, testDevice } from '../testing/testDevice';
import { CACHE_BUDGET_BYTES } from './cacheSpace';
import { FORMAT_VERSION } from './envelope';

let server, longLoan;
beforeAll(async () => {
  server = await startTestServer();
  longLoan = await server.make.loan({ amount: '50000', rate_pct: 6.5, term_months: 360 });
});
afterAll(() => server.close());

/** With figures of its own, so that it compresses no better than a real one. */
function anotherLongLoan(serial) {
  const id = randomUUID();
  const installments = longLoan.installments.map((row) => {
    const interest = (serial * 7919 + row.seq ** 2 * 104729) % 3_000_000;
    const principal = 3_160_300 - interest;
    const ids = { id: row.id.replace(longLoan.id.slice(0, -4), id.slice(0, -4)), loan_id: id };
    return { ...row, ...ids, interest: fromCents(interest), principal: fromCents(principal) };
  });
  return { ...longLoan, id, installments };
}

const storedKey = (device, part) => [...device.disk.values.keys()].find((key) => key.includes(part));

test('within Android’s limits, viewing 500 loans of 360 installments evicts cache and loses no draft', async () => {
  const device = testDevice(server, server.officer);
  const workspace = await device.launch();
  const kept = await server.make.application();
  await workspace.workingSet.refresh();
  const [drafts, viewed] = [[], []];
  for (let serial = 0; serial < 500; serial++) {
    server.clock.advance({ ms: 1000 });
    const loan = anotherLongLoan(serial);
    viewed.push(loan.id);
    await workspace.keep('loan', loan);
    if (serial % 25 === 0) drafts.push(await workspace.createDraft(longLoan.customer, { purpose: `Draft ${serial}` }));
  }

  const relaunched = await device.launch();
  expect(await relaunched.cache.bytesHeld()).toBeLessThanOrEqual(CACHE_BUDGET_BYTES);
  expect(await readView(relaunched, 'getLoan', { id: viewed[0] })).toBeNull();
  expect((await readView(relaunched, 'getLoan', { id: viewed.at(-1) })).data.installments).toHaveLength(360);
  expect(relaunched.cache.has(detailKey('application', kept.id))).toBe(true);
  await relaunched.flush();
  const synced = await server.officer.call('listApplications', { query: { filter: 'drafts' } });
  expect(synced.items.map(({ id }) => id).sort()).toEqual([...drafts, kept.id].sort());
});

test('a full disk gives up cache for a draft, and with none left says so and keeps what was typed', async () => {
  const device = testDevice(server, server.officer);
  const workspace = await device.launch();
  await workspace.keep('loan', longLoan);
  device.disk.capacity = device.disk.bytes;
  const id = await workspace.createDraft(longLoan.customer);
  expect(workspace.cache.has(detailKey('loan', longLoan.id))).toBe(false);

  device.disk.capacity = 0;
  const editor = new DraftSaver(workspace, (await readView(workspace, 'getApplication', { id })).data);
  await editor.save({ purpose: 'Typed on a full phone' });
  expect(editor.status.getState()).toMatchObject({ state: 'failed', error: { code: 'full' } });
  await workspace.keep('loan', longLoan);
  expect(workspace.cache.state.getState().problem).toBe('full');
  expect((await readView(workspace, 'getLoan', { id: longLoan.id })).data.number).toBe(longLoan.number);

  device.disk.capacity = Infinity;
  await editor.save({});
  expect((await device.launch()).outbox.writes[0].record.purpose).toBe('Typed on a full phone');
});

test.each([
  ['cut short', (value) => value.slice(0, -9)],
  ['of a later format', (value) => value.replace(`${FORMAT_VERSION}:`, `${FORMAT_VERSION + 1}:`)],
  ['too large to read', (value) => value.padEnd(2_200_000, 'A')],
])('with records %s the app opens, drops the cached one and reports the unsent one', async (_, damage) => {
  const device = testDevice(server, server.officer);
  const first = await device.launch();
  await first.keep('loan', longLoan);
  await first.createDraft(longLoan.customer);
  const intact = await first.createDraft(longLoan.customer);
  const damaged = [storedKey(device, 'getLoan'), storedKey(device, '/outbox/')];
  for (const key of damaged) device.disk.values.set(key, damage(device.disk.values.get(key)));

  const workspace = await device.launch();
  expect(await readView(workspace, 'getLoan', { id: longLoan.id })).toBeNull();
  expect(workspace.cache.state.getState().problem).toBe('damaged');
  await workspace.flush();
  expect(device.sent.map(({ body }) => body.id)).toEqual([intact]);
  expect(workspace.outbox.state.getState()).toEqual({ writes: [], unreadable: [1] });
  await workspace.outbox.discardUnreadable();
  expect(storedKey(device, '/outbox/')).toBeUndefined();
});

test('nothing on disk is readable, another user sees none of it, and a wipe spares only unsent work', async () => {
  const device = testDevice(server, server.officer);
  const workspace = await device.launch();
  await workspace.replies.fetch({ name: 'listCustomers', query: { q: 'baraka' } });
  await workspace.createDraft(longLoan.customer, { purpose: 'Looms for Baraka' });
  await diskSettled(workspace);
  const decoded = [...device.disk.values].map(([key, value]) => key + value + atob(value.split(':')[2]));
  expect(decoded).toHaveLength(2);
  expect(decoded.join()).not.toMatch(/baraka/i);

  const colleague = await testDevice(server, server.otherOfficer, device.disk).launch();
  expect(colleague.outbox.state.getState()).toEqual({ writes: [], unreadable: [] });
  expect(await readView(colleague, 'listCustomers', {})).toBeNull();

  await workspace.cache.wipe();
  expect([...device.disk.values.keys()]).toEqual([expect.stringContaining('/outbox/')]);
});

test('a slow reply does not replace a newer one', async () => {
  const { cache } = await testDevice(server, server.officer).launch();
  const slowRequest = cache.ticket();
  await cache.put([['getHome/', { data: 'new', asOf: 2, changedAt: 2 }]]);
  await cache.put([['getHome/', { data: 'old', asOf: 1, changedAt: 1 }]], slowRequest);
  expect(cache.peek('getHome/').data).toBe('new');
});
