import { Column, is, sql, type Placeholder, type Query as Statement, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgPreparedQuery } from 'drizzle-orm/pg-core';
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

interface FlatSelect<Row> {
  _: { selectedFields: object; result: Row[] };
  toSQL(): Statement;
}

export type RowsQuery<Row> = PgPreparedQuery<{ execute: Row[]; all: unknown; values: unknown }>;

/**
 * `prepared` for a select of many rows, each of plain columns and expressions. Drizzle asks of every value what kind
 * of field it belongs to, which takes longer than PostgreSQL's work. With an empty name it is planned for each call.
 */
export function preparedRows<Row>(name: string, build: (db: Db) => FlatSelect<Row>): (db: Db) => RowsQuery<Row> {
  return prepared(name, (db) => {
    const select = build(db);
    const fields = Object.entries(select._.selectedFields).map(([key, field]) => ({
      key,
      column: is(field, Column) ? field : null,
    }));
    const rowOf = (values: unknown[]): Row => {
      const row: Record<string, unknown> = {};
      fields.forEach(({ key, column }, index) => {
        const value = values[index];
        row[key] = column && value !== null ? column.mapFromDriverValue(value) : value;
      });
      return row as Row;
    };
    const prepare = (): RowsQuery<Row> =>
      db._.session.prepareQuery(select.toSQL(), undefined, name, true, (rows) => rows.map(rowOf));
    return { prepare };
  });
}

/** A placeholder whose value the planner cannot see. Seeing it, PostgreSQL would plan the statement again for every call. */
export function unseen(name: string, type: 'date' | 'int' | 'text' | 'timestamptz' | 'uuid' | 'uuid[]'): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;
}

/** For `limit()`, which takes any expression though its type does not say so. */
export const unseenLimit = (name: string): Placeholder => unseen(name, 'int') as unknown as Placeholder;

export function isAmongIds(column: AnyPgColumn, placeholder: string): SQL {
  return sql`${column} = any(${unseen(placeholder, 'uuid[]')}::uuid[])`;
}
