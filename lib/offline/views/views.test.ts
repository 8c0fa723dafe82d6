import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '@/server/testing';
import { addDays } from '@/shared/days';
import { WORK_LISTS } from '@/shared/recovery/vocabulary';
import { readView } from '../testing/readView';
import { diskSettled, testDevice } from '../testing/testDevice';

let server;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const idsOf = (page) => page.items.map(({ id }) => id);

async function assignedLoan(name, dpd) {
  const { id } = await server.make.loan({ dpd, customer_id: (await server.make.customer({ name })).id });
  return server.recovery.call('assignLoan', { id, body: { assignee_id: server.recovery.id } });
}

/** Syncs as the app does after sign-in, then relaunches. */
async function synced(user) {
  const device = testDevice(server, user);
  const first = await device.launch();
  await first.replies.fetch({ name: 'getHome' });
  await first.workingSet.refresh();
  if (user.role === 'recovery') await first.replies.fetch({ name: 'getWorklist', query: { list: 'unassigned' } });
  await diskSettled(first);
  return { device, workspace: await device.launch() };
}

test('days later and with unsent work, the phone shows what the server will once it has that work', async () => {
  const [jose, mary] = [await assignedLoan('José Ortega', 10), await assignedLoan('Mary Otieno', 27)];
  await server.make.loan({ dpd: 5 });
  const { device, workspace } = await synced(server.recovery);
  const syncedAt = server.clock.now().getTime();
  const tomorrow = addDays(server.clock.today(), 1);
  const execution = {
    promise: { amount: '1000', due_on: tomorrow },
    follow_up: { type: 'call', planned_on: addDays(tomorrow, 1) },
  };
  await workspace.queueRecoveryWrite('addRecoveryAction', { id: jose.id, body: { type: 'call', execution } }, jose);
  server.clock.advance({ days: 5 });

  const offline = async (name, call) => (await readView(workspace, name, call)).data;
  const lists = await Promise.all(WORK_LISTS.map((list) => offline('getWorklist', { query: { list } })));
  const [loan, customer, home] = [
    await offline('getLoan', { id: jose.id }),
    await offline('getCustomer', { id: mary.customer_id }),
    await offline('getHome', {}),
  ];
  expect(loan).toMatchObject({ dpd: 15, promises: [{ status: 'broken' }] });
  expect(customer).toMatchObject({ total_arrears: '2000.00', loans: [{ dpd: 32 }] });
  expect(lists[0].items.map(({ reason }) => reason)).toEqual(['promise_broken', 'no_next_step']);
  expect((await readView(workspace, 'getLoan', { id: mary.id })).asOf).toBe(syncedAt);

  await (await device.launch()).flush();
  for (const [index, list] of WORK_LISTS.entries()) {
    expect(lists[index]).toEqual(await server.recovery.call('getWorklist', { query: { list } }));
  }
  const served = await server.recovery.call('getHome');
  // The month's promises include those on cured loans, which the phone does not hold, so it leaves that figure alone.
  expect(home).toEqual({ ...served, recovery_month: { ...served.recovery_month, promises_judged: 0 } });
});

test('search and filters run over what is held, and say so; what was never fetched has no answer', async () => {
  const [jose, mary] = [await assignedLoan('José Ortega', 10), await assignedLoan('Mary Wanjiku Otieno', 40)];
  const other = await server.make.loan({ dpd: 5 });
  const { workspace } = await synced(server.recovery);
  const loans = async (query) => idsOf((await readView(workspace, 'listLoans', { query })).data);

  expect(await loans({})).toEqual([mary.id, jose.id]);
  expect(await loans({ q: 'otieno MARY' })).toEqual([mary.id]);
  expect(await loans({ q: jose.number })).toEqual([jose.id]);
  expect(await loans({ status: 'overdue', dpd_band: '1-30' })).toEqual([jose.id]);
  expect(await readView(workspace, 'listCustomers', { query: { q: 'jose' } })).toMatchObject({
    partial: true,
    data: { items: [{ name: 'José Ortega' }] },
  });
  expect((await readView(workspace, 'listUsers', { query: { role: 'recovery' } })).data.items).toHaveLength(2);

  expect(await readView(workspace, 'getLoan', { id: other.id })).toBeNull();
  expect(await readView(workspace, 'listApplications', { query: { filter: 'approved' } })).toBeNull();
  expect(await readView(await testDevice(server, server.recovery).launch(), 'listLoans', {})).toBeNull();
});

test('a new draft shows in its list, on Home and on its customer, before and just after it syncs', async () => {
  const existing = await server.make.application();
  const { workspace } = await synced(server.officer);
  const drafts = { query: { filter: 'drafts' } };
  await workspace.replies.fetch({ name: 'listApplications', ...drafts });
  server.clock.advance({ ms: 1000 });
  const id = await workspace.createDraft(existing.customer, { amount: '77.00' });

  for (const step of ['before', 'after']) {
    for (const isOffline of [true, false]) {
      expect(idsOf((await readView(workspace, 'listApplications', drafts, isOffline)).data), step).toEqual([
        id,
        existing.id,
      ]);
    }
    expect((await readView(workspace, 'getHome', {})).data.my_drafts).toBe(2);
    expect((await readView(workspace, 'getCustomer', { id: existing.customer_id })).data.applications[0]).toMatchObject(
      { id, amount: '77.00' },
    );
    await workspace.flush();
  }
});

test('an approver’s queue opens offline unviewed, and a later sync drops what was decided', async () => {
  const first = await server.make.application({ status: 'submitted' });
  server.clock.advance({ ms: 1000 });
  const second = await server.make.application({ status: 'submitted' });
  const { workspace } = await synced(server.approver);
  expect(idsOf((await readView(workspace, 'listApprovalQueue', {})).data)).toEqual([first.id, second.id]);

  await server.approvers[1].call('approveApplication', { id: first.id });
  await workspace.workingSet.refresh();
  expect(idsOf((await readView(workspace, 'listApprovalQueue', {})).data)).toEqual([second.id]);
  expect(await readView(workspace, 'getApplication', { id: first.id })).toBeNull();
  expect(await readView(workspace, 'getCustomer', { id: first.customer_id })).toBeNull();
});

test('a refresh keeps a list as long as it was scrolled', async () => {
  for (const name of ['Ada', 'Ben', 'Cy']) await server.make.customer({ name });
  const workspace = await testDevice(server, server.officer).launch();
  const request = { name: 'listCustomers', query: { limit: 1 } };
  await workspace.replies.fetch(request);
  await workspace.replies.fetchMore(request);
  await workspace.replies.fetch(request);
  const { data } = await readView(workspace, 'listCustomers', request, false);
  expect(data.items.map(({ name }) => name)).toEqual(['Ada', 'Ben']);
  expect(data.next_cursor).not.toBeNull();
});
