import { sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Db } from './database';

/**
 * A hot query that is built once per connection and parsed once by PostgreSQL.
 * Use it as `query(db).execute({ ...placeholders })`. The name must be unique.
 */
export function prepared<Query>(name: string, build: (db: Db) => { prepare(name: string): Query }): (db: Db) => Query {
  const bySession = new WeakMap<object, Query>();
  return (db) => {
    const query = bySession.get(db._.session) ?? build(db).prepare(name);
    bySession.set(db._.session, query);
    return query;
  };
}

/** The subquery hides the list's length. Seeing it, PostgreSQL would plan the whole statement again for every call. */
export function isAmongIds(column: AnyPgColumn, placeholder: string): SQL {
  return sql`${column} = any((select ${sql.placeholder(placeholder)}::uuid[])::uuid[])`;
}
