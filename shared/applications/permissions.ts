import type { ApplicationDetail, Step } from '../contract/applications';
import { APPLICATION_ACTIONS, type ApplicationAction, type ApplicationStatus } from './vocabulary';
import type { User } from '../contract/auth';
import { toCents, type Money } from '../money';
import { conflict, forbidden, notFound, type Problem } from '../problem';

export type Actor = Pick<User, 'id' | 'role' | 'approval_limit'>;

export type Standing = Pick<
  ApplicationDetail,
  'status' | 'submitted_at' | 'amount' | 'owner_id' | 'owner_ids' | 'round_approver_ids'
>;

const POSSIBLE_FROM: Record<ApplicationAction, readonly ApplicationStatus[]> = {
  edit: ['draft', 'returned'],
  submit: ['draft', 'returned'],
  withdraw: ['draft', 'submitted', 'returned'],
  approve: ['submitted'],
  reject: ['submitted'],
  return: ['submitted'],
  disburse: ['approved'],
};

export function isDecision(action: ApplicationAction): boolean {
  return action === 'approve' || action === 'reject' || action === 'return';
}

export function isEditable(status: ApplicationStatus): boolean {
  return POSSIBLE_FROM.edit.includes(status);
}

/** A draft is its owner's alone, and stays so when it is withdrawn without ever being submitted. */
export function mayRead(application: Pick<Standing, 'submitted_at' | 'owner_id'>, reader: Pick<User, 'id'>): boolean {
  return application.submitted_at !== null || application.owner_id === reader.id;
}

export function limitCovers(limit: Money, amount: Money | null): boolean {
  return amount !== null && toCents(limit) >= toCents(amount);
}

/** Why this person cannot take this action now, or null when they can. */
export function refusalOf(action: ApplicationAction, application: Standing, actor: Actor): Problem | null {
  if (!mayRead(application, actor)) return notFound();
  const wrongState = POSSIBLE_FROM[action].includes(application.status) ? null : conflict('wrong_state');
  if (!isDecision(action)) return application.owner_id === actor.id ? wrongState : forbidden('not_owner');

  if (actor.role !== 'approver') return forbidden();
  if (application.owner_ids.includes(actor.id)) return forbidden('own_application');
  if (wrongState) return wrongState;
  if (!limitCovers(actor.approval_limit, application.amount)) return forbidden('over_limit');
  return application.round_approver_ids.includes(actor.id) ? forbidden('already_acted') : null;
}

export function allowedActions(application: Standing, actor: Actor): ApplicationAction[] {
  return APPLICATION_ACTIONS.filter((action) => refusalOf(action, application, actor) === null);
}

/** An application is never handed to someone who approved it, in any round: they could then pay it out. */
export function mayReceive(steps: readonly Pick<Step, 'action' | 'actor_id'>[], receiverId: string): boolean {
  return !steps.some((step) => step.action === 'approve' && step.actor_id === receiverId);
}
