import { and, eq, gte, like, lt, or, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { SearchTerms } from '@/shared/search';
import type { Segment } from './paging';
import { unseen } from './prepared';

interface SearchColumns {
  id: AnyPgColumn;
  entry: AnyPgColumn;
  number_key: AnyPgColumn;
  national_id_key?: AnyPgColumn;
  search_name: AnyPgColumn;
  search_text: AnyPgColumn;
}

const LAST_CHARACTER = '\u{10FFFF}';

const startsWith = (column: AnyPgColumn, prefix: 'key' | 'phrase'): SQL | undefined =>
  and(gte(column, unseen(prefix, 'text')), lt(column, unseen(`${prefix}_end`, 'text')));

/** Fills the placeholders of `searchSegments`. */
export function searchValues({ key, phrase, words }: SearchTerms): Record<string, string> {
  const patterns = words.map((word, index) => [`word_${index}`, `%${word.replace(/[\\%_]/g, '\\$&')}%`] as const);
  return {
    key,
    key_end: key + LAST_CHARACTER,
    phrase,
    phrase_end: phrase + LAST_CHARACTER,
    ...Object.fromEntries(patterns),
  };
}

/** The ranks of `matchRank`, each as a stretch of an index, so that the first page never needs every match. */
export function searchSegments(table: SearchColumns, wordCount: number, filter?: SQL): Segment[] {
  const numbers = [table.number_key, ...(table.national_id_key ? [table.national_id_key] : [])];
  const ranks: Segment[] = [
    { where: or(...numbers.map((column) => eq(column, unseen('key', 'text')))), keys: [table.number_key, table.id] },
    ...numbers.map((column) => ({ where: startsWith(column, 'key'), keys: [column, table.id] })),
    { where: startsWith(table.search_name, 'phrase'), keys: [table.search_name, table.id] },
    // Order of entry has nothing to do with names, so a common word fills the page early and a rare one uses trigrams.
    {
      where: and(
        ...Array.from({ length: wordCount }, (_, index) => like(table.search_text, sql.placeholder(`word_${index}`))),
      ),
      keys: [table.entry],
      descending: true,
      isPlannedAnew: true,
    },
  ];
  return ranks.map((rank, index) => ({
    ...rank,
    where: and(rank.where, filter, ...ranks.slice(0, index).map((better) => sql`(${better.where}) is not true`)),
  }));
}
