import type { LoanDetail } from '@/shared/contract/loans';
import type { Worklist, WorklistQuery } from '@/shared/contract/recovery';
import { daysBetween } from '@/shared/days';
import { COUNT_CAP } from '@/shared/recovery/vocabulary';
import { buildWorklist } from '@/shared/recovery/worklist';
import type { CacheEntry } from '../store/cache';
import { asServed, type Held, type View } from './held';
import { currentLoans, waitingRecoveryWrites } from './loans';

/** The loans that have unsent work, or that the device heard of after `since`. */
function loanIdsChangedSince(held: Held, since: number, isHeardOf: (entry: CacheEntry) => boolean): string[] {
  const heardOf = held.detailIds('loan').filter((id) => {
    const entry = held.detail('loan', id);
    return entry && entry.changedAt > since && isHeardOf(entry);
  });
  return [...waitingRecoveryWrites(held).map(({ loan }) => loan.id), ...heardOf];
}

/** The officer's loans: the working set, and any that came up since. */
export function caseLoans(held: Held): LoanDetail[] {
  const later = loanIdsChangedSince(held, held.manifest?.asOf ?? 0, () => true);
  const ids = new Set([...held.memberIds('loan'), ...later]);
  return currentLoans(held, ids, waitingRecoveryWrites(held)).map(({ data }) => data);
}

/** Unassigned loans are not in the working set, so that list is the server's, less the loans taken since. */
function unassignedOf(held: Held, answer: CacheEntry<Worklist>, loans: LoanDetail[]): Worklist {
  const taken = new Set(loans.filter((loan) => loan.assignee_id !== null).map(({ id }) => id));
  const daysPassed = daysBetween(held.circumstances.calendar.dayOf(answer.asOf), held.today);
  const { items, counts } = answer.data;
  const left = items.filter(({ id }) => !taken.has(id)).map((item) => ({ ...item, dpd: item.dpd + daysPassed }));
  const unassigned = counts.unassigned < COUNT_CAP ? counts.unassigned - (items.length - left.length) : COUNT_CAP;
  return { ...answer.data, items: left, counts: { ...counts, unassigned } };
}

export function worklistView(
  held: Held,
  answer: CacheEntry<Worklist> | undefined,
  { list = 'today' }: Partial<WorklistQuery>,
): View<Worklist> | null {
  const { manifest, isOffline, today, circumstances } = held;
  const served = asServed(answer);
  const hasOwnChanges =
    loanIdsChangedSince(held, answer?.asOf ?? 0, (entry) => entry.changedAt > entry.asOf).length > 0;
  if (!manifest || (answer && !isOffline && !hasOwnChanges)) return served;
  const latest = held.replies('getWorklist').sort((a, b) => b.asOf - a.asOf)[0];
  const isWhole = held.hasWholeWorkingSet('loan');
  if (!latest || !(isWhole || isOffline)) return served;

  const loans = caseLoans(held);
  const own = buildWorklist(
    loans,
    { list },
    { userId: circumstances.user.id, today, calendar: circumstances.calendar },
  );
  if (list !== 'unassigned') {
    // The server's first answer is on its way, and an empty list would be a poor guess at it.
    if (!answer && !isOffline && own.items.length === 0) return null;
    const counts = { ...own.counts, unassigned: latest.data.counts.unassigned };
    return { data: { ...own, counts }, asOf: manifest.asOf, partial: !isWhole };
  }
  if (!answer) return null;
  const rest = unassignedOf(held, answer, loans);
  const data = { ...rest, counts: { ...own.counts, unassigned: rest.counts.unassigned } };
  return { data, asOf: answer.asOf, partial: isOffline && rest.next_cursor !== null };
}
