import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { endpoints } from '@/shared/contract';
import { runUpkeep } from '../db/upkeep';
import { routes } from '../routes';
import { startTestServer } from '../testing';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const newCustomer = () => ({ name: 'Ann Lee', type: 'individual', national_id: randomUUID() });

test('every endpoint of the contract has one route', () => {
  expect(routes.map(({ name }) => name).sort()).toEqual(Object.keys(endpoints).sort());
});

test('a repeated key gets the first reply for 30 days and more, and belongs to one user and one request', async () => {
  const [key, body] = [{ 'Idempotency-Key': 'first' }, newCustomer()];
  const first = await server.officer.send('createCustomer', { body }, key);
  server.clock.advance({ days: 31 });
  await runUpkeep(server.context);
  expect(await server.officer.send('createCustomer', { body }, key)).toMatchObject({ status: 201, body: first.body });
  expect(await server.officer.send('createCustomer', { body: newCustomer() }, key)).toMatchObject({
    status: 422,
    body: { code: 'idempotency_key_reused' },
  });
  expect((await server.otherOfficer.send('createCustomer', { body: newCustomer() }, key)).status).toBe(201);
});

test('a write that went through is replayed even after its author has lost the role', async () => {
  const [key, body] = [{ 'Idempotency-Key': 'before the move' }, newCustomer()];
  const first = await server.otherOfficer.call('createCustomer', { body }, key);
  await server.sql(`update users set role = 'recovery' where id = '${server.otherOfficer.id}'`);
  expect(await server.otherOfficer.call('createCustomer', { body }, key)).toEqual(first);
  expect((await server.otherOfficer.send('createCustomer', { body: newCustomer() })).status).toBe(403);
});

test('a client-made id is kept, and used once', async () => {
  const body = { ...newCustomer(), id: randomUUID() };
  expect((await server.officer.call('createCustomer', { body })).id).toBe(body.id);
  expect(await server.officer.send('createCustomer', { body })).toMatchObject({
    status: 409,
    body: { code: 'id_taken', current: { id: body.id } },
  });
});

const cursor = (parts) => Buffer.from(JSON.stringify(parts)).toString('base64url');

test.each([
  ['a body over 1 MB', 'POST', '/customers', { name: 'x'.repeat(1_100_000) }, 413, { code: 'body_too_large' }],
  ['broken JSON', 'POST', '/customers', '{"name":', 400, { code: 'body_unreadable' }],
  [
    'bytes that are not UTF-8',
    'POST',
    '/customers',
    Buffer.from('{"name":"Jos\xe9"}', 'latin1'),
    400,
    { code: 'body_unreadable' },
  ],
  ['a list for a body', 'POST', '/customers', [], 422, { field_codes: { body: 'must_be_object' } }],
  [
    'missing fields',
    'POST',
    '/customers',
    {},
    422,
    { fields: { name: 'Required', type: 'Required', national_id: 'Required' } },
  ],
  [
    'a NUL byte',
    'POST',
    '/customers',
    { ...newCustomer(), name: 'a\0b' },
    422,
    { field_codes: { name: 'control_characters' } },
  ],
  [
    'a third decimal',
    'POST',
    '/customers',
    { ...newCustomer(), monthly_income: 0.125 },
    422,
    { field_codes: { monthly_income: 'must_be_money' } },
  ],
  ['a bad id', 'GET', '/customers/7', undefined, 404, { code: 'not_found' }],
  ['a broken escape', 'GET', '/customers/%E0', undefined, 400, { code: 'request_malformed' }],
  ['an unknown path', 'GET', '/nowhere', undefined, 404, { code: 'not_found' }],
  ['a page too long', 'GET', '/customers?limit=201', undefined, 422, { field_codes: { limit: 'limit_range' } }],
  ['a made-up cursor', 'GET', '/customers?cursor=abc', undefined, 422, { field_codes: { cursor: 'cursor_invalid' } }],
  [
    'an altered cursor',
    'GET',
    `/loans?cursor=${cursor([0, 'x', 'y'])}`,
    undefined,
    422,
    { field_codes: { cursor: 'cursor_invalid' } },
  ],
])('%s gets a refusal that names the cause', async (_, method, path, sent, status, body) => {
  expect(await server.officer.raw(method, path, sent)).toMatchObject({ status, body });
});

test('empty parameters are no filter', async () => {
  expect((await server.officer.raw('GET', '/loans?q=&status=&dpd_band=')).body).toEqual({
    items: [],
    next_cursor: null,
  });
});
