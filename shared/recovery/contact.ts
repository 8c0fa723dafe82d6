import type { Calendar } from '../calendar';
import type { Institution } from '../contract/auth';
import type { ContactStanding, RecoveryAction } from '../contract/recoveryRecords';
import { addDays, type Instant } from '../days';
import {
  CONTACT_TYPES,
  SENSITIVE_RESULTS,
  type ActionResult,
  type ActionType,
  type ContactWarning,
} from './vocabulary';

export type ContactPolicy = Pick<Institution, 'contact_hours' | 'contact_cap'>;

export type ActionTrace = Pick<RecoveryAction, 'type' | 'result' | 'outcome' | 'executed_at'>;
type Executed<Action> = Action & { executed_at: Instant };

const CALL_WINDOW_DAYS = 7;
/** Nobody was reached, so what was said before still stands. */
const UNREACHED: readonly (ActionResult | null)[] = ['no_answer', 'not_at_home', 'address_not_found'];

export const isContact = (type: ActionType): boolean => CONTACT_TYPES.includes(type);

/** The executed actions in the order in which they happened, which offline is not the order of arrival. */
export function executedInOrder<Action extends ActionTrace>(actions: readonly Action[]): Executed<Action>[] {
  return actions
    .filter((action): action is Executed<Action> => action.executed_at !== null)
    .sort((a, b) => Date.parse(a.executed_at) - Date.parse(b.executed_at));
}

function unansweredRun(contacts: readonly ActionTrace[]): number {
  return contacts.reduce((run, { type, result }) => (type === 'call' && result === 'no_answer' ? run + 1 : 0), 0);
}

/** What a loan's actions up to `at` mean for the next contact. The window is that day and the six before. */
export function contactStanding(actions: readonly ActionTrace[], at: Date, calendar: Calendar): ContactStanding {
  const executed = executedInOrder(actions).filter((action) => Date.parse(action.executed_at) <= at.getTime());
  const contacts = executed.filter((action) => isContact(action.type));
  const calls = contacts.filter((action) => action.type === 'call');
  const windowStart = calendar.startOf(addDays(calendar.dayOf(at), 1 - CALL_WINDOW_DAYS));
  const lastWord = contacts.filter((action) => !UNREACHED.includes(action.result)).at(-1)?.result;
  return {
    calls_in_7_days: calls.filter((action) => Date.parse(action.executed_at) >= windowStart.getTime()).length,
    unanswered_calls: unansweredRun(contacts),
    sensitive_result: SENSITIVE_RESULTS.find((result) => result === lastWord) ?? null,
    notice_delivered: executed.some((action) => action.result === 'delivered'),
  };
}

function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** What to tell the officer before an action. None of it ever refuses the record of one. */
export function contactWarnings(
  type: ActionType,
  standing: ContactStanding,
  { at, calendar, policy }: { at: Date; calendar: Calendar; policy: ContactPolicy },
): ContactWarning[] {
  if (type === 'legal') return standing.notice_delivered ? [] : ['no_notice_delivered'];
  if (!isContact(type)) return [];

  const warnings: ContactWarning[] = [];
  const minute = calendar.minuteOf(at);
  const { from, to } = policy.contact_hours;
  if (minute < minutesOf(from) || minute >= minutesOf(to)) warnings.push('outside_hours');
  if (standing.calls_in_7_days >= policy.contact_cap) warnings.push('call_cap');
  if (standing.sensitive_result) warnings.push(standing.sensitive_result);
  return warnings;
}
