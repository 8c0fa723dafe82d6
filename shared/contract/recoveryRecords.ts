import { z } from 'zod';
import {
  ACTION_RESULTS,
  ACTION_STATUSES,
  ACTION_TYPES,
  CONTACT_WARNINGS,
  LOAN_EVENT_KINDS,
  NOTICE_CHANNELS,
  NOTICE_STAGES,
  OVERDUE_BANDS,
  PROMISE_STATUSES,
  SENSITIVE_RESULTS,
} from '../recovery/vocabulary';
import { daySchema, idSchema, instantSchema, moneySchema } from './fields';

/** An action holds only the details of its own type, and only those that were filled in. */
export const actionDetailsSchema = z
  .object({
    met: z.string(),
    stage: z.enum(NOTICE_STAGES),
    pay_by: daySchema,
    sent_by: z.enum(NOTICE_CHANNELS),
    term_months: z.number(),
    rate_pct: z.number(),
    counsel: z.string(),
    case_number: z.string(),
    amount_claimed: moneySchema,
    next_hearing: daySchema,
  })
  .partial();
export type ActionDetails = z.infer<typeof actionDetailsSchema>;

export const recoveryActionSchema = z.object({
  id: idSchema,
  loan_id: idSchema,
  type: z.enum(ACTION_TYPES),
  status: z.enum(ACTION_STATUSES),
  planned_on: daySchema,
  assignee_id: idSchema,
  assignee_name: z.string(),
  notes: z.string(),
  details: actionDetailsSchema,
  result: z.enum(ACTION_RESULTS).nullable(),
  outcome: z.string().nullable(),
  /** The warnings that stood when the officer went ahead. */
  warnings: z.array(z.enum(CONTACT_WARNINGS)),
  executed_at: instantSchema.nullable(),
  executed_by: idSchema.nullable(),
  executed_by_name: z.string().nullable(),
  /** When the outcome reached the server. */
  received_at: instantSchema.nullable(),
  cancel_reason: z.string().nullable(),
  created_by: idSchema,
  created_by_name: z.string(),
  created_at: instantSchema,
  updated_at: instantSchema,
  version: z.number(),
  /** The version of the last change other than a handover. Execute and cancel accept any version since. */
  edited_version: z.number(),
});
export type RecoveryAction = z.infer<typeof recoveryActionSchema>;

export const promiseSchema = z.object({
  id: idSchema,
  loan_id: idSchema,
  action_id: idSchema,
  amount: moneySchema,
  due_on: daySchema,
  made_on: daySchema,
  made_at: instantSchema,
  made_by: idSchema,
  made_by_name: z.string(),
  /** Payments dated within the promise that were already recorded when it was made, and so do not count. */
  earlier_payment_ids: z.array(idSchema),
  paid_amount: moneySchema,
  status: z.enum(PROMISE_STATUSES),
});
export type PromiseToPay = z.infer<typeof promiseSchema>;

export const loanEventSchema = z.object({
  id: idSchema,
  loan_id: idSchema,
  kind: z.enum(LOAN_EVENT_KINDS),
  at: instantSchema,
  /** Null when the administrator or an import did it. */
  actor_id: idSchema.nullable(),
  actor_name: z.string().nullable(),
  /** The action that was corrected or cancelled. */
  action_id: idSchema.nullable(),
  /** Of a handover. `from_id` is null when the loan was unassigned. */
  from_id: idSchema.nullable(),
  from_name: z.string().nullable(),
  to_id: idSchema.nullable(),
  to_name: z.string().nullable(),
  /** Of a correction: the text before it, or null where that text did not change. */
  earlier_notes: z.string().nullable(),
  earlier_outcome: z.string().nullable(),
  /** Of a cancellation. */
  reason: z.string().nullable(),
});
export type LoanEvent = z.infer<typeof loanEventSchema>;

/** What the warnings and the proposed follow-up need to know of a loan's past. */
export const contactStandingSchema = z.object({
  calls_in_7_days: z.number(),
  /** In a row, since any other call or visit. */
  unanswered_calls: z.number(),
  /** The last word, if it was one to be careful about. */
  sensitive_result: z.enum(SENSITIVE_RESULTS).nullable(),
  notice_delivered: z.boolean(),
});
export type ContactStanding = z.infer<typeof contactStandingSchema>;

export const recoveryMonthSchema = z.object({
  /** The first day of the month. */
  since: daySchema,
  /** The officer's overdue loans as of today, in all and by band. Every band is listed. */
  loans: z.number(),
  arrears: moneySchema,
  bands: z.array(z.object({ band: z.enum(OVERDUE_BANDS), loans: z.number(), arrears: moneySchema })),
  /** Calls and visits that the officer carried out this month. */
  contacts_made: z.number(),
  /** Of the promises that the officer took for a date in this month: those kept, and those kept or failed. */
  promises_kept: z.number(),
  promises_judged: z.number(),
  /** Payments dated this month on the loans now assigned to the officer. */
  amount_paid: moneySchema,
});
export type RecoveryMonth = z.infer<typeof recoveryMonthSchema>;
