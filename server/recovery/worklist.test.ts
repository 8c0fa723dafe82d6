import { describe, expect, it } from 'vitest';
import { WORK_LISTS } from '@/shared/recovery/vocabulary';
import { buildWorklist } from '@/shared/recovery/worklist';
import { recoveryDesk, TODAY } from './testing/recoveryDesk';

const desk = recoveryDesk({ env: { TIME_ZONE: 'Africa/Nairobi' } });
const reasons = async () => (await desk.list()).items.map(({ reason }) => reason);
const promiseOn = (loan, amount, due_on) => desk.record(loan, { promise: { amount, due_on } });
const statusOf = async (loan) => (await desk.read(loan)).promises.at(-1).status;

describe('a whole day', () => {
  it('take, call, promise, payment: the promise is kept and the loan leaves the list', async () => {
    const loan = await desk.overdue();
    expect((await desk.list('unassigned')).items).toMatchObject([{ id: loan.id, dpd: 10, arrears: '1000.00' }]);
    await desk.assign(loan, desk.rita);
    expect(await reasons()).toEqual(['no_next_step']);
    const follow_up = { type: 'call', planned_on: '2027-03-21' };
    await desk.record(loan, { promise: { amount: 1000, due_on: '2027-03-20' }, follow_up });
    expect((await desk.list()).counts).toEqual({ today: 0, planned: 1, promises: 1, mine: 1, unassigned: 0 });
    await desk.pay(loan, 1000);
    expect(await statusOf(loan)).toBe('kept');
    expect((await desk.list()).counts).toEqual({ today: 0, planned: 0, promises: 0, mine: 0, unassigned: 0 });
  });

  it('a promise falls due and breaks at the institution’s midnight, and follows late postings and reversals', async () => {
    const loan = await desk.overdue();
    await promiseOn(loan, 400, '2027-03-18');
    desk.server.clock.set('2027-03-18T20:59:00Z');
    expect(await reasons()).toEqual(['promise_due']);
    desk.server.clock.set('2027-03-18T21:00:00Z');
    expect([await statusOf(loan), await reasons()]).toEqual(['broken', ['promise_broken']]);

    await desk.pay(loan, 100, '2027-03-18');
    expect((await desk.list()).items).toMatchObject([
      { reason: 'promise_broken', arrears: '900.00', promise: { status: 'partly_kept', paid_amount: '100.00' } },
    ]);
    const { id } = await desk.pay(loan, 300, '2027-03-17');
    expect([await statusOf(loan), await reasons()]).toEqual(['kept', ['no_next_step']]);
    await desk.server.officer.call('reversePayment', { id, body: { reason: 'Bounced' } });
    expect([await statusOf(loan), await reasons()]).toEqual(['partly_kept', ['promise_broken']]);
  });

  it('a payment recorded before the promise does not keep it', async () => {
    const loan = await desk.overdue();
    await desk.pay(loan, 400);
    await promiseOn(loan, 400, TODAY);
    expect([await statusOf(loan), await reasons()]).toEqual(['open', ['promise_due']]);
  });
});

describe('the work list', () => {
  it('shows a change to the customer, and one made in the database console, at once', async () => {
    const loan = await desk.overdue();
    await desk.assign(loan, desk.rita);
    expect((await desk.list()).items[0].customer_phone).toBe('+1 202 555 0142');
    const body = { version: 1, name: 'Baraka Mills', phone: '555 0199' };
    await desk.server.officer.call('updateCustomer', { id: loan.customer_id, body });
    expect((await desk.list()).items).toMatchObject([{ customer_name: 'Baraka Mills', customer_phone: '555 0199' }]);
    await desk.server.sql(`update loans set status = 'written_off' where id = '${loan.id}'`);
    expect((await desk.list()).items).toEqual([]);
  });

  it('is, page by page, what the phone builds from the loans’ details', async () => {
    const loans = [];
    for (const dpd of [3, 3, 3, 10, 10, 40, 40, 70, 70, 100, 5, 5]) loans.push(await desk.overdue({ dpd }));
    for (const loan of loans.slice(3, 9)) await desk.assign(loan, desk.rita);
    await promiseOn(loans[3], 500, TODAY);
    await desk.pay(loans[3], 20);
    await promiseOn(loans[4], 500, '2027-03-25');
    await desk.record(loans[5], { executed_at: '2027-03-10T09:00:00Z', promise: { amount: 9, due_on: '2027-03-12' } });
    await desk.plan(loans[6], { planned_on: '2027-03-16' });
    await desk.plan(loans[7], { assignee_id: desk.ravi.id });
    await desk.assign(loans[9], desk.ravi);
    await desk.plan(loans[9]);
    expect(await reasons()).toEqual(['promise_broken', 'promise_due', 'action_missed', 'action_due', 'no_next_step']);

    const details = await Promise.all(loans.map(desk.read));
    const viewer = { userId: desk.rita.id, today: TODAY, calendar: desk.server.context.calendar };
    for (const list of WORK_LISTS) {
      const expected = buildWorklist(details, { list }, viewer);
      const items = [];
      let cursor;
      do {
        const page = await desk.rita.call('getWorklist', { query: { list, limit: 2, cursor } });
        expect(page.counts).toEqual(expected.counts);
        items.push(...page.items);
        cursor = page.next_cursor ?? undefined;
      } while (cursor);
      expect(items).toEqual(expected.items);
    }
  });

  it.each([
    [{ list: 'everything' }, { list: 'not_an_option' }],
    [{ cursor: 'nonsense' }, { cursor: 'cursor_invalid' }],
    [{ list: 'unassigned', cursor: '2027-02-31_0_00000000-0000-0000-0000-000000000000' }, { cursor: 'cursor_invalid' }],
  ])('refuses %j', async (query, field_codes) => {
    expect(await desk.rita.send('getWorklist', { query })).toMatchObject({ status: 422, body: { field_codes } });
  });

  it('stops counting unassigned loans at 1000', async () => {
    const { id } = await desk.overdue();
    await desk.server.sql(`
      insert into loans (number, number_key, customer_id, principal, rate_pct, term_months, disbursed_on, created_at, outstanding, status, next_due_on)
      select 'COPY' || n, 'copy' || n, customer_id, principal, rate_pct, term_months, disbursed_on, created_at, outstanding, status, next_due_on
      from loans, generate_series(1, 1001) n where id = '${id}'`);
    expect((await desk.list()).counts.unassigned).toBe(1000);
  });
});

describe('my month', () => {
  const monthOf = async (who) => (await who.call('getHome')).recovery_month;

  it('counts this month’s contacts, promises and payments, and today’s arrears by band', async () => {
    const [old, kept, handed] = [await desk.overdue({ dpd: 70 }), await desk.overdue(), await desk.overdue()];
    await desk.record(old, { result: 'no_answer', executed_at: '2027-02-28T20:59:00Z' });
    await desk.record(old, { result: 'not_at_home', executed_at: '2027-02-28T21:00:00Z' }, 'visit');
    await desk.record(old, { result: 'delivered' }, 'notice');
    await desk.pay(old, 50, '2027-02-28');
    await desk.pay(old, 25, '2027-03-01');
    const { id } = await desk.pay(old, 7);
    await desk.server.officer.call('reversePayment', { id, body: { reason: 'Typo' } });
    await promiseOn(kept, 1000, '2027-03-19');
    await desk.pay(kept, 1000);
    await promiseOn(handed, 1000, TODAY);
    await desk.assign(handed, desk.ravi);
    desk.server.clock.advance({ days: 1 });

    const none = { loans: 0, arrears: '0.00' };
    expect(await monthOf(desk.rita)).toEqual({
      since: '2027-03-01',
      loans: 1,
      arrears: '2925.00',
      bands: [
        { band: '1-30', ...none },
        { band: '31-60', ...none },
        { band: '61-90', loans: 1, arrears: '2925.00' },
        { band: 'over-90', ...none },
      ],
      contacts_made: 3,
      promises_kept: 1,
      promises_judged: 2,
      amount_paid: '1025.00',
    });
    expect(await monthOf(desk.ravi)).toMatchObject({
      loans: 1,
      contacts_made: 0,
      promises_judged: 0,
      amount_paid: '0.00',
    });
    expect(await monthOf(desk.server.officer)).toBeNull();
  });
});
