import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable, SelectedFields } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { z } from 'zod';
import type { Page, PageQuery } from '@/shared/contract/fields';
import { invalid } from '@/shared/problem';
import type { Db } from './database';
import { isDataException } from './errors';

/** A stretch of a list that one index can give in order. A list is one or more of these, which must not overlap. */
export interface Segment {
  where: SQL | undefined;
  /** Together unique, and never null. */
  keys: AnyPgColumn[];
  descending?: boolean;
}

/** The segment's place in the list, then the keys of the last row that was sent. */
const cursorSchema = z.tuple([z.int().min(0)], z.string());
type Cursor = z.infer<typeof cursorSchema>;

const cursorProblem = (): Error => invalid({ cursor: 'cursor_invalid' });

const encodeCursor = (cursor: Cursor): string => Buffer.from(JSON.stringify(cursor)).toString('base64url');

function decodeCursor(text: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw cursorProblem();
  }
}

const listOf = (parts: unknown[]): SQL =>
  sql.join(
    parts.map((part) => sql`${part}`),
    sql`, `,
  );

/** Keyset paging: a page costs the same however deep it lies, and rows that come or go do not shift it. */
export async function readPage<Columns extends SelectedFields>(
  db: Db,
  { cursor, limit }: PageQuery,
  { table, columns }: { table: PgTable; columns: Columns },
  segments: readonly Segment[],
): Promise<Page<SelectResultFields<Columns>>> {
  const [start, ...after] = cursor ? decodeCursor(cursor) : [0];
  if (cursor && segments[start]?.keys.length !== after.length) throw cursorProblem();

  const found: { item: SelectResultFields<Columns>; cursor: Cursor }[] = [];
  for (const [index, { where, keys, descending }] of segments.entries()) {
    if (index < start || found.length > limit) continue;
    const resumes = index === start && after.length > 0;
    const rest = resumes ? sql`(${listOf(keys)}) ${sql.raw(descending ? '<' : '>')} (${listOf(after)})` : undefined;
    const selection: SelectedFields = {
      ...columns,
      page_keys: sql`array[${listOf(keys.map((key) => sql`${key}::text`))}]`,
    };
    const rows = await db
      .select(selection)
      .from(table)
      .where(and(where, rest))
      .orderBy(...keys.map((key) => (descending ? desc(key) : key)))
      .limit(limit + 1 - found.length)
      .catch((error: unknown) => {
        throw resumes && isDataException(error) ? cursorProblem() : error;
      });
    for (const { page_keys, ...item } of rows) {
      found.push({ item: item as SelectResultFields<Columns>, cursor: [index, ...(page_keys as string[])] });
    }
  }

  const last = found.length > limit ? found[limit - 1] : undefined;
  return { items: found.slice(0, limit).map(({ item }) => item), next_cursor: last ? encodeCursor(last.cursor) : null };
}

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
