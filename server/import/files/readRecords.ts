import { refuse, type FaultList } from '../faults';
import type { Column, Value } from '../layouts';
import { MAX_CELL_CHARACTERS } from '../limits';
import { shown, type Alternatives, type Convention, type Unreadable } from '../values/reading';
import type { Table } from './findTables';
import { isBlank, type Cell, type SheetRow } from './sheet';

/** What the administrator said, for columns that their own values leave open. */
export type Conventions = Partial<Record<Convention['option'], string>>;

export interface FileRecord {
  row: number;
  /** An empty cell is null; a column that the file lacks is absent. */
  values: Record<string, Value>;
}

const TOTALS_LABEL = /^\s*(?:grand |sub)?(?:totals?|totales|sum)\s*:?\s*$/i;

const MAX_REMEMBERED_CELLS = 2000;

const isUnreadable = (value: Value | Unreadable): value is Unreadable => typeof value === 'object' && value !== null;

/** Reads the cells of one column, all by the same convention. */
class ColumnReader {
  /** The conventions that fit every value seen so far. */
  private possible: string[] | undefined;
  private hasReadAhead = false;
  /** Loan numbers, dates and amounts repeat down a long file, and looking one up is far quicker than reading it. */
  private readonly remembered = new Map<Cell, Value>();

  constructor(
    readonly name: string,
    readonly index: number,
    readonly column: Column,
    private readonly table: Table,
    private readonly conventions: Conventions,
  ) {}

  /** Gives undefined when later rows must be consulted first. */
  read(cell: Cell | undefined, row: number): Value | Unreadable | undefined {
    if (cell === undefined || isBlank(cell)) return this.column.optional ? null : { cause: 'A value is required.' };
    const known = this.remembered.get(cell);
    if (known !== undefined) return known;
    if (typeof cell === 'string' && cell.length > MAX_CELL_CHARACTERS) {
      return { cause: `The cell is longer than ${MAX_CELL_CHARACTERS} characters.` };
    }
    const reading = this.column.read(cell);
    const text = typeof reading === 'object' && 'convention' in reading ? this.choose(reading, cell, row) : reading;
    if (typeof text !== 'string') return text;
    const value = this.column.accept(text);
    if (isUnreadable(value)) return { cause: `${shown(cell)}: ${value.cause}.` };
    if (this.remembered.size >= MAX_REMEMBERED_CELLS) this.remembered.clear();
    if (typeof cell === 'string') this.remembered.set(cell, value);
    return value;
  }

  /** Looks down the column for the values that settle its convention. */
  async readAhead(): Promise<void> {
    this.hasReadAhead = true;
    for await (const { row, cells } of this.table.sheet.rows()) {
      const cell = cells[this.index];
      if (row <= this.table.headerRow || cell === undefined || isBlank(cell)) continue;
      const reading = this.column.read(cell);
      if (typeof reading === 'object' && 'convention' in reading && this.narrow(reading).length === 1) return;
    }
  }

  private narrow({ values }: Alternatives): string[] {
    const fitting = this.possible?.filter((choice) => choice in values) ?? Object.keys(values);
    if (fitting.length > 0) this.possible = fitting;
    return fitting;
  }

  private choose(reading: Alternatives, cell: Cell, row: number): string | Unreadable | undefined {
    const { convention, values } = reading;
    const fitting = this.narrow(reading);
    const [first] = fitting;
    if (first === undefined) return { cause: `${shown(cell)} shows that the column mixes ${convention.subject}.` };
    if (fitting.every((choice) => values[choice] === values[first])) return values[first];
    if (!this.hasReadAhead) return undefined;
    const told = this.conventions[convention.option];
    if (told !== undefined && fitting.includes(told)) return values[told];
    const meanings = [...new Set(fitting.map((choice) => values[choice]))].join(' or ');
    const cause = `${shown(cell)} could be ${meanings}, and no other value in the column settles it. ${convention.advice}`;
    refuse({ file: this.table.sheet.name, row, column: this.name, cause });
  }
}

function isTotalsRow({ cells }: SheetRow, readers: ColumnReader[]): boolean {
  const label = cells.find((cell) => !isBlank(cell));
  return (
    typeof label === 'string' &&
    TOTALS_LABEL.test(label) &&
    readers.some(({ column, index }) => !column.optional && isBlank(cells[index]))
  );
}

/** Streams the table's sound rows, and reports the others to `faults`. */
export async function* readRecords(
  table: Table,
  conventions: Conventions,
  faults: FaultList,
): AsyncGenerator<FileRecord> {
  const { sheet, layout, header, headerRow } = table;
  const readers = Object.entries(layout.columns)
    .map(([name, column]) => new ColumnReader(name, header.indexOf(name), column, table, conventions))
    .filter(({ index }) => index >= 0);
  let width: number | undefined;

  for await (const sheetRow of sheet.rows()) {
    const { row, cells } = sheetRow;
    if (row <= headerRow || cells.every(isBlank) || isTotalsRow(sheetRow, readers)) continue;
    // Some programs end every row but the header with a separator.
    width ??= cells.slice(header.length).every(isBlank) ? Math.max(cells.length, header.length) : header.length;
    if (sheet.isDelimited && cells.length > width) {
      const cause = `The row has ${cells.length} cells and the header ${header.length}. Put quotes around a value that contains the separator.`;
      faults.add({ file: sheet.name, row, cause });
      continue;
    }

    const values: FileRecord['values'] = {};
    let isSound = true;
    for (const reader of readers) {
      let value = reader.read(cells[reader.index], row);
      while (value === undefined) {
        await reader.readAhead();
        value = reader.read(cells[reader.index], row);
      }
      if (isUnreadable(value)) {
        faults.add({ file: sheet.name, row, column: reader.name, cause: value.cause });
        isSound = false;
      } else {
        values[reader.name] = value;
      }
    }
    if (isSound) yield { row, values };
  }
}
