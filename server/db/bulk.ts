import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database';

// Drizzle's own insert binds every value apart, which is slow and stops at 65,535. These send one array per column.

type RowOf<Table extends PgTable> = Partial<Table['$inferInsert']>;

function arrayElement(value: unknown): string {
  if (value === null || value === undefined) return 'NULL';
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
  return /["\\]/.test(text) ? `"${text.replace(/["\\]/g, '\\$&')}"` : `"${text}"`;
}

function arrayOf(column: AnyPgColumn, values: unknown[]): SQL {
  const type = sql.raw(column.getSQLType().replace(/ COLLATE .*/, ''));
  return sql`${`{${values.map(arrayElement).join()}}`}::text::${type}[]`;
}

export function isAnyOf(column: AnyPgColumn, values: unknown[]): SQL {
  return sql`${column} = any(${arrayOf(column, values)})`;
}

const namesOf = (names: string[], item: (name: SQL) => SQL = (name) => name): SQL =>
  sql.join(
    names.map((name) => item(sql`${sql.identifier(name)}`)),
    sql`, `,
  );

/** The rows as a table named `given`. The first row's properties name its columns. */
function asTable(table: PgTable, rows: Record<string, unknown>[]): { names: string[]; given: SQL } {
  const columns = Object.entries(getTableColumns(table)).filter(([name]) => rows[0] && name in rows[0]);
  const names = columns.map(([name]) => name);
  const arrays = columns.map(([name, column]) =>
    arrayOf(
      column,
      rows.map((row) => row[name]),
    ),
  );
  return { names, given: sql`unnest(${sql.join(arrays, sql`, `)}) as given(${namesOf(names)})` };
}

/** With `replaceBy`, a row replaces the stored one that has the same values in those columns. */
export async function insertMany<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: RowOf<Table>[],
  replaceBy?: string[],
): Promise<void> {
  if (rows.length === 0) return;
  const { names, given } = asTable(table, rows);
  const replace =
    replaceBy &&
    sql`on conflict (${namesOf(replaceBy)}) do update set ${namesOf(names, (name) => sql`${name} = excluded.${name}`)}`;
  await db.execute(sql`insert into ${table} (${namesOf(names)}) select * from ${given} ${replace}`);
}

export async function updateManyById<Table extends PgTable>(db: Db, table: Table, rows: RowOf<Table>[]): Promise<void> {
  if (rows.length === 0) return;
  const { names, given } = asTable(table, rows);
  const changed = names.filter((name) => name !== 'id');
  await db.execute(
    sql`update ${table} set ${namesOf(changed, (name) => sql`${name} = given.${name}`)}
        from ${given} where ${table}.id = given.id`,
  );
}
