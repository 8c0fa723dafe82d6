import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable, SelectedFields } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@/shared/contract/fields';
import type { Db } from './database';
import { isDataException } from './errors';
import { cursorProblem, decodeCursor, encodeCursor } from './pageCursor';
import { preparedRows, type RowsQuery } from './prepared';

/** A stretch of a list that one index can give in order. A list is one or more of these, which must not overlap. */
export interface Segment {
  /** What differs between requests of one shape stands in it as a placeholder. */
  where: SQL | undefined;
  /** Together unique, and never null. */
  keys: AnyPgColumn[];
  descending?: boolean;
  /** Its best plan depends on the values. Such segments come last, and are read only if the others leave room. */
  isPlannedAnew?: boolean;
}

interface Source<Columns> {
  table: PgTable & { id: AnyPgColumn };
  columns: Columns;
}

type Branch = Segment & { index: number; after: string[] };
type Row = { id: string; page_cursor: string };
type Statement = (db: Db) => RowsQuery<Row>;

/** Of each list. Rarer shapes are built and planned for each request. */
const MAX_KEPT_SHAPES = 100;
let namesGiven = 0;

const listOf = (parts: unknown[]): SQL =>
  sql.join(
    parts.map((part) => sql`${part}`),
    sql`, `,
  );

function selectIds(
  table: Source<unknown>['table'],
  { where, keys, descending, index, after }: Branch,
  count: SQL,
): SQL {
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

function statementOf(
  { table, columns }: Source<SelectedFields>,
  name: string,
  branches: Branch[],
  count: SQL,
): Statement[] {
  if (branches.length === 0) return [];
  // PostgreSQL runs the limited branches of a union in order, and never starts those that the page does not reach.
  const union = sql.join(
    branches.map((branch) => selectIds(table, branch, count)),
    sql` union all `,
  );
  const selection: SelectedFields = { ...columns, page_cursor: sql`page_cursor` };
  const statement = preparedRows(name, (db) =>
    db
      .select(selection)
      .from(table)
      .innerJoin(sql`(select * from (${union}) branches limit ${count}) page`, eq(table.id, sql`page_id`))
      .orderBy(sql`page_segment, page_place`),
  );
  return [statement as Statement];
}

function statementsOf(
  source: Source<SelectedFields>,
  name: string,
  segments: Segment[],
  { cursor, limit }: PageQuery,
): Statement[] {
  const [start, ...after] = cursor ? decodeCursor(cursor) : [0];
  if (cursor && segments[start]?.keys.length !== after.length) throw cursorProblem();
  const branches = segments
    .map((segment, index) => ({ ...segment, index, after: index === start ? after : [] }))
    .slice(start);
  const [steady, anew] = [
    branches.filter((branch) => !branch.isPlannedAnew),
    branches.filter((branch) => branch.isPlannedAnew),
  ];
  return [
    // PostgreSQL keeps a plan only if it knows how few rows are wanted.
    ...statementOf(source, name, steady, sql.raw(String(limit + 1))),
    ...statementOf(source, '', anew, sql`${sql.placeholder('page_room')}`),
  ];
}

/** `shape` is all that the segments depend on, and `values` fills their placeholders. */
export type PagedList<Shape, Item> = (db: Db, page: PageQuery, shape: Shape, values?: object) => Promise<Page<Item>>;

/**
 * Keyset paging: a page costs the same however deep it lies, and rows that come or go do not shift it.
 * The first page of each shape is built and planned once.
 */
export function pagedList<Shape, Columns extends SelectedFields>(
  source: Source<Columns>,
  segmentsOf: (shape: Shape) => Segment[],
): PagedList<Shape, SelectResultFields<Columns>> {
  const firstPages = new Map<string, Statement[]>();

  function statementsFor(shape: Shape, page: PageQuery): Statement[] {
    const key = JSON.stringify(shape);
    const isKept =
      !page.cursor && page.limit === DEFAULT_PAGE_SIZE && (firstPages.has(key) || firstPages.size < MAX_KEPT_SHAPES);
    if (!isKept) return statementsOf(source, '', segmentsOf(shape), page);
    const statements = firstPages.get(key) ?? statementsOf(source, `page_${++namesGiven}`, segmentsOf(shape), page);
    firstPages.set(key, statements);
    return statements;
  }

  return async (db, page, shape, values) => {
    const rows: Row[] = [];
    for (const statement of statementsFor(shape, page)) {
      const page_room = page.limit + 1 - rows.length;
      if (page_room === 0) break;
      const more = await statement(db)
        .execute({ ...values, page_room })
        .catch((error: unknown) => {
          throw page.cursor && isDataException(error) ? cursorProblem() : error;
        });
      rows.push(...more);
    }
    const last = rows.length > page.limit ? rows[page.limit - 1] : undefined;
    // A row that changes between the two statements can come in both.
    const byId = new Map(rows.slice(0, page.limit).map(({ page_cursor, ...item }) => [item.id, item]));
    return {
      items: [...byId.values()] as SelectResultFields<Columns>[],
      next_cursor: last ? encodeCursor(last.page_cursor) : null,
    };
  };
}
