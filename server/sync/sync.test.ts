import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { MAX_WORKING_SET_LOANS } from '@/shared/contract/sync';
import { memberKey } from '@/shared/sync/memberKey';
import { unpackLoan } from '@/shared/sync/packedLoan';
import { startTestServer } from '../testing';
import { fillFieldBook } from './testing/fieldBook';

let server;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const keyOf = ({ kind, data }) => memberKey(kind, data.id);

/** A device that remembers what it was sent. Each call is one request, and counts the bytes on the wire. */
function deviceOf(user, encodings = 'gzip') {
  const held = {};
  return async () => {
    const headers = {
      Authorization: `Bearer ${await user.token()}`,
      'Content-Type': 'application/json',
      'Accept-Encoding': encodings,
    };
    const sending = request(`${server.url}/api/sync/working-set`, { method: 'POST', headers }).end(
      JSON.stringify({ held }),
    );
    const [response] = await once(sending, 'response');
    const sent = await buffer(response);
    const decode = { gzip: gunzipSync, br: brotliDecompressSync }[response.headers['content-encoding']];
    const changes = JSON.parse(decode ? decode(sent) : sent);
    for (const record of changes.records) held[keyOf(record)] = record.revision;
    for (const key of changes.dropped) delete held[key];
    return { ...changes, keys: changes.records.map(keyOf), bytes: sent.length };
  };
}

test('300 loans with their customers come in two requests and under 300 KB, and then nothing does', async () => {
  await fillFieldBook(server, server.recovery, 300);
  const sync = deviceOf(server.recovery);
  const [first, second, third] = [await sync(), await sync(), await sync()];

  expect([first.remaining, second.remaining]).toEqual([300, 0]);
  expect(new Set([...first.keys, ...second.keys]).size).toBe(600);
  expect(first.bytes + second.bytes).toBeLessThan(300_000);
  expect(third).toMatchObject({ records: [], dropped: [], remaining: 0, is_complete: true });

  const inBrowser = await deviceOf(server.recovery, 'gzip, deflate, br')();
  expect(inBrowser.records).toEqual(first.records);
  expect(inBrowser.bytes).toBeLessThan(first.bytes);
});

test('a later sync has only what changed, and drops a loan that was handed over or cured', async () => {
  const [paid, renamed, handedOver, cured] = await fillFieldBook(server, server.recovery, 5);
  const sync = deviceOf(server.recovery);
  await sync();
  const { officer, recovery, otherRecovery } = server;
  await officer.call('recordPayment', { id: paid.id, body: { amount: '1.00' } });
  await officer.call('updateCustomer', { id: renamed.customer_id, body: { version: 1, phone: '+1 202 555 0199' } });
  await recovery.call('assignLoan', { id: handedOver.id, body: { assignee_id: otherRecovery.id } });
  await officer.call('recordPayment', { id: cured.id, body: { settle: true } });

  const { keys, dropped, records } = await sync();
  const keysOf = (...loans) => loans.flatMap((loan) => [`loan/${loan.id}`, `customer/${loan.customer_id}`]).sort();
  expect(keys.sort()).toEqual(keysOf(paid, renamed));
  expect(dropped.sort()).toEqual(keysOf(handedOver, cured));
  expect(unpackLoan(records.find(({ data }) => data.id === paid.id).data)).toEqual(
    await recovery.call('getLoan', { id: paid.id }),
  );
});

test('an officer gets their own drafts and returned applications, and an approver their queue', async () => {
  const [draft, returned, submitted] = [
    await server.make.application(),
    await server.make.application({ status: 'returned' }),
    await server.make.application({ status: 'submitted' }),
  ];
  const keysFor = async (user) => (await user.call('syncWorkingSet')).records.map(keyOf).sort();
  const keysOf = (...all) =>
    all.flatMap(({ id, customer_id }) => [`application/${id}`, `customer/${customer_id}`]).sort();
  expect(await keysFor(server.officer)).toEqual(keysOf(draft, returned));
  expect(await keysFor(server.approver)).toEqual(keysOf(submitted));
  expect(await keysFor(server.otherOfficer)).toEqual([]);
});

test('naming someone else’s draft as held does not fetch it', async () => {
  const key = `application/${(await server.make.application()).id}`;
  const changes = await server.otherOfficer.call('syncWorkingSet', { body: { held: { [key]: '0' } } });
  expect(changes).toMatchObject({ records: [], dropped: [key] });
});

test('more loans than a working set takes are reported as incomplete', async () => {
  await fillFieldBook(server, server.recovery, MAX_WORKING_SET_LOANS + 1);
  const { records, remaining, is_complete } = await deviceOf(server.recovery)();
  expect(records.length + remaining).toBe(2 * MAX_WORKING_SET_LOANS);
  expect(is_complete).toBe(false);
});
