import { asc } from 'drizzle-orm';
import { payments } from '../db/schema';
import { nameOf } from '../users/storage';

/** A loan's payments in a nested query: as the API sends them, in order of entry. */
export const nestedPayments = {
  columns: { entry: false as const },
  extras: {
    recorded_by_name: nameOf(payments.recorded_by).as('recorded_by_name'),
    reversed_by_name: nameOf(payments.reversed_by).as('reversed_by_name'),
  },
  orderBy: asc(payments.entry),
};
