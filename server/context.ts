import { pino, type Logger } from 'pino';
import { createCalendar, WALL_CLOCK_LOCALE, wallClockOptions, type Calendar } from '@/shared/calendar';
import { openDatabase, type Database, type DatabaseUse, type Db } from './db/database';
import { customers, installation } from './db/schema';
import { OperatorError } from './operatorError';
import type { Settings } from './settings';

/** What every request, job and command works with. */
export interface Context {
  settings: Settings;
  database: Database;
  db: Db;
  /** The only source of the time. */
  clock(): Date;
  calendar: Calendar;
  log: Logger;
  close(): Promise<void>;
}

/** Amounts carry no currency of their own, so another currency would silently relabel all of them. */
async function holdToCurrency(db: Db, currency: string): Promise<void> {
  const [stored] = await db.select().from(installation);
  if (stored?.currency === currency) return;
  const [anyCustomer] = await db.select({ id: customers.id }).from(customers).limit(1);
  if (stored && anyCustomer) {
    throw new OperatorError(
      `This book is kept in ${stored.currency}, but CURRENCY is ${currency}. The currency of a book with data cannot change: set CURRENCY=${stored.currency}.`,
    );
  }
  await db.insert(installation).values({ currency }).onConflictDoUpdate({ target: installation.id, set: { currency } });
}

export async function openContext(
  settings: Settings,
  options: DatabaseUse & Partial<Pick<Context, 'clock' | 'log'>> = {},
): Promise<Context> {
  const database = await openDatabase(settings, options);
  try {
    await holdToCurrency(database.db, settings.institution.currency);
  } catch (error) {
    await database.close();
    throw error;
  }
  return {
    settings,
    database,
    db: database.db,
    clock: options.clock ?? (() => new Date()),
    calendar: createCalendar(
      new Intl.DateTimeFormat(WALL_CLOCK_LOCALE, wallClockOptions(settings.institution.time_zone)),
    ),
    log: options.log ?? pino({ level: settings.logLevel, base: null }),
    close: database.close,
  };
}
