import { asc, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

type Aliased<Fields> = { [Name in keyof Fields]: Fields[Name] extends SQL<infer Value> ? SQL.Aliased<Value> : never };

/** The rows of a table inside a nested query: in order of entry, and with these fields added. */
export function inOrderOfEntry<Fields extends Record<string, SQL>>(
  table: { entry: AnyPgColumn },
  fields: Fields,
): { columns: { entry: false }; extras: Aliased<Fields>; orderBy: SQL } {
  const extras = Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field.as(name)]));
  return { columns: { entry: false }, extras: extras as Aliased<Fields>, orderBy: asc(table.entry) };
}
