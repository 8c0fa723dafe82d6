import { and, eq, gte, isNull, lt, lte, or, type SQL } from 'drizzle-orm';
import type { Page } from '@/shared/contract/fields';
import { LOAN_STATUSES, type DpdBand, type Loan, type LoanQuery, type LoanStatus } from '@/shared/contract/loans';
import { addDays, type Day } from '@/shared/days';
import { DPD_BAND_RANGES } from '@/shared/loans/delinquency';
import { searchTermsOf } from '@/shared/search';
import { readPage, type Segment } from '../db/paging';
import { loans } from '../db/schema';
import { searchSegments } from '../db/search';
import type { Scope } from '../http/route';
import { arrearsOn, loanColumns, withDpd } from './columns';

/** A band of days past due is a range of due dates, which an index can give. */
function dueInBand(band: DpdBand, today: Day): SQL | undefined {
  const { from, to } = DPD_BAND_RANGES[band];
  return and(
    from > 0 ? lte(loans.next_due_on, addDays(today, -from)) : undefined,
    Number.isFinite(to) ? gte(loans.next_due_on, addDays(today, -to)) : undefined,
  );
}

function segmentOf(status: LoanStatus, { dpd_band: band, status: wanted }: LoanQuery, today: Day): Segment | null {
  if (wanted && status !== (wanted === 'overdue' ? 'active' : wanted)) return null;
  const hasStatus = eq(loans.status, status);
  if (status === 'closed')
    return band && band !== '0' ? null : { where: hasStatus, keys: [loans.entry], descending: true };
  const due = band && dueInBand(band, today);
  if (status === 'written_off') {
    const where = and(hasStatus, band === '0' ? or(due, isNull(loans.next_due_on)) : due);
    return { where, keys: [loans.entry], descending: true };
  }
  const overdue = wanted === 'overdue' ? lt(loans.next_due_on, today) : undefined;
  return { where: and(hasStatus, due, overdue), keys: [loans.next_due_on, loans.id] };
}

export async function listLoans({ db, user, today }: Scope, query: LoanQuery): Promise<Page<Loan>> {
  const whose = and(
    query.assignee && (query.assignee === 'me' ? eq(loans.assignee_id, user.id) : isNull(loans.assignee_id)),
    query.customer_id ? eq(loans.customer_id, query.customer_id) : undefined,
  );
  const byStatus = LOAN_STATUSES.flatMap((status) => segmentOf(status, query, today) ?? []);
  if (byStatus.length === 0) return { items: [], next_cursor: null };

  const terms = searchTermsOf(query.q ?? '');
  const segments = terms
    ? searchSegments(loans, terms, and(whose, or(...byStatus.map(({ where }) => where))))
    : byStatus.map((segment) => ({ ...segment, where: and(segment.where, whose) }));
  const page = await readPage(
    db,
    query,
    { table: loans, columns: { ...loanColumns, arrears: arrearsOn(today) } },
    segments,
  );
  return { ...page, items: page.items.map((loan) => withDpd(loan, today)) };
}
