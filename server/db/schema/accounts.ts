import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ROLES } from '@/shared/contract/endpoint';
import { instant, isOneOf, money } from './columns';

/** One row. It ties the book to its currency. */
export const installation = pgTable(
  'installation',
  { id: boolean().primaryKey().default(true), currency: text().notNull() },
  (table) => [check('installation_one_row', sql`${table.id}`)],
);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    full_name: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    approval_limit: money().notNull().default('0.00'),
    branch: text().notNull().default(''),
    password_hash: text().notNull(),
    disabled: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('users_email').on(sql`lower(btrim(${table.email}))`),
    index('users_by_limit').on(table.role, table.approval_limit),
    check('users_role', isOneOf(table.role, ROLES)),
    check('users_approval_limit', sql`${table.approval_limit} >= 0`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    token_hash: text().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    expires_at: instant().notNull(),
  },
  (table) => [index('sessions_by_user').on(table.user_id)],
);

export const signInAttempts = pgTable('sign_in_attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resets_at: instant().notNull(),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    user_id: uuid().notNull(),
    key: text().notNull(),
    request_hash: text().notNull(),
    /** JSON, as it was sent. Null only inside the transaction that claims the key. */
    reply: text(),
    created_at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.user_id, table.key] }),
    index('idempotency_keys_by_age').on(table.created_at),
  ],
);
