import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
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

type PagedTable = PgTable & { id: AnyPgColumn };

/** The segment's place in the list, then the keys of the last row that was sent. */
const cursorSchema = z.tuple([z.int().min(0)], z.string());
type Cursor = z.infer<typeof cursorSchema>;

const cursorProblem = (): Error => invalid({ cursor: 'cursor_invalid' });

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

function selectIds(table: PagedTable, segment: Segment, index: number, after: string[], count: number): SQL {
  const { where, keys, descending } = segment;
  const order = listOf(keys.map((key) => (descending ? desc(key) : key)));
  const rest =
    after.length > 0 ? sql`(${listOf(keys)}) ${sql.raw(descending ? '<' : '>')} (${listOf(after)})` : undefined;
  const position = sql.raw(String(index));
  return sql`(
    select ${table.id} as page_id, ${position} as page_segment, row_number() over (order by ${order}) as page_place,
      json_build_array(${position}, ${listOf(keys.map((key) => sql`${key}::text`))})::text as page_cursor
    from (select ${listOf([...new Set([table.id, ...keys])])} from ${table} where ${and(where, rest) ?? sql`true`}
          order by ${order} limit ${count}) ${table})`;
}

/** Keyset paging: a page costs the same however deep it lies, and rows that come or go do not shift it. */
export async function readPage<Columns extends SelectedFields>(
  db: Db,
  { cursor, limit }: PageQuery,
  { table, columns }: { table: PagedTable; columns: Columns },
  segments: readonly Segment[],
): Promise<Page<SelectResultFields<Columns>>> {
  const [start, ...after] = cursor ? decodeCursor(cursor) : [0];
  if (cursor && segments[start]?.keys.length !== after.length) throw cursorProblem();

  // PostgreSQL runs the limited branches of a union in order, and never starts those that the page does not reach.
  const branches = segments
    .slice(start)
    .map((segment, index) => selectIds(table, segment, start + index, index === 0 ? after : [], limit + 1));
  const page = sql`(select * from (${sql.join(branches, sql` union all `)}) branches limit ${limit + 1}) page`;
  const selection: SelectedFields = { ...columns, page_cursor: sql`page_cursor` };
  const rows = await db
    .select(selection)
    .from(table)
    .innerJoin(page, eq(table.id, sql`page_id`))
    .orderBy(sql`page_segment, page_place`)
    .catch((error: unknown) => {
      throw cursor && isDataException(error) ? cursorProblem() : error;
    });

  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(({ page_cursor, ...item }) => item as SelectResultFields<Columns>),
    next_cursor: last ? Buffer.from(String(last.page_cursor)).toString('base64url') : null,
  };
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
