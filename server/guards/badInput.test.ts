import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { isMessageCode } from '@/shared/messages';
import { startTestServer, type TestServer } from '../testing';
import { BAD_IDS, badValuesFor, DEEP_LIST, oddValuesFor } from './testing/badValues';
import { declaredFields, fieldsOf, withValue } from './testing/fields';
import { endpointOf, fingerprintOf, routeNames, sendLoosely, Verbatim } from './testing/requests';
import { validCalls } from './testing/validCalls';

const GENERATED_CALLS_PER_FIELD = 4;
const LARGER_THAN_ANY_LIMIT = Buffer.alloc(15 * 1024 * 1024, ' ');

const UNREADABLE_BODIES = [Buffer.from('{"a":'), Buffer.from('a=1'), Buffer.from([0x22, 0xff, 0x22]), Buffer.from([0])];
const BODIES_THAT_ARE_NO_OBJECT = [new Verbatim('null'), [], 'text', 7, DEEP_LIST];

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const show = (value: unknown) => inspect(value, { depth: 4, maxStringLength: 40, breakLength: Infinity });

const takesInput = routeNames.filter((name) => declaredFields(name).length > 0);

test.each(routeNames)('%s refuses bad input by name, and changes nothing', async (name) => {
  const { caller, call } = await validCalls(server)[name]();
  const fields = fieldsOf(call);
  expect(fields.map((field) => field.name)).toEqual(expect.arrayContaining(declaredFields(name)));
  await caller.token();
  const before = await fingerprintOf(server);

  async function expectRefusal(path: string[], value: unknown, status: number, cause: string) {
    const reply = await sendLoosely(caller, name, withValue(call, path, value));
    const causes: string[] = reply.body.fields ? Object.keys(reply.body.fields) : [reply.body.code ?? 'taken'];
    // A bad list is named by its first bad member.
    const named = causes.map((given) => (given.startsWith(`${cause}.`) ? cause : given));
    expect.soft([reply.status, ...new Set(named)], `${path.join('.')} = ${show(value)}`).toEqual([status, cause]);
  }

  for (const field of fields) {
    for (const value of badValuesFor(field)) await expectRefusal(field.path, value, 422, field.name);
  }
  if (call.id) {
    for (const id of [...BAD_IDS, '%00', randomUUID()]) await expectRefusal(['id'], id, 404, 'not_found');
    await expectRefusal(['id'], '%E0%A4%A', 400, 'request_malformed');
  }
  if (endpointOf(name).body) {
    for (const body of UNREADABLE_BODIES) await expectRefusal(['body'], body, 400, 'body_unreadable');
    for (const body of BODIES_THAT_ARE_NO_OBJECT) await expectRefusal(['body'], body, 422, 'body');
    await expectRefusal(['body'], LARGER_THAN_ANY_LIMIT, 413, 'body_too_large');
  }
  expect(await fingerprintOf(server)).toEqual(before);

  // The call itself is good, so each refusal was for the one thing that was changed in it.
  const { status, body } = await sendLoosely(caller, name, call);
  expect(status, show(body)).toBeLessThan(300);
});

describe('generated input', () => {
  test.each(takesInput)('%s takes it, or says why not', async (name) => {
    let { caller, call } = await validCalls(server)[name]();
    const fields = fieldsOf(call);
    const change = fc.oneof(...fields.map((field, index) => fc.tuple(fc.constant(index), oddValuesFor(field))));

    const isAnswered = fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 2 }), async (changes) => {
      const current = fieldsOf(call);
      const changed = changes.reduce((sent, [index, value]) => withValue(sent, current[index]!.path, value), call);
      const { status, body } = await sendLoosely(caller, name, changed);
      expect(status, `${show(changed)} gave ${show(body)}`).toBeLessThan(500);
      if (status >= 400) {
        expect([body.code, ...Object.values(body.field_codes ?? {})].every(isMessageCode)).toBe(true);
        expect(body.message).not.toContain('{{');
      }
      // A write that went through has used up its record.
      else if (endpointOf(name).method !== 'GET') ({ caller, call } = await validCalls(server)[name]());
    });
    await fc.assert(isAnswered, { numRuns: GENERATED_CALLS_PER_FIELD * fields.length, endOnFailure: true });
  });

  test('what was taken can still be read', async () => {
    const { officer, recovery } = server;
    const idsIn = async (table: string) =>
      (await server.sql<{ id: string }>(`select id from ${table}`)).map(({ id }) => id);
    const applicationIds = await idsIn(`applications where status <> 'disbursed'`);
    for (const id of applicationIds) await officer.call('getApplication', { id });
    for (const id of await idsIn('customers')) await officer.call('getCustomer', { id });
    for (const user of [officer, server.approver, recovery]) {
      expect((await user.send('getHome')).status).toBe(200);
      expect((await user.send('syncWorkingSet')).status).toBe(200);
    }
    expect((await recovery.send('getWorklist')).status).toBe(200);
  });
});
