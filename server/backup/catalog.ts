import { sql, type SQL } from 'drizzle-orm';
import { rowsOf, type Db } from '../db/database';

// Backup and restore ask the database what it holds, so that a new table cannot be left out.

export const BACKUP_FORMAT = 'credit-risk-backup-1';

/** A backup's first line. Each later line is one row as JSON, table after table, and the whole is gzipped. */
export interface Manifest {
  format: typeof BACKUP_FORMAT;
  version: string;
  made_at: string;
  currency: string;
  migrations: string[];
  sequences: Record<string, number>;
  tables: { name: string; rows: number }[];
}

export interface TableInfo {
  name: string;
  holdsFiles: boolean;
}

export const quoted = (name: string): SQL => sql`${sql.identifier(name)}`;

export function listTables(db: Db): Promise<TableInfo[]> {
  return rowsOf(
    db,
    sql`select relname as name,
               exists (select from pg_attribute where attrelid = pg_class.oid and atttypid = 'bytea'::regtype) as "holdsFiles"
        from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace order by relname`,
  );
}

export async function countRows(db: Db, table: string): Promise<number> {
  const [row] = await rowsOf<{ count: string }>(db, sql`select count(*)::text from ${quoted(table)}`);
  return Number(row?.count);
}

export async function appliedMigrations(db: Db): Promise<string[]> {
  const rows = await rowsOf<{ hash: string }>(db, sql`select hash from drizzle.__drizzle_migrations order by id`);
  return rows.map(({ hash }) => hash);
}

/** The value that each sequence gives next. */
export async function sequenceValues(db: Db): Promise<Manifest['sequences']> {
  const names = sql`select sequencename as name from pg_sequences where schemaname = 'public' order by 1`;
  const values: Manifest['sequences'] = {};
  for (const { name } of await rowsOf<{ name: string }>(db, names)) {
    const next = sql`select (last_value + is_called::integer)::text as value from ${quoted(name)}`;
    values[name] = Number((await rowsOf<{ value: string }>(db, next))[0]?.value);
  }
  return values;
}

export function listForeignKeys(db: Db): Promise<{ table: string; name: string; definition: string }[]> {
  return rowsOf(
    db,
    sql`select relname as table, conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
        from pg_constraint join pg_class on pg_class.oid = conrelid
        where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
}
