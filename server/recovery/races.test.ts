import { describe, expect, it } from 'vitest';
import { recoveryDesk } from './testing/recoveryDesk';

// These bite on PostgreSQL. The embedded database runs one transaction at a time.
const desk = recoveryDesk();
const twenty = (send) =>
  Promise.all(Array.from({ length: 20 }, (_, index) => send(index % 2 ? desk.rita : desk.ravi, index)));
const successes = (replies) => replies.filter(({ status }) => status < 300);
const execution = {
  promise: { amount: 500, due_on: '2027-03-20' },
  follow_up: { type: 'call', planned_on: '2027-03-21' },
};

describe('twenty requests at once', () => {
  it('execute one action once, with one promise and one follow-up', async () => {
    const loan = await desk.overdue();
    const { id } = await desk.plan(loan);
    const replies = await twenty((who) => who.send('executeRecoveryAction', { id, body: execution }));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    const { recovery_actions, promises } = await desk.read(loan);
    expect([recovery_actions.length, promises.length]).toEqual([2, 1]);
  });

  it('edit one version once', async () => {
    const { id } = await desk.plan(await desk.overdue());
    const replies = await twenty((who, index) =>
      who.send('editRecoveryAction', { id, body: { version: 1, notes: `${index}` } }),
    );
    expect(successes(replies).map(({ body }) => body)).toEqual([await desk.rita.call('getRecoveryAction', { id })]);
  });

  it('give an unassigned loan to one officer, and tell the other', async () => {
    const loan = await desk.overdue();
    const replies = await twenty((who) =>
      who.send('assignLoan', { id: loan.id, body: { assignee_id: who.id, from_assignee_id: null } }),
    );
    const { assignee_id, events } = await desk.read(loan);
    expect(successes(replies).map(({ body }) => body.assignee_id)).toEqual(Array(10).fill(assignee_id));
    expect(events).toHaveLength(1);
  });

  it('assign a loan once by their first actions, and leave one promise open', async () => {
    const loan = await desk.overdue();
    await twenty((who) => who.call('addRecoveryAction', { id: loan.id, body: { type: 'call', execution } }));
    const { events, promises } = await desk.read(loan);
    expect(events).toHaveLength(1);
    expect(promises.map(({ status }) => status)).toEqual([...Array(19).fill('replaced'), 'open']);
  });

  it('with one idempotency key record one contact', async () => {
    const loan = await desk.overdue();
    const call = { id: loan.id, body: { type: 'call', execution: { result: 'no_answer' } } };
    const replies = await twenty(() => desk.rita.call('addRecoveryAction', call, { 'Idempotency-Key': loan.id }));
    expect(replies).toEqual(Array(20).fill(replies[0]));
    expect((await desk.read(loan)).recovery_actions).toEqual([replies[0]]);
  });
});
