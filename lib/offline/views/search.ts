import type { Page } from '@/shared/contract/fields';
import { matchRank, type Searchable } from '@/shared/search';
import type { CacheEntry } from '../store/cache';
import { oldestOf, type View } from './held';

interface Search<Row> {
  /** The server's last answer to this very request. */
  answer: CacheEntry<Page<Row>> | undefined;
  rows: CacheEntry<Row>[];
  text: string;
  searchableOf(row: Row): Searchable;
  matches(row: Row): boolean;
  compare(a: Row, b: Row): number;
}

/** A search over the rows that are held, in the server's order. With no rows at all, there is no answer. */
export function searchHeld<Row>(search: Search<Row>): View<Page<Row>> | null {
  const { answer, rows, text, searchableOf, matches, compare } = search;
  if (!answer && rows.length === 0) return null;
  const found = rows
    .filter((row) => matches(row.data))
    .map((row) => ({ ...row, rank: text ? matchRank(text, searchableOf(row.data)) : 0 }))
    .filter((row) => row.rank !== null)
    .sort((a, b) => Number(a.rank) - Number(b.rank) || compare(a.data, b.data));
  return {
    data: { items: found.map((row) => row.data), next_cursor: null },
    asOf: oldestOf(found) ?? answer?.asOf ?? oldestOf(rows),
    partial: true,
  };
}
