import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  check,
  index,
  integer,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { LOAN_STATUSES } from '@/shared/loans/vocabulary';
import { users } from './accounts';
import { applications } from './applications';
import { day, instant, isOneOf, money, rate, searchKey } from './columns';
import { customers } from './customers';

export const loanNumbers = pgSequence('loan_numbers');

export const loans = pgTable(
  'loans',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Order of entry. */
    entry: bigserial({ mode: 'number' }),
    number: text().notNull(),
    application_id: uuid().references(() => applications.id),
    customer_id: uuid()
      .notNull()
      .references(() => customers.id),
    principal: money().notNull(),
    rate_pct: rate().notNull(),
    term_months: integer().notNull(),
    disbursed_on: day().notNull(),
    assignee_id: uuid().references(() => users.id),
    created_at: instant().notNull(),
    // From replayLedger().
    outstanding: money().notNull(),
    status: text({ enum: LOAN_STATUSES }).notNull(),
    next_due_on: day(),
    /** A trigger raises this on every update of the row, and when the customer changes. */
    revision: integer().notNull().default(1),
    /** From numberKey(). */
    number_key: searchKey().notNull(),
    // A trigger copies these from the customer, so that a search reads one table.
    customer_name: text().notNull().default(''),
    search_name: searchKey().notNull().default(''),
    search_text: text().notNull().default(''),
  },
  (table) => [
    uniqueIndex('loans_number').on(table.number),
    uniqueIndex('loans_one_per_application')
      .on(table.application_id)
      .where(sql`${table.application_id} is not null`),
    uniqueIndex('loans_by_entry').on(table.entry),
    index('loans_by_customer').on(table.customer_id),
    index('loans_by_due_date').on(table.status, table.next_due_on, table.id),
    index('loans_by_assignee').on(table.assignee_id, table.status, table.next_due_on, table.id),
    index('loans_by_number').on(table.number_key, table.id),
    index('loans_by_name').on(table.search_name, table.id),
    index('loans_by_words').using('gin', table.search_text.op('gin_trgm_ops')),
    check('loans_status', isOneOf(table.status, LOAN_STATUSES)),
    check('loans_outstanding', sql`${table.principal} > 0 and ${table.outstanding} between 0 and ${table.principal}`),
    check(
      'loans_closed_when_paid',
      sql`${table.status} = 'written_off' or (${table.status} = 'closed') = (${table.next_due_on} is null)`,
    ),
  ],
);

/** An installment's id is not stored: installmentId() makes it from the key. */
export const installments = pgTable(
  'installments',
  {
    loan_id: uuid()
      .notNull()
      .references(() => loans.id),
    seq: integer().notNull(),
    due_date: day().notNull(),
    amount: money().notNull(),
    interest: money().notNull(),
    principal: money().notNull(),
    // From replayLedger().
    paid_amount: money().notNull().default('0.00'),
    waived_amount: money().notNull().default('0.00'),
    paid_on: day(),
  },
  (table) => [
    primaryKey({ columns: [table.loan_id, table.seq] }),
    check(
      'installments_add_up',
      sql`least(${table.interest}, ${table.principal}, ${table.paid_amount}, ${table.waived_amount}) >= 0 and ${table.amount} = ${table.interest} + ${table.principal} and ${table.paid_amount} + ${table.waived_amount} <= ${table.amount}`,
    ),
  ],
);

/** Append-only, but for a reversal that is written once. A trigger enforces it. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Order of entry. */
    entry: bigserial({ mode: 'number' }),
    loan_id: uuid()
      .notNull()
      .references(() => loans.id),
    amount: money().notNull(),
    paid_on: day().notNull(),
    reference: text().notNull(),
    settle: boolean().notNull().default(false),
    recorded_by: uuid().references(() => users.id),
    recorded_at: instant().notNull(),
    reversed_at: instant(),
    reversed_by: uuid().references(() => users.id),
    reversal_reason: text(),
  },
  (table) => [
    index('payments_by_loan').on(table.loan_id, table.paid_on),
    // Folds ASCII only, so that under no locale does it refuse what referenceKey() allows.
    uniqueIndex('payments_reference')
      .on(table.loan_id, sql`lower(${table.reference} collate "C")`)
      .where(sql`${table.reversed_at} is null`),
    check('payments_amount', sql`${table.amount} > 0`),
    check('payments_reversal', sql`(${table.reversed_at} is null) = (${table.reversal_reason} is null)`),
  ],
);
