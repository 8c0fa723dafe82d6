import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fromCents } from '@/shared/money';
import { readDate } from './dates';
import { amountReader, smallNumberReader } from './numbers';
import { choiceReader, readText } from './texts';

const meanings = (reading) => (typeof reading === 'string' ? [reading] : [...new Set(Object.values(reading.values))]);
const readAmount = amountReader('USD');

describe('amounts', () => {
  it.each([
    ['1200', '1200'],
    ['1,200.50', '1200.5'],
    ['1.200,50', '1200.5'],
    ['1\u00a0200,5', '1200.5'],
    ["1'200.05", '1200.05'],
    ['12,34,567.00', '1234567'],
    ['1.234.567', '1234567'],
    ['$ 1,200.00', '1200'],
    ['1200 USD', '1200'],
    ['１２００', '1200'],
    ['1.2e4', '12000'],
    ['0,125', '0.125'],
    [{ value: 0.1 + 0.2, format: '' }, '0.3'],
    [{ value: 1.234, format: '' }, '1.234'],
  ])('reads %j as %s', (cell, value) => expect(meanings(readAmount(cell)).map(Number)).toEqual([Number(value)]));

  it('keeps both meanings of one mark before three digits', () => {
    expect(readAmount('30,000').values).toEqual({ point: '30000', comma: '30' });
    expect(readAmount('1.500').values).toEqual({ point: '1.5', comma: '1500' });
  });

  it.each(['NaN', 'n/a', '#REF!', '€12', 'about 5', '1,2,3', '$'])('refuses %j', (cell) =>
    expect(readAmount(cell).cause).toMatch('is not a number'),
  );

  it.each(['-5', '(5.00)'])('calls %j negative', (cell) => expect(readAmount(cell).cause).toMatch('is negative'));

  it('reads any amount as any locale prints it', () => {
    const formats = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'].map(
      (locale) => new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }),
    );
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 5e9 }), fc.constantFrom(...formats), (cents, format) => {
        expect(meanings(readAmount(format.format(cents / 100))).map(Number)).toEqual([Number(fromCents(cents))]);
      }),
    );
  });
});

describe('rates', () => {
  it.each([
    ['6.125', '6.125'],
    ['6,125', '6.125'],
    ['12.5 %', '12.5'],
    [{ value: 0.07, format: '0.00%' }, '7'],
    [{ value: 7, format: '0.00"%"' }, '7'],
  ])('reads %j as %s', (cell, value) => expect(smallNumberReader(['%'])(cell)).toBe(value));
});

describe('dates', () => {
  it.each([
    '2025-01-31',
    '2025/1/31',
    '20250131',
    '31/01/2025',
    '1/31/2025',
    '31.01.2025',
    '31 Jan 2025',
    '31-JAN-25',
    'January 31st, 2025',
    '31 de enero de 2025',
    '2025-01-31 23:30:00',
    '1/31/2025 12:00:00 AM',
    '2025-01-31T00:00:00.000Z',
    new Date('2025-01-31T18:00:00Z'),
  ])('reads %j', (cell) => expect(meanings(readDate(cell))).toEqual(['2025-01-31']));

  it('keeps every order that fits', () => {
    expect(readDate('03/04/2025').values).toEqual({ dmy: '2025-04-03', mdy: '2025-03-04' });
    expect(readDate('25/01/31').values).toEqual({ dmy: '2031-01-25', ymd: '2025-01-31' });
  });

  it.each(['2025-02-30', '13/13/2025', '2025-01-31T22:00:00Z', '1900-01-01', 'soon', '01/2025'])('refuses %j', (cell) =>
    expect(readDate(cell).cause).toMatch('is not a date'),
  );

  it('names a bare day number', () => expect(readDate('45688').cause).toMatch('Format the column as dates'));
});

describe('text', () => {
  it.each([
    [' 007 ', '007'],
    ['="007"', '007'],
    ["'+254 700", '+254 700'],
    ["'t Hooft", "'t Hooft"],
    ['Jose\u0301\u00a0Ruiz', 'José Ruiz'],
    [{ value: 7, format: '000000' }, '000007'],
  ])('reads %j as %s', (cell, value) => expect(readText(cell)).toBe(value));

  it.each([
    ['1.23457E+15', 'lost digits'],
    [{ value: 1234567890123456800, format: '' }, 'lost digits'],
    ['#N/A', "spreadsheet's error"],
    ['Ann\0', 'control character'],
    [new Date(), 'into a date'],
  ])('refuses %j', (cell, cause) => expect(readText(cell).cause).toMatch(cause));

  it('reads a choice in any case and spacing', () => {
    const read = choiceReader(['active', 'written_off']);
    expect(read(' Written Off')).toBe('written_off');
    expect(read('paid').cause).toBe('"paid" is not one of active, written_off.');
  });
});
