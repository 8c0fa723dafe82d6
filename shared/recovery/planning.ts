import { compareText } from '../compareText';
import type { DetailsInput, PlanBody } from '../contract/recovery';
import type { ActionDetails, RecoveryAction } from '../contract/recoveryRecords';
import { officerFor, type WriteContext } from './recoveryLoan';
import { DETAILS_BY_TYPE, type ActionType } from './vocabulary';

/** Keeps the details that the type asks for and that were filled in. */
export function detailsFor(type: ActionType, details: DetailsInput): ActionDetails {
  const filled = DETAILS_BY_TYPE[type].filter((field) => (details[field] ?? '') !== '');
  return Object.fromEntries(filled.map((field) => [field, details[field]]));
}

/** The actions that are still to do, earliest first. */
export function plannedInOrder<Action extends Pick<RecoveryAction, 'status' | 'planned_on'>>(
  actions: readonly Action[],
): Action[] {
  return actions.filter(({ status }) => status === 'planned').sort((a, b) => compareText(a.planned_on, b.planned_on));
}

/** A new planned action. It is the caller's and for today unless the plan says otherwise. */
export function plannedAction(
  loanId: string,
  plan: PlanBody,
  context: WriteContext,
  assigneeField = 'assignee_id',
): RecoveryAction {
  const { user, now, calendar } = context;
  const assignee = officerFor(plan.assignee_id ?? user.id, assigneeField, context);
  return {
    id: plan.id ?? context.newId(),
    loan_id: loanId,
    type: plan.type,
    status: 'planned',
    planned_on: plan.planned_on ?? calendar.dayOf(now),
    assignee_id: assignee.id,
    assignee_name: assignee.full_name,
    notes: plan.notes ?? '',
    details: detailsFor(plan.type, plan.details ?? {}),
    result: null,
    outcome: null,
    warnings: [],
    executed_at: null,
    executed_by: null,
    executed_by_name: null,
    received_at: null,
    cancel_reason: null,
    created_by: user.id,
    created_by_name: user.full_name,
    created_at: now.toISOString(),
    updated_at: now.toISOString(),
    version: 1,
    edited_version: 1,
  };
}
