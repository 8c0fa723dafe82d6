import type { Cell } from '../files/sheet';

/** Something about a column's spelling that one value alone may leave open. */
export interface Convention {
  option: 'dateOrder' | 'decimalMark';
  /** Completes "the column mixes …". */
  subject: string;
  advice: string;
}

/** What a value means under each convention that can read it. */
export interface Alternatives {
  convention: Convention;
  values: Record<string, string>;
}

export interface Unreadable {
  cause: string;
}

/** A string is the value in its one clean spelling. */
export type Reading = string | Alternatives | Unreadable;

export type CellReader = (cell: Cell) => Reading;

export function shown(cell: Cell): string {
  if (typeof cell === 'string') return JSON.stringify(cell.trim());
  return cell instanceof Date ? 'A date' : String(cell.value);
}

/** Drops the conventions that could not read the value; undefined when none could. */
export function alternatives(
  convention: Convention,
  candidates: Record<string, string | undefined>,
): Alternatives | undefined {
  const readable = Object.entries(candidates).filter((entry): entry is [string, string] => entry[1] !== undefined);
  return readable.length > 0 ? { convention, values: Object.fromEntries(readable) } : undefined;
}
