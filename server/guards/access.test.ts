import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { endpoints } from '@/shared/contract';
import { startTestServer, type TestServer, type TestUser } from '../testing';
import { apiClient } from '../testing/client';
import { endpointOf, fingerprintOf, routeNames, sendLoosely } from './testing/requests';
import { validCalls } from './testing/validCalls';

/**
 * Who may call what, written from the rules and not from the contract, so that a slip in either shows.
 * A route that is missing here fails.
 */
const WHO_MAY = {
  anyone: ['GET /health', 'GET /openapi.json', 'POST /auth/sign-in'],
  'officer approver recovery': [
    'POST /auth/sign-out',
    'GET /me',
    'GET /home',
    'GET /users',
    'POST /sync/working-set',
    'GET /customers',
    'GET /customers/:id',
    'GET /applications',
    'GET /applications/:id',
    'GET /applications/:id/steps',
    'GET /applications/:id/collateral',
    'GET /applications/:id/documents',
    'GET /loans',
    'GET /loans/:id',
    'GET /loans/:id/installments',
    'GET /loans/:id/recovery-actions',
    'GET /recovery-actions/:id',
    'GET /recovery-actions/:id/documents',
    'GET /documents/:id',
    'GET /documents/:id/file',
  ],
  owner: [
    'PUT /applications/:id',
    'POST /applications/:id/submit',
    'POST /applications/:id/withdraw',
    'POST /applications/:id/disburse',
  ],
  officer: [
    'POST /customers',
    'PUT /customers/:id',
    'POST /applications',
    'POST /loans/:id/payments',
    'POST /payments/:id/reverse',
  ],
  approver: [
    'GET /approvals/queue',
    'POST /applications/:id/approve',
    'POST /applications/:id/reject',
    'POST /applications/:id/return',
    'GET /reports/tat',
    'GET /reports/tat/documents',
    'POST /reports/tat/documents',
  ],
  // The document that is retried is a memorandum.
  'officer approver': ['POST /applications/:id/documents', 'POST /documents/:id/retry'],
  recovery: [
    'GET /recovery/worklist',
    'POST /loans/:id/assign',
    'POST /loans/:id/recovery-actions',
    'PUT /recovery-actions/:id',
    'POST /recovery-actions/:id/execute',
    'POST /recovery-actions/:id/cancel',
    'POST /recovery-actions/:id/documents',
  ],
};

const ROLES = ['officer', 'approver', 'recovery'] as const;

const served = routeNames.map((name) => {
  const address = `${endpointOf(name).method} ${endpointOf(name).path}`;
  const [allowed = ''] = Object.entries(WHO_MAY).find(([, addresses]) => addresses.includes(address)) ?? [];
  return { name, address, allowed };
});

let server: TestServer;
let colleagues: Record<(typeof ROLES)[number], TestUser>;
beforeAll(async () => {
  server = await startTestServer();
  colleagues = { officer: server.otherOfficer, approver: server.approvers[1]!, recovery: server.otherRecovery };
});
afterAll(() => server.close());

const clientWith = (token: string) => apiClient(server.url, () => token);

async function signIn({ email, password }: TestUser) {
  return (await server.anonymous.call('signIn', { body: { email, password } })).token;
}

test('every route is served once, and listed here once', () => {
  expect([...routeNames].sort()).toEqual(Object.keys(endpoints).sort());
  expect(served.map(({ address }) => address).sort()).toEqual(Object.values(WHO_MAY).flat().sort());
});

test.each(served.filter(({ allowed }) => allowed === 'anyone'))('$address needs no token', async ({ name }) => {
  const { call } = await validCalls(server)[name]();
  expect((await sendLoosely(server.anonymous, name, call)).status).toBe(200);
});

describe('with a token', () => {
  let deadTokens: Record<string, string>;
  beforeAll(async () => {
    const leaver = await server.addUser({ email: 'leaver@example.com', full_name: 'Lena Holt', role: 'officer' });
    server.clock.advance({ hours: -8 });
    const expired = await signIn(server.officer);
    server.clock.advance({ hours: 8 });
    const [revoked, disabled] = [await signIn(server.officer), await signIn(leaver)];
    await clientWith(revoked).call('signOut');
    await server.sql(`update users set disabled = true where id = '${leaver.id}'`);
    deadTokens = { missing: '', unknown: randomUUID(), expired, revoked, disabled };
  });

  test.each(served.filter(({ allowed }) => allowed !== 'anyone'))('$address: $allowed', async ({ name, allowed }) => {
    const { caller, call } = await validCalls(server)[name]();
    const wrongRoles = ROLES.filter((role) => !allowed.includes(role));
    await Promise.all(Object.values(colleagues).map((colleague) => colleague.token()));
    const before = await fingerprintOf(server);

    for (const [kind, token] of Object.entries(deadTokens)) {
      const { status, body } = await sendLoosely(clientWith(token), name, call);
      expect([status, body.code], `${kind} token`).toEqual([401, 'not_signed_in']);
    }
    const isDraft = name === 'updateApplication' || name === 'submitApplication';
    for (const role of wrongRoles) {
      const { status, body } = await sendLoosely(colleagues[role], name, call);
      // Someone else's draft does not exist.
      expect([status, body.current], role).toEqual([isDraft ? 404 : 403, undefined]);
    }
    expect(await fingerprintOf(server)).toEqual(before);

    // The same call goes through for the right person, so the refusals were for the caller alone.
    expect((await sendLoosely(caller, name, call)).status).toBeLessThan(300);
    for (const role of ROLES.filter((other) => other !== caller.role && !wrongRoles.includes(other))) {
      const colleague = name === 'signOut' ? clientWith(await signIn(colleagues[role])) : colleagues[role];
      const fresh = await validCalls(server)[name]();
      expect((await sendLoosely(colleague, name, fresh.call)).status, role).toBeLessThan(300);
    }
  });
});

test.each(['officer', 'recovery'] as const)('an exported TAT report is closed to the %s role', async (role) => {
  const { caller, call } = await validCalls(server).createTatExport();
  const { id } = await caller.call('createTatExport', call);
  for (const name of routeNames.filter((other) => endpointOf(other).path.startsWith('/documents/:id'))) {
    expect((await sendLoosely(colleagues[role], name, { id })).status, name).toBe(403);
  }
});

test.each(['draft', 'withdrawn'])('no route shows an unsubmitted application to others: %s', async (status) => {
  const secret = 'A purpose that only the owner knows';
  const draft = await server.make.application({
    purpose: secret,
    collateral: [{ type: 'vehicle', description: secret }],
  });
  if (status === 'withdrawn') await server.officer.call('withdrawApplication', { id: draft.id });
  const aims = [
    { id: draft.id },
    { id: draft.customer_id },
    { id: draft.id, query: { customer_id: draft.customer_id } },
  ];
  for (const name of routeNames.filter((other) => other !== 'signOut')) {
    const { method } = endpointOf(name);
    const body = { id: draft.id, customer_id: draft.customer_id, version: 99, kind: 'memorandum' };
    for (const colleague of Object.values(colleagues)) {
      for (const aim of aims) {
        const reply = await sendLoosely(colleague, name, { ...aim, body: method === 'GET' ? undefined : body });
        expect(JSON.stringify(reply.body), name).not.toMatch(new RegExp(`${secret}|${draft.number}`));
      }
    }
  }
});
