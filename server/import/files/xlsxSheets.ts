import type { Readable } from 'node:stream';
import ExcelJS from 'exceljs';
import yauzl from 'yauzl';
import { MEGABYTE } from '@/shared/megabyte';
import { ImportRefused, refuse } from '../faults';
import { MAX_TABLE_BYTES, MAX_WORKBOOK_TEXT_BYTES } from '../limits';
import type { Cell, Sheet, SheetRow } from './sheet';

/**
 * The steps of exceljs's streaming reader. Its own loop takes a workbook's parts in stored order and decodes each
 * chunk alone, which loses date formats and breaks accented letters, so the parts are fed to it here.
 */
interface ReaderSteps {
  _parseRels(xml: Readable): Promise<void>;
  _parseWorkbook(xml: Readable): Promise<void>;
  _parseStyles(xml: Readable): Promise<void>;
  _parseSharedStrings(xml: Readable): AsyncGenerator;
  _parseWorksheet(xml: Readable, number: string): Iterable<{ value: AsyncIterable<ExcelJS.Row> }>;
  workbookRels: { Id: string; Target: string }[];
  model: { sheets: { name: string; rId: string; state?: string }[] };
  properties: { model?: { date1904?: boolean } };
}

async function openPart(file: string, path: string, maxBytes: number): Promise<Readable | undefined> {
  // The archive closes itself once the loop has ended and the part has been read.
  const zip = await yauzl.openPromise(file);
  for await (const entry of zip.eachEntry()) {
    if (entry.fileName !== path) continue;
    if (entry.uncompressedSize > maxBytes) {
      refuse({ file, cause: `Unpacked, its part ${path} is over ${maxBytes / MEGABYTE} MB. Save it as CSV.` });
    }
    return (await zip.openReadStreamPromise(entry)).setEncoding('utf8');
  }
  return undefined;
}

function refuseDamaged(file: string, error: unknown): never {
  if (error instanceof ImportRefused) throw error;
  const detail = error instanceof Error ? error.message : String(error);
  refuse({ file, cause: `This is not a readable .xlsx workbook, or it has a password (${detail}).` });
}

async function openWorkbook(file: string): Promise<ReaderSteps> {
  const reader = new ExcelJS.stream.xlsx.WorkbookReader(file, { styles: 'cache' }) as unknown as ReaderSteps;
  const steps: Record<string, (xml: Readable) => Promise<unknown>> = {
    'xl/_rels/workbook.xml.rels': (xml) => reader._parseRels(xml),
    'xl/workbook.xml': (xml) => reader._parseWorkbook(xml),
    'xl/styles.xml': (xml) => reader._parseStyles(xml),
    'xl/sharedStrings.xml': (xml) => reader._parseSharedStrings(xml).next(),
  };
  for (const [path, step] of Object.entries(steps)) {
    const xml = await openPart(file, path, MAX_WORKBOOK_TEXT_BYTES);
    if (xml) await step(xml);
  }
  if (!reader.model || !reader.workbookRels) throw new Error('it lists no sheets');
  return reader;
}

const DATE_FORMAT = /[dy]/i;
const FORMAT_LITERALS = /\[[^\]]*]|"[^"]*"|\\./g;
const DAY_MS = 86_400_000;

function toCell(value: ExcelJS.CellValue, format: string, epoch: number): Cell {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') {
    // exceljs converts plain date cells, but leaves a formula's date as its serial number.
    const isDate = DATE_FORMAT.test(format.replace(FORMAT_LITERALS, ''));
    return isDate ? new Date(epoch + value * DAY_MS) : { value, format };
  }
  if (value instanceof Date) return value;
  if (typeof value !== 'object') return String(value);
  if ('richText' in value) return value.richText.map((run) => run.text ?? '').join('');
  if ('error' in value) return value.error;
  if ('text' in value) return value.text;
  return value.result === undefined || Number.isNaN(value.result) ? '#VALUE!' : toCell(value.result, format, epoch);
}

async function* readRows(file: string, reader: ReaderSteps, path: string): AsyncGenerator<SheetRow> {
  const epoch = reader.properties.model?.date1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  try {
    const xml = await openPart(file, path, MAX_TABLE_BYTES);
    if (!xml) throw new Error(`${path} is missing`);
    for (const { value: rows } of reader._parseWorksheet(xml, '')) {
      for await (const row of rows) {
        const cells = Array.from({ length: row.cellCount }, (_, index) => {
          const cell = row.findCell(index + 1);
          const value = cell?.formula === undefined ? cell?.value : { formula: cell.formula, result: cell.result };
          return toCell(value, cell?.numFmt ?? '', epoch);
        });
        yield { row: row.number, cells };
      }
    }
  } catch (error) {
    refuseDamaged(file, error);
  }
}

/** The workbook's visible sheets. */
export async function xlsxSheets(file: string): Promise<Sheet[]> {
  const reader = await openWorkbook(file).catch((error: unknown) => refuseDamaged(file, error));
  return reader.model.sheets
    .filter(({ state }) => (state ?? 'visible') === 'visible')
    .map(({ name, rId }) => {
      const target = reader.workbookRels.find(({ Id }) => Id === rId)?.Target ?? '';
      const path = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
      return { name: `${file}, sheet ${name}`, isDelimited: false, rows: () => readRows(file, reader, path) };
    });
}
