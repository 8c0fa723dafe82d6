import { isEditable } from '@/shared/applications/permissions';
import { NEEDS_YOU_LENGTH, type Home } from '@/shared/contract/home';
import { isOverdue } from '@/shared/loans/delinquency';
import type { CacheEntry } from '../store/cache';
import { applicationListView, applicationsChangedSince, draftWrites, queueView } from './applications';
import type { Held, View } from './held';
import { caseLoans } from './worklist';

function withUnsentDrafts(held: Held, { data: home, asOf }: CacheEntry<Home>): Home {
  const { user } = held.circumstances;
  const listed = new Set(home.needs_you.map(({ id }) => id));
  const newer = applicationsChangedSince(held, asOf).filter(
    ({ owner_id, status }) => owner_id === user.id && isEditable(status),
  );
  const created = draftWrites(held).filter(
    ({ name, record }) => name === 'createApplication' && !listed.has(record.id),
  );
  const needs_you = [
    ...home.needs_you.map((row) => newer.find(({ id }) => id === row.id) ?? row),
    ...newer.filter(({ id }) => !listed.has(id)),
  ];
  return { ...home, my_drafts: home.my_drafts + created.length, needs_you: needs_you.slice(0, NEEDS_YOU_LENGTH) };
}

/** Counts the lists that the counters open, where the working set has the whole of them. */
function recounted(held: Held, home: Home): Home {
  const { user } = held.circumstances;
  const counts = { ...home };
  if (held.hasWholeWorkingSet('application')) {
    counts.my_drafts = applicationListView(held, undefined, { filter: 'drafts' })?.data.items.length ?? 0;
    counts.my_returned = applicationListView(held, undefined, { filter: 'returned' })?.data.items.length ?? 0;
    counts.awaiting_my_approval = queueView(held, undefined)?.data.items.length ?? 0;
  }
  if (held.hasWholeWorkingSet('loan') && user.role === 'recovery') {
    const mine = caseLoans(held).filter((loan) => loan.assignee_id === user.id);
    counts.my_overdue_loans = mine.filter((loan) => isOverdue(loan, held.today)).length;
  }
  return counts;
}

export function homeView(held: Held, answer: CacheEntry<Home> | undefined): View<Home> | null {
  if (!answer) return null;
  const home = withUnsentDrafts(held, answer);
  return { data: held.isOffline ? recounted(held, home) : home, asOf: answer.asOf, partial: false };
}
