import { millisecondsInMinute } from 'date-fns/constants';
import type { Day, Instant } from './days';

type Moment = Date | Instant | number;

/** Dates and times of day in the institution's zone, whatever the zone of the phone or the server. */
export interface Calendar {
  dayOf(moment: Moment): Day;
  /** Minutes since midnight. */
  minuteOf(moment: Moment): number;
  /** The first instant of the day. */
  startOf(day: Day): Date;
}

export const WALL_CLOCK_LOCALE = 'en-US';

const WALL_CLOCK_PARTS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
} as const;

export function wallClockOptions(timeZone: string): typeof WALL_CLOCK_PARTS & { timeZone: string } {
  return { ...WALL_CLOCK_PARTS, timeZone };
}

const MAX_ZONE_OFFSET_MINUTES = 16 * 60;
const MAX_REMEMBERED_MINUTES = 10_000;

/** Takes a date formatter made with `WALL_CLOCK_LOCALE` and `wallClockOptions`, since zone data is the platform's. */
export function createCalendar(wallClock: { format(date: Date): string }): Calendar {
  // Formatting is slow, above all on phones, and rules ask about the same instants again and again.
  const readings = new Map<number, { day: Day; minute: number }>();

  function read(moment: Moment): { day: Day; minute: number } {
    const epochMinute = Math.floor(new Date(moment).getTime() / millisecondsInMinute);
    const known = readings.get(epochMinute);
    if (known) return known;
    const text = wallClock.format(new Date(epochMinute * millisecondsInMinute));
    const [month, date, year, hour, minute] = text.match(/\d+/g) ?? [];
    // Some engines write midnight as 24:00.
    const reading = { day: `${year}-${month}-${date}`, minute: (Number(hour) % 24) * 60 + Number(minute) };
    if (readings.size >= MAX_REMEMBERED_MINUTES) readings.clear();
    readings.set(epochMinute, reading);
    return reading;
  }

  /** Searches rather than subtracts an offset, because a clock change can skip midnight. */
  function startOf(day: Day): Date {
    const utcMidnight = Date.parse(day) / millisecondsInMinute;
    let before = utcMidnight - MAX_ZONE_OFFSET_MINUTES;
    let within = utcMidnight + MAX_ZONE_OFFSET_MINUTES;
    while (within - before > 1) {
      const middle = Math.floor((before + within) / 2);
      if (read(middle * millisecondsInMinute).day < day) before = middle;
      else within = middle;
    }
    return new Date(within * millisecondsInMinute);
  }

  return { dayOf: (moment) => read(moment).day, minuteOf: (moment) => read(moment).minute, startOf };
}
