import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { readAmount } from '@/shared/amountText';
import type { Calendar } from '@/shared/calendar';
import { positiveMoneyInput } from '@/shared/contract/fields';
import type { ExecutionBody } from '@/shared/contract/recovery';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import type { Day } from '@/shared/days';
import type { Language } from '@/shared/messages/define';
import { invalid, type FieldCodes } from '@/shared/problem';
import type { ProposedFollowUp } from '@/shared/recovery/followUp';
import { plannedInOrder } from '@/shared/recovery/planning';
import type { ActionResult, ActionType } from '@/shared/recovery/vocabulary';
import { readDetails, type DetailsText } from './actionDetails';

/** A time on the institution's clock. */
export interface WallTime {
  day: Day;
  minute: number;
}

/** The outcome sheet as it is filled in. */
export interface OutcomeText {
  result: ActionResult | null;
  outcome: string;
  details: DetailsText;
  promisedAmount: string;
  promisedOn: Day;
  /** Null while the proposed one stands. */
  followUp: ProposedFollowUp | 'none' | null;
  /** Null unless the officer says that it happened earlier. */
  happened: WallTime | null;
}

export function instantOf({ day, minute }: WallTime, calendar: Calendar): Date {
  const elapsed = calendar.startOf(day).getTime() + minute * millisecondsInMinute;
  // On the day that the clocks change, the time since midnight differs from the time on the clock.
  const shift = minute - calendar.minuteOf(elapsed);
  return new Date(elapsed + (shift - Math.round(shift / minutesInDay) * minutesInDay) * millisecondsInMinute);
}

/** The plan that a contact fulfils, so that it is not left open: the earliest of its type that is mine or was missed. */
export function planFulfilledBy(
  type: ActionType,
  actions: readonly RecoveryAction[],
  userId: string,
  today: Day,
): RecoveryAction | undefined {
  return plannedInOrder(actions).find(
    (plan) => plan.type === type && (plan.assignee_id === userId || plan.planned_on < today),
  );
}

interface Circumstances {
  type: ActionType;
  at: Date;
  followUp: ProposedFollowUp | null;
  language: Language;
}

/** Throws a `Problem` that names each field which cannot be read. The rules of recovery are checked on queueing. */
export function readOutcome(text: OutcomeText, { type, at, followUp, language }: Circumstances): ExecutionBody {
  const { result, outcome } = text;
  const { details, faults } = readDetails(type, text.details, language);
  const body: ExecutionBody = { result, outcome, details, executed_at: at.toISOString(), follow_up: followUp };
  const fields: FieldCodes = { ...faults };

  if (result === 'promise_to_pay') {
    const amount = readAmount(text.promisedAmount, language);
    if (!amount.ok) fields['promise.amount'] = amount.code;
    else if (!positiveMoneyInput.safeParse(amount.value).success) fields['promise.amount'] = 'must_be_positive';
    else body.promise = { amount: amount.value, due_on: text.promisedOn };
  }

  if (Object.keys(fields).length > 0) throw invalid(fields);
  return body;
}

/** The type that the outcome sheet opens on: that of the next step once it is due, and otherwise a call. */
export function likelyType(
  next: Pick<RecoveryAction, 'type' | 'planned_on'> | null | undefined,
  today: Day,
): ActionType {
  return next && next.planned_on <= today ? next.type : 'call';
}
