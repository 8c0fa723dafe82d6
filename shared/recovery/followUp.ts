import type { DetailsInput } from '../contract/recovery';
import type { ContactStanding } from '../contract/recoveryRecords';
import { addDays, type Day } from '../days';
import type { ActionResult, ActionType } from './vocabulary';

export interface Outcome {
  type: ActionType;
  result?: ActionResult | null;
  promise?: { due_on: Day } | null;
  details?: DetailsInput;
}

export interface ProposedFollowUp {
  type: ActionType;
  planned_on: Day;
}

type Step = readonly [type: ActionType, daysLater: number];

const UNANSWERED_CALLS_BEFORE_VISIT = 3;
const AFTER_UNANSWERED_CALLS: Step = ['visit', 2];
const WITHOUT_RESULT: Step = ['call', 3];

const STEP_AFTER: Record<ActionResult, Step> = {
  promise_to_pay: ['call', 1],
  no_answer: ['call', 1],
  call_back: ['call', 1],
  says_paid: ['call', 3],
  refuses: ['notice', 1],
  hardship: ['restructure', 3],
  dispute: ['call', 7],
  wrong_number: ['visit', 2],
  not_at_home: ['visit', 3],
  address_not_found: ['call', 1],
  deceased: ['legal', 30],
  delivered: ['call', 7],
  not_delivered: ['visit', 2],
  agreed: ['call', 7],
  declined: ['notice', 3],
  referred: ['legal', 14],
  filed: ['legal', 30],
  heard: ['legal', 30],
  judgment: ['legal', 14],
  enforcement: ['legal', 30],
  discontinued: ['call', 7],
};

/** The follow-up that a date in the outcome itself calls for. */
function datedFollowUp({ result, promise, details = {} }: Outcome): ProposedFollowUp | undefined {
  if (promise) return { type: 'call', planned_on: addDays(promise.due_on, 1) };
  if (result === 'delivered' && details.pay_by) {
    return { type: details.stage === 'final' ? 'legal' : 'call', planned_on: addDays(details.pay_by, 1) };
  }
  if (details.next_hearing && result !== 'discontinued') return { type: 'legal', planned_on: details.next_hearing };
  return undefined;
}

function usualStep({ type, result }: Outcome, standing: ContactStanding): Step {
  const unanswered = type === 'call' && result === 'no_answer' ? standing.unanswered_calls + 1 : 0;
  if (unanswered >= UNANSWERED_CALLS_BEFORE_VISIT) return AFTER_UNANSWERED_CALLS;
  return result ? STEP_AFTER[result] : WITHOUT_RESULT;
}

/** The next step that suits an outcome, always after today. `standing` is the loan's before that outcome. */
export function proposeFollowUp(outcome: Outcome, standing: ContactStanding, today: Day): ProposedFollowUp {
  const dated = datedFollowUp(outcome);
  if (dated && dated.planned_on > today) return dated;
  const [type, daysLater] = usualStep(outcome, standing);
  return { type, planned_on: addDays(today, daysLater) };
}
