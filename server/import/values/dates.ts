import { isDay } from '@/shared/days';
import type { Cell } from '../files/sheet';
import { alternatives, shown, type Convention, type Reading } from './reading';

const DATE_ORDER: Convention = {
  option: 'dateOrder',
  subject: 'different orders of day and month',
  advice: 'Add --date-order dmy (day first), mdy (month first) or ymd (year first).',
};

const FIRST_YEAR = 1950;
const LAST_YEAR = 2150;
/** Two-digit years run from 1970 to 2069. */
const CENTURY_PIVOT = 70;

/** A time of day is dropped, unless a zone after it could put it on another date. */
const TIME_OF_DAY = /(?:t|,? )(?:\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]\.? ?m\.?)?|00:00:00(?:\.0+)?z)$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const SERIAL_NUMBER = /^\d{5}(?:[.,]\d+)?$/;

const MONTH_NAMES = new Map(
  ['en', 'en-GB', 'es'].flatMap((locale) =>
    (['long', 'short'] as const).flatMap((month) => {
      const names = new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' });
      return Array.from({ length: 12 }, (_, index): [string, string] => [
        names.format(Date.UTC(2000, index)).toLowerCase().replace('.', ''),
        String(index + 1),
      ]);
    }),
  ),
);

function dayFrom(year = '', month = '', day = ''): string | undefined {
  const fullYear = year.length === 2 ? `${Number(year) < CENTURY_PIVOT ? 20 : 19}${year}` : year;
  const text = `${fullYear}-${(MONTH_NAMES.get(month) ?? month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(text) && Number(fullYear) >= FIRST_YEAR && Number(fullYear) <= LAST_YEAR ? text : undefined;
}

function readSpelling(text: string): Reading | undefined {
  const parts = COMPACT.exec(text)?.slice(1) ?? text.split(/(?:\bde\b|[-/., ])+/).filter(Boolean);
  if (parts.length !== 3) return undefined;
  const [first = '', second = '', third = ''] = parts.map((part) => part.replace(/(?<=\d)(?:st|nd|rd|th)$/, ''));
  if (first.length === 4 && !MONTH_NAMES.has(first)) return dayFrom(first, second, third);
  if (MONTH_NAMES.has(first)) return dayFrom(third, first, second);
  if (MONTH_NAMES.has(second)) return dayFrom(third, second, first);
  return alternatives(DATE_ORDER, {
    dmy: dayFrom(third, second, first),
    mdy: dayFrom(third, first, second),
    ymd: dayFrom(first, second, third),
  });
}

export function readDate(cell: Cell): Reading {
  if (cell instanceof Date) {
    const day = dayFrom(String(cell.getUTCFullYear()), String(cell.getUTCMonth() + 1), String(cell.getUTCDate()));
    return day ?? { cause: `The date is not between ${FIRST_YEAR} and ${LAST_YEAR}.` };
  }
  const text = typeof cell === 'string' ? cell.normalize('NFKC').trim().toLowerCase() : String(cell.value);
  if (SERIAL_NUMBER.test(text)) {
    return { cause: `${shown(cell)} is a spreadsheet's day number. Format the column as dates and save it again.` };
  }
  return (
    readSpelling(text.replace(TIME_OF_DAY, '')) ?? {
      cause: `${shown(cell)} is not a date between ${FIRST_YEAR} and ${LAST_YEAR}. Write it like 2026-01-31.`,
    }
  );
}
