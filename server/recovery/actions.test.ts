import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { recoveryDesk, TODAY } from './testing/recoveryDesk';

const desk = recoveryDesk();
const execute = ({ id }, body) => desk.rita.send('executeRecoveryAction', { id, body });
const edit = ({ id }, body) => desk.rita.send('editRecoveryAction', { id, body });
const cancel = ({ id }, body) => desk.rita.send('cancelRecoveryAction', { id, body });
const add = ({ id }, body) => desk.rita.send('addRecoveryAction', { id, body });

describe('adding an action', () => {
  it('works for a client that sends only what the specification lists', async () => {
    const loan = await desk.overdue();
    const plan = { type: 'call', planned_on: TODAY, assignee_id: desk.rita.id, notes: 'Before noon' };
    const added = await desk.rita.raw('POST', `/loans/${loan.id}/recovery-actions`, plan);
    expect(added).toMatchObject({ status: 201, body: { ...plan, status: 'planned', outcome: null, version: 1 } });

    const executed = await desk.rita.raw('POST', `/recovery-actions/${added.body.id}/execute`, { outcome: 'Will pay' });
    const executed_at = desk.server.clock.now().toISOString();
    expect(executed.body).toMatchObject({ status: 'executed', outcome: 'Will pay', result: null, executed_at });
    expect((await desk.read(loan)).recovery_actions).toEqual([executed.body]);
    expect((await desk.server.officer.call('listRecoveryActions', { id: loan.id })).items).toEqual([executed.body]);
    expect(await desk.server.approver.call('getRecoveryAction', { id: added.body.id })).toEqual(executed.body);
  });

  it('is refused on a loan that is current, due today, cured, closed or written off', async () => {
    const [cured, closed, writtenOff] = [await desk.overdue(), await desk.overdue(), await desk.overdue()];
    await desk.pay(cured, 1000);
    await desk.pay(closed, 12_000);
    await desk.server.sql(`update loans set status = 'written_off' where id = '${writtenOff.id}'`);
    for (const loan of [await desk.server.make.loan(), await desk.overdue({ dpd: 0 }), cured, closed, writtenOff]) {
      for (const body of [{ type: 'call' }, { type: 'call', execution: { result: 'no_answer' } }]) {
        expect(await add(loan, body)).toMatchObject({ status: 422, body: { code: 'loan_not_overdue' } });
      }
      expect(await desk.read(loan)).toMatchObject({ recovery_actions: [], assignee_id: null });
    }
  });

  it.each([
    ['visit', { met: 'Her brother' }, 'not_at_home'],
    ['notice', { stage: 'final', pay_by: '2027-03-31', sent_by: 'post' }, 'delivered'],
    ['restructure', { term_months: 24, rate_pct: 9.5 }, 'agreed'],
    [
      'legal',
      { counsel: 'A. Law', case_number: '7/27', amount_claimed: '1000.00', next_hearing: '2027-05-04' },
      'filed',
    ],
  ])('keeps the details of a %s and no others, and leaves the loan’s figures alone', async (type, details, result) => {
    const loan = await desk.overdue();
    const action = await desk.plan(loan, { type, details: { met: 'x', counsel: 'x', term_months: 1, ...details } });
    expect((await execute(action, { result })).body).toMatchObject({ result });
    const { recovery_actions, installments, outstanding, rate_pct } = await desk.read(loan);
    expect(recovery_actions[0].details).toEqual(details);
    expect(loan).toMatchObject({ installments, outstanding, rate_pct });
  });

  it('takes a client’s id once, on whichever loan', async () => {
    const [loan, other] = [await desk.overdue(), await desk.overdue()];
    const body = { id: randomUUID(), type: 'visit' };
    expect((await add(loan, body)).body.id).toBe(body.id);
    expect(await add(loan, body)).toMatchObject({ status: 409, body: { code: 'id_taken', current: body } });
    expect(await add(other, body)).toMatchObject({ status: 409, body: { code: 'id_taken' } });
    expect(await desk.read(other)).toMatchObject({ assignee_id: null, events: [] });
  });

  it('needs an enabled recovery officer as assignee', async () => {
    const loan = await desk.overdue();
    await desk.server.sql(`update users set disabled = true where id = '${desk.ravi.id}'`);
    for (const assignee_id of [desk.server.officer.id, desk.ravi.id, randomUUID()]) {
      const { body } = await add(loan, { type: 'call', assignee_id });
      expect(body.field_codes).toEqual({ assignee_id: 'assignee_not_recovery' });
    }
  });
});

describe('executing an action', () => {
  it('takes a result alone, and saves the promise and the follow-up under the client’s ids', async () => {
    const loan = await desk.overdue();
    const promise = { id: randomUUID(), amount: '400.00', due_on: '2027-04-16' };
    const follow_up = { id: randomUUID(), type: 'call', planned_on: '2027-04-17' };
    const { body } = await execute(await desk.plan(loan), { version: 1, result: 'promise_to_pay', promise, follow_up });
    expect(body).toMatchObject({ outcome: 'Promise to pay', executed_by_name: 'Rita Mwangi', version: 2 });
    expect(await desk.read(loan)).toMatchObject({
      dpd: 10,
      promises: [{ ...promise, status: 'open', action_id: body.id, made_by_name: 'Rita Mwangi' }],
      recovery_actions: [body, { ...follow_up, status: 'planned', assignee_id: desk.rita.id }],
    });
  });

  it.each([
    [{}, { outcome: 'outcome_required' }],
    [{ outcome: '  ' }, { outcome: 'outcome_required' }],
    [{ result: 'delivered' }, { result: 'result_not_for_type' }],
    [{ result: 'shouted' }, { result: 'not_an_option' }],
    [{ result: 'promise_to_pay' }, { promise: 'promise_required' }],
    [{ promise: { amount: 0, due_on: TODAY } }, { 'promise.amount': 'must_be_positive' }],
    [{ promise: { amount: 5, due_on: '2027-03-16' } }, { 'promise.due_on': 'promise_date_past' }],
    [{ promise: { amount: 5, due_on: '2027-04-17' } }, { 'promise.due_on': 'promise_date_too_far' }],
    [{ outcome: 'x', executed_at: '2027-03-17T12:10:01Z' }, { executed_at: 'executed_in_future' }],
    [{ outcome: 'x', executed_at: '2027-02-14T23:59:59Z' }, { executed_at: 'executed_too_long_ago' }],
    [{ outcome: 'x', follow_up: { type: 'call' } }, { 'follow_up.planned_on': 'required' }],
    [{ outcome: 'x\u0000' }, { outcome: 'control_characters' }],
  ])('refuses %j and stores nothing', async (body, field_codes) => {
    const loan = await desk.overdue();
    const action = await desk.plan(loan);
    const before = await desk.read(loan);
    expect(await execute(action, body)).toMatchObject({ status: 422, body: { field_codes } });
    expect(await desk.read(loan)).toEqual(before);
  });

  it('keeps when it happened and when it arrived, and never a future time', async () => {
    const loan = await desk.overdue({ dpd: 40 });
    const now = desk.server.clock.now().toISOString();
    const late = await desk.record(loan, { result: 'no_answer', executed_at: '2027-02-15T13:00:00+03:00' });
    expect(late).toMatchObject({ planned_on: '2027-02-15', executed_at: '2027-02-15T10:00:00.000Z', received_at: now });
    expect((await desk.record(loan, { result: 'no_answer', executed_at: '2027-03-17T12:02:00Z' })).executed_at).toBe(
      now,
    );
  });

  it('notes the warnings that stood, and refuses nothing for them', async () => {
    const loan = await desk.overdue();
    for (let attempt = 1; attempt <= 7; attempt++) {
      expect((await desk.record(loan, { result: attempt < 7 ? 'no_answer' : 'dispute' })).warnings).toEqual([]);
    }
    desk.server.clock.set(`${TODAY}T19:00:00Z`);
    await desk.record(loan, { result: 'no_answer' });
    await desk.record(loan, { result: 'referred' }, 'legal');
    expect((await desk.read(loan)).recovery_actions.slice(-2).map(({ warnings }) => warnings)).toEqual([
      ['outside_hours', 'call_cap', 'dispute'],
      ['no_notice_delivered'],
    ]);
  });

  it('happens once, and only on the version that was seen', async () => {
    const action = await desk.plan(await desk.overdue());
    await edit(action, { version: 1, notes: 'New number' });
    for (const version of [1, 3]) {
      expect(await execute(action, { version, outcome: 'x' })).toMatchObject({
        status: 409,
        body: { code: 'stale_version', current: { notes: 'New number' } },
      });
    }
    expect((await execute(action, { version: 2, outcome: 'First' })).status).toBe(200);
    for (const again of [await execute(action, { outcome: 'Second' }), await cancel(action, { reason: 'Oops' })]) {
      expect(again).toMatchObject({
        status: 409,
        body: { code: 'action_already_executed', current: { outcome: 'First' } },
      });
    }
  });
});

describe('work that syncs after the loan was cured', () => {
  const contactOn = (day, more = {}) => ({
    type: 'visit',
    execution: { result: 'call_back', executed_at: `${day}T09:00:00Z`, ...more },
  });

  it('is accepted for the days on which the ledger shows the loan overdue', async () => {
    const loan = await desk.overdue();
    await desk.pay(loan, 12_000, '2027-03-14');
    const statuses = [];
    for (const day of ['07', '08', '14', '15']) statuses.push((await add(loan, contactOn(`2027-03-${day}`))).status);
    expect(statuses).toEqual([422, 201, 201, 422]);
  });

  it('counts a payment that came after the promise but reached the server first', async () => {
    const loan = await desk.overdue();
    await desk.pay(loan, 1000);
    await add(loan, contactOn(TODAY, { result: 'promise_to_pay', promise: { amount: 1000, due_on: TODAY } }));
    expect((await desk.read(loan)).promises).toMatchObject([{ status: 'kept' }]);
  });

  it('can execute or cancel what was planned, but plans nothing new', async () => {
    const loan = await desk.overdue();
    const [first, second] = [await desk.plan(loan), await desk.plan(loan)];
    await desk.pay(loan, 1000, '2027-03-16');
    await execute(first, { result: 'says_paid', follow_up: { type: 'call', planned_on: '2027-03-20' } });
    await cancel(second, { reason: 'Paid' });
    expect((await desk.read(loan)).recovery_actions.map(({ status }) => status)).toEqual(['executed', 'cancelled']);
  });
});

describe('editing and cancelling', () => {
  it('takes a planned action back as it was read, ignoring what is read-only', async () => {
    const loan = await desk.overdue();
    const action = await desk.plan(loan, { type: 'visit', notes: 'Gate code 12', details: { met: 'Owner' } });
    const changes = { type: 'notice', planned_on: '2027-03-20', assignee_id: desk.ravi.id };
    const { body } = await edit(action, { ...action, ...changes, status: 'executed', outcome: 'Ignored' });
    expect(body).toEqual({
      ...action,
      ...changes,
      assignee_name: 'Ravi Menon',
      details: {},
      version: 2,
      edited_version: 2,
    });
    expect(await desk.read(loan)).toMatchObject({ assignee_id: desk.rita.id, recovery_actions: [body] });
    expect(await edit(action, { version: 1, notes: 'Late' })).toMatchObject({ status: 409, body: { current: body } });
    expect((await edit(action, { notes: 'No version' })).body.field_codes).toEqual({ version: 'required' });
  });

  it('corrects only the text of an executed action, and keeps the earlier text', async () => {
    const loan = await desk.overdue();
    const details = { stage: 'demand', pay_by: '2027-03-30', sent_by: 'hand' };
    const { id } = await desk.record(loan, { result: 'delivered', outcome: 'Left with Tom', details }, 'notice');
    const action = await desk.rita.call('getRecoveryAction', { id });
    expect((await edit(action, { ...action, type: 'call' })).body.field_codes).toEqual({
      type: 'executed_field_locked',
    });
    expect((await edit(action, { ...action, outcome: '' })).body.field_codes).toEqual({ outcome: 'outcome_required' });
    expect((await edit(action, { ...action, outcome: 'Left with Tim' })).body).toMatchObject({
      outcome: 'Left with Tim',
      executed_at: action.executed_at,
    });
    expect((await desk.read(loan)).events.slice(1)).toMatchObject([
      {
        kind: 'correction',
        action_id: id,
        earlier_outcome: 'Left with Tom',
        earlier_notes: null,
        actor_name: 'Rita Mwangi',
      },
    ]);
    await expect(desk.server.sql('delete from loan_events')).rejects.toThrow();
  });

  it('cancels with a reason, for good', async () => {
    const loan = await desk.overdue();
    const action = await desk.plan(loan);
    expect((await cancel(action, { reason: ' ' })).body.field_codes).toEqual({ reason: 'required' });
    expect((await cancel(action, { reason: 'Twice' })).body).toMatchObject({
      status: 'cancelled',
      cancel_reason: 'Twice',
    });
    expect((await desk.read(loan)).events.at(-1)).toMatchObject({ kind: 'cancellation', reason: 'Twice' });
    for (const again of [await execute(action, { outcome: 'x' }), await edit(action, { version: 2, notes: 'x' })]) {
      expect(again).toMatchObject({ status: 409, body: { code: 'action_already_cancelled' } });
    }
  });
});

describe('who may', () => {
  it('refuses every recovery write and the work list to other roles, and gives 404 for an unknown record', async () => {
    const loan = await desk.overdue();
    const action = await desk.plan(loan);
    const before = await desk.read(loan);
    const writes = [
      ['addRecoveryAction', { id: loan.id, body: { type: 'call' } }],
      ['assignLoan', { id: loan.id, body: { assignee_id: desk.ravi.id } }],
      ['editRecoveryAction', { id: action.id, body: { version: 1, notes: 'x' } }],
      ['executeRecoveryAction', { id: action.id, body: { outcome: 'x' } }],
      ['cancelRecoveryAction', { id: action.id, body: { reason: 'x' } }],
    ];
    const { officer, approver, anonymous } = desk.server;
    for (const [name, call] of [...writes, ['getWorklist', {}]]) {
      const replies = await Promise.all([officer, approver, anonymous].map((who) => who.send(name, call)));
      expect([name, ...replies.map(({ status }) => status)]).toEqual([name, 403, 403, 401]);
    }
    for (const [name, call] of [...writes, ['getRecoveryAction', {}], ['listRecoveryActions', {}]]) {
      expect([name, (await desk.rita.send(name, { ...call, id: randomUUID() })).status]).toEqual([name, 404]);
    }
    expect(await desk.read(loan)).toEqual(before);
  });
});
