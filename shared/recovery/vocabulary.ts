export const ACTION_TYPES = ['call', 'visit', 'notice', 'restructure', 'legal'] as const;
export type ActionType = (typeof ACTION_TYPES)[number];

/** The types that reach the borrower in person. */
export const CONTACT_TYPES: readonly ActionType[] = ['call', 'visit'];

export const ACTION_STATUSES = ['planned', 'executed', 'cancelled'] as const;
export type ActionStatus = (typeof ACTION_STATUSES)[number];

/** These are settled once the action is executed. */
export const PLAN_FIELDS = ['type', 'planned_on', 'assignee_id', 'details'] as const;
export const ACTION_FIELDS = [...PLAN_FIELDS, 'notes', 'outcome'] as const;
export type ActionField = (typeof ACTION_FIELDS)[number];

export const EDITABLE_FIELDS: Record<ActionStatus, readonly ActionField[]> = {
  planned: [...PLAN_FIELDS, 'notes'],
  executed: ['notes', 'outcome'],
  cancelled: [],
};

const CALL_RESULTS = [
  'promise_to_pay',
  'no_answer',
  'call_back',
  'says_paid',
  'refuses',
  'hardship',
  'dispute',
  'wrong_number',
] as const;
const DOORSTEP_RESULTS = ['not_at_home', 'address_not_found', 'deceased'] as const;
const NOTICE_RESULTS = ['delivered', 'not_delivered'] as const;
const RESTRUCTURE_RESULTS = ['agreed', 'declined'] as const;
/** The result of a legal action is the stage that the case has reached. */
const LEGAL_STAGES = ['referred', 'filed', 'heard', 'judgment', 'enforcement', 'discontinued'] as const;

export const ACTION_RESULTS = [
  ...CALL_RESULTS,
  ...DOORSTEP_RESULTS,
  ...NOTICE_RESULTS,
  ...RESTRUCTURE_RESULTS,
  ...LEGAL_STAGES,
] as const;
export type ActionResult = (typeof ACTION_RESULTS)[number];

export const RESULTS_BY_TYPE: Record<ActionType, readonly ActionResult[]> = {
  call: CALL_RESULTS,
  visit: [...CALL_RESULTS, ...DOORSTEP_RESULTS],
  notice: NOTICE_RESULTS,
  restructure: RESTRUCTURE_RESULTS,
  legal: LEGAL_STAGES,
};

export const NOTICE_STAGES = ['reminder', 'demand', 'final'] as const;
export type NoticeStage = (typeof NOTICE_STAGES)[number];

export const NOTICE_CHANNELS = ['hand', 'post', 'courier', 'email', 'sms'] as const;

/** What each type of action records beyond its result. */
export const DETAILS_BY_TYPE = {
  call: [],
  visit: ['met'],
  notice: ['stage', 'pay_by', 'sent_by'],
  restructure: ['term_months', 'rate_pct'],
  legal: ['counsel', 'case_number', 'amount_claimed', 'next_hearing'],
} as const satisfies Record<ActionType, readonly string[]>;

/** Results after which the next call or visit deserves a second thought. */
export const SENSITIVE_RESULTS = ['dispute', 'hardship', 'deceased', 'wrong_number'] as const;

export const CONTACT_WARNINGS = ['outside_hours', 'call_cap', ...SENSITIVE_RESULTS, 'no_notice_delivered'] as const;
export type ContactWarning = (typeof CONTACT_WARNINGS)[number];

export const PROMISE_STATUSES = ['open', 'kept', 'partly_kept', 'broken', 'replaced'] as const;
export type PromiseStatus = (typeof PROMISE_STATUSES)[number];

export const LOAN_EVENT_KINDS = ['correction', 'handover', 'cancellation'] as const;

export const WORK_LISTS = ['today', 'planned', 'promises', 'mine', 'unassigned'] as const;
export type WorkList = (typeof WORK_LISTS)[number];

/** Why a loan is on the Today list, most urgent first. */
export const WORK_REASONS = ['promise_broken', 'promise_due', 'action_missed', 'action_due', 'no_next_step'] as const;
export type WorkReason = (typeof WORK_REASONS)[number];

/** Lists are counted no further than this; the app shows it as "999+". */
export const COUNT_CAP = 1000;
export const MAX_PROMISE_DAYS = 30;
export const MAX_BACKDATING_DAYS = 30;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_DETAIL_LENGTHS = { met: 200, counsel: 200, case_number: 100 };

export const OVERDUE_BANDS = ['1-30', '31-60', '61-90', 'over-90'] as const;
