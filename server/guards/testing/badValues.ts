import fc from 'fast-check';
import type { Field } from './fields';
import { Verbatim } from './requests';

const DEPTH = 20_000;
export const DEEP_LIST = new Verbatim('['.repeat(DEPTH) + ']'.repeat(DEPTH));
export const DEEP_OBJECT = new Verbatim('{"a":'.repeat(DEPTH) + '1' + '}'.repeat(DEPTH));

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const cursorOf = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('base64url');

export const BAD_IDS = ['1', 'null', NIL_ID.slice(1), `${NIL_ID}0`, NIL_ID.replace('0', 'g'), "O'Brien"];

const BAD_NUMBERS = [
  1e21,
  -1e308,
  new Verbatim('1e999'),
  '9'.repeat(400),
  'NaN',
  'Infinity',
  '0x10',
  '1e3',
  '1,000',
  '١٢',
];
const BAD_DAYS = [
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-00-10',
  '0000-01-01',
  '+275760-09-13',
  'infinity',
  'today',
];

/** By what the valid value looks like, and not by the contract, whose checks are the thing under test. */
const BAD_BY_KIND = {
  id: BAD_IDS,
  day: [...BAD_DAYS, '17/03/2027', '2027-3-7', '2027-03-17T10:00:00Z', 20270317],
  instant: [...BAD_DAYS.map((day) => `${day}T10:00:00Z`), '2027-03-17T25:00:00Z', '2027-03-17T10:00:00', '2027-03-17'],
  money: [...BAD_NUMBERS, '1.005', 0.1 + 0.2, '10000000000000'],
  whole: [...BAD_NUMBERS, 1.5, 2 ** 31, -(2 ** 53)],
  rate: [...BAD_NUMBERS, 1.00001],
  boolean: ['yes', 1],
  text: ['x'.repeat(6000)],
  cursor: [
    'x',
    `2027-02-30_0_${NIL_ID}`,
    ...[{}, [], [-1], [99, 'a', 'b'], [0, 1, 2], [1e300, 'a'], [0, 'a', 'b'], [0, '\0', NIL_ID], [0, '1e99']].map(
      cursorOf,
    ),
  ],
  list: [{}, 'x', 7],
  object: [[], 'x', 7],
};

function kindOf({ name, value }: Field): keyof typeof BAD_BY_KIND {
  if (name === 'cursor') return 'cursor';
  if (/(^|[._])id$/.test(name) && name !== 'national_id') return 'id';
  if (typeof value === 'boolean') return 'boolean';
  if (typeof value === 'number') return Number.isInteger(value) ? 'whole' : 'rate';
  if (typeof value !== 'string') return Array.isArray(value) ? 'list' : 'object';
  if (/^\d{4}-\d\d-\d\d/.test(value)) return value.includes('T') ? 'instant' : 'day';
  return /^\d+\.\d\d$/.test(value) ? 'money' : 'text';
}

/** Values that this field must refuse. */
export function badValuesFor(field: Field): unknown[] {
  const kind = kindOf(field);
  // A password is only hashed, so it may hold any character.
  const unstorable = field.name === 'password' ? [] : ['a\0b'];
  if (field.path[0] === 'query') return [...BAD_BY_KIND[kind], ...unstorable, ['1', '2']];
  if (kind === 'list') return [...BAD_BY_KIND.list, DEEP_LIST, DEEP_OBJECT];
  if (kind === 'object') return [...BAD_BY_KIND.object, DEEP_LIST];
  const wrongTypes = [{}, [field.value], DEEP_LIST, DEEP_OBJECT, kind === 'boolean' ? 'true' : true];
  return [...BAD_BY_KIND[kind], ...wrongTypes, ...unstorable, ...unstorable.map(() => '\ud800')];
}

const awkwardText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme', size: 'medium' }),
  fc.constantFrom(
    '',
    ' ',
    '%',
    '_',
    '\\',
    "'",
    '"',
    '{{name}}',
    '$1',
    '__proto__',
    '.',
    '\u0301',
    '\u{10FFFF}',
    'ﷺ'.repeat(40),
  ),
);

const wholeNumbers = fc.oneof(fc.integer({ min: -1, max: 400 }), fc.constantFrom(999_999_999, -999_999_999));
const dates = fc.oneof(
  fc.date({ min: new Date('2027-01-01'), max: new Date('2027-05-01'), noInvalidDate: true }),
  fc.constantFrom(new Date('1900-01-01'), new Date('2199-12-31T23:59:59Z')),
);

/** Of the right shape, so that they get past the contract and reach the rules and the database. */
const EXTREME_BY_KIND: Record<keyof typeof BAD_BY_KIND, fc.Arbitrary<unknown>> = {
  id: fc.oneof(fc.uuid(), fc.constant(NIL_ID)),
  day: dates.map((date) => date.toISOString().slice(0, 10)),
  instant: fc
    .tuple(dates, fc.constantFrom('Z', '+23:59', '-23:59'))
    .map(([date, zone]) => date.toISOString().replace('Z', zone)),
  money: fc.constantFrom('0', '-0', '0.01', '-0.01', '50000000.01', '999999999999.99', '-999999999999.99', 12.5),
  whole: wholeNumbers,
  rate: fc.constantFrom(0, 0.0001, 100, 999_999.9999, -999_999.9999),
  boolean: fc.boolean(),
  text: awkwardText,
  cursor: fc
    .tuple(fc.nat(4), fc.array(awkwardText, { maxLength: 2 }))
    .map(([segment, keys]) => cursorOf([segment, ...keys])),
  list: fc.constant([]),
  object: fc.constant({}),
};

/** Values that may be taken or refused, but must never break the server. */
export function oddValuesFor(field: Field): fc.Arbitrary<unknown> {
  const anything = fc.oneof(fc.constantFrom(undefined, null), fc.jsonValue({ maxDepth: 2 }));
  return fc.oneof({ arbitrary: EXTREME_BY_KIND[kindOf(field)], weight: 3 }, { arbitrary: anything, weight: 1 });
}
