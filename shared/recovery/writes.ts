import type { CancellationBody, EditActionBody, ExecutionBody, NewActionBody } from '../contract/recovery';
import type { RecoveryAction } from '../contract/recoveryRecords';
import { isOverdue } from '../loans/delinquency';
import { conflict, invalid, refused } from '../problem';
import { handOver } from './assignment';
import { executionTime, recordExecution } from './execution';
import { detailsFor, plannedAction } from './planning';
import {
  actionOf,
  officerFor,
  plannedActionOf,
  revised,
  wasOverdueOn,
  withAction,
  withEvent,
  type Applied,
  type RecoveryLoan,
  type WriteContext,
} from './recoveryLoan';
import { ACTION_FIELDS, EDITABLE_FIELDS, PLAN_FIELDS } from './vocabulary';

/** Plans an action or, given `execution`, records a contact that was never planned. */
export function addAction<Loan extends RecoveryLoan>(
  loan: Loan,
  { execution, ...plan }: NewActionBody,
  context: WriteContext,
): Applied<Loan> {
  const { calendar, now } = context;
  const existing = loan.recovery_actions.find(({ id }) => id === plan.id);
  if (existing) throw conflict('id_taken', existing);

  const day = calendar.dayOf(execution ? executionTime(execution, context) : now);
  const isAllowed = execution?.executed_at ? wasOverdueOn(loan, day) : isOverdue(loan, day);
  if (!isAllowed) throw refused('loan_not_overdue');

  const action = plannedAction(loan.id, { ...plan, planned_on: plan.planned_on ?? day }, context);
  const assigned = loan.assignee_id
    ? loan
    : handOver(loan, { id: action.assignee_id, full_name: action.assignee_name }, context);
  if (execution) return recordExecution(assigned, action, execution, context);
  return { loan: withAction(assigned, action), action };
}

export function executeAction<Loan extends RecoveryLoan>(
  loan: Loan,
  actionId: string,
  body: ExecutionBody,
  context: WriteContext,
): Applied<Loan> {
  const planned = plannedActionOf(loan, actionId, body.version);
  return recordExecution(loan, revised(planned, {}, context.now), body, context);
}

export function cancelAction<Loan extends RecoveryLoan>(
  loan: Loan,
  actionId: string,
  { reason, version }: CancellationBody,
  context: WriteContext,
): Applied<Loan> {
  const planned = plannedActionOf(loan, actionId, version);
  const action = revised(planned, { status: 'cancelled', cancel_reason: reason }, context.now);
  const cancellation = { kind: 'cancellation', action_id: action.id, reason } as const;
  return { loan: withEvent(withAction(loan, action), cancellation, context), action };
}

/** The fields in which an edit differs from the action. What it leaves out stays as it is. */
export function editedFields(action: RecoveryAction, edit: EditActionBody): (keyof EditActionBody)[] {
  const type = edit.type ?? action.type;
  const comparable = (fields: EditActionBody, field: keyof EditActionBody): unknown =>
    field === 'details' && fields.details ? JSON.stringify(detailsFor(type, fields.details)) : fields[field];
  const compared = action.status === 'executed' ? ACTION_FIELDS : EDITABLE_FIELDS.planned;
  return compared.filter(
    (field) => (edit[field] ?? null) !== null && comparable(edit, field) !== comparable(action, field),
  );
}

function replanned(action: RecoveryAction, edit: EditActionBody, context: WriteContext): Partial<RecoveryAction> {
  const type = edit.type ?? action.type;
  const assignee =
    edit.assignee_id && edit.assignee_id !== action.assignee_id
      ? officerFor(edit.assignee_id, 'assignee_id', context)
      : { id: action.assignee_id, full_name: action.assignee_name };
  return {
    type,
    planned_on: edit.planned_on ?? action.planned_on,
    assignee_id: assignee.id,
    assignee_name: assignee.full_name,
    notes: edit.notes ?? action.notes,
    details: detailsFor(type, edit.details ?? action.details),
  };
}

function correct<Loan extends RecoveryLoan>(
  loan: Loan,
  executed: RecoveryAction,
  edit: EditActionBody,
  context: WriteContext,
): Applied<Loan> {
  const changed = editedFields(executed, edit);
  const locked = PLAN_FIELDS.filter((field) => changed.includes(field));
  if (locked.length > 0)
    throw invalid(Object.fromEntries(locked.map((field) => [field, 'executed_field_locked' as const])));
  if (edit.outcome === '') throw invalid({ outcome: 'outcome_required' });

  const text = { notes: edit.notes ?? executed.notes, outcome: edit.outcome ?? executed.outcome };
  const action = revised(executed, text, context.now);
  if (changed.length === 0) return { loan: withAction(loan, action), action };
  const correction = {
    kind: 'correction',
    action_id: action.id,
    earlier_notes: changed.includes('notes') ? executed.notes : null,
    earlier_outcome: changed.includes('outcome') ? executed.outcome : null,
  } as const;
  return { loan: withEvent(withAction(loan, action), correction, context), action };
}

/** Changes a planned action, or corrects the text of an executed one. */
export function editAction<Loan extends RecoveryLoan>(
  loan: Loan,
  actionId: string,
  edit: EditActionBody,
  context: WriteContext,
): Applied<Loan> {
  const current = actionOf(loan, actionId);
  if (edit.version !== current.version) throw conflict('stale_version', current);
  if (current.status === 'cancelled') throw conflict('action_already_cancelled', current);
  if (current.status === 'executed') return correct(loan, current, edit, context);
  const action = revised(current, replanned(current, edit, context), context.now);
  return { loan: withAction(loan, action), action };
}
