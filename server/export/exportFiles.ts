import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import type { Day } from '@/shared/days';
import type { Context } from '../context';
import { readInBatches } from '../db/cursor';
import { inSnapshot, type Db } from '../db/database';
import { OperatorError } from '../operatorError';
import { PROMISE_COLUMNS, promiseRows } from './promises';
import { exportQueries, toSelect, type ExportQuery } from './queries';

interface ExportFile {
  name: string;
  columns: string[];
  rows(snapshot: Db): AsyncIterable<object>;
}

const ROWS_PER_READ = 2000;

async function* queryRows(snapshot: Db, query: ExportQuery): AsyncGenerator<object> {
  for await (const rows of readInBatches<object>(snapshot, toSelect(query), ROWS_PER_READ)) yield* rows;
}

function filesSince({ calendar, clock }: Context, day: Day): ExportFile[] {
  const instant = calendar.startOf(day).toISOString();
  return [
    ...Object.entries(exportQueries(instant)).map(([name, query]) => ({
      name: `${name}.csv`,
      columns: Object.keys(query.columns),
      rows: (snapshot: Db) => queryRows(snapshot, query),
    })),
    {
      name: 'promises.csv',
      columns: PROMISE_COLUMNS,
      rows: (snapshot) => promiseRows(snapshot, { day, instant }, calendar.dayOf(clock())),
    },
  ];
}

async function writeCsv(path: string, columns: string[], rows: AsyncIterable<object>): Promise<number> {
  const csv = stringify({ header: true, columns, escape_formulas: true, quoted_match: /[\r\n;\t]/ });
  let count = 0;
  csv.on('record', () => count++);
  await pipeline(rows, csv, createWriteStream(path, { mode: 0o600 }));
  return count;
}

/** Writes what happened in the app from the start of `since`, as of one moment. Gives each file's count of rows. */
export async function exportFiles(context: Context, since: Day, folder: string): Promise<Record<string, number>> {
  const files = filesSince(context, since);
  const taken = files.find(({ name }) => existsSync(join(folder, name)));
  if (taken) throw new OperatorError(`${join(folder, taken.name)} already exists. Choose another folder with --out.`);

  await mkdir(folder, { recursive: true });
  // The files appear only when all are whole, so that the main system never picks up half an export.
  const unfinished = await mkdtemp(join(folder, '.unfinished-'));
  const counts: Record<string, number> = {};
  try {
    await inSnapshot(context.db, async (snapshot) => {
      for (const { name, columns, rows } of files) {
        counts[name] = await writeCsv(join(unfinished, name), columns, rows(snapshot));
      }
    });
    for (const { name } of files) await rename(join(unfinished, name), join(folder, name));
  } finally {
    await rm(unfinished, { recursive: true, force: true });
  }
  return counts;
}
