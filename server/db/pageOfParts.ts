import type { Page, PageQuery } from '@/shared/contract/fields';
import { cursorProblem } from './pageCursor';

/** Pages a short list that is already in memory, such as the parts of one record. */
export function pageOfParts<Part extends { id: string }>(
  parts: readonly Part[],
  { cursor, limit }: PageQuery,
): Page<Part> {
  const start = cursor ? parts.findIndex(({ id }) => id === cursor) + 1 : 0;
  if (cursor && start === 0) throw cursorProblem();
  const items = parts.slice(start, start + limit);
  return { items, next_cursor: start + limit < parts.length ? (items.at(-1)?.id ?? null) : null };
}
