import { plainDecimal, type DecimalMark } from '@/shared/amountText';
import type { Cell } from '../files/sheet';
import { alternatives, shown, type CellReader, type Convention, type Reading } from './reading';

const DECIMAL_MARK: Convention = {
  option: 'decimalMark',
  subject: 'decimal points and decimal commas',
  advice: 'Add --decimal-mark point or --decimal-mark comma.',
};

/** Nearly every amount of a large file, so it is spared the slower reading. */
const CLEAN_AMOUNT = /^\d+\.\d\d$/;
const EXPONENT = /^\d(?:[.,]\d+)?e[+-]?\d{1,2}$/i;
/** A spreadsheet keeps 15 digits; what follows them is binary noise. */
const SPREADSHEET_DIGITS = 15;

/** Without spare zeros, so that 12.0 is a whole number and equal values are equal texts. */
function decimalOf(text: string, mark: DecimalMark): string | undefined {
  const plain = text.startsWith('-') ? null : plainDecimal(text, mark);
  return plain === null ? undefined : String(Number(plain));
}

/** The cell's digits and marks, without the unit that its column allows beside them. */
function bareNumber(cell: Cell, units: string[]): string {
  if (cell instanceof Date) return '';
  if (typeof cell !== 'string') {
    const isShownAsPercent = units.includes('%') && /(?<!["\\])%/.test(cell.format);
    return String(Number((cell.value * (isShownAsPercent ? 100 : 1)).toPrecision(SPREADSHEET_DIGITS)));
  }
  let text = cell.normalize('NFKC').trim();
  for (const unit of units) {
    if (text.startsWith(unit)) text = text.slice(unit.length).trim();
    else if (text.endsWith(unit)) text = text.slice(0, -unit.length).trim();
  }
  return EXPONENT.test(text) ? String(Number(text.replace(',', '.'))) : text;
}

function notANumber(cell: Cell, text: string): Reading {
  return { cause: `${shown(cell)} ${/^[-−(]\s*\d/.test(text) ? 'is negative' : 'is not a number'}.` };
}

/** For rates and counts, which are too small for thousands separators: either mark is the decimal one. */
export function smallNumberReader(units: string[] = []): CellReader {
  return (cell) => {
    const text = bareNumber(cell, units);
    return decimalOf(text.replaceAll(',', '.'), '.') ?? notANumber(cell, text);
  };
}

/** Only the book's own currency may stand beside an amount. */
export function amountReader(currency: string): CellReader {
  const symbol = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
    .formatToParts(0)
    .find((part) => part.type === 'currency')?.value;
  const units = [currency, symbol ?? currency];
  return (cell) => {
    if (typeof cell === 'string' && CLEAN_AMOUNT.test(cell))
      return { convention: DECIMAL_MARK, values: { point: cell } };
    const text = bareNumber(cell, units);
    const point = decimalOf(text, '.');
    if (typeof cell !== 'string') return point ?? notANumber(cell, text);
    const comma = decimalOf(text, ',');
    if (point !== undefined && point === comma) return point;
    return alternatives(DECIMAL_MARK, { point, comma }) ?? notANumber(cell, text);
  };
}
