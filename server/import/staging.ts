import { sql } from 'drizzle-orm';
import { readInBatches } from '../db/cursor';
import type { Db } from '../db/database';
import { alongside } from './alongside';
import { refuse } from './faults';
import type { Table } from './files/findTables';
import type { FileRecord } from './files/readRecords';
import type { FileKind, Value } from './layouts';
import { MAX_ROWS_PER_NUMBER } from './limits';
import type { Group, Row } from './records';

export type Subject = 'customers' | 'loans';

/** A row's number, then its values in the order of `fieldNames`. */
type PackedRow = [number, ...Value[]];

/** Neighbouring rows of one table that are about the same customer or loan. */
interface Run {
  number: string;
  source: number;
  rows: PackedRow[];
}

const ROWS_PER_RUN = 100;
const ROWS_PER_WRITE = 5000;
const RUNS_PER_READ = 200;

const subjectOf = (kind: FileKind): Subject => (kind === 'customers' ? 'customers' : 'loans');

const fieldNames = ({ layout, header }: Table): string[] =>
  Object.keys(layout.columns).filter((name) => name !== layout.key && header.includes(name));

async function nextRuns(table: Table, source: number, records: AsyncIterator<FileRecord>): Promise<Run[]> {
  const names = fieldNames(table);
  const runs: Run[] = [];
  for (let count = 0; count < ROWS_PER_WRITE; count++) {
    const { done, value: record } = await records.next();
    if (done) break;
    const number = String(record.values[table.layout.key]);
    const packed: PackedRow = [record.row];
    for (const name of names) packed.push(record.values[name] ?? null);
    const run = runs.at(-1);
    if (run?.number === number && run.rows.length < ROWS_PER_RUN) run.rows.push(packed);
    else runs.push({ number, source, rows: [packed] });
  }
  return runs;
}

/**
 * Brings together the rows about each customer and each loan, whatever the order of files and rows.
 * They wait in temporary tables, so the sorting happens on the database's disk and not in memory.
 */
export class Staging {
  private readonly sources: { file: string; kind: FileKind; names: string[] }[] = [];

  private constructor(private readonly db: Db) {}

  static async open(transaction: Db): Promise<Staging> {
    for (const subject of ['customers', 'loans']) {
      await transaction.execute(
        sql`create temporary table ${sql.identifier(`staged_${subject}`)}
            (position serial, number text collate "C", source integer, rows text) on commit drop`,
      );
    }
    return new Staging(transaction);
  }

  async add(table: Table, records: AsyncIterator<FileRecord>, onProgress: (rows: number) => void): Promise<void> {
    const { kind } = table.layout;
    const source = this.sources.push({ file: table.sheet.name, kind, names: fieldNames(table) }) - 1;
    let runs = await nextRuns(table, source, records);
    let count = 0;
    while (runs.length > 0) {
      count += runs.reduce((total, { rows }) => total + rows.length, 0);
      runs = await alongside(this.write(subjectOf(kind), runs), nextRuns(table, source, records));
      onProgress(count);
    }
  }

  private async write(subject: Subject, runs: Run[]): Promise<void> {
    await this.db.execute(
      sql`insert into ${sql.identifier(`staged_${subject}`)} (number, source, rows)
          select * from json_to_recordset(${JSON.stringify(runs)}::text::json) as run(number text, source integer, rows json)`,
    );
  }

  private async *runs(subject: Subject): AsyncGenerator<Run> {
    const query = sql`select number, source, rows from ${sql.identifier(`staged_${subject}`)} order by number, position`;
    for await (const runs of readInBatches<Omit<Run, 'rows'> & { rows: string }>(this.db, query, RUNS_PER_READ)) {
      for (const run of runs) yield { ...run, rows: JSON.parse(run.rows) as PackedRow[] };
    }
  }

  private async *groups(subject: Subject): AsyncGenerator<Group> {
    let group: Group | undefined;
    for await (const { number, source, rows } of this.runs(subject)) {
      const { file = '', kind = subject, names = [] } = this.sources[source] ?? {};
      if (group?.number !== number) {
        if (group) yield group;
        const firstPlace = { file, row: rows[0]?.[0] ?? 0 };
        group = { number, firstPlace, customers: [], loans: [], installments: [], payments: [] };
      }
      for (const packed of rows) {
        const fields: Record<string, Value | undefined> = {};
        names.forEach((name, index) => (fields[name] = packed[index + 1]));
        // The layout's rules gave each value the type that its kind of row declares.
        (group[kind] as Row<FileKind>[]).push({ place: { file, row: packed[0] }, fields: fields as never });
      }
      if (group[kind].length > MAX_ROWS_PER_NUMBER) {
        refuse({ ...group.firstPlace, cause: `More than ${MAX_ROWS_PER_NUMBER} rows have the number ${number}.` });
      }
    }
    if (group) yield group;
  }

  /** The groups by number, in batches whose weights add up to about `batchWeight`. */
  async *batches(subject: Subject, batchWeight: number, weightOf: (group: Group) => number): AsyncGenerator<Group[]> {
    let batch: Group[] = [];
    let weight = 0;
    for await (const group of this.groups(subject)) {
      batch.push(group);
      weight += weightOf(group);
      if (weight < batchWeight) continue;
      yield batch;
      [batch, weight] = [[], 0];
    }
    if (batch.length > 0) yield batch;
  }
}
