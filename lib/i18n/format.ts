import { format as formatDate } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { formatDecimal } from '@/shared/amountText';
import type { Calendar } from '@/shared/calendar';
import type { Day, Instant } from '@/shared/days';
import type { Language } from '@/shared/messages/define';
import { fromCents, type Cents, type Money } from '@/shared/money';
import { localDateOf } from './localDate';

type Moment = Instant | Date | number;

/** What stands in for a figure that is not known. */
export const UNKNOWN = '—';

export interface Format {
  language: Language;
  money(amount: Money | Cents | null): string;
  number(value: number | null, decimals?: number): string;
  percent(value: number | null): string;
  /** 4 Jan 2027 */
  day(day: Day): string;
  /** 4 Jan, with the year when it is not this one. */
  shortDay(day: Day): string;
  /** 09:10, in the institution's zone. */
  time(moment: Moment): string;
  /** 4 Jan, 09:10 */
  dateTime(moment: Moment): string;
}

const DATE_LOCALES = { en: enUS, es };

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Minutes since midnight, as 09:10. */
export const clockText = (minute: number): string => `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

export function createFormat(language: Language, calendar: Calendar, today: Day): Format {
  const dayAs = (pattern: string, day: Day): string =>
    formatDate(localDateOf(day), pattern, { locale: DATE_LOCALES[language] });

  const format: Format = {
    language,
    money: (amount) =>
      amount === null ? UNKNOWN : formatDecimal(typeof amount === 'number' ? fromCents(amount) : amount, language),
    number: (value, decimals) =>
      value === null ? UNKNOWN : formatDecimal(decimals === undefined ? value : value.toFixed(decimals), language),
    percent: (value) => (value === null ? UNKNOWN : `${format.number(value)}%`),
    day: (day) => dayAs('d MMM yyyy', day),
    shortDay: (day) => (day.slice(0, 4) === today.slice(0, 4) ? dayAs('d MMM', day) : format.day(day)),
    time: (moment) => clockText(calendar.minuteOf(moment)),
    dateTime: (moment) => `${format.shortDay(calendar.dayOf(moment))}, ${format.time(moment)}`,
  };
  return format;
}
