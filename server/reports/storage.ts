import { millisecondsInSecond, secondsInDay } from 'date-fns/constants';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { toTatDays } from '@/shared/applications/turnaround';
import type { TatQuery, TatReport } from '@/shared/contract/reports';
import { addDays } from '@/shared/days';
import { divideHalfUp } from '@/shared/money';
import { invalid } from '@/shared/problem';
import { rangeErrors, SPREAD_LIMITS_DAYS, TARGET_DAYS } from '@/shared/reports/tat';
import { rowsOf } from '../db/database';
import { applications, turnaroundSeconds } from '../db/schema';
import type { Scope } from '../http/route';

/**
 * Turnarounds, in seconds, that lie between two twentieths of a day or exactly on one. All of them round to the same
 * tenth and fall in the same band, so slices give the exact report without a sort of every application.
 */
interface Slice {
  count: number;
  total: number;
  shortest: number;
  longest: number;
}

const SLICE_SECONDS = sql.raw(String(secondsInDay / 20));

export function checkRange(scope: TatQuery): void {
  const errors = rangeErrors(scope);
  if (errors) throw invalid(errors);
}

function readSlices({ db, calendar }: Scope, scope: TatQuery): Promise<Slice[]> {
  const { decided_at, product } = applications;
  const isCovered = and(
    gte(decided_at, calendar.startOf(scope.from).toISOString()),
    lt(decided_at, calendar.startOf(addDays(scope.to, 1)).toISOString()),
    scope.product ? eq(product, scope.product) : undefined,
  );
  // The offset has each turnaround worked out once, and leads the planner to hash the slices rather than sort them.
  return rowsOf<Slice>(
    db,
    sql`select count(*)::int as count, sum(seconds) as total, min(seconds) as shortest, max(seconds) as longest
        from (select ${turnaroundSeconds} as seconds
              from ${applications} where ${isCovered} offset 0) as turnarounds
        group by floor(seconds / ${SLICE_SECONDS}) + ceil(seconds / ${SLICE_SECONDS})
        order by shortest`,
  );
}

const countOf = (slices: Slice[]): number => slices.reduce((sum, slice) => sum + slice.count, 0);

/** Rounding to the stored millisecond undoes the float's error, which could tip a tie. */
const toDays = (seconds: number, count: number): number =>
  toTatDays(Math.round(seconds * millisecondsInSecond) / count);

function medianDays(slices: Slice[], count: number): number | null {
  const sliceAt = (rank: number): Slice | undefined => {
    let passed = 0;
    return slices.find((slice) => (passed += slice.count) > rank);
  };
  const [lower, upper] = [sliceAt(Math.floor((count - 1) / 2)), sliceAt(Math.floor(count / 2))];
  return lower && upper ? toDays(lower.longest + upper.shortest, 2) : null;
}

export async function readTatReport(request: Scope, scope: TatQuery): Promise<TatReport> {
  checkRange(scope);
  const slices = await readSlices(request, scope);
  const count = countOf(slices);
  const total = slices.reduce((sum, slice) => sum + slice.total, 0);
  const within = (days: number): number => countOf(slices.filter((slice) => slice.longest <= days * secondsInDay));
  return {
    count,
    average_days: count === 0 ? null : toDays(total, count),
    median_days: medianDays(slices, count),
    within_5_days_pct: count === 0 ? null : divideHalfUp(within(TARGET_DAYS) * 1000, count) / 10,
    spread: [...SPREAD_LIMITS_DAYS, null].map((up_to_days, band) => {
      const over_days = SPREAD_LIMITS_DAYS[band - 1] ?? null;
      return { over_days, up_to_days, count: within(up_to_days ?? Infinity) - within(over_days ?? -Infinity) };
    }),
  };
}
