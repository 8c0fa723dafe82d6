import { describe, expect, it } from 'vitest';
import { addDays } from '../days';
import { contactStanding, contactWarnings } from './contact';
import { proposeFollowUp } from './followUp';
import { at, calendar, contact, loanOf, policy } from './testing/desk';
import { ACTION_TYPES, RESULTS_BY_TYPE } from './vocabulary';

const standingOf = (loan, now) => contactStanding(loan.recovery_actions, now, calendar);
const warnings = (loan, now, type = 'call') =>
  contactWarnings(type, standingOf(loan, now), { at: now, calendar, policy });
const after = (results, day = '2027-03-11') =>
  results.reduce(
    (loan, result) => contact(loan, at(day), { result }, result === 'deceased' ? 'visit' : 'call'),
    loanOf(),
  );

describe('fair contact', () => {
  it.each([
    ['07:59', ['outside_hours']],
    ['08:00', []],
    ['18:59', []],
    ['19:00', ['outside_hours']],
  ])('at %s by the institution’s clock', (time, expected) => {
    expect(warnings(loanOf(), at('2027-03-11', time))).toEqual(expected);
    expect(warnings(loanOf(), at('2027-03-11', time), 'visit')).toEqual(expected);
    expect(warnings(loanOf(), at('2027-03-11', time), 'notice')).toEqual([]);
  });

  it('warns from the seventh attempt until it is seven days old', () => {
    expect(warnings(after(Array(6).fill('no_answer')), at('2027-03-11'))).toEqual([]);
    const loan = after(Array(7).fill('no_answer'));
    expect(warnings(loan, at('2027-03-17', '18:00'))).toEqual(['call_cap']);
    expect(warnings(loan, at('2027-03-18', '08:00'))).toEqual([]);
  });

  it.each(['dispute', 'hardship', 'deceased', 'wrong_number'])('warns of %s until someone says otherwise', (word) => {
    expect(warnings(after([word, 'no_answer']), at('2027-03-12'))).toEqual([word]);
    expect(warnings(after([word, 'call_back']), at('2027-03-12'))).toEqual([]);
  });

  it('warns of legal action until a notice is delivered', () => {
    const notice = (result) => contact(loanOf(), at('2027-03-11'), { result }, 'notice');
    expect(warnings(notice('not_delivered'), at('2027-03-12'), 'legal')).toEqual(['no_notice_delivered']);
    expect(warnings(notice('delivered'), at('2027-03-12'), 'legal')).toEqual([]);
  });
});

describe('the proposed follow-up', () => {
  const today = '2027-03-11';
  const propose = (outcome, loan = loanOf()) => proposeFollowUp(outcome, standingOf(loan, at(today)), today);

  it('exists for every result, and is after today', () => {
    for (const type of ACTION_TYPES) {
      for (const result of [...RESULTS_BY_TYPE[type], null]) {
        expect(
          propose({ type, result, details: { pay_by: '2027-03-01', next_hearing: today } }).planned_on > today,
        ).toBe(true);
      }
    }
  });

  it('is a call the day after a promise', () => {
    const outcome = { type: 'visit', result: 'promise_to_pay', promise: { due_on: '2027-03-31' } };
    expect(propose(outcome)).toEqual({ type: 'call', planned_on: '2027-04-01' });
  });

  it('is a visit after three unanswered calls in a row', () => {
    const unanswered = { type: 'call', result: 'no_answer' };
    expect(propose(unanswered, after(['no_answer'])).type).toBe('call');
    expect(propose(unanswered, after(['no_answer', 'call_back', 'no_answer'])).type).toBe('call');
    expect(propose(unanswered, after(['no_answer', 'no_answer']))).toEqual({
      type: 'visit',
      planned_on: addDays(today, 2),
    });
  });

  it('follows the dates of a notice and of a hearing', () => {
    const notice = (stage) =>
      propose({ type: 'notice', result: 'delivered', details: { stage, pay_by: '2027-03-20' } });
    expect(notice('demand')).toEqual({ type: 'call', planned_on: '2027-03-21' });
    expect(notice('final')).toEqual({ type: 'legal', planned_on: '2027-03-21' });
    expect(propose({ type: 'legal', result: 'filed', details: { next_hearing: '2027-05-04' } })).toEqual({
      type: 'legal',
      planned_on: '2027-05-04',
    });
  });
});
