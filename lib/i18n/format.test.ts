import { describe, expect, it } from 'vitest';
import { WALL_CLOCK_LOCALE, createCalendar, wallClockOptions } from '@/shared/calendar';
import { createFormat } from './format';

const nairobi = createCalendar(new Intl.DateTimeFormat(WALL_CLOCK_LOCALE, wallClockOptions('Africa/Nairobi')));
const english = createFormat('en', nairobi, '2027-03-10');
const spanish = createFormat('es', nairobi, '2027-03-10');

describe('createFormat', () => {
  it('writes figures with the marks of the language', () => {
    expect([english.money('1234567.50'), english.money(5), english.percent(9.4822), english.number(3, 1)]).toEqual([
      '1,234,567.50',
      '0.05',
      '9.4822%',
      '3.0',
    ]);
    expect([spanish.money('1234567.50'), spanish.percent(12.5)]).toEqual(['1.234.567,50', '12,5%']);
  });

  it('never shows an unknown figure as zero', () => {
    expect([english.money(null), english.number(null), english.percent(null)]).toEqual(['—', '—', '—']);
  });

  it("tells the time in the institution's zone", () => {
    expect(english.dateTime('2027-03-10T21:30:00Z')).toBe('11 Mar, 00:30');
  });

  it('adds the year to a day of another year', () => {
    expect([spanish.shortDay('2027-01-01'), spanish.shortDay('2026-12-31')]).toEqual(['1 ene', '31 dic 2026']);
  });
});
