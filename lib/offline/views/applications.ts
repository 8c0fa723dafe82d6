import { termsOf } from '@/shared/applications/changes';
import { isEditable, refusalOf } from '@/shared/applications/permissions';
import { compareText } from '@/shared/compareText';
import type { Application, ApplicationDetail } from '@/shared/contract/applications';
import { STATUS_OF_FILTER, type ApplicationFilter } from '@/shared/applications/vocabulary';
import type { Page } from '@/shared/contract/fields';
import type { DraftWrite } from '../outbox/write';
import type { CacheEntry } from '../store/cache';
import type { Held, View } from './held';

type Answer = CacheEntry<Page<Application>> | undefined;

export const draftWrites = ({ writes }: Held): DraftWrite[] => writes.filter((write) => write.kind === 'draft');

/** Unsent terms show, parked or not, for as long as the application can be edited. */
export function applicationView(held: Held, id: string): View<ApplicationDetail> | null {
  const entry = held.detail('application', id);
  const write = draftWrites(held).findLast(({ record }) => record.id === id);
  const data = entry?.data ?? write?.record;
  if (!data) return null;
  const view = { data, asOf: entry?.asOf ?? null, partial: false };
  if (!write || !isEditable(data.status)) return view;
  const { collateral, updated_at } = write.record;
  return { ...view, data: { ...data, ...termsOf(write.record), collateral, updated_at, version: write.version } };
}

/** The applications that have unsent work, or that the device heard of after `since`. */
export function applicationsChangedSince(held: Held, since: number): ApplicationDetail[] {
  const heardOf = held
    .detailIds('application')
    .filter((id) => (held.detail('application', id)?.changedAt ?? 0) > since);
  const ids = new Set([...draftWrites(held).map(({ record }) => record.id), ...heardOf]);
  return [...ids].flatMap((id) => applicationView(held, id)?.data ?? []);
}

export interface Listing {
  belongs(application: ApplicationDetail): boolean;
  compare(a: Application, b: Application): number;
}

export const lastChangedFirst = (a: Application, b: Application): number => compareText(b.updated_at, a.updated_at);

/** Rows as the server gave them, with newer knowledge put in, taken out or written over. */
export function withNewer(
  rows: Application[],
  newer: ApplicationDetail[],
  { belongs, compare }: Listing,
): Application[] {
  if (newer.length === 0) return rows;
  const replaced = new Set(newer.map(({ id }) => id));
  return [...rows.filter(({ id }) => !replaced.has(id)), ...newer.filter(belongs)].sort(compare);
}

function listView(
  held: Held,
  answer: Answer,
  listing: Listing,
  isInWorkingSet: boolean,
): View<Page<Application>> | null {
  const { manifest, isOffline } = held;
  const canRebuild = isOffline && isInWorkingSet && manifest && held.hasWholeWorkingSet('application');
  if (canRebuild && (!answer || answer.asOf < manifest.asOf || answer.data.next_cursor)) {
    const members = held.memberIds('application').flatMap((id) => applicationView(held, id)?.data ?? []);
    const rows = withNewer([], members, listing);
    const items = withNewer(rows, applicationsChangedSince(held, manifest.asOf), listing);
    return { data: { items, next_cursor: null }, asOf: manifest.asOf, partial: false };
  }
  if (answer) {
    const { items, next_cursor } = answer.data;
    const data = { items: withNewer(items, applicationsChangedSince(held, answer.asOf), listing), next_cursor };
    return { data, asOf: answer.asOf, partial: isOffline && next_cursor !== null };
  }
  const items = isOffline ? withNewer([], applicationsChangedSince(held, 0), listing) : [];
  return items.length > 0 ? { data: { items, next_cursor: null }, asOf: manifest?.asOf ?? null, partial: true } : null;
}

export function applicationListView(
  held: Held,
  answer: Answer,
  { filter, customer_id }: { filter?: ApplicationFilter; customer_id?: string },
): View<Page<Application>> | null {
  const belongs = (application: Application): boolean =>
    (customer_id ? application.customer_id === customer_id : application.owner_id === held.circumstances.user.id) &&
    (!filter || application.status === STATUS_OF_FILTER[filter]);
  const isInWorkingSet = !customer_id && (filter === 'drafts' || filter === 'returned');
  return listView(held, answer, { belongs, compare: lastChangedFirst }, isInWorkingSet);
}

export function queueView(held: Held, answer: Answer): View<Page<Application>> | null {
  const listing: Listing = {
    belongs: (application) => refusalOf('approve', application, held.circumstances.user) === null,
    compare: (a, b) => compareText(a.submitted_at ?? '', b.submitted_at ?? '') || compareText(a.id, b.id),
  };
  return listView(held, answer, listing, true);
}
