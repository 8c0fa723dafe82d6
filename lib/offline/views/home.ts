import { isEditable } from '@/shared/applications/permissions';
import type { Home } from '@/shared/contract/home';
import { NEEDS_YOU_LENGTH } from '@/shared/applications/vocabulary';
import type { RecoveryMonth } from '@/shared/contract/recoveryRecords';
import { caseOf } from '@/shared/recovery/cases';
import { isContact } from '@/shared/recovery/contact';
import { monthOf } from '@/shared/recovery/month';
import { executionOf } from '../outbox/write';
import type { CacheEntry } from '../store/cache';
import { applicationListView, applicationsChangedSince, draftWrites, queueView } from './applications';
import type { Held, View } from './held';
import { waitingRecoveryWrites } from './loans';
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

/** Payments and promises on cured loans are not held, so those figures stay the server's. */
function monthForToday(held: Held, month: RecoveryMonth, asOf: number): RecoveryMonth {
  const { user, calendar } = held.circumstances;
  const { contacts_made, amount_paid } = month;
  const details = caseLoans(held);
  const cases = details.map((loan) => caseOf(loan, held.today, calendar));
  const { loans, arrears, bands } = monthOf(
    cases,
    { contacts_made, amount_paid },
    { userId: user.id, today: held.today },
  );
  const unsent = new Set(waitingRecoveryWrites(held).flatMap((write) => (executionOf(write) ? write.record.id : [])));
  const uncounted = details
    .flatMap((loan) => loan.recovery_actions)
    .filter(({ type, executed_by }) => isContact(type) && executed_by === user.id)
    .filter(({ id, received_at }) => unsent.has(id) || Date.parse(received_at ?? '') > asOf);
  return { ...month, loans, arrears, bands, contacts_made: contacts_made + uncounted.length };
}

/** Counts the lists that the counters open, where the working set has the whole of them. */
function recounted(held: Held, home: Home, asOf: number): Home {
  const counts = { ...home };
  if (held.hasWholeWorkingSet('application')) {
    counts.my_drafts = applicationListView(held, undefined, { filter: 'drafts' })?.data.items.length ?? 0;
    counts.my_returned = applicationListView(held, undefined, { filter: 'returned' })?.data.items.length ?? 0;
    counts.awaiting_my_approval = queueView(held, undefined)?.data.items.length ?? 0;
  }
  if (held.hasWholeWorkingSet('loan') && home.recovery_month) {
    counts.recovery_month = monthForToday(held, home.recovery_month, asOf);
    counts.my_overdue_loans = counts.recovery_month.loans;
  }
  return counts;
}

export function homeView(held: Held, answer: CacheEntry<Home> | undefined): View<Home> | null {
  if (!answer) return null;
  const home = withUnsentDrafts(held, answer);
  return { data: held.isOffline ? recounted(held, home, answer.asOf) : home, asOf: answer.asOf, partial: false };
}
