import { expect, test } from 'vitest';
import { createCalendar, WALL_CLOCK_LOCALE, wallClockOptions } from './calendar';
import { addMonths, daysBetween, isDay } from './days';

const calendarIn = (zone) => createCalendar(new Intl.DateTimeFormat(WALL_CLOCK_LOCALE, wallClockOptions(zone)));

test('the date and time are the institution’s', () => {
  const nairobi = calendarIn('Africa/Nairobi');
  expect([nairobi.dayOf('2027-03-10T21:30:00Z'), nairobi.minuteOf('2027-03-10T21:30:00Z')]).toEqual(['2027-03-11', 30]);
  expect(nairobi.dayOf('2027-03-10T20:59:59.999Z')).toBe('2027-03-10');
});

test.each([
  ['Asia/Kathmandu', '2027-03-10', '2027-03-09T18:15:00.000Z'],
  ['Pacific/Kiritimati', '2027-03-10', '2027-03-09T10:00:00.000Z'],
  // Clocks went from 23:59 to 01:00.
  ['America/Sao_Paulo', '2018-11-04', '2018-11-04T03:00:00.000Z'],
])('in %s, %s starts at %s', (zone, day, start) => {
  expect(calendarIn(zone).startOf(day).toISOString()).toBe(start);
});

test('months clamp to their end', () => {
  expect([1, 2, 3, 13].map((count) => addMonths('2027-01-31', count))).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
    '2028-02-29',
  ]);
  expect(daysBetween('2027-03-01', '2027-03-31')).toBe(30);
});

test('only real dates are days', () => {
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-1', '0000-01-01'].map(isDay)).toEqual([
    true,
    false,
    false,
    false,
    false,
  ]);
});
