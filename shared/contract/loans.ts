import { z } from 'zod';
import { DPD_BANDS, LOAN_STATUSES, MAX_REASON_LENGTH, MAX_REFERENCE_LENGTH } from '../loans/vocabulary';
import { collateralSchema } from './applications';
import { customerSchema } from './customerRecord';
import { addresses } from './addresses';
import { defineEndpoint } from './endpoint';
import {
  daySchema,
  idSchema,
  instantSchema,
  moneySchema,
  pageQuerySchema,
  pageSchema,
  positiveMoneyInput,
  requiredText,
  searchQuerySchema,
  text,
} from './fields';
import { loanEventSchema, promiseSchema, recoveryActionSchema } from './recoveryRecords';

export const loanSchema = z.object({
  id: idSchema,
  number: z.string(),
  /** Null for an imported loan. */
  application_id: idSchema.nullable(),
  customer_id: idSchema,
  customer_name: z.string(),
  principal: moneySchema,
  rate_pct: z.number(),
  term_months: z.number(),
  disbursed_on: daySchema,
  /** Unpaid principal. */
  outstanding: moneySchema,
  status: z.enum(LOAN_STATUSES),
  assignee_id: idSchema.nullable(),
  /** The due date of the oldest unpaid installment. */
  next_due_on: daySchema.nullable(),
  dpd: z.number(),
  arrears: moneySchema,
  /** Goes up whenever anything in the loan's detail changes. */
  revision: z.number(),
});
export type Loan = z.infer<typeof loanSchema>;

export const installmentSchema = z.object({
  id: idSchema,
  loan_id: idSchema,
  seq: z.number(),
  due_date: daySchema,
  amount: moneySchema,
  interest: moneySchema,
  principal: moneySchema,
  paid_amount: moneySchema,
  /** Interest given up by a settlement. */
  waived_amount: moneySchema,
  /** The date of the payment that completed it. */
  paid_on: daySchema.nullable(),
});
export type Installment = z.infer<typeof installmentSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  loan_id: idSchema,
  amount: moneySchema,
  paid_on: daySchema,
  reference: z.string(),
  settle: z.boolean(),
  /** Null for an imported payment. */
  recorded_by: idSchema.nullable(),
  recorded_by_name: z.string().nullable(),
  recorded_at: instantSchema,
  reversed_at: instantSchema.nullable(),
  reversed_by: idSchema.nullable(),
  reversed_by_name: z.string().nullable(),
  reversal_reason: z.string().nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const loanDetailSchema = loanSchema.extend({
  assignee_name: z.string().nullable(),
  customer: customerSchema,
  collateral: z.array(collateralSchema),
  installments: z.array(installmentSchema),
  /** In order of entry, reversed ones too. */
  payments: z.array(paymentSchema),
  recovery_actions: z.array(recoveryActionSchema),
  promises: z.array(promiseSchema),
  events: z.array(loanEventSchema),
});
export type LoanDetail = z.infer<typeof loanDetailSchema>;

export const loanQuerySchema = searchQuerySchema.extend({
  /** `active` includes overdue loans. */
  status: z.enum([...LOAN_STATUSES, 'overdue']).optional(),
  dpd_band: z.enum(DPD_BANDS).optional(),
  assignee: z.enum(['me', 'none']).optional(),
  customer_id: idSchema.optional(),
});
export type LoanQuery = z.output<typeof loanQuerySchema>;

export const paymentReferenceInput = text(MAX_REFERENCE_LENGTH);

export const paymentInputSchema = z.object({
  id: idSchema.optional(),
  /** May be left out of a settlement. */
  amount: positiveMoneyInput.nullish(),
  paid_on: daySchema.nullish(),
  reference: paymentReferenceInput.nullish(),
  settle: z.boolean().nullish(),
});
export type PaymentInput = z.output<typeof paymentInputSchema>;

export const loanEndpoints = {
  listLoans: defineEndpoint(addresses.listLoans, {
    summary: 'Search loans; without a query, the most overdue come first',
    query: loanQuerySchema,
    reply: pageSchema(loanSchema),
  }),
  getLoan: defineEndpoint(addresses.getLoan, {
    summary: 'A loan with its schedule, payments and recovery history',
    reply: loanDetailSchema,
  }),
  listInstallments: defineEndpoint(addresses.listInstallments, {
    summary: 'The schedule, oldest first',
    query: pageQuerySchema,
    reply: pageSchema(installmentSchema),
  }),
  recordPayment: defineEndpoint(addresses.recordPayment, {
    summary: 'Record money received, or a settlement in full',
    body: paymentInputSchema,
    reply: paymentSchema,
    status: 201,
  }),
  reversePayment: defineEndpoint(addresses.reversePayment, {
    summary: 'Reverse a payment',
    body: z.object({ reason: requiredText(MAX_REASON_LENGTH) }),
    reply: paymentSchema,
  }),
};
