import { stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { MEGABYTE } from '@/shared/megabyte';
import { ImportRefused, refuse } from '../faults';
import type { Layout } from '../layouts';
import { MAX_ROWS_ABOVE_HEADER, MAX_TABLE_BYTES } from '../limits';
import { wordKey } from '../values/texts';
import { csvSheets } from './csvSheets';
import { isBlank, type Sheet } from './sheet';

/** A sheet whose header has been recognised. */
export interface Table {
  sheet: Sheet;
  layout: Layout;
  headerRow: number;
  /** The header's cells; one that names a column of the layout is spelled as the layout spells it. */
  header: string[];
}

function missingColumns({ layout, header }: Table): string[] {
  return Object.entries(layout.columns)
    .filter(([name, column]) => !column.optional && !header.includes(name))
    .map(([name]) => name);
}

export function unknownColumns({ layout, header }: Table): string[] {
  return header.filter((name) => name !== '' && !Object.hasOwn(layout.columns, name));
}

function knownCount({ layout, header }: Table): number {
  return header.filter((name) => Object.hasOwn(layout.columns, name)).length;
}

/** Fewer matching names than this is chance, as in a title or a note. */
const LEAST_RESEMBLANCE = 3;

/** The sheet's header, or else the row that comes nearest to being one. */
async function findHeader(sheet: Sheet, layouts: Layout[]): Promise<Table | undefined> {
  let nearest: Table | undefined;
  let rowsSeen = 0;
  for await (const { row, cells } of sheet.rows()) {
    const texts = cells.map((cell) => (typeof cell === 'string' && !isBlank(cell) ? cell.trim() : ''));
    const candidates = layouts.map((layout) => {
      const names = Object.keys(layout.columns);
      const header = texts.map((text) => names.find((name) => wordKey(name) === wordKey(text)) ?? text);
      return { sheet, layout, headerRow: row, header };
    });
    const [complete, rival] = candidates.filter((table) => missingColumns(table).length === 0);
    if (complete && rival) {
      const kinds = `${complete.layout.kind} and ${rival.layout.kind}`;
      refuse({ file: sheet.name, row, cause: `The header fits both ${kinds}. Give each a file of its own.` });
    }
    if (complete) return complete;
    for (const table of candidates) {
      if (knownCount(table) >= (nearest ? knownCount(nearest) + 1 : LEAST_RESEMBLANCE)) nearest = table;
    }
    if (++rowsSeen > MAX_ROWS_ABOVE_HEADER) break;
  }
  return nearest;
}

function checkHeader(table: Table): void {
  const { sheet, layout, header, headerRow: row } = table;
  const missing = missingColumns(table);
  if (missing.length > 0) {
    refuse({ file: sheet.name, row, cause: `This looks like ${layout.kind}, but it lacks ${missing.join(', ')}.` });
  }
  const column = Object.keys(layout.columns).find((name) => header.indexOf(name) !== header.lastIndexOf(name));
  if (column) refuse({ file: sheet.name, row, column, cause: 'The header names this column twice.' });
}

async function csvTables(file: string, layouts: Layout[], encoding: string): Promise<Table[]> {
  let firstRefusal: ImportRefused | undefined;
  for (const sheet of csvSheets(file, encoding)) {
    try {
      const table = await findHeader(sheet, layouts);
      if (table) return [table];
    } catch (error) {
      // Under the wrong separator, sound quotes can look unclosed.
      if (!(error instanceof ImportRefused)) throw error;
      firstRefusal ??= error;
    }
  }
  if (firstRefusal) throw firstRefusal;
  return [];
}

async function xlsxTables(file: string, layouts: Layout[], notify: (notice: string) => void): Promise<Table[]> {
  const { xlsxSheets } = await import('./xlsxSheets');
  const tables: Table[] = [];
  for (const sheet of await xlsxSheets(file)) {
    const table = await findHeader(sheet, layouts);
    if (table) tables.push(table);
    else notify(`${sheet.name}: skipped, as it has no known header.`);
  }
  return tables;
}

async function checkFile(file: string, extension: string): Promise<void> {
  const stats = await stat(file).catch((error: NodeJS.ErrnoException) =>
    refuse({ file, cause: error.code === 'ENOENT' ? 'There is no such file.' : error.message }),
  );
  if (!stats.isFile()) refuse({ file, cause: 'This is not a file.' });
  if (stats.size === 0) refuse({ file, cause: 'The file is empty.' });
  if (stats.size > MAX_TABLE_BYTES) refuse({ file, cause: `The file is over ${MAX_TABLE_BYTES / MEGABYTE} MB.` });
  if (['.xls', '.xlsb', '.xlsm', '.ods', '.numbers', '.zip', '.gz'].includes(extension)) {
    refuse({ file, cause: `${extension} files cannot be read. Save it as .xlsx or CSV.` });
  }
}

/** The one table of a CSV file, or one for each recognised sheet of a workbook. */
export async function findTables(
  file: string,
  layouts: Layout[],
  { encoding, notify }: { encoding: string; notify: (notice: string) => void },
): Promise<Table[]> {
  const extension = extname(file).toLowerCase();
  await checkFile(file, extension);
  const tables = await (extension === '.xlsx' ? xlsxTables(file, layouts, notify) : csvTables(file, layouts, encoding));
  if (tables.length === 0) {
    const kinds = layouts.map(({ kind }) => kind).join(', ');
    const cause = `None of the first ${MAX_ROWS_ABOVE_HEADER + 1} rows is the header of a known file (${kinds}). \`credit-risk import --help\` lists the columns.`;
    refuse({ file, cause });
  }
  tables.forEach(checkHeader);
  return tables;
}
