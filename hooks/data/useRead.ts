import { hashKey, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { connection, UnreachableError } from '@/lib/api';
import type { ReadRequest } from '@/lib/offline/cacheKeys';
import { UNSENT_VERSION } from '@/lib/offline/outbox/write';
import type { Workspace } from '@/lib/offline/workspace';
import { updateSession } from '@/lib/session';
import type { Call, EndpointName, Reply } from '@/shared/contract';
import type { Home } from '@/shared/contract/home';
import { useFocus, useSettledInView } from './useFocus';
import { useOnline, useOpenAccount, useToday } from './useSession';
import { useView } from './useView';

export type Read<Data> = (
  | { status: 'ready'; data: Data }
  /** `unavailable`: offline, and never fetched. */
  | { status: 'loading' | 'error' | 'unavailable'; data: undefined }
) & {
  /** Why the last request failed, even if older data is showing. */
  error: Error | null;
  /** When the server gave the data. */
  asOf: number | null;
  /** Put together from what the device holds, which may not be all. */
  partial: boolean;
  isRefreshing: boolean;
  refetch(): Promise<void>;
};

export interface ReadOptions<Data> {
  enabled?: boolean;
  pollMs?: number | ((data: Data | undefined) => number | false);
}

/** The call may be left out where the endpoint needs nothing. */
export type ReadArguments<Name extends EndpointName> =
  object extends Call<Name>
    ? [call?: Call<Name>, options?: ReadOptions<Reply<Name>>]
    : [call: Call<Name>, options?: ReadOptions<Reply<Name>>];

export function useRequest(name: EndpointName, call: object | undefined): ReadRequest {
  const identity = hashKey([{ ...call, name }]);
  return useMemo(() => (JSON.parse(identity) as [ReadRequest])[0], [identity]);
}

const hasTimedOut = (error: unknown): boolean => error instanceof UnreachableError && error.timedOut;

async function fetchInto(workspace: Workspace, request: ReadRequest): Promise<null> {
  await workspace.replies.fetch(request);
  const home = request.name === 'getHome' && workspace.cache.peek<Home>(workspace.replies.keyOf(request))?.data;
  if (home && hashKey([home.user]) !== hashKey([workspace.viewer.user])) await updateSession(home.user);
  return null;
}

/** Shows what the device holds at once, with unsent work, and refreshes it whenever the screen comes into view. */
export function useRead<Name extends EndpointName>(
  name: Name,
  ...[call, options]: ReadArguments<Name>
): Read<Reply<Name>> {
  const { enabled = true, pollMs } = options ?? {};
  const { workspace, queries } = useOpenAccount();
  const request = useRequest(name, call);
  const isOnline = useOnline();
  const focus = useFocus();
  const conditions = { today: useToday(), isOffline: !isOnline };
  const { view, missing } = useView(workspace, enabled ? request : null, focus, conditions);
  const data = view?.data as Reply<Name> | undefined;

  const isUnsent =
    name === 'getApplication' && (data as Reply<'getApplication'> | undefined)?.version === UNSENT_VERSION;
  // What the device holds is drawn first, and the request follows.
  const isSettled = useSettledInView(focus);
  const mayFetch = enabled && isOnline && !isUnsent;
  const isActive = mayFetch && (view || missing.length > 0 ? isSettled : focus.isInView());
  const {
    error,
    isFetching,
    isSuccess,
    refetch: fetchAgain,
  } = useQuery(
    {
      queryKey: [request],
      queryFn: () => fetchInto(workspace, request),
      // With nothing to show, a timeout waits for Retry, or its message would never stay on the screen.
      enabled: (query) => isActive && (view !== null || !hasTimedOut(query.state.error)),
      refetchInterval: typeof pollMs === 'function' ? pollMs(data) : pollMs,
    },
    queries,
  );

  const wasEvicted = isActive && isSuccess && !isFetching && !view && missing.length === 0;
  useEffect(() => {
    if (wasEvicted && workspace.cache.isOpen) void fetchAgain();
  }, [wasEvicted, workspace, fetchAgain]);

  const refetch = useCallback(async () => {
    // Offline, a pull is a way to look for the server, and must not hold the screen for 20 seconds.
    if (connection.getState().isOnline) await fetchAgain();
    else void fetchAgain();
  }, [fetchAgain]);

  const isRefreshing = isFetching || (mayFetch && !isSettled);
  return useMemo(() => {
    const common = { error, isRefreshing, refetch };
    if (view) return { ...common, ...view, status: 'ready', data: view.data as Reply<Name> };
    const isReading = missing.length > 0 || !enabled;
    const hasFailed = error && !isFetching && (isOnline || hasTimedOut(error));
    const status = isReading ? 'loading' : hasFailed ? 'error' : isOnline ? 'loading' : 'unavailable';
    return { ...common, status, data: undefined, asOf: null, partial: false };
  }, [view, missing, enabled, error, isFetching, isRefreshing, isOnline, refetch]);
}
