import { createStore } from 'zustand/vanilla';
import type { Colleague } from '@/shared/contract/auth';
import type { SyncKind, WorkingSetChanges } from '@/shared/contract/sync';
import { memberKey } from '@/shared/sync/memberKey';
import { unpackLoan } from '@/shared/sync/packedLoan';
import { detailKey } from './cacheKeys';
import type { Ports } from './ports';
import type { Cache, CacheEntry } from './store/cache';

export const MANIFEST_KEY = 'workingSet';

export interface Manifest {
  /** By the cache key of each member. */
  members: Record<string, { member: string; revision: string }>;
  /** Whether `members` is all of the user's work. */
  isComplete: boolean;
  colleagues: Colleague[];
}

export interface Progress {
  done: number;
  total: number;
}

/** Records go to disk in batches this small, so that the screen keeps drawing while they are encrypted. */
const BATCH_SIZE = 25;
/** More pages than a working set has. Only one that cannot fit in the cache gets this far. */
const MAX_PAGES = 8;

function cacheKeyOf(member: string): string {
  const [kind, id = ''] = member.split('/');
  return detailKey(kind as SyncKind, id);
}

/** Keeps the records that the user will need offline in the cache, fetching only what changed. */
export class WorkingSet {
  readonly progress = createStore<Progress | null>(() => null);
  private manifest: Manifest = { members: {}, isComplete: false, colleagues: [] };

  constructor(
    private readonly ports: Ports,
    private readonly cache: Cache,
  ) {}

  includes(cacheKey: string): boolean {
    const stored = this.cache.peek<Manifest>(MANIFEST_KEY)?.data.members ?? {};
    return cacheKey === MANIFEST_KEY || cacheKey in stored || cacheKey in this.manifest.members;
  }

  /** From one tab at a time: the next then finds that little has changed. */
  refresh(): Promise<void> {
    return this.ports.tabs.exclusive(`working-set/${this.ports.accountId}`, async () => {
      try {
        await this.fetchChanges();
      } finally {
        this.progress.setState(null, true);
      }
    });
  }

  private async fetchChanges(): Promise<void> {
    const { cache, ports } = this;
    const previous = await cache.get<Manifest>(MANIFEST_KEY);
    const members = Object.entries(previous?.data.members ?? {}).filter(([key]) => cache.has(key));
    this.manifest = { colleagues: [], ...previous?.data, members: Object.fromEntries(members), isComplete: false };

    let done = 0;
    for (let page = 0; page < MAX_PAGES; page++) {
      const held = Object.values(this.manifest.members).map(({ member, revision }) => [member, revision] as const);
      const asOf = ports.now();
      const ticket = cache.ticket();
      const changes = await ports.call('syncWorkingSet', { body: { held: Object.fromEntries(held) } });
      await this.keep(changes, { asOf, ticket, done });
      done += changes.records.length;

      const isLast = changes.remaining === 0;
      const data = { ...this.manifest, isComplete: isLast && changes.is_complete, colleagues: changes.colleagues };
      // The manifest's time vouches for every member, so it moves only when none is left to fetch.
      const vouchedAt = isLast ? asOf : (previous?.asOf ?? asOf);
      await cache.put([
        [MANIFEST_KEY, { data: { ...data, members: { ...data.members } }, asOf: vouchedAt, changedAt: vouchedAt }],
      ]);
      if (isLast) return;
    }
  }

  private async keep(
    { records, dropped, remaining }: WorkingSetChanges,
    { asOf, ticket, done }: { asOf: number; ticket: number; done: number },
  ): Promise<void> {
    const { members } = this.manifest;
    const gone = dropped.map(cacheKeyOf);
    for (const key of gone) delete members[key];
    // What the user opened stays readable, like anything else that was viewed.
    await this.cache.remove(gone.filter((key) => !this.cache.wasViewed(key)));

    const total = done + records.length + remaining;
    for (let start = 0; start < records.length; start += BATCH_SIZE) {
      if (total > BATCH_SIZE) this.progress.setState({ done: done + start, total }, true);
      const entries = records.slice(start, start + BATCH_SIZE).map((record): [string, CacheEntry] => {
        const { kind, revision } = record;
        const data = record.kind === 'loan' ? unpackLoan(record.data) : record.data;
        const key = detailKey(kind, data.id);
        members[key] = { member: memberKey(kind, data.id), revision };
        return [key, { data, asOf, changedAt: asOf }];
      });
      await this.cache.put(entries, ticket);
    }
  }
}
