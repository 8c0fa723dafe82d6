/** A workbook's number, with the format that says how the sheet shows it. */
export interface NumberCell {
  value: number;
  format: string;
}

/** A workbook's date cell holds its wall-clock time in the UTC fields. */
export type Cell = string | NumberCell | Date;

export interface SheetRow {
  row: number;
  cells: Cell[];
}

/** A grid of cells that can be streamed from the top any number of times. */
export interface Sheet {
  name: string;
  /** In text, a stray separator shifts every later cell of its row. */
  isDelimited: boolean;
  rows(): AsyncIterable<SheetRow>;
}

export function isBlank(cell: Cell | undefined): boolean {
  return cell === undefined || (typeof cell === 'string' && cell.trim() === '');
}
