import { z } from 'zod';
import {
  PRODUCTS,
  COLLATERAL_TYPES,
  APPLICATION_STATUSES,
  STEP_ACTIONS,
  APPLICATION_ACTIONS,
  APPLICATION_FILTERS,
  MAX_COLLATERAL_ITEMS,
  MAX_DRAFT_PURPOSE_LENGTH,
  MAX_COLLATERAL_DESCRIPTION_LENGTH,
  MAX_COMMENT_LENGTH,
} from '../applications/vocabulary';
import { customerSchema } from './customerRecord';
import { documentSchema } from './documents';
import { addresses } from './addresses';
import { defineEndpoint } from './endpoint';
import {
  daySchema,
  idSchema,
  instantSchema,
  moneyInput,
  moneySchema,
  pageQuerySchema,
  pageSchema,
  rateInput,
  text,
  untrimmedText,
  versionInput,
  wholeNumberInput,
} from './fields';

const collateralItemSchema = z.object({
  id: idSchema,
  type: z.enum(COLLATERAL_TYPES),
  value: moneySchema.nullable(),
  description: z.string(),
});
export type CollateralItem = z.infer<typeof collateralItemSchema>;

export const collateralSchema = collateralItemSchema.extend({ application_id: idSchema });

/** What the officer fills in. In a draft any of it may be missing or out of range. */
export const termsSchema = z.object({
  product: z.enum(PRODUCTS).nullable(),
  amount: moneySchema.nullable(),
  term_months: z.number().nullable(),
  rate_pct: z.number().nullable(),
  purpose: z.string(),
  collateral: z.array(collateralItemSchema),
});
export type Terms = z.infer<typeof termsSchema>;

export const stepSchema = z.object({
  id: idSchema,
  application_id: idSchema,
  /** The level that a decision was made at; 0 for the owner's steps. */
  level: z.number(),
  actor_id: idSchema,
  actor_name: z.string(),
  action: z.enum(STEP_ACTIONS),
  comment: z.string(),
  at: instantSchema,
  /** On a submission: what was submitted. */
  terms: termsSchema.nullable(),
});
export type Step = z.infer<typeof stepSchema>;

export const applicationSchema = termsSchema.omit({ collateral: true }).extend({
  id: idSchema,
  number: z.string(),
  customer_id: idSchema,
  customer_name: z.string(),
  currency: z.string(),
  status: z.enum(APPLICATION_STATUSES),
  required_levels: z.number(),
  levels_done: z.number(),
  owner_id: idSchema,
  /** The first submission. */
  submitted_at: instantSchema.nullable(),
  decided_at: instantSchema.nullable(),
  version: z.number(),
  updated_at: instantSchema,
});
export type Application = z.infer<typeof applicationSchema>;

export const applicationDetailSchema = applicationSchema.extend({
  owner_name: z.string(),
  /** Everyone who owns or has owned it. */
  owner_ids: z.array(idSchema),
  /** Who has approved since the last submission. */
  round_approver_ids: z.array(idSchema),
  customer: customerSchema,
  customer_exposure: moneySchema,
  customer_arrears: moneySchema,
  collateral: z.array(collateralSchema),
  steps: z.array(stepSchema),
  documents: z.array(documentSchema),
  /** Still running while undecided; null before the first submission. */
  tat_days: z.number().nullable(),
  loan_id: idSchema.nullable(),
  /** The highest limits, three at most, among approvers who may still decide it. */
  approver_limits: z.array(moneySchema),
  /** What the caller may do now. */
  allowed_actions: z.array(z.enum(APPLICATION_ACTIONS)),
  /** For an approver: the oldest other application in their queue. */
  next_in_queue_id: idSchema.nullable(),
});
export type ApplicationDetail = z.infer<typeof applicationDetailSchema>;

/** A field that is left out keeps its value. */
export const draftFieldsSchema = z.object({
  product: z.enum(PRODUCTS).nullish(),
  amount: moneyInput.nullish(),
  currency: text(10).nullish(),
  term_months: wholeNumberInput.nullish(),
  rate_pct: rateInput.nullish(),
  purpose: untrimmedText(MAX_DRAFT_PURPOSE_LENGTH).nullish(),
  collateral: z
    .array(
      z.object({
        id: idSchema.optional(),
        type: z.enum(COLLATERAL_TYPES),
        value: moneyInput.nullish(),
        description: untrimmedText(MAX_COLLATERAL_DESCRIPTION_LENGTH).nullish(),
      }),
    )
    .max(MAX_COLLATERAL_ITEMS)
    .refine((items) => new Set(items.map(({ id }, index) => id ?? index)).size === items.length, 'id_repeated')
    .optional(),
});
export type DraftFields = z.output<typeof draftFieldsSchema>;

export const stepInputSchema = z.object({
  version: versionInput.optional(),
  comment: text(MAX_COMMENT_LENGTH).nullish(),
});

const step = { body: stepInputSchema, reply: applicationDetailSchema } as const;

export const applicationEndpoints = {
  listApplications: defineEndpoint(addresses.listApplications, {
    summary: 'The caller’s own applications, or a customer’s, last changed first',
    query: pageQuerySchema.extend({ filter: z.enum(APPLICATION_FILTERS).optional(), customer_id: idSchema.optional() }),
    reply: pageSchema(applicationSchema),
  }),
  listApprovalQueue: defineEndpoint(addresses.listApprovalQueue, {
    summary: 'Applications that the caller may decide, oldest first',
    query: pageQuerySchema,
    reply: pageSchema(applicationSchema),
  }),
  createApplication: defineEndpoint(addresses.createApplication, {
    summary: 'Start a draft',
    body: draftFieldsSchema.extend({ id: idSchema.optional(), customer_id: idSchema }),
    reply: applicationDetailSchema,
    status: 201,
  }),
  getApplication: defineEndpoint(addresses.getApplication, {
    summary: 'An application with all that a decision needs',
    reply: applicationDetailSchema,
  }),
  updateApplication: defineEndpoint(addresses.updateApplication, {
    summary: 'Edit a draft or returned application (owner)',
    body: draftFieldsSchema.extend({ version: versionInput }),
    reply: applicationDetailSchema,
  }),
  listSteps: defineEndpoint(addresses.listSteps, {
    summary: 'The timeline, oldest first',
    query: pageQuerySchema,
    reply: pageSchema(stepSchema),
  }),
  listCollateral: defineEndpoint(addresses.listCollateral, {
    summary: 'The collateral',
    query: pageQuerySchema,
    reply: pageSchema(collateralSchema),
  }),
  submitApplication: defineEndpoint(addresses.submitApplication, { ...step, summary: 'Submit (owner)' }),
  approveApplication: defineEndpoint(addresses.approveApplication, {
    ...step,
    summary: 'Approve a level',
  }),
  rejectApplication: defineEndpoint(addresses.rejectApplication, {
    ...step,
    summary: 'Reject, with a comment',
  }),
  returnApplication: defineEndpoint(addresses.returnApplication, {
    ...step,
    summary: 'Return, with a comment',
  }),
  withdrawApplication: defineEndpoint(addresses.withdrawApplication, {
    ...step,
    summary: 'Withdraw (owner)',
  }),
  disburseApplication: defineEndpoint(addresses.disburseApplication, {
    ...step,
    summary: 'Mark as disbursed and make the loan (owner)',
    body: stepInputSchema.extend({ disbursed_on: daySchema.nullish() }),
  }),
};
