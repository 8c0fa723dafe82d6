import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { version } from '@/package.json';
import type { Context } from '../context';
import { readInBatches } from '../db/cursor';
import { inSnapshot, type Db } from '../db/database';
import { syncPath } from '../db/durableFiles';
import { OperatorError } from '../operatorError';
import {
  appliedMigrations,
  BACKUP_FORMAT,
  countRows,
  listTables,
  quoted,
  sequenceValues,
  type Manifest,
  type TableInfo,
} from './catalog';

const ROWS_PER_READ = 2000;
const FILES_PER_READ = 4;

/** Line readers end a line at these too, and JSON leaves them bare. */
const escapeSeparators = (json: string): string => json.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');

async function* linesOf(db: Db, manifest: Manifest, tables: TableInfo[]): AsyncGenerator<string> {
  yield `${JSON.stringify(manifest)}\n`;
  for (const { name, holdsFiles } of tables) {
    const query = sql`select row_to_json(stored.*)::text as line from ${quoted(name)} stored`;
    for await (const rows of readInBatches<{ line: string }>(db, query, holdsFiles ? FILES_PER_READ : ROWS_PER_READ)) {
      yield escapeSeparators(rows.map(({ line }) => `${line}\n`).join(''));
    }
  }
}

async function writeSnapshot({ db, settings, clock }: Context, file: string): Promise<Manifest> {
  return inSnapshot(db, async (snapshot) => {
    const tables = await listTables(snapshot);
    const manifest: Manifest = {
      format: BACKUP_FORMAT,
      version,
      made_at: clock().toISOString(),
      currency: settings.institution.currency,
      migrations: await appliedMigrations(snapshot),
      sequences: await sequenceValues(snapshot),
      tables: [],
    };
    for (const { name } of tables) manifest.tables.push({ name, rows: await countRows(snapshot, name) });
    const gzip = createGzip({ level: constants.Z_BEST_SPEED });
    await pipeline(linesOf(snapshot, manifest, tables), gzip, createWriteStream(file, { mode: 0o600 }));
    return manifest;
  });
}

/** Writes every row as of one moment. The file gets its name only once it is whole and on disk. */
export async function writeBackup(context: Context, file: string): Promise<Manifest> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
  const unfinished = `${file}.unfinished`;
  try {
    const manifest = await writeSnapshot(context, unfinished);
    syncPath(unfinished);
    await rename(unfinished, file);
    syncPath(dirname(file));
    return manifest;
  } finally {
    await rm(unfinished, { force: true });
  }
}
