import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { formatDecimal } from '../amountText';
import type { Calendar } from '../calendar';
import type { Day, Instant } from '../days';
import type { Language } from '../messages/define';
import type { Money } from '../money';

const LOCALES = { en: enGB, es };

/** Who issues a document, when, and in which language. */
export interface Issue {
  reference: string;
  language: Language;
  institution: string;
  currency: string;
  today: Day;
  calendar: Calendar;
}

export interface Formats {
  number(value: Money | number): string;
  /** With the currency. */
  money(value: Money): string;
  percent(value: number): string;
  days(value: number): string;
  date(day: Day): string;
  shortDate(day: Day): string;
  time(instant: Instant): string;
}

export function formatsOf({
  language,
  currency,
  calendar,
}: Omit<Issue, 'reference' | 'institution' | 'today'>): Formats {
  const write = (day: Day, pattern: string, minute = 0): string =>
    format(new UTCDateMini(Date.parse(day) + minute * 60_000), pattern, { locale: LOCALES[language] });
  const number = (value: Money | number): string => formatDecimal(value, language);
  return {
    number,
    money: (value) => `${currency}\u00A0${number(value)}`,
    percent: (value) => `${number(value)}%`,
    days: (value) => number(value.toFixed(1)),
    date: (day) => write(day, 'PPP'),
    shortDate: (day) => write(day, 'PP'),
    time: (instant) => write(calendar.dayOf(instant), 'PP, HH:mm', calendar.minuteOf(instant)),
  };
}
