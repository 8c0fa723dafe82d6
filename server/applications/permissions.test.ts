import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { APPLICATION_ACTIONS, APPLICATION_STATUSES } from '@/shared/applications/vocabulary';
import { startTestServer } from '../testing';

let server;
let people;

beforeAll(async () => {
  server = await startTestServer();
  const junior = await server.addUser({
    email: 'junior@example.com',
    full_name: 'Jun Ito',
    role: 'approver',
    approval_limit: '29999.99',
  });
  people = {
    owner: server.officer,
    officer: server.otherOfficer,
    approver: server.approvers[2],
    junior,
    recovery: server.recovery,
  };
});
afterAll(() => server.close());

// Every allowed move, and the status that it leads to. Whatever is not here is refused.
const ALLOWED = {
  draft: { owner: { edit: 'draft', submit: 'submitted', withdraw: 'withdrawn' } },
  submitted: {
    owner: { withdraw: 'withdrawn' },
    approver: { approve: 'approved', reject: 'rejected', return: 'returned' },
  },
  returned: { owner: { edit: 'returned', submit: 'submitted', withdraw: 'withdrawn' } },
  approved: { owner: { disburse: 'disbursed' } },
};

function refusalStatus(status, person, action) {
  const isDecision = ['approve', 'reject', 'return'].includes(action);
  if (isDecision && !['approver', 'junior'].includes(person)) return 403;
  if (status === 'draft' && person !== 'owner') return 404;
  if (isDecision) return status === 'submitted' ? 403 : 409;
  return person === 'owner' ? 409 : 403;
}

const attempt = (person, action, { id, version }) =>
  people[person].send(action === 'edit' ? 'updateApplication' : `${action}Application`, {
    id,
    body: { version, comment: 'Noted.' },
  });

describe.each(APPLICATION_STATUSES)('a %s application', (status) => {
  test.each(['owner', 'officer', 'approver', 'junior', 'recovery'])(
    'offers and allows the %s exactly their moves',
    async (person) => {
      const moves = ALLOWED[status]?.[person] ?? {};
      const untouched = await server.make.application({ status });
      for (const action of APPLICATION_ACTIONS) {
        const reply = await attempt(
          person,
          action,
          moves[action] ? await server.make.application({ status }) : untouched,
        );
        if (moves[action]) expect([action, reply.status, reply.body.status]).toEqual([action, 200, moves[action]]);
        else expect([action, reply.status]).toEqual([action, refusalStatus(status, person, action)]);
      }
      expect(await server.officer.call('getApplication', { id: untouched.id })).toEqual(untouched);

      const seen = await people[person].send('getApplication', { id: untouched.id });
      expect(seen.status).toBe(status === 'draft' && person !== 'owner' ? 404 : 200);
      expect(seen.body.allowed_actions ?? []).toEqual(Object.keys(moves));
    },
  );
});

const queueIds = async (approver) =>
  (await approver.call('listApprovalQueue', { query: { limit: 200 } })).items.map(({ id }) => id);

test('a limit equal to the amount may approve, and one a cent short neither sees it nor can act', async () => {
  const within = await server.make.application({ status: 'submitted', amount: '29999.99' });
  const beyond = await server.make.application({ status: 'submitted', amount: '30000.00' });
  expect(await queueIds(people.junior)).toEqual([within.id]);
  expect((await attempt('junior', 'approve', beyond)).body.code).toBe('over_limit');
  expect((await attempt('junior', 'approve', within)).body.status).toBe('approved');
});

test('nobody who has ever owned an application can decide it', async () => {
  const [former, current] = [server.officer, server.otherOfficer];
  const { id } = await server.make.application({ status: 'submitted' });
  await server.sql(`update applications set owner_id = '${current.id}' where id = '${id}'`);
  await server.sql(`update users set role = 'approver', approval_limit = 1e6 where role = 'officer'`);
  for (const user of [former, current]) {
    expect(await queueIds(user)).not.toContain(id);
    expect((await user.send('approveApplication', { id })).body.code).toBe('own_application');
  }
  expect((await current.call('getApplication', { id })).allowed_actions).toEqual(['withdraw']);
  await server.sql(`update users set role = 'officer' where id in ('${former.id}', '${current.id}')`);
});

test('the queue, the Home counter and the buttons agree for every approver', async () => {
  const halfDone = await server.make.application({ status: 'submitted', amount: '200000' });
  await server.approver.call('approveApplication', { id: halfDone.id });
  const everything = await server.sql(`select id from applications where submitted_at is not null`);
  for (const approver of [...server.approvers.slice(0, 2), people.junior]) {
    const decidable = [];
    for (const { id } of everything) {
      if ((await approver.call('getApplication', { id })).allowed_actions.includes('approve')) decidable.push(id);
    }
    expect((await queueIds(approver)).sort()).toEqual(decidable.sort());
    expect((await approver.call('getHome')).awaiting_my_approval).toBe(decidable.length);
  }
});
