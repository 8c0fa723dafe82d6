import { changedFields, TERMS_FIELDS, termsOf, type TermsField } from '@/shared/applications/changes';
import { isEditable } from '@/shared/applications/permissions';
import type { ApplicationDetail } from '@/shared/contract/applications';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import { ACTION_FIELDS, EDITABLE_FIELDS, type ActionField } from '@/shared/recovery/vocabulary';
import { withChanges } from '../drafts';
import { executionOf, isConflict, type Change, type DraftWrite, type RecoveryWrite } from './write';

/** What takes a refused write's place. */
export interface Replacement {
  change: Change;
  version: number;
}

/** The user's copy of a record beside the server's. */
export interface Comparison<Item, Field extends string> {
  mine: Item;
  theirs: Item;
  differing: Field[];
  same: Field[];
  /** The differing fields that can still be set to the user's value. */
  open: Field[];
  /** Of those, the ones that the user changed. In the others only the server's value moved. */
  edited: Field[];
  /** Null when the user keeps nothing of their own. */
  keeping(fields: readonly Field[]): Replacement | null;
}

const pick = <Item, Field extends keyof Item>(item: Item, fields: readonly Field[]): Partial<Pick<Item, Field>> =>
  Object.fromEntries(fields.map((field) => [field, item[field]])) as Partial<Pick<Item, Field>>;

export function compareDraft(write: DraftWrite): Comparison<ApplicationDetail, TermsField> | null {
  const theirs = write.refusal?.current as ApplicationDetail | undefined;
  if (!isConflict(write) || !theirs) return null;
  const mine = write.record;
  const differing = changedFields(theirs, mine);
  const open = isEditable(theirs.status) ? differing : [];
  return {
    mine,
    theirs,
    differing,
    open,
    same: TERMS_FIELDS.filter((field) => !differing.includes(field)),
    edited: open.filter((field) => field in write.body),
    keeping(fields) {
      if (fields.length === 0) return null;
      const body = pick(termsOf(mine), fields);
      const record = withChanges(theirs, body, write.savedAt);
      return { change: { kind: 'draft', name: 'updateApplication', body, record }, version: theirs.version };
    },
  };
}

const comparable = (action: RecoveryAction, field: ActionField): unknown =>
  field === 'details' ? JSON.stringify(Object.entries(action.details).sort()) : action[field];

export function compareAction(write: RecoveryWrite): Comparison<RecoveryAction, ActionField> | null {
  const theirs = write.refusal?.current as RecoveryAction | undefined;
  if (!isConflict(write) || !theirs) return null;
  const mine = write.record;
  const differing = ACTION_FIELDS.filter((field) => comparable(mine, field) !== comparable(theirs, field));
  const editable = write.name === 'editRecoveryAction' ? EDITABLE_FIELDS[theirs.status] : [];
  const open = differing.filter((field) => editable.includes(field) && mine[field] !== null);
  return {
    mine,
    theirs,
    differing,
    open,
    same: ACTION_FIELDS.filter((field) => !differing.includes(field) && mine[field] !== null),
    edited: open.filter((field) => field in write.body),
    keeping(fields) {
      if (fields.length === 0) return null;
      const { version } = theirs;
      const kept = pick(mine, fields);
      const assignee_name = fields.includes('assignee_id') ? mine.assignee_name : theirs.assignee_name;
      const record = { ...theirs, ...kept, assignee_name };
      const body = { ...kept, version };
      return { change: { kind: 'recovery', name: 'editRecoveryAction', loan: write.loan, body, record }, version };
    },
  };
}

/**
 * An outcome or a cancellation is kept whole or not at all. On an action that is still planned it goes again.
 * On one that someone else has closed, an outcome is still something that happened, and becomes a contact of its own.
 */
export function keepingWhole(write: RecoveryWrite, theirs: RecoveryAction, newId: () => string): Replacement | null {
  if (write.name !== 'executeRecoveryAction' && write.name !== 'cancelRecoveryAction') return null;
  const isCancellation = write.name === 'cancelRecoveryAction';
  const stillApplies = theirs.status === 'planned' && (isCancellation || theirs.type === write.record.type);
  if (stillApplies) return { change: write, version: theirs.version };
  if (isCancellation) return null;
  // The notes stay on the action that they were written on.
  const record = { ...write.record, id: newId(), notes: '' };
  const { version, ...execution } = write.body;
  const body = { ...pick(record, ['id', 'planned_on', 'details']), type: record.type, execution };
  return { change: { kind: 'recovery', name: 'addRecoveryAction', loan: write.loan, body, record }, version: 1 };
}

/** The parts of a refused recovery write that the user can correct. A part that the write lacks is left out. */
export interface Corrections {
  planned_on?: string;
  assignee_id?: string;
  notes?: string;
  outcome?: string;
  promise_due_on?: string;
  reason?: string;
}

export function correctablesOf(write: RecoveryWrite): Corrections {
  const { planned_on, assignee_id, notes, outcome, status } = write.record;
  if (write.name === 'cancelRecoveryAction') return { reason: write.body.reason };
  if (status === 'planned') return { planned_on, assignee_id, notes };
  const promise = executionOf(write)?.promise;
  return {
    ...(write.name === 'addRecoveryAction' && { assignee_id }),
    ...(write.name !== 'executeRecoveryAction' && { notes }),
    ...(promise && { promise_due_on: promise.due_on }),
    outcome: outcome ?? '',
  };
}

export function corrected(write: RecoveryWrite, corrections: Corrections): Replacement {
  const { promise_due_on, reason, outcome, ...plan } = corrections;
  const before = executionOf(write);
  const promise = before?.promise && { ...before.promise, due_on: promise_due_on ?? before.promise.due_on };
  const execution = before && { ...before, outcome, promise };
  const additions = {
    addRecoveryAction: { ...plan, execution },
    editRecoveryAction: { ...plan, outcome },
    executeRecoveryAction: execution,
    cancelRecoveryAction: { reason },
  };
  const record = { ...write.record, ...plan, outcome: outcome ?? null, cancel_reason: reason ?? null };
  const change = { ...write, record, body: { ...write.body, ...additions[write.name] } } as Change;
  return { change, version: write.version };
}
