import { z } from 'zod';
import { isValidRate, isValidTerm } from '../applications/validation';
import { MAX_REASON_LENGTH } from '../loans/vocabulary';
import {
  ACTION_RESULTS,
  ACTION_TYPES,
  MAX_DETAIL_LENGTHS,
  MAX_NOTE_LENGTH,
  NOTICE_CHANNELS,
  NOTICE_STAGES,
  WORK_LISTS,
  WORK_REASONS,
} from '../recovery/vocabulary';
import { addresses } from './addresses';
import { defineEndpoint } from './endpoint';
import {
  daySchema,
  idSchema,
  instantInput,
  pageQuerySchema,
  pageSchema,
  positiveMoneyInput,
  rateInput,
  requiredText,
  text,
  versionInput,
  wholeNumberInput,
} from './fields';
import { loanDetailSchema, loanSchema } from './loans';
import { contactStandingSchema, promiseSchema, recoveryActionSchema } from './recoveryRecords';

/** Details that do not belong to the action's type are ignored. Null or empty text clears one. */
export const detailsInputSchema = z.object({
  met: text(MAX_DETAIL_LENGTHS.met).nullish(),
  stage: z.enum(NOTICE_STAGES).nullish(),
  pay_by: daySchema.nullish(),
  sent_by: z.enum(NOTICE_CHANNELS).nullish(),
  term_months: wholeNumberInput.refine(isValidTerm, 'term_range').nullish(),
  rate_pct: rateInput.refine(isValidRate, 'rate_range').nullish(),
  counsel: text(MAX_DETAIL_LENGTHS.counsel).nullish(),
  case_number: text(MAX_DETAIL_LENGTHS.case_number).nullish(),
  amount_claimed: positiveMoneyInput.nullish(),
  next_hearing: daySchema.nullish(),
});
export type DetailsInput = z.output<typeof detailsInputSchema>;

const planSchema = z.object({
  id: idSchema.optional(),
  type: z.enum(ACTION_TYPES),
  planned_on: daySchema.nullish(),
  assignee_id: idSchema.nullish(),
  notes: text(MAX_NOTE_LENGTH).nullish(),
  details: detailsInputSchema.nullish(),
});
export type PlanBody = z.output<typeof planSchema>;

export const executionSchema = z.object({
  version: versionInput.optional(),
  /** Either is enough: without text, the result's name is stored as the outcome. */
  outcome: text(MAX_NOTE_LENGTH).nullish(),
  result: z.enum(ACTION_RESULTS).nullish(),
  executed_at: instantInput.nullish(),
  /** Added to the details that the plan has. */
  details: detailsInputSchema.nullish(),
  promise: z.object({ id: idSchema.optional(), amount: positiveMoneyInput, due_on: daySchema }).nullish(),
  /** Planned with the outcome, for the loan's officer unless it names another. */
  follow_up: planSchema.extend({ planned_on: daySchema }).nullish(),
});
export type ExecutionBody = z.output<typeof executionSchema>;

export const newActionSchema = planSchema.extend({
  /** Makes the action already executed. */
  execution: executionSchema.nullish(),
});
export type NewActionBody = z.output<typeof newActionSchema>;

/** A field that is left out keeps its value. `details` replaces all the details. */
export const editActionSchema = planSchema
  .omit({ id: true })
  .partial()
  .extend({ version: versionInput, outcome: text(MAX_NOTE_LENGTH).nullish() });
export type EditActionBody = z.output<typeof editActionSchema>;

export const cancellationSchema = z.object({
  reason: requiredText(MAX_REASON_LENGTH),
  version: versionInput.optional(),
});
export type CancellationBody = z.output<typeof cancellationSchema>;

export const assignmentSchema = z.object({
  assignee_id: idSchema,
  /** The assignee that the caller saw, null for none. When it is sent, a loan that has moved since gives 409. */
  from_assignee_id: idSchema.nullish(),
});
export type AssignmentBody = z.output<typeof assignmentSchema>;

const plannedStepSchema = recoveryActionSchema.pick({
  id: true,
  type: true,
  planned_on: true,
  assignee_id: true,
  version: true,
});
export type PlannedStep = z.infer<typeof plannedStepSchema>;

/** An overdue loan as its card shows it. `id` is the loan's. */
export const workItemSchema = loanSchema
  .pick({
    id: true,
    number: true,
    customer_id: true,
    customer_name: true,
    assignee_id: true,
    outstanding: true,
    arrears: true,
    dpd: true,
  })
  .extend({
    customer_phone: z.string().nullable(),
    /** Null when the loan does not need the caller today. */
    reason: z.enum(WORK_REASONS).nullable(),
    /** The caller's earliest planned action, or else a colleague's. */
    next_action: plannedStepSchema.nullable(),
    last_action: recoveryActionSchema.pick({ type: true, result: true, outcome: true, executed_at: true }).nullable(),
    /** The latest one. */
    promise: promiseSchema.pick({ amount: true, due_on: true, paid_amount: true, status: true }).nullable(),
    standing: contactStandingSchema,
  });
export type WorkItem = z.infer<typeof workItemSchema>;

export const worklistQuerySchema = pageQuerySchema.extend({ list: z.enum(WORK_LISTS).default('today') });
export type WorklistQuery = z.output<typeof worklistQuerySchema>;

export const worklistSchema = pageSchema(workItemSchema).extend({
  /** Each stops at 1000. */
  counts: z.record(z.enum(WORK_LISTS), z.number()),
});
export type Worklist = z.infer<typeof worklistSchema>;

export const recoveryEndpoints = {
  getWorklist: defineEndpoint(addresses.getWorklist, {
    summary: 'One of the caller’s five lists of overdue loans, and the size of each',
    query: worklistQuerySchema,
    reply: worklistSchema,
  }),
  assignLoan: defineEndpoint(addresses.assignLoan, {
    summary: 'Take a loan or hand it over, with its planned actions',
    body: assignmentSchema,
    reply: loanDetailSchema,
  }),
  listRecoveryActions: defineEndpoint(addresses.listRecoveryActions, {
    summary: 'A loan’s recovery actions, oldest first',
    query: pageQuerySchema,
    reply: pageSchema(recoveryActionSchema),
  }),
  addRecoveryAction: defineEndpoint(addresses.addRecoveryAction, {
    summary: 'Plan an action on an overdue loan, or record one that was not planned',
    body: newActionSchema,
    reply: recoveryActionSchema,
    status: 201,
  }),
  getRecoveryAction: defineEndpoint(addresses.getRecoveryAction, {
    summary: 'A recovery action',
    reply: recoveryActionSchema,
  }),
  editRecoveryAction: defineEndpoint(addresses.editRecoveryAction, {
    summary: 'Change a planned action, or correct the notes and outcome of an executed one',
    body: editActionSchema,
    reply: recoveryActionSchema,
  }),
  executeRecoveryAction: defineEndpoint(addresses.executeRecoveryAction, {
    summary: 'Record the outcome, with any promise and follow-up',
    body: executionSchema,
    reply: recoveryActionSchema,
  }),
  cancelRecoveryAction: defineEndpoint(addresses.cancelRecoveryAction, {
    summary: 'Cancel a planned action',
    body: cancellationSchema,
    reply: recoveryActionSchema,
  }),
};
