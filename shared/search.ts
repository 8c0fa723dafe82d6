/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

const ACCENTS = /[\u0300-\u036f\u064b-\u065f]/g;
const SEPARATORS = /[.\-\u2010-\u2015\u2212\u00ad\u200b-\u200f\u2060]/g;

/** The form in which text is searched: no case, accents, dots, dashes or apostrophes, and single spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(SEPARATORS, '')
    .replace(/['’]/g, '')
    .replace(/[\s,]+/g, ' ')
    .trim();
}

/** The form in which a customer or loan number is searched. */
export function numberKey(text: string): string {
  return foldText(text).replaceAll(' ', '');
}

/** National IDs are the same when they differ only in case, spaces, dots or dashes. */
export function nationalIdKey(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(SEPARATORS, '').replace(/\s/g, '');
}

export interface SearchTerms {
  phrase: string;
  words: string[];
  /** The whole query read as a number or an ID. */
  key: string;
}

/** Null when the query has nothing to search for. */
export function searchTermsOf(query: string): SearchTerms | null {
  const phrase = foldText(query);
  return phrase ? { phrase, words: phrase.split(' '), key: numberKey(phrase) } : null;
}

export interface Searchable {
  name: string;
  number: string;
  national_id?: string;
}

/** The text in which every word of a query must occur. */
export function searchTextOf({ name, number, national_id = '' }: Searchable): string {
  return `${foldText(name)} ${numberKey(number)} ${numberKey(national_id)}`;
}

/** Lower is better: exact number, number prefix, name prefix, words anywhere. Null when it does not match. */
export function matchRank(query: string, record: Searchable): number | null {
  const terms = searchTermsOf(query);
  if (!terms) return 0;
  const keys = [numberKey(record.number), numberKey(record.national_id ?? '')];
  if (keys.includes(terms.key)) return 0;
  if (keys.some((key) => key.startsWith(terms.key))) return 1;
  const text = searchTextOf(record);
  if (foldText(record.name).startsWith(terms.phrase)) return 2;
  return terms.words.every((word) => text.includes(word)) ? 3 : null;
}
