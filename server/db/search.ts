import { and, eq, gte, like, lt, or, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { SearchTerms } from '@/shared/search';
import type { Segment } from './paging';

interface SearchColumns {
  id: AnyPgColumn;
  entry: AnyPgColumn;
  number_key: AnyPgColumn;
  national_id_key?: AnyPgColumn;
  search_name: AnyPgColumn;
  search_text: AnyPgColumn;
}

const LAST_CHARACTER = '\u{10FFFF}';

const startsWith = (column: AnyPgColumn, prefix: string): SQL | undefined =>
  and(gte(column, prefix), lt(column, prefix + LAST_CHARACTER));

const contains = (column: AnyPgColumn, word: string): SQL => like(column, `%${word.replace(/[\\%_]/g, '\\$&')}%`);

/** The ranks of `matchRank`, each as a stretch of an index, so that the first page never needs every match. */
export function searchSegments(table: SearchColumns, terms: SearchTerms, filter?: SQL): Segment[] {
  const numbers = [table.number_key, ...(table.national_id_key ? [table.national_id_key] : [])];
  const ranks: Segment[] = [
    { where: or(...numbers.map((column) => eq(column, terms.key))), keys: [table.number_key, table.id] },
    ...numbers.map((column) => ({ where: startsWith(column, terms.key), keys: [column, table.id] })),
    { where: startsWith(table.search_name, terms.phrase), keys: [table.search_name, table.id] },
    // Order of entry has nothing to do with names, so a common word fills the page early and a rare one uses trigrams.
    {
      where: and(...terms.words.map((word) => contains(table.search_text, word))),
      keys: [table.entry],
      descending: true,
    },
  ];
  return ranks.map((rank, index) => ({
    ...rank,
    where: and(rank.where, filter, ...ranks.slice(0, index).map((better) => sql`(${better.where}) is not true`)),
  }));
}
