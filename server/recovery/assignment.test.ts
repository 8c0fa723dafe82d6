import { describe, expect, it } from 'vitest';
import { handOverLoan } from './handover';
import { recoveryDesk } from './testing/recoveryDesk';

const desk = recoveryDesk();
const assign = (who, { id }, body) => who.send('assignLoan', { id, body });
const overdueLoansOf = async (who) => (await who.call('getHome')).my_overdue_loans;

describe('assignment', () => {
  it('comes with the first action, and not with a later one', async () => {
    const loan = await desk.overdue();
    await desk.plan(loan, { assignee_id: desk.ravi.id });
    await desk.plan(loan);
    expect(await desk.read(loan)).toMatchObject({
      assignee_name: 'Ravi Menon',
      events: [{ kind: 'handover', actor_name: 'Rita Mwangi', from_id: null, to_name: 'Ravi Menon' }],
    });
  });

  it('moves the planned actions and the Home counter, and shows in the history', async () => {
    const loan = await desk.overdue();
    await desk.record(loan, { result: 'call_back', follow_up: { type: 'call', planned_on: '2027-03-18' } });
    expect([await overdueLoansOf(desk.rita), await overdueLoansOf(desk.ravi)]).toEqual([1, 0]);
    const handed = await desk.assign(loan, desk.ravi, desk.rita);
    expect(handed.recovery_actions.map(({ assignee_name }) => assignee_name)).toEqual(['Rita Mwangi', 'Ravi Menon']);
    expect(handed.events.at(-1)).toMatchObject({ from_name: 'Rita Mwangi', to_name: 'Ravi Menon' });
    expect([await overdueLoansOf(desk.rita), await overdueLoansOf(desk.ravi)]).toEqual([0, 1]);
    expect(await desk.assign(loan, desk.ravi)).toEqual(handed);
  });

  it('still takes the outcome of the officer who was offline, and gives the follow-up to the new one', async () => {
    const loan = await desk.overdue();
    const { id, version } = await desk.plan(loan);
    await desk.assign(loan, desk.ravi);
    const staleEdit = { version, assignee_id: desk.rita.id, notes: 'x' };
    expect((await desk.rita.send('editRecoveryAction', { id, body: staleEdit })).status).toBe(409);
    const body = { version, result: 'no_answer', follow_up: { type: 'call', planned_on: '2027-03-18' } };
    await desk.rita.call('executeRecoveryAction', { id, body });
    expect(await desk.read(loan)).toMatchObject({
      assignee_id: desk.ravi.id,
      recovery_actions: [{ executed_by: desk.rita.id }, { assignee_id: desk.ravi.id }],
    });
  });

  it('is refused for a loan that has moved since it was seen, a closed loan, and another role', async () => {
    const loan = await desk.overdue();
    await desk.assign(loan, desk.rita);
    expect(await assign(desk.ravi, loan, { assignee_id: desk.ravi.id, from_assignee_id: null })).toMatchObject({
      status: 409,
      body: { code: 'loan_assignee_changed', current: { assignee_name: 'Rita Mwangi' } },
    });
    expect((await assign(desk.rita, loan, { assignee_id: desk.server.officer.id })).body.field_codes).toEqual({
      assignee_id: 'assignee_not_recovery',
    });
    await desk.pay(loan, 12_000);
    expect((await assign(desk.rita, loan, { assignee_id: desk.ravi.id })).body.code).toBe('loan_not_assignable');
  });

  it('can be made and undone by the administrator', async () => {
    const loan = await desk.overdue();
    await desk.plan(loan);
    const { db, clock } = desk.server.context;
    for (const to of [desk.ravi, null]) {
      await db.transaction((transaction) => handOverLoan(transaction, loan.id, to, { user: null, now: clock() }));
    }
    const { assignee_id, recovery_actions, events } = await desk.read(loan);
    expect([assignee_id, recovery_actions[0].assignee_name]).toEqual([null, 'Ravi Menon']);
    expect(events.slice(1)).toMatchObject([
      { actor_id: null, from_name: 'Rita Mwangi', to_name: 'Ravi Menon' },
      { actor_id: null, from_name: 'Ravi Menon', to_id: null },
    ]);
    const unassigned = await desk.list('unassigned', desk.ravi);
    expect(unassigned.items.filter(({ id }) => id === loan.id)).toHaveLength(1);
  });
});
