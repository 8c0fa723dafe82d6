import { createReadStream, existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import type { Db } from '../db/database';
import { OperatorError } from '../operatorError';
import { migrationsDir } from '../paths';
import {
  appliedMigrations,
  BACKUP_FORMAT,
  countRows,
  listForeignKeys,
  listTables,
  quoted,
  type Manifest,
} from './catalog';

const CHARACTERS_PER_WRITE = 2_000_000;

type Lines = AsyncGenerator<string, undefined>;

const damaged = (file: string): OperatorError =>
  new OperatorError(`${file} is damaged, or was not made by \`credit-risk backup\`. Nothing was changed.`);

async function* readLines(file: string): Lines {
  // An error of either stream reaches the loop through the last one.
  const input = pipeline(createReadStream(file), createGunzip(), () => undefined);
  try {
    yield* createInterface({ input, crlfDelay: Infinity });
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code?.startsWith('Z_') ? damaged(file) : error;
  }
}

async function readManifest(file: string, lines: Lines): Promise<Manifest> {
  const { value: line = '' } = await lines.next();
  if (!line.startsWith(`{"format":"${BACKUP_FORMAT}"`)) throw damaged(file);
  return JSON.parse(line) as Manifest;
}

async function checkTarget(db: Db, manifest: Manifest, replace: boolean): Promise<void> {
  const ours = await appliedMigrations(db);
  if (manifest.migrations.some((hash, index) => hash !== ours[index])) {
    throw new OperatorError(
      `The backup was made by version ${manifest.version}. Upgrade to that version or a later one first.`,
    );
  }
  const [accounts, customers] = [await countRows(db, 'users'), await countRows(db, 'customers')];
  if (accounts + customers > 0 && !replace) {
    throw new OperatorError(
      `The database is not empty (accounts: ${accounts}, customers: ${customers}). Add --replace to erase all of it and restore the backup.`,
    );
  }
}

async function loadTable(
  db: Db,
  { name, rows }: Manifest['tables'][number],
  lines: Lines,
  file: string,
): Promise<void> {
  for (let left = rows; left > 0;) {
    const batch: string[] = [];
    for (let size = 0; left > 0 && size < CHARACTERS_PER_WRITE; left--) {
      const { value: line } = await lines.next();
      if (line === undefined) throw damaged(file);
      batch.push(line);
      size += line.length;
    }
    await db.execute(
      sql`insert into ${quoted(name)}
          select * from json_populate_recordset(null::${quoted(name)}, ${`[${batch.join()}]`}::text::json)`,
    );
  }
}

/** Rows go back exactly as they were, in any order: triggers rest meanwhile, and references are checked at the end. */
async function replaceRows(db: Db, manifest: Manifest, lines: Lines, file: string): Promise<void> {
  const tables = (await listTables(db)).map(({ name }) => quoted(name));
  const foreignKeys = await listForeignKeys(db);
  for (const table of tables) await db.execute(sql`alter table ${table} disable trigger user`);
  for (const { table, name } of foreignKeys) {
    await db.execute(sql`alter table ${quoted(table)} drop constraint ${quoted(name)}`);
  }
  await db.execute(sql`truncate ${sql.join(tables, sql`, `)}`);

  for (const table of manifest.tables) await loadTable(db, table, lines, file);
  // Reading to the end is what checks the file's checksum.
  if (!(await lines.next()).done) throw damaged(file);

  for (const { table, name, definition } of foreignKeys) {
    await db.execute(sql`alter table ${quoted(table)} add constraint ${quoted(name)} ${sql.raw(definition)}`);
  }
  for (const table of tables) await db.execute(sql`alter table ${table} enable trigger user`);
  for (const [name, value] of Object.entries(manifest.sequences)) {
    // Unlike setval, a restart is undone with the transaction.
    await db.execute(sql`alter sequence ${quoted(name)} restart with ${sql.raw(String(BigInt(value)))}`);
  }
  await db.execute(sql`analyze ${sql.join(tables, sql`, `)}`);
}

async function runMigrations(db: Db, migrations: MigrationMeta[]): Promise<void> {
  for (const statement of migrations.flatMap((migration) => migration.sql)) await db.execute(sql.raw(statement));
}

/** An older backup goes into the tables of its own time, and then through the migrations since. */
async function loadBackup(db: Db, manifest: Manifest, lines: Lines, file: string): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder: migrationsDir });
  const later = migrations.splice(manifest.migrations.length);
  if (later.length > 0) {
    await db.execute(sql`drop schema public cascade`);
    await db.execute(sql`create schema public`);
    await runMigrations(db, migrations);
  }
  await replaceRows(db, manifest, lines, file);
  await runMigrations(db, later);
}

/** All or nothing, into either kind of database. */
export async function restoreBackup(db: Db, file: string, { replace = false } = {}): Promise<Manifest> {
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
  const lines = readLines(file);
  try {
    const manifest = await readManifest(file, lines);
    await db.transaction(async (transaction) => {
      await checkTarget(transaction, manifest, replace);
      await loadBackup(transaction, manifest, lines, file);
    });
    return manifest;
  } finally {
    await lines.return(undefined);
  }
}
