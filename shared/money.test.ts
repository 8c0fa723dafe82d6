import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDecimal, readAmount, readRate, readWholeNumber } from './amountText';
import { divideHalfUp, fromCents, toCents } from './money';

test('cents and text convert both ways without loss', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e14, max: 1e14 }), (cents) => void expect(toCents(fromCents(cents))).toBe(cents)),
  );
  expect([toCents('1.1'), toCents('7'), toCents('-0.00'), toCents('-0.05')]).toEqual([110, 700, 0, -5]);
});

test('ties round half up', () => {
  expect(fromCents(divideHalfUp(toCents('100.10'), 4))).toBe('25.03');
});

test.each([
  ['en', '30,000', '30000.00'],
  ['en', '30 000', '30000.00'],
  ['en', '30\u202f000.5', '30000.50'],
  ['en', '30.000,50', '30000.50'],
  ['en', '12,34,567', '1234567.00'],
  ['en', '12,5', '12.50'],
  ['en', '.5', '0.50'],
  ['en', '30.', '30.00'],
  ['es', '30.000', '30000.00'],
  ['es', '30.000,50', '30000.50'],
  ['es', '12.5', '12.50'],
] as const)('in %s, %s is read as %s', (language, typed, value) => {
  expect(readAmount(typed, language)).toEqual({ ok: true, value });
});

test.each([
  ['en', '30.000', 'number_ambiguous'],
  ['es', '30,000', 'number_ambiguous'],
  ['en', '0,500', 'number_unreadable'],
  ['en', '1.2345', 'number_unreadable'],
  ['en', '3,00,0', 'number_unreadable'],
  ['en', '1e5', 'number_unreadable'],
  ['en', '.', 'number_unreadable'],
  ['en', '9999999999999', 'number_too_large'],
  ['en', ' ', 'required'],
] as const)('in %s, "%s" is refused as %s', (language, typed, code) => {
  expect(readAmount(typed, language)).toEqual({ ok: false, code });
});

test('a shown amount reads back as itself', () => {
  const amounts = fc.integer({ min: 0, max: 1e13 }).map(fromCents);
  fc.assert(
    fc.property(amounts, fc.constantFrom('en', 'es'), (value, language) => {
      expect(readAmount(formatDecimal(value, language), language)).toEqual({ ok: true, value });
    }),
  );
});

test('rates take either decimal mark, and terms take none', () => {
  expect(readRate('9,482 %')).toEqual({ ok: true, value: 9.482 });
  expect(readRate('9.48221').ok).toBe(false);
  expect(readWholeNumber('12.5', 'en').ok).toBe(false);
});
