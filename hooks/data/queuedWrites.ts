import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { DraftSaver, type SaveState } from '@/lib/offline/draftSaver';
import { isConflict, writesAbout } from '@/lib/offline/outbox/write';
import { currentAccount } from '@/lib/session';
import type { Call } from '@/shared/contract';
import type { ApplicationDetail, DraftFields } from '@/shared/contract/applications';
import type { Customer } from '@/shared/contract/customerRecord';
import type { LoanDetail } from '@/shared/contract/loans';
import type { RecoveryWriteName } from '@/shared/recovery/overlay';
import { useOpenAccount } from './useSession';

/** Gives the new draft's id once it is on disk. Until it has synced, its number is '' and its version 0. */
export async function createDraft(customer: Customer, fields?: DraftFields): Promise<string> {
  return currentAccount().workspace.createDraft(customer, fields);
}

/** Resolves once the write is on disk. Throws the `Problem` that the server would refuse it with, or `StorageError`. */
export async function queueWrite<Name extends RecoveryWriteName>(
  name: Name,
  call: Call<Name>,
  loan: LoanDetail,
): Promise<void> {
  return currentAccount().workspace.queueRecoveryWrite(name, call, loan);
}

/** `application` is read once, when the editor opens. */
export function useDraftSaver(application: ApplicationDetail): SaveState & Pick<DraftSaver, 'save' | 'settle'> {
  const { workspace } = useOpenAccount();
  const [saver] = useState(() => new DraftSaver(workspace, application));
  return { ...useStore(saver.status), save: saver.save, settle: saver.settle };
}

export interface WriteState {
  state: 'synced' | 'waiting' | 'parked';
  /** The parked write, or else the first that waits. */
  writeId: string | null;
  isConflict: boolean;
}

/** Of an application, a recovery action or a loan. */
export function useWriteState(id: string): WriteState {
  const { outbox } = useOpenAccount().workspace;
  return useStore(
    outbox.state,
    useShallow(({ writes }): WriteState => {
      const own = writesAbout(writes, id);
      const write = own.find(({ refusal }) => refusal) ?? own[0];
      if (!write) return { state: 'synced', writeId: null, isConflict: false };
      return { state: write.refusal ? 'parked' : 'waiting', writeId: write.id, isConflict: isConflict(write) };
    }),
  );
}
