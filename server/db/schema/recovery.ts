import { sql } from 'drizzle-orm';
import { bigserial, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { ActionDetails } from '@/shared/contract/recoveryRecords';
import {
  ACTION_RESULTS,
  ACTION_STATUSES,
  ACTION_TYPES,
  CONTACT_WARNINGS,
  LOAN_EVENT_KINDS,
} from '@/shared/recovery/vocabulary';
import { users } from './accounts';
import { day, instant, isOneOf, money } from './columns';
import { loans } from './loans';

const userId = () => uuid().references(() => users.id);

const recordOfLoan = () => ({
  id: uuid().primaryKey().defaultRandom(),
  /** Order of entry. */
  entry: bigserial({ mode: 'number' }),
  loan_id: uuid()
    .notNull()
    .references(() => loans.id),
});

export const recoveryActions = pgTable(
  'recovery_actions',
  {
    ...recordOfLoan(),
    type: text({ enum: ACTION_TYPES }).notNull(),
    status: text({ enum: ACTION_STATUSES }).notNull(),
    planned_on: day().notNull(),
    assignee_id: userId().notNull(),
    notes: text().notNull().default(''),
    details: jsonb().$type<ActionDetails>().notNull().default({}),
    result: text({ enum: ACTION_RESULTS }),
    outcome: text(),
    warnings: text({ enum: CONTACT_WARNINGS }).array().notNull().default([]),
    executed_at: instant(),
    executed_by: userId(),
    received_at: instant(),
    cancel_reason: text(),
    created_by: userId().notNull(),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
    version: integer().notNull().default(1),
    edited_version: integer().notNull().default(1),
  },
  (table) => [
    index('recovery_actions_by_loan').on(table.loan_id),
    index('recovery_actions_planned')
      .on(table.assignee_id, table.loan_id)
      .where(sql`${table.status} = 'planned'`),
    index('recovery_actions_executed')
      .on(table.executed_by, table.executed_at, table.type)
      .where(sql`${table.executed_by} is not null`),
    check('recovery_actions_type', isOneOf(table.type, ACTION_TYPES)),
    check('recovery_actions_status', isOneOf(table.status, ACTION_STATUSES)),
    check('recovery_actions_result', isOneOf(table.result, ACTION_RESULTS)),
    check(
      'recovery_actions_execution',
      sql`num_nonnulls(${table.outcome}, ${table.executed_at}, ${table.executed_by}, ${table.received_at}) = case when ${table.status} = 'executed' then 4 else 0 end`,
    ),
    check('recovery_actions_cancellation', sql`(${table.status} = 'cancelled') = (${table.cancel_reason} is not null)`),
  ],
);

/** A promise's status is not stored: judgePromises() works it out from the payments. */
export const promises = pgTable(
  'promises',
  {
    ...recordOfLoan(),
    action_id: uuid()
      .notNull()
      .unique('promises_one_per_action')
      .references(() => recoveryActions.id),
    amount: money().notNull(),
    due_on: day().notNull(),
    made_on: day().notNull(),
    made_at: instant().notNull(),
    made_by: userId().notNull(),
    earlier_payment_ids: uuid().array().notNull().default([]),
  },
  (table) => [
    index('promises_by_loan').on(table.loan_id),
    index('promises_by_officer').on(table.made_by, table.due_on, table.loan_id),
    check('promises_terms', sql`${table.amount} > 0 and ${table.due_on} >= ${table.made_on}`),
  ],
);

/** Corrections, handovers and cancellations. Append-only; a trigger enforces it. */
export const loanEvents = pgTable(
  'loan_events',
  {
    ...recordOfLoan(),
    kind: text({ enum: LOAN_EVENT_KINDS }).notNull(),
    at: instant().notNull(),
    actor_id: userId(),
    action_id: uuid().references(() => recoveryActions.id),
    from_id: userId(),
    to_id: userId(),
    earlier_notes: text(),
    earlier_outcome: text(),
    reason: text(),
  },
  (table) => [
    index('loan_events_by_loan').on(table.loan_id),
    check('loan_events_kind', isOneOf(table.kind, LOAN_EVENT_KINDS)),
  ],
);
