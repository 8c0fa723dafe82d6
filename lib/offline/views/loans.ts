import { compareText } from '@/shared/compareText';
import type { Page } from '@/shared/contract/fields';
import type { Loan, LoanDetail, LoanQuery } from '@/shared/contract/loans';
import { arrearsOf, dpdBandOf, dpdOf, isOverdue } from '@/shared/loans/delinquency';
import { judgePromises } from '@/shared/recovery/promises';
import { sendableOf, type RecoveryWrite } from '../outbox/write';
import { withRecoveryWrite } from '../recoveryChanges';
import type { CacheEntry } from '../store/cache';
import { asServed, newestCopies, rowsOf, type Held, type View } from './held';
import { searchHeld } from './search';

export const recoveryWrites = ({ writes }: Held): RecoveryWrite[] =>
  writes.filter((write) => write.kind === 'recovery');

/** For lists and counts, where a loan must not look attended to when the server refused the work. */
export function waitingRecoveryWrites({ writes }: Held): RecoveryWrite[] {
  return sendableOf(writes).filter((write) => write.kind === 'recovery');
}

/** The work list reads hundreds of loans at every change, and nearly all are as they were. */
const lastResults = new WeakMap<LoanDetail, { inputs: unknown[]; loan: LoanDetail }>();

function upToDate(stored: LoanDetail, writes: RecoveryWrite[], { today, circumstances }: Held): LoanDetail {
  const inputs = [today, ...writes];
  const last = lastResults.get(stored);
  if (last?.inputs.length === inputs.length && inputs.every((input, index) => input === last.inputs[index])) {
    return last.loan;
  }
  const changed = writes.reduce((loan, write) => withRecoveryWrite(loan, write, circumstances), stored);
  const loan = {
    ...changed,
    dpd: dpdOf(changed.next_due_on, today),
    arrears: arrearsOf(changed.installments, today),
    promises: judgePromises(changed.promises, changed.payments, today),
  };
  lastResults.set(stored, { inputs, loan });
  return loan;
}

/**
 * The loans among `ids` that are held, with unsent work, and with their figures for today.
 * Parked work shows too, because the next edit is merged into it and would otherwise replace text unseen.
 */
export function currentLoans(
  held: Held,
  ids: Iterable<string>,
  unsent = recoveryWrites(held),
): CacheEntry<LoanDetail>[] {
  return [...ids].flatMap((id) => {
    const entry = held.detail('loan', id);
    const writes = unsent.filter((write) => write.loan.id === id);
    return entry ? { ...entry, data: upToDate(entry.data, writes, held) } : [];
  });
}

export function loanView(held: Held, id: string): View<LoanDetail> | null {
  return asServed(currentLoans(held, [id])[0]);
}

/** A row has no schedule, so its arrears stay as they were fetched. */
export const rowForToday = (row: Loan, { today }: Held): Loan => ({ ...row, dpd: dpdOf(row.next_due_on, today) });

function matchesFilters(loan: Loan, query: Partial<LoanQuery>, { today, circumstances }: Held): boolean {
  const { status, dpd_band, assignee, customer_id } = query;
  return (
    (!status || (status === 'overdue' ? isOverdue(loan, today) : loan.status === status)) &&
    (!dpd_band || dpdBandOf(loan.dpd) === dpd_band) &&
    (!assignee || loan.assignee_id === (assignee === 'me' ? circumstances.user.id : null)) &&
    (!customer_id || loan.customer_id === customer_id)
  );
}

export function loanListView(
  held: Held,
  answer: CacheEntry<Page<Loan>> | undefined,
  query: Partial<LoanQuery>,
): View<Page<Loan>> | null {
  if (!held.isOffline) {
    if (!answer) return null;
    const items = answer.data.items.map((row) => rowForToday(row, held));
    return { data: { ...answer.data, items }, asOf: answer.asOf, partial: false };
  }
  const listed = rowsOf(held.replies('listLoans'), (page) => page.items.map((row) => rowForToday(row, held)));
  return searchHeld<Loan>({
    answer,
    rows: newestCopies([...listed, ...currentLoans(held, held.detailIds('loan'))]),
    text: query.q?.trim() ?? '',
    searchableOf: ({ number, customer_name }) => ({ number, name: customer_name }),
    matches: (loan) => matchesFilters(loan, query, held),
    compare: (a, b) => b.dpd - a.dpd || compareText(a.id, b.id),
  });
}
