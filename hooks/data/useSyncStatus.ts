import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { detailKey } from '@/lib/offline/cacheKeys';
import type { OutboxContents } from '@/lib/offline/outbox/outboxStore';
import type { Replacement } from '@/lib/offline/outbox/resolution';
import type { Write } from '@/lib/offline/outbox/write';
import { probeServer } from '@/lib/offline/reachability';
import type { CacheState } from '@/lib/offline/store/cache';
import { MANIFEST_KEY, type Progress } from '@/lib/offline/workingSet';
import type { SyncKind } from '@/shared/contract/sync';
import { useOpenAccount } from './useSession';

export function useOutbox(): OutboxContents & { waiting: number; parked: number } {
  const { writes, unreadable } = useStore(useOpenAccount().workspace.outbox.state);
  const refused = writes.filter((write) => write.refusal).length;
  return { writes, unreadable, waiting: writes.length - refused, parked: refused + unreadable.length };
}

/** Null unless a large part of the working set is being fetched. */
export function useSyncProgress(): Progress | null {
  return useStore(useOpenAccount().workspace.workingSet.progress);
}

export function useLastSync(): number | null {
  const { cache } = useOpenAccount().workspace;
  return useStore(cache.state, () => cache.peek(MANIFEST_KEY)?.asOf ?? null);
}

export function useStorageProblem(): CacheState['problem'] {
  return useStore(useOpenAccount().workspace.cache.state, (state) => state.problem);
}

/** How many details of each kind the device holds, and their size once it is known. */
export function useHoldings(): Record<SyncKind, number> & { bytes: number | undefined } {
  const { workspace, queries } = useOpenAccount();
  const { cache } = workspace;
  const { revision } = useStore(cache.state);
  const size = useQuery(
    { queryKey: ['bytesHeld', revision], queryFn: () => cache.bytesHeld(), placeholderData: (last) => last, gcTime: 0 },
    queries,
  );
  const count = (kind: SyncKind): number => cache.keysOf(detailKey(kind, '')).length;
  return { loan: count('loan'), application: count('application'), customer: count('customer'), bytes: size.data };
}

export interface SyncActions {
  syncNow(): void;
  retry(write: Write): void;
  /** With null, the write is discarded. `onDone` runs once that is on disk. */
  resolve(write: Write, replacement: Replacement | null, onDone?: () => void): void;
  discardUnreadable(): void;
  isBusy: boolean;
  error: Error | null;
}

export function useSyncActions(): SyncActions {
  const { workspace, queries, sync } = useOpenAccount();
  const { mutate, isPending, error } = useMutation(
    { mutationFn: (task: () => Promise<unknown>) => task(), networkMode: 'always' },
    queries,
  );
  return {
    syncNow: () => mutate(() => probeServer().then(sync.now)),
    retry: (write) => mutate(() => workspace.outbox.retry(write.id).then(sync.now)),
    resolve: (write, replacement, onDone) => mutate(() => workspace.resolve(write, replacement).then(onDone)),
    discardUnreadable: () => mutate(() => workspace.outbox.discardUnreadable()),
    isBusy: isPending,
    error,
  };
}
