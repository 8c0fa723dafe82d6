import { describe, expect, it } from 'vitest';
import { createCalendar, WALL_CLOCK_LOCALE, wallClockOptions } from '@/shared/calendar';
import { detailsTextOf } from './actionDetails';
import { instantOf, planFulfilledBy, readOutcome } from './outcomeForm';

const madrid = createCalendar(new Intl.DateTimeFormat(WALL_CLOCK_LOCALE, wallClockOptions('Europe/Madrid')));

describe('a time on the institution’s clock', () => {
  it.each([
    ['2027-03-17', 9 * 60, '2027-03-17T08:00:00.000Z'],
    ['2027-03-28', 9 * 60, '2027-03-28T07:00:00.000Z'],
    ['2027-03-28', 23 * 60 + 45, '2027-03-28T21:45:00.000Z'],
    ['2027-10-31', 9 * 60, '2027-10-31T08:00:00.000Z'],
  ])('on %s at minute %i is %s', (day, minute, instant) => {
    expect(instantOf({ day, minute }, madrid).toISOString()).toBe(instant);
  });
});

describe('the plan that a call fulfils', () => {
  const plan = (id, assignee_id, planned_on, type = 'call') => ({
    id,
    assignee_id,
    planned_on,
    type,
    status: 'planned',
  });
  const fulfilled = (...plans) => planFulfilledBy('call', plans, 'me', '2027-03-17')?.id;

  it('is my earliest call', () => {
    const visit = plan('visit', 'me', '2027-03-16', 'visit');
    expect(fulfilled(plan('late', 'me', '2027-03-25'), plan('soon', 'me', '2027-03-18'), visit)).toBe('soon');
  });

  it('is a colleague’s only once it was missed', () => {
    expect(fulfilled(plan('theirs', 'ravi', '2027-03-17'))).toBeUndefined();
    expect(fulfilled(plan('theirs', 'ravi', '2027-03-16'))).toBe('theirs');
  });
});

describe('reading the outcome sheet', () => {
  const read = (type, language, { details = {}, ...text }) =>
    readOutcome(
      { outcome: '', promisedOn: '2027-03-20', details: { ...detailsTextOf({}, language), ...details }, ...text },
      { type, language, at: new Date(), followUp: null },
    );
  const faulty = (fields) => expect.objectContaining({ details: { fields } });

  it('takes an amount in the user’s language', () => {
    const { promise } = read('call', 'es', { result: 'promise_to_pay', promisedAmount: '2.132,38' });
    expect(promise).toEqual({ amount: '2132.38', due_on: '2027-03-20' });
  });

  it('leaves out the promise, and the details of other types, once they are out of view', () => {
    const body = read('visit', 'en', { result: 'refuses', promisedAmount: '500', details: { term_months: 'x' } });
    expect(body.promise).toBeUndefined();
    expect(body.details).toEqual({ met: null });
  });

  it('names every field at fault', () => {
    expect(() => read('call', 'en', { result: 'promise_to_pay', promisedAmount: '0' })).toThrow(
      faulty({ 'promise.amount': 'must_be_positive' }),
    );
    expect(() => read('restructure', 'en', { details: { term_months: '361', rate_pct: 'ten' } })).toThrow(
      faulty({ term_months: 'term_range', rate_pct: 'number_unreadable' }),
    );
  });
});
