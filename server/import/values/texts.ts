import type { Cell } from '../files/sheet';
import { shown, type Reading } from './reading';

const CONTROL_CHARACTER = /[^\P{Cc}\t\r\n]/u;
const SPREADSHEET_ERROR = /^#(?:N\/A|(?:REF|VALUE|DIV\/0|NUM|NULL|SPILL)!|NAME\?)$/;
/** ="007" and '+254 are how exports keep a spreadsheet from reading text as a number or a formula. */
const PROTECTED_TEXT = /^="(.*)"$|^'([=+\-@].*)$/s;
const ROUNDED_NUMBER = /^\d[.,]\d+E\+\d+$/i;
/** A spreadsheet zeroes the digits after the fifteenth. */
const FIRST_INEXACT_NUMBER = 1e15;

/** Keeps line breaks, for an address. */
export function readLines(cell: Cell): Reading {
  if (cell instanceof Date) return { cause: 'The spreadsheet has turned this text into a date.' };
  if (typeof cell !== 'string') {
    if (cell.value >= FIRST_INEXACT_NUMBER) return lostDigits(cell);
    // A format of zeros is how a sheet shows the leading zeros of a number.
    return String(cell.value).padStart(/^0+$/.test(cell.format) ? cell.format.length : 0, '0');
  }
  if (CONTROL_CHARACTER.test(cell)) return { cause: `${shown(cell)} holds a control character.` };
  const text = cell
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]/g, ' ')
    .trim();
  if (SPREADSHEET_ERROR.test(text)) return { cause: `${shown(cell)} is a spreadsheet's error, not a value.` };
  return ROUNDED_NUMBER.test(text) ? lostDigits(cell) : text.replace(PROTECTED_TEXT, '$1$2');
}

export function readText(cell: Cell): Reading {
  const reading = readLines(cell);
  return typeof reading === 'string' ? reading.replaceAll('\n', ' ') : reading;
}

function lostDigits(cell: Cell): Reading {
  return { cause: `${shown(cell)} has lost digits in a spreadsheet. Format the column as text and fill it again.` };
}

/** "Written off", "written-off" and "WrittenOff" are one word. */
export function wordKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function choiceReader(choices: readonly string[]): (cell: Cell) => Reading {
  return (cell) =>
    choices.find((choice) => typeof cell === 'string' && wordKey(choice) === wordKey(cell)) ?? {
      cause: `${shown(cell)} is not one of ${choices.join(', ')}.`,
    };
}
