import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ApiError, UnreachableError } from '@/lib/api/errors';
import { startTestServer } from '@/server/testing';
import { addDays } from '@/shared/days';
import { DraftSaver } from '../draftSaver';
import { OnlineWriter } from '../onlineWriter';
import { readView } from '../testing/readView';
import { testDevice } from '../testing/testDevice';
import { MAX_SERVER_FAILURES } from './replay';
import { compareAction, compareDraft, correctablesOf, corrected, keepingWhole } from './resolution';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const serverCopy = (id) => server.officer.call('getApplication', { id });
const shown = async (workspace, name, id) => (await readView(workspace, name, { id })).data;

async function editing() {
  const draft = await server.make.application();
  const device = testDevice(server, server.officer);
  const workspace = await device.launch();
  await workspace.keepApplication(draft);
  return { draft, device, workspace, editor: new DraftSaver(workspace, draft) };
}

async function inTheField() {
  const { id } = await server.make.loan({ dpd: 10 });
  const planned = await server.recovery.call('addRecoveryAction', {
    id,
    body: { type: 'call', notes: 'Ask for Tomas' },
  });
  const device = testDevice(server, server.recovery);
  const workspace = await device.launch();
  await workspace.replies.fetch({ name: 'getLoan', id });
  device.sent.length = 0;
  const queue = async (name, call) => workspace.queueRecoveryWrite(name, call, await shown(workspace, 'getLoan', id));
  const serverLoan = () => server.recovery.call('getLoan', { id });
  return { id, planned, device, workspace, queue, serverLoan };
}

describe('drafts', () => {
  test('a new draft and its edits survive a relaunch, and leave as one request', async () => {
    const device = testDevice(server, server.officer);
    const first = await device.launch();
    const id = await first.createDraft(await server.make.customer());
    const editor = new DraftSaver(first, await shown(first, 'getApplication', id));
    await editor.save({ amount: '100.00' });
    await editor.save({ amount: '1000.00', collateral: [{ type: 'vehicle', value: '900.00' }] });

    await (await device.launch()).flush();
    expect(device.sent.map(({ name }) => name)).toEqual(['createApplication']);
    expect(await serverCopy(id)).toMatchObject({ amount: '1000.00', version: 1, collateral: [{ value: '900.00' }] });
  });

  test('a lost reply is resent with the same key and body, and the edit after it is no conflict', async () => {
    const { draft, device, workspace, editor } = await editing();
    await editor.save({ amount: '100.00' });
    device.losesNextReply = true;
    await expect(workspace.flush()).rejects.toThrow(UnreachableError);
    await editor.save({ amount: '200.00' });

    expect(await editor.settle()).toBe(draft.version + 2);
    expect(device.sent[1]).toEqual(device.sent[0]);
    expect((await serverCopy(draft.id)).amount).toBe('200.00');
  });

  test('keystrokes that outrun the disk end in the last one, and "saved" comes only then', async () => {
    const { device, editor } = await editing();
    const saves = ['L', 'Lo', 'Loom'].map((purpose) => editor.save({ purpose }));
    expect(editor.status.getState().state).toBe('saving');
    await Promise.all(saves);
    expect(editor.status.getState().state).toBe('saved');
    expect((await device.launch()).outbox.writes.map(({ body }) => body)).toEqual([{ purpose: 'Loom' }]);
  });

  test('a conflict keeps the draft, and choosing by field keeps both people’s work', async () => {
    const { draft, workspace, editor } = await editing();
    await editor.save({ amount: '220000.00' });
    await server.officer.call('updateApplication', { id: draft.id, body: { version: draft.version, term_months: 48 } });
    await expect(editor.settle()).rejects.toMatchObject({ message: 'Changed by someone else — reload' });

    await editor.save({ purpose: 'Typed after the conflict' });
    const [parked] = workspace.outbox.writes;
    const comparison = compareDraft(parked);
    expect(comparison).toMatchObject({
      differing: ['amount', 'term_months', 'purpose'],
      edited: ['amount', 'purpose'],
    });
    await workspace.resolve(parked, comparison.keeping(comparison.edited));
    await workspace.flush();
    expect(await serverCopy(draft.id)).toMatchObject({
      amount: '220000.00',
      term_months: 48,
      purpose: 'Typed after the conflict',
    });
  });

  test('after a submission elsewhere the screen shows the server’s terms, and the local ones stay readable', async () => {
    const { draft, workspace, editor } = await editing();
    await editor.save({ amount: '1.00' });
    await server.officer.call('submitApplication', { id: draft.id });
    await workspace.flush();

    expect(await shown(workspace, 'getApplication', draft.id)).toMatchObject({
      status: 'submitted',
      amount: '30000.00',
    });
    expect(compareDraft(workspace.outbox.writes[0])).toMatchObject({
      mine: { amount: '1.00' },
      differing: ['amount'],
      open: [],
    });
  });

  test('two tabs keep each other’s writes, and send each once', async () => {
    const { draft, device, workspace, editor } = await editing();
    const otherTab = await device.launch();
    const [, , id] = await Promise.all([
      editor.save({ amount: '111.00' }),
      new DraftSaver(otherTab, draft).save({ term_months: 22 }),
      otherTab.createDraft(draft.customer),
    ]);
    await Promise.all([workspace.flush(), otherTab.flush()]);

    expect(device.sent.map(({ name }) => name).sort()).toEqual(['createApplication', 'updateApplication']);
    expect(await serverCopy(draft.id)).toMatchObject({ amount: '111.00', term_months: 22 });
    expect((await serverCopy(id)).status).toBe('draft');
  });

  test('a write that the server keeps failing on is parked unchanged, and the queue goes on', async () => {
    const { draft, workspace, editor } = await editing();
    await editor.save({ amount: '5.00' });
    const id = await workspace.createDraft(draft.customer);
    const [{ idempotencyKey }] = workspace.outbox.writes;
    const { call } = workspace.ports;
    workspace.ports.call = (name, ...rest) =>
      name === 'updateApplication'
        ? Promise.reject(new ApiError(500, { code: 'server_error', message: '' }))
        : call(name, ...rest);
    for (let failures = 0; failures < MAX_SERVER_FAILURES; failures++)
      await expect(workspace.flush()).rejects.toThrow(ApiError);

    await workspace.flush();
    expect((await serverCopy(id)).status).toBe('draft');
    expect(workspace.outbox.writes).toMatchObject([{ idempotencyKey, isSent: true, refusal: { status: 500 } }]);
  });
});

describe('recovery writes', () => {
  test('an action can be edited and then executed before either is sent', async () => {
    const { planned, queue, workspace, serverLoan } = await inTheField();
    await queue('editRecoveryAction', { id: planned.id, body: { version: 1, notes: 'After five' } });
    await queue('executeRecoveryAction', { id: planned.id, body: { version: 1, result: 'no_answer' } });
    await workspace.flush();
    expect((await serverLoan()).recovery_actions).toMatchObject([
      { status: 'executed', notes: 'After five', version: 3 },
    ]);
  });

  test('a plan carried out offline keeps its true time, even on a loan that was cured before it synced', async () => {
    const { id, queue, workspace, device, serverLoan } = await inTheField();
    const visit = crypto.randomUUID();
    const trueTime = server.clock.now().toISOString();
    await queue('addRecoveryAction', { id, body: { id: visit, type: 'visit' } });
    await queue('executeRecoveryAction', { id: visit, body: { result: 'says_paid' } });
    server.clock.advance({ hours: 1 });
    await server.officer.call('recordPayment', { id, body: { amount: '1000' } });
    await workspace.flush();

    expect(device.sent).toHaveLength(1);
    expect((await serverLoan()).recovery_actions[1]).toMatchObject({ id: visit, executed_at: trueTime });
  });

  test('a refused write holds back its follow-up and nothing else, until it is corrected', async () => {
    const { id, planned, queue, workspace, serverLoan } = await inTheField();
    const follow_up = { id: crypto.randomUUID(), type: 'visit', planned_on: addDays(server.clock.today(), 1) };
    const execution = { outcome: 'Will call back', follow_up };
    await queue('addRecoveryAction', { id, body: { type: 'call', assignee_id: server.officer.id, execution } });
    await queue('cancelRecoveryAction', { id: follow_up.id, body: { reason: 'Not needed' } });
    await queue('editRecoveryAction', { id: planned.id, body: { version: 1, notes: 'Independent' } });
    await workspace.flush();

    const [parked, heldBack] = workspace.outbox.writes;
    expect(parked).toMatchObject({ refusal: { status: 422 }, record: { outcome: 'Will call back' } });
    expect(heldBack).toMatchObject({ name: 'cancelRecoveryAction', refusal: null });
    expect((await serverLoan()).recovery_actions).toMatchObject([{ notes: 'Independent' }]);

    await workspace.resolve(parked, corrected(parked, { ...correctablesOf(parked), assignee_id: server.recovery.id }));
    await workspace.flush();
    expect((await serverLoan()).recovery_actions.map(({ status }) => status).sort()).toEqual([
      'cancelled',
      'executed',
      'planned',
    ]);
  });

  test('an outcome on an action that a colleague closed can be kept as a contact of its own', async () => {
    const { planned, queue, workspace, serverLoan } = await inTheField();
    await queue('executeRecoveryAction', { id: planned.id, body: { version: 1, outcome: 'Met the owner' } });
    await server.otherRecovery.call('executeRecoveryAction', { id: planned.id, body: { outcome: 'No answer' } });
    await workspace.flush();

    const [parked] = workspace.outbox.writes;
    await workspace.resolve(parked, keepingWhole(parked, compareAction(parked).theirs, workspace.ports.newId));
    await workspace.flush();
    expect((await serverLoan()).recovery_actions.map(({ outcome }) => outcome).sort()).toEqual([
      'Met the owner',
      'No answer',
    ]);
  });

  test('a parked edit still shows on its loan, so the next edit builds on it', async () => {
    const { id, planned, queue, workspace } = await inTheField();
    await queue('editRecoveryAction', { id: planned.id, body: { version: 1, type: 'visit', notes: 'Mine' } });
    await server.otherRecovery.call('executeRecoveryAction', { id: planned.id, body: { outcome: 'No answer' } });
    await workspace.flush();
    expect((await shown(workspace, 'getLoan', id)).recovery_actions).toMatchObject([
      { status: 'executed', notes: 'Mine' },
    ]);
  });

  test('keeping an outcome does not let the edit behind it write over a colleague’s notes', async () => {
    const { planned, queue, workspace, serverLoan } = await inTheField();
    await queue('executeRecoveryAction', { id: planned.id, body: { version: 1, outcome: 'Met the owner' } });
    await queue('editRecoveryAction', { id: planned.id, body: { version: 1, notes: 'Mine' } });
    await server.otherRecovery.call('editRecoveryAction', { id: planned.id, body: { version: 1, notes: 'Theirs' } });
    await workspace.flush();
    const [parked] = workspace.outbox.writes;
    await workspace.resolve(parked, keepingWhole(parked, compareAction(parked).theirs, workspace.ports.newId));
    await workspace.flush();

    expect((await serverLoan()).recovery_actions).toMatchObject([{ outcome: 'Met the owner', notes: 'Theirs' }]);
    expect(compareAction(workspace.outbox.writes[0]).edited).toEqual(['notes']);
  });

  test('what the server’s rules would refuse is not queued', async () => {
    const { planned, queue, workspace } = await inTheField();
    const promise = { amount: '5', due_on: addDays(server.clock.today(), 31) };
    await expect(queue('executeRecoveryAction', { id: planned.id, body: { promise } })).rejects.toMatchObject({
      details: { fields: { 'promise.due_on': 'promise_date_too_far' } },
    });
    expect(workspace.outbox.writes).toEqual([]);
  });
});

test('an online write is applied once through a double tap, a lost reply and a retry', async () => {
  const { id } = await server.make.loan({ dpd: 10 });
  const device = testDevice(server, server.officer);
  const writer = new OnlineWriter(await device.launch(), 'recordPayment', () => undefined);
  const call = { id, body: { amount: '100' } };
  device.losesNextReply = true;
  await Promise.allSettled([writer.run(call), writer.run(call)]);
  await writer.run(call);
  expect(device.sent).toHaveLength(2);
  expect((await server.officer.call('getLoan', { id })).payments).toHaveLength(1);
});
