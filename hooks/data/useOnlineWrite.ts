import { useMutation } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { OnlineWriter } from '@/lib/offline/onlineWriter';
import type { Call, EndpointName, Reply } from '@/shared/contract';
import { useOpenAccount } from './useSession';

export interface OnlineWrite<Name extends EndpointName> {
  /** Throws `ApiError` or `UnreachableError`. Running the same call again is safe: it is applied at most once. */
  run(call: Call<Name>): Promise<Reply<Name>>;
  isPending: boolean;
  error: Error | null;
  reset(): void;
}

/** A write that needs a connection, and is never queued. */
export function useOnlineWrite<Name extends EndpointName>(name: Name): OnlineWrite<Name> {
  const { workspace, queries, sync } = useOpenAccount();
  const writer = useMemo(() => new OnlineWriter(workspace, name, sync.afterWrite), [workspace, name, sync]);
  const { mutateAsync, isPending, error, reset } = useMutation(
    { mutationFn: (call: Call<Name>) => writer.run(call), networkMode: 'always' },
    queries,
  );
  const run = useCallback((call: Call<Name>) => mutateAsync(call), [mutateAsync]);
  return { run, isPending, error, reset };
}
