export { randomUUID as newId } from 'expo-crypto';
export { serverNow } from '@/lib/api';
export { DataProvider } from './DataProvider';
export { createDraft, queueWrite, useDraftSaver, useWriteState, type WriteState } from './queuedWrites';
export { useList, type List, type ListName } from './useList';
export { useOnlineWrite, type OnlineWrite } from './useOnlineWrite';
export { usePreload } from './usePreload';
export { useRead, type Read, type ReadOptions } from './useRead';
export { useAccount, useCalendar, useClock, useOnline, useSession, useToday } from './useSession';
export {
  useHoldings,
  useLastSync,
  useOutbox,
  useStorageProblem,
  useSyncActions,
  useSyncProgress,
} from './useSyncStatus';
