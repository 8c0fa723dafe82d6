import { useCallback } from 'react';
import { detailKey } from '@/lib/offline/cacheKeys';
import type { SyncKind } from '@/shared/contract/sync';
import { useOpenAccount } from './useSession';

/** Reads a record from the disk into memory, so that its screen is drawn once. It sends no request. */
export function usePreload(kind: SyncKind): (id: string) => void {
  const { cache } = useOpenAccount().workspace;
  return useCallback((id) => void cache.load([detailKey(kind, id)]), [cache, kind]);
}
