import type { EndpointName, Reply } from '@/shared/contract';
import type { SyncKind } from '@/shared/contract/sync';
import type { Day } from '@/shared/days';
import { DETAIL_ENDPOINTS, detailKey, keyPrefixOf } from '../cacheKeys';
import type { Write } from '../outbox/write';
import type { Circumstances } from '../recoveryChanges';
import type { CacheEntry } from '../store/cache';
import { MANIFEST_KEY, type Manifest } from '../workingSet';
import type { Workspace } from '../workspace';

/** What a screen gets. */
export interface View<Data> {
  data: Data;
  /** The time of the server's data behind it; null for work that has never been sent. */
  asOf: number | null;
  /** Put together from what the device holds, which may not be all. */
  partial: boolean;
}

/** A reply that the device has nothing to add to. */
export const asServed = <Data>(answer: CacheEntry<Data> | undefined): View<Data> | null =>
  answer ? { data: answer.data, asOf: answer.asOf, partial: false } : null;

export type Detail<Kind extends SyncKind> = Reply<(typeof DETAIL_ENDPOINTS)[Kind]>;

/** One look at what the device holds. It notes the entries that are still on disk, for the caller to load. */
export class Held {
  readonly missing: string[] = [];
  readonly writes: readonly Write[];
  readonly circumstances: Circumstances;
  readonly manifest: CacheEntry<Manifest> | undefined;

  constructor(
    private readonly workspace: Workspace,
    readonly today: Day,
    /** The server cannot answer, so views make do with everything that is held. */
    readonly isOffline: boolean,
  ) {
    this.writes = workspace.outbox.writes;
    this.circumstances = workspace.circumstances;
    this.manifest = this.entry<Manifest>(MANIFEST_KEY);
  }

  entry<Data>(key: string): CacheEntry<Data> | undefined {
    const { cache } = this.workspace;
    const entry = cache.peek<Data>(key);
    if (!entry && cache.has(key)) this.missing.push(key);
    return entry;
  }

  /** Every reply of an endpoint that is held. */
  replies<Name extends EndpointName>(name: Name): CacheEntry<Reply<Name>>[] {
    return this.workspace.cache.keysOf(keyPrefixOf(name)).flatMap((key) => this.entry<Reply<Name>>(key) ?? []);
  }

  /** A member of the working set that did not change at the last sync is as fresh as that sync. */
  detail<Kind extends SyncKind>(kind: Kind, id: string): CacheEntry<Detail<Kind>> | undefined {
    const key = detailKey(kind, id);
    const entry = this.entry<Detail<Kind>>(key);
    const { manifest } = this;
    if (!entry || !manifest?.data.members[key] || manifest.asOf <= entry.asOf) return entry;
    return { data: entry.data, asOf: manifest.asOf, changedAt: Math.max(entry.changedAt, manifest.asOf) };
  }

  /** Online, only what is in memory: that has all that changed since a list was fetched, and the rest is on its way. */
  detailIds(kind: SyncKind): string[] {
    const { cache } = this.workspace;
    const prefix = detailKey(kind, '');
    const keys = cache.keysOf(prefix).filter((key) => this.isOffline || cache.peek(key));
    return keys.map((key) => key.slice(prefix.length));
  }

  memberIds(kind: SyncKind): string[] {
    const prefix = detailKey(kind, '');
    const keys = Object.keys(this.manifest?.data.members ?? {});
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  hasWholeWorkingSet(kind: SyncKind): boolean {
    const { cache } = this.workspace;
    return (
      Boolean(this.manifest?.data.isComplete) && this.memberIds(kind).every((id) => cache.has(detailKey(kind, id)))
    );
  }
}

/** Of each record, the copy that changed last. */
export function newestCopies<Row extends { id: string }>(copies: CacheEntry<Row>[]): CacheEntry<Row>[] {
  const newest = new Map<string, CacheEntry<Row>>();
  for (const copy of copies) {
    if (copy.changedAt >= (newest.get(copy.data.id)?.changedAt ?? -Infinity)) newest.set(copy.data.id, copy);
  }
  return [...newest.values()];
}

/** The rows of some replies, each with its reply's time. */
export function rowsOf<Data, Row>(entries: CacheEntry<Data>[], rows: (data: Data) => Row[]): CacheEntry<Row>[] {
  return entries.flatMap((entry) => rows(entry.data).map((data) => ({ ...entry, data })));
}

export function oldestOf(entries: { asOf: number }[]): number | null {
  return entries.length > 0 ? entries.reduce((oldest, { asOf }) => Math.min(oldest, asOf), Infinity) : null;
}
