import { and, eq, gte, isNull, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Page } from '@/shared/contract/fields';
import type { Loan, LoanQuery } from '@/shared/contract/loans';
import { LOAN_STATUSES, type DpdBand, type LoanStatus } from '@/shared/loans/vocabulary';
import { DPD_BAND_RANGES } from '@/shared/loans/delinquency';
import { searchTermsOf } from '@/shared/search';
import { pagedList, type Segment } from '../db/paging';
import { loans } from '../db/schema';
import { searchSegments, searchValues } from '../db/search';
import type { Scope } from '../http/route';
import { arrearsOn, loanColumns, withDpd } from './columns';

type Shape = Pick<LoanQuery, 'status' | 'dpd_band' | 'assignee'> & { isOfCustomer: boolean; wordCount: number };

const today = sql.placeholder('today');
const daysAgo = (days: number): SQL => sql`${today}::date - ${sql.raw(String(days))}`;

/** A band of days past due is a range of due dates, which an index can give. */
function dueInBand(band: DpdBand): SQL | undefined {
  const { from, to } = DPD_BAND_RANGES[band];
  return and(
    from > 0 ? lte(loans.next_due_on, daysAgo(from)) : undefined,
    Number.isFinite(to) ? gte(loans.next_due_on, daysAgo(to)) : undefined,
  );
}

function segmentOf(status: LoanStatus, { dpd_band: band, status: wanted }: Shape): Segment | null {
  if (wanted && status !== (wanted === 'overdue' ? 'active' : wanted)) return null;
  // A constant, so that a plan that is kept knows how rare the status is.
  const hasStatus = eq(loans.status, status).inlineParams();
  if (status === 'closed')
    return band && band !== '0' ? null : { where: hasStatus, keys: [loans.entry], descending: true };
  const due = band && dueInBand(band);
  if (status === 'written_off') {
    const where = and(hasStatus, band === '0' ? or(due, isNull(loans.next_due_on)) : due);
    return { where, keys: [loans.entry], descending: true };
  }
  const overdue = wanted === 'overdue' ? lt(loans.next_due_on, today) : undefined;
  return { where: and(hasStatus, due, overdue), keys: [loans.next_due_on, loans.id] };
}

function segmentsOf(shape: Shape): Segment[] {
  const whose = and(
    shape.assignee &&
      (shape.assignee === 'me' ? eq(loans.assignee_id, sql.placeholder('userId')) : isNull(loans.assignee_id)),
    shape.isOfCustomer ? eq(loans.customer_id, sql.placeholder('customer_id')) : undefined,
  );
  const byStatus = LOAN_STATUSES.flatMap((status) => segmentOf(status, shape) ?? []);
  if (shape.wordCount === 0 || byStatus.length === 0)
    return byStatus.map((segment) => ({ ...segment, where: and(segment.where, whose) }));
  const ranks = searchSegments(loans, shape.wordCount, and(whose, or(...byStatus.map(({ where }) => where))));
  // Whether the text or a narrow filter does more to shorten the search depends on the text.
  return shape.dpd_band || shape.assignee === 'me' ? ranks.map((rank) => ({ ...rank, isPlannedAnew: true })) : ranks;
}

const readLoans = pagedList({ table: loans, columns: { ...loanColumns, arrears: arrearsOn(today) } }, segmentsOf);

export async function listLoans(scope: Scope, query: LoanQuery): Promise<Page<Loan>> {
  const { status, dpd_band, assignee, customer_id } = query;
  const terms = searchTermsOf(query.q ?? '');
  const shape = { status, dpd_band, assignee, isOfCustomer: Boolean(customer_id), wordCount: terms?.words.length ?? 0 };
  const values = { today: scope.today, userId: scope.user.id, customer_id, ...(terms && searchValues(terms)) };
  const page = await readLoans(scope.db, query, shape, values);
  return { ...page, items: page.items.map((loan) => withDpd(loan, scope.today)) };
}
