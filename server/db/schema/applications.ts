import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Terms } from '@/shared/contract/applications';
import {
  APPLICATION_STATUSES,
  COLLATERAL_TYPES,
  OPEN_STATUSES,
  PRODUCTS,
  STEP_ACTIONS,
} from '@/shared/applications/vocabulary';
import { users } from './accounts';
import { instant, isOneOf, money, rate } from './columns';
import { customers } from './customers';

export const applicationNumbers = pgSequence('application_numbers');

/** Of a decided application. An index holds it ready for the TAT report. */
export const turnaroundSeconds = sql`greatest(0, date_part('epoch', decided_at - submitted_at))`;

export const applications = pgTable(
  'applications',
  {
    id: uuid().primaryKey().defaultRandom(),
    number: text().notNull(),
    customer_id: uuid()
      .notNull()
      .references(() => customers.id),
    product: text({ enum: PRODUCTS }),
    amount: money(),
    currency: text().notNull(),
    term_months: integer(),
    rate_pct: rate(),
    purpose: text().notNull().default(''),
    status: text({ enum: APPLICATION_STATUSES }).notNull().default('draft'),
    required_levels: integer().notNull().default(1),
    levels_done: integer().notNull().default(0),
    owner_id: uuid()
      .notNull()
      .references(() => users.id),
    /** Everyone who has owned it. A trigger keeps this, so that a change in the console counts too. */
    owner_ids: uuid().array().notNull().default([]),
    round_approver_ids: uuid().array().notNull().default([]),
    submitted_at: instant(),
    decided_at: instant(),
    version: integer().notNull().default(1),
    updated_at: instant().notNull(),
  },
  (table) => [
    uniqueIndex('applications_number').on(table.number),
    index('applications_by_customer').on(table.customer_id),
    index('applications_by_owner').on(table.owner_id, table.updated_at, table.id),
    index('applications_open_by_owner')
      .on(table.owner_id, table.status, table.updated_at, table.id)
      .where(isOneOf(table.status, OPEN_STATUSES)),
    // With all that the queue's condition reads, so that its counter needs no visit to the table.
    index('applications_queue')
      .on(table.submitted_at, table.id, table.amount, table.owner_ids, table.round_approver_ids)
      .where(isOneOf(table.status, ['submitted'])),
    index('applications_by_decision')
      .on(table.decided_at, table.submitted_at, table.product, turnaroundSeconds)
      .where(sql`${table.decided_at} is not null`),
    check('applications_status', isOneOf(table.status, APPLICATION_STATUSES)),
    check('applications_product', isOneOf(table.product, PRODUCTS)),
    check('applications_levels', sql`${table.levels_done} between 0 and ${table.required_levels}`),
    check(
      'applications_approved_at_every_level',
      sql`(${isOneOf(table.status, ['approved', 'disbursed'])}) = (${table.levels_done} = ${table.required_levels})`,
    ),
    check(
      'applications_decided',
      sql`(${isOneOf(table.status, ['approved', 'rejected', 'disbursed'])}) = (${table.decided_at} is not null)`,
    ),
    check(
      'applications_complete_once_submitted',
      sql`${isOneOf(table.status, ['draft', 'returned', 'withdrawn'])} or (num_nulls(${table.product}, ${table.amount}, ${table.term_months}, ${table.rate_pct}, ${table.submitted_at}) = 0 and ${table.amount} > 0)`,
    ),
    check('applications_owner_never_approves', sql`not (${table.owner_ids} && ${table.round_approver_ids})`),
  ],
);

export const collateral = pgTable(
  'collateral',
  {
    id: uuid().notNull().defaultRandom(),
    application_id: uuid()
      .notNull()
      .references(() => applications.id),
    position: integer().notNull(),
    type: text({ enum: COLLATERAL_TYPES }).notNull(),
    value: money(),
    description: text().notNull().default(''),
  },
  (table) => [
    primaryKey({ columns: [table.application_id, table.position] }),
    check('collateral_type', isOneOf(table.type, COLLATERAL_TYPES)),
  ],
);

/** Append-only, which a trigger enforces. */
export const approvalSteps = pgTable(
  'approval_steps',
  {
    id: uuid().notNull().defaultRandom(),
    application_id: uuid()
      .notNull()
      .references(() => applications.id),
    /** The application's version after the step. It orders the steps, and no two can share one. */
    version: integer().notNull(),
    level: integer().notNull(),
    actor_id: uuid()
      .notNull()
      .references(() => users.id),
    action: text({ enum: STEP_ACTIONS }).notNull(),
    comment: text().notNull().default(''),
    at: instant().notNull(),
    terms: jsonb().$type<Terms>(),
  },
  (table) => [
    primaryKey({ columns: [table.application_id, table.version] }),
    check('approval_steps_action', isOneOf(table.action, STEP_ACTIONS)),
  ],
);
