import { sql, type SQL } from 'drizzle-orm';
import { customType, type AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Day, Instant } from '@/shared/days';
import type { Money } from '@/shared/money';

// These columns read back in their wire form, also from the JSON that nested queries return.

/** In whole currency units, so that a figure typed in the database console means what it says. */
export const money = customType<{ data: Money; driverData: string | number }>({
  dataType: () => 'numeric(15, 2)',
  // Fifteen digits survive the trip through a JSON number.
  fromDriver: (value) => (typeof value === 'number' ? value.toFixed(2) : value),
});

export const rate = customType<{ data: number; driverData: string | number }>({
  dataType: () => 'numeric(10, 4)',
  fromDriver: Number,
});

export const day = customType<{ data: Day }>({ dataType: () => 'date' });

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Folded text in byte order, so that a prefix is a range of its index under any database locale. */
export const searchKey = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** For check constraints, which take no parameters. The values are our own constants. */
export function isOneOf(column: AnyPgColumn, values: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`;
}
