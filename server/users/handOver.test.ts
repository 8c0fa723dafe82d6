import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../testing';
import { handOverWork } from './handOver';
import { findAccount } from './storage';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function handOver(from: TestUser, to: TestUser) {
  const { db } = server.context;
  return handOverWork(db, (await findAccount(db, from.email))!, (await findAccount(db, to.email))!, server.clock.now());
}

it('moves open applications, but not to someone who approved them, and no past owner may decide', async () => {
  const { officer, otherOfficer, approver, recovery, make } = server;
  const [approved, submitted, rejected] = [
    await make.application({ status: 'approved' }),
    await make.application({ status: 'submitted' }),
    await make.application({ status: 'rejected' }),
  ];
  expect(await handOver(officer, recovery)).toMatchObject({ applications: 0, left: { length: 2 } });
  expect(await handOver(officer, approver)).toMatchObject({
    applications: 1,
    left: [`Application ${approved.number}: ${approver.email} approved it.`],
  });

  await handOver(approver, otherOfficer);
  expect((await approver.send('approveApplication', { id: submitted.id })).body.code).toBe('own_application');
  await handOver(officer, otherOfficer);
  expect((await otherOfficer.call('disburseApplication', { id: approved.id })).status).toBe('disbursed');
  expect((await officer.call('getApplication', { id: rejected.id })).owner_id).toBe(officer.id);
});

it("moves loans and planned actions, also those on a colleague's loan", async () => {
  const { recovery, otherRecovery, otherOfficer, make, clock } = server;
  const receiver = await server.addUser({ email: 'new@example.com', full_name: 'New Colleague', role: 'recovery' });
  const [own, shared] = [await make.loan({ dpd: 5 }), await make.loan({ dpd: 5 })];
  await otherRecovery.call('assignLoan', { id: shared.id, body: { assignee_id: otherRecovery.id } });
  for (const { id } of [own, shared]) {
    await recovery.call('addRecoveryAction', {
      id,
      body: { type: 'visit', planned_on: clock.today(), assignee_id: recovery.id },
    });
  }
  expect((await handOver(recovery, otherOfficer)).left).toEqual(['Loans (2): only a recovery officer can take them.']);

  expect(await handOver(recovery, receiver)).toEqual({ applications: 0, loans: 1, left: [] });
  const recovery_actions = [{ assignee_id: receiver.id }];
  expect(await receiver.call('getLoan', { id: own.id })).toMatchObject({ assignee_id: receiver.id, recovery_actions });
  expect(await receiver.call('getLoan', { id: shared.id })).toMatchObject({
    assignee_id: otherRecovery.id,
    recovery_actions,
  });
});

it('refuses a disabled receiver', async () => {
  await server.sql(`update users set disabled = true where id = '${server.otherOfficer.id}'`);
  await expect(handOver(server.officer, server.otherOfficer)).rejects.toThrow('is disabled');
});
