import type { Language } from './messages/define';
import { fromCents, toCents, type Money } from './money';

export type TypedNumberError = 'required' | 'number_unreadable' | 'number_ambiguous' | 'number_too_large';

export type Reading<Value, Error = TypedNumberError> = { ok: true; value: Value } | { ok: false; code: Error };

export type DecimalMark = '.' | ',';

export const DECIMAL_MARKS: Record<Language, DecimalMark> = { en: '.', es: ',' };

const MAX_WHOLE_DIGITS = 12;

// The second form of grouping is the Indian one: 12,34,567.
const WHOLE = String.raw`\d*|[1-9]\d{0,2}(?:G\d{3})+|[1-9]\d?(?:G\d\d)+G\d{3}`;
const SHAPES: Record<DecimalMark, RegExp> = {
  '.': new RegExp(String.raw`^(-?)(${WHOLE.replaceAll('G', "[, ']")})(?:\.(\d*))?$`),
  ',': new RegExp(String.raw`^(-?)(${WHOLE.replaceAll('G', "[. ']")})(?:,(\d*))?$`),
};

/** The text as a plain decimal when `mark` is its decimal mark, or null when it cannot be read that way. */
export function plainDecimal(text: string, mark: DecimalMark): string | null {
  const match = SHAPES[mark].exec(text.trim().replace(/\s/g, ' ').replaceAll('’', "'"));
  if (!match || !/\d/.test(text)) return null;
  const [, sign = '', whole = '', fraction = ''] = match;
  return `${sign}${whole.replace(/\D/g, '') || '0'}${fraction && `.${fraction}`}`;
}

const decimalsOf = (plain: string): number => plain.split('.')[1]?.length ?? 0;

function readDecimal(text: string, language: Language, maxDecimals: number): Reading<string> {
  if (!text.trim()) return { ok: false, code: 'required' };
  const mark = DECIMAL_MARKS[language];
  const own = plainDecimal(text, mark);
  // A keypad may offer only the other language's mark. It is taken where it can mean nothing else.
  const foreign = plainDecimal(text, mark === '.' ? ',' : '.');
  const plain = own ?? foreign;
  if (plain === null) return { ok: false, code: 'number_unreadable' };
  if (decimalsOf(plain) > maxDecimals) {
    return {
      ok: false,
      code: own !== null && foreign !== null && foreign !== own ? 'number_ambiguous' : 'number_unreadable',
    };
  }
  if (Math.abs(Number(plain)) >= 10 ** MAX_WHOLE_DIGITS) return { ok: false, code: 'number_too_large' };
  return { ok: true, value: plain };
}

/** Reads an amount as people type it: `30,000`, `30 000`, `30.000,50`. In English, `30.000` is refused as ambiguous. */
export function readAmount(text: string, language: Language): Reading<Money> {
  const reading = readDecimal(text, language, 2);
  return reading.ok ? { ok: true, value: fromCents(toCents(reading.value)) } : reading;
}

/** A rate never reaches the thousands, so either mark is its decimal mark. */
export function readRate(text: string): Reading<number> {
  const reading = readDecimal(text.replace(/%\s*$/, '').replace(',', '.'), 'en', 4);
  return reading.ok ? { ok: true, value: Number(reading.value) } : reading;
}

export function readWholeNumber(text: string, language: Language): Reading<number> {
  const reading = readDecimal(text, language, 0);
  return reading.ok ? { ok: true, value: Number(reading.value) } : reading;
}

/** Shows a plain decimal with the language's marks, in a form that reads back as the same number. */
export function formatDecimal(plain: Money | number, language: Language): string {
  const [whole = '', fraction] = String(plain).split('.');
  const mark = DECIMAL_MARKS[language];
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, mark === '.' ? ',' : '.');
  return fraction === undefined ? grouped : `${grouped}${mark}${fraction}`;
}
