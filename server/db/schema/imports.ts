import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { CustomerFields } from '@/shared/contract/customerRecord';
import type { LoanFields } from '../../import/records';
import { instant } from './columns';
import { customers } from './customers';
import { loans, payments } from './loans';

// What the files said last time. The next import applies only what differs from it, so edits in the app survive.

export const importedCustomers = pgTable('imported_customers', {
  customer_id: uuid()
    .primaryKey()
    .references(() => customers.id),
  fields: jsonb().$type<Partial<CustomerFields>>().notNull(),
  /** The customer's version after that import. A higher one means an edit in the app. */
  version: integer().notNull(),
  /** The last edit in the app before that import, which the export must still find. */
  edited_at: instant(),
});

export const importedLoans = pgTable('imported_loans', {
  loan_id: uuid()
    .primaryKey()
    .references(() => loans.id),
  fields: jsonb().$type<Partial<LoanFields>>().notNull(),
  /** Null while the schedule is a generated one. */
  schedule_digest: text(),
});

/** A payment recorded in the app that the main system knows under another reference. */
export const paymentAliases = pgTable('payment_aliases', {
  payment_id: uuid()
    .primaryKey()
    .references(() => payments.id),
  reference: text().notNull(),
});
