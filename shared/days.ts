import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';

/** A plain date, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

/** An instant in ISO 8601, in UTC. */
export type Instant = string;

// UTC keeps the arithmetic clear of the device's zone.
const toDate = (day: Day): Date => new UTCDateMini(Date.parse(day));
const twoDigits = (value: number): string => String(value).padStart(2, '0');
// Several times faster than toISOString, which an import would call millions of times.
const toDay = (date: Date): Day =>
  `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;

/** True for a date that exists, from 1900 to 2199. */
export function isDay(text: string): boolean {
  return /^(19|20|21)\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && toDay(toDate(text)) === text;
}

export function addDays(day: Day, count: number): Day {
  return toDay(addDaysToDate(toDate(day), count));
}

/** Clamps to the month's end: 31 January plus one month is 28 February. */
export function addMonths(day: Day, count: number): Day {
  return toDay(addMonthsToDate(toDate(day), count));
}

/** Negative when `to` is the earlier day. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}
