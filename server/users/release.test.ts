import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { handOverWork } from './handOver';
import { findAccount } from './storage';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const listed = async (user, list) => (await user.call('getWorklist', { query: { list } })).items.map(({ id }) => id);

test.each([
  ['disabled', 'disabled = true'],
  ['promoted', `role = 'approver'`],
])('the loans of a %s recovery officer stay on a list, and can still be handed over', async (name, change) => {
  const { db, clock } = server.context;
  const leaver = await server.addUser({ email: `${name}@example.com`, full_name: 'Lea Vogel', role: 'recovery' });
  const [kept, taken] = [await server.make.loan({ dpd: 20 }), await server.make.loan({ dpd: 10 })];
  for (const { id } of [kept, taken]) await leaver.call('addRecoveryAction', { id, body: { type: 'call' } });

  await server.sql(`update users set ${change} where id = '${leaver.id}'`);
  expect(await listed(server.recovery, 'unassigned')).toEqual([kept.id, taken.id]);
  await server.otherRecovery.call('assignLoan', { id: taken.id, body: { assignee_id: server.otherRecovery.id } });

  const [from, to] = [await findAccount(db, leaver.email), await findAccount(db, server.recovery.email)];
  expect(await handOverWork(db, from, to, clock())).toMatchObject({ loans: 1, left: [] });
  const loan = await server.recovery.call('getLoan', { id: kept.id });
  expect([loan.assignee_id, loan.recovery_actions[0].assignee_id]).toEqual([to.id, to.id]);
  expect(loan.events.map((event) => event.to_id)).toEqual([leaver.id, null, to.id]);
  expect(await listed(server.otherRecovery, 'mine')).toContain(taken.id);
});
