import type { Call } from '@/shared/contract';
import type { ApplicationDetail, DraftFields } from '@/shared/contract/applications';
import type { ErrorReply } from '@/shared/contract/fields';
import type { LoanDetail } from '@/shared/contract/loans';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import type { RecoveryWriteName } from '@/shared/recovery/overlay';

export interface DraftChange {
  kind: 'draft';
  name: 'createApplication' | 'updateApplication';
  body: DraftFields;
  /** The whole draft as the user left it, so that it outlives the cache. */
  record: ApplicationDetail;
}

export type RecoveryChange = {
  [Name in RecoveryWriteName]: {
    kind: 'recovery';
    name: Name;
    body: NonNullable<Call<Name>['body']>;
    /** The action as the user left it. */
    record: RecoveryAction;
    loan: Pick<LoanDetail, 'id' | 'number' | 'customer_name'>;
  };
}[RecoveryWriteName];

export type Change = DraftChange | RecoveryChange;

export interface Refusal extends ErrorReply {
  status: number;
}

export interface Delivery {
  id: string;
  /** Orders the queue, and names the write in storage. */
  position: number;
  idempotencyKey: string;
  /** The version of the record that the change was made on. */
  version: number;
  savedAt: number;
  /** It may have reached the server, so its key and body can no longer change. */
  isSent: boolean;
  serverFailures: number;
  /** Set while it is parked. */
  refusal: Refusal | null;
  /** Later writes merged into it. They are deleted after it is stored, and a kill can come in between. */
  absorbed: string[];
}

export type Write = Change & Delivery;
export type DraftWrite = DraftChange & Delivery;
export type RecoveryWrite = RecoveryChange & Delivery;

/** A draft that the server has not seen has this version. */
export const UNSENT_VERSION = 0;

export const isConflict = (write: Write): boolean => write.refusal?.status === 409;

export const isEdit = ({ name }: Change): boolean => name === 'updateApplication' || name === 'editRecoveryAction';

/** The id in the request's path, and the body. */
export function requestOf(write: Write): { id: string; body: object } {
  switch (write.name) {
    case 'createApplication':
      return { id: '', body: { ...write.body, id: write.record.id, customer_id: write.record.customer_id } };
    case 'addRecoveryAction':
      return { id: write.loan.id, body: write.body };
    default:
      return { id: write.record.id, body: { ...write.body, version: write.version } };
  }
}

export function executionOf(change: Change): Call<'executeRecoveryAction'>['body'] {
  if (change.name === 'executeRecoveryAction') return change.body;
  return (change.name === 'addRecoveryAction' && change.body.execution) || undefined;
}

/** The records that a later write can depend on: the write's own, and the follow-up that it plans. */
export function recordIdsOf(change: Change): string[] {
  const followUp = executionOf(change)?.follow_up;
  return followUp?.id ? [change.record.id, followUp.id] : [change.record.id];
}

/** In order, the writes that are neither parked nor waiting behind a parked one. */
export function sendableOf(writes: readonly Write[]): Write[] {
  const blocked = new Set<string>();
  return writes.filter((write) => {
    const isBlocked = write.refusal !== null || blocked.has(write.record.id);
    if (isBlocked) for (const id of recordIdsOf(write)) blocked.add(id);
    return !isBlocked;
  });
}

/** The writes that concern an application, an action or a loan. */
export function writesAbout(writes: readonly Write[], id: string): Write[] {
  return writes.filter(
    (write) => recordIdsOf(write).includes(id) || (write.kind === 'recovery' && write.loan.id === id),
  );
}
