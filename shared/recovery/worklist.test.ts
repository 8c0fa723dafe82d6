import { describe, expect, it } from 'vitest';
import { add, asOf, at, calendar, contact, loanOf, pay, promise, rita, sam } from './testing/desk';
import { WORK_LISTS } from './vocabulary';
import { buildWorklist } from './worklist';

const TODAY = '2027-03-20';
const earlier = at('2027-03-11');
const listOf = (loans, query = {}, user = rita, today = TODAY) =>
  buildWorklist(
    loans.map((loan) => asOf(loan, today)),
    query,
    { userId: user.id, today, calendar },
  );
const reasons = (...args) => listOf(...args).items.map(({ number, reason }) => `${number} ${reason}`);
const plan = (number, planned_on, more = {}) =>
  add(loanOf({ number }), earlier, { type: 'visit', planned_on, ...more });

const book = () => [
  loanOf({ number: 'idle-small' }),
  loanOf({ number: 'idle-large', principal: '12000.12' }),
  plan('later', '2027-03-25'),
  plan('today', TODAY),
  plan('missed', '2027-03-19'),
  promise(loanOf({ number: 'open' }), earlier, '500', '2027-03-21'),
  promise(loanOf({ number: 'due' }), earlier, '500', TODAY),
  promise(loanOf({ number: 'broken' }), earlier, '500', '2027-03-19'),
  pay(plan('cured', TODAY), earlier, '1000.00'),
  loanOf({ number: 'sams', assignee: sam }),
  loanOf({ number: 'nobodys', assignee: null }),
  { ...loanOf({ number: 'written-off' }), status: 'written_off' },
];

describe('the work list', () => {
  it('ranks Today by reason, then by arrears', () => {
    expect(reasons(book())).toEqual([
      'broken promise_broken',
      'due promise_due',
      'missed action_missed',
      'today action_due',
      'idle-large no_next_step',
      'idle-small no_next_step',
    ]);
  });

  it('fills and counts the other lists', () => {
    const numbers = (list) => listOf(book(), { list }).items.map(({ number }) => number);
    expect(numbers('planned')).toEqual(['missed', 'today', 'later']);
    expect(numbers('promises')).toEqual(['due', 'open']);
    expect(numbers('unassigned')).toEqual(['nobodys']);
    expect(listOf(book()).counts).toEqual({ today: 6, planned: 3, promises: 2, mine: 8, unassigned: 1 });
  });

  it.each(WORK_LISTS)('pages through %s without a gap or a repeat', (list) => {
    const loans = [...book(), loanOf({ assignee: null }), loanOf({ assignee: null })];
    const paged = [];
    let cursor;
    do {
      const page = listOf(loans, { list, limit: 2, cursor });
      paged.push(...page.items);
      cursor = page.next_cursor;
    } while (cursor);
    expect(paged).toEqual(listOf(loans, { list }).items);
  });

  it('keeps a broken promise on top until something is done after its date', () => {
    const loan = promise(loanOf(), earlier, '500', '2027-03-19');
    const calledOn = (day) => contact(loan, at(day), { result: 'no_answer' });
    expect(reasons([calledOn('2027-03-19')])).toEqual(['LN-1 promise_broken']);
    expect(reasons([pay(loan, earlier, '100.00')])).toEqual(['LN-1 promise_broken']);
    expect(reasons([calledOn(TODAY)])).toEqual(['LN-1 no_next_step']);
  });

  it('lets a broken promise rest once the arrears of its time are paid', () => {
    const paidLate = pay(promise(loanOf(), earlier, '1000', '2027-03-19'), at(TODAY), '1000.00');
    expect(reasons([paidLate], {}, rita, '2027-04-02')).toEqual(['LN-1 no_next_step']);
  });

  it('shows a delegated action to the colleague, and to the loan’s officer once it is missed', () => {
    const loans = [plan('delegated', TODAY, { assignee_id: sam.id })];
    expect(reasons(loans, {}, sam)).toEqual(['delegated action_due']);
    expect(listOf(loans, {}, sam).counts.mine).toBe(0);
    expect(reasons(loans, {}, rita)).toEqual([]);
    expect(reasons(loans, {}, rita, '2027-03-21')).toEqual(['delegated action_missed']);
  });
});
