import { sql } from 'drizzle-orm';
import { bigserial, check, index, integer, pgSequence, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { CUSTOMER_TYPES } from '@/shared/contract/customerRecord';
import { users } from './accounts';
import { instant, isOneOf, money, searchKey } from './columns';

export const customerNumbers = pgSequence('customer_numbers');

export const customers = pgTable(
  'customers',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Order of entry. */
    entry: bigserial({ mode: 'number' }),
    number: text().notNull(),
    name: text().notNull(),
    type: text({ enum: CUSTOMER_TYPES }).notNull(),
    national_id: text().notNull(),
    phone: text(),
    address: text(),
    sector: text(),
    monthly_income: money(),
    risk_grade: integer(),
    created_by: uuid().references(() => users.id),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
    version: integer().notNull().default(1),
    // From customerKeys().
    number_key: searchKey().notNull(),
    national_id_key: searchKey().notNull(),
    search_name: searchKey().notNull(),
    search_text: text().notNull(),
  },
  (table) => [
    uniqueIndex('customers_number').on(table.number),
    uniqueIndex('customers_national_id').on(table.national_id_key),
    uniqueIndex('customers_by_entry').on(table.entry),
    index('customers_by_number').on(table.number_key, table.id),
    index('customers_by_name').on(table.search_name, table.id),
    index('customers_by_words').using('gin', table.search_text.op('gin_trgm_ops')),
    check('customers_type', isOneOf(table.type, CUSTOMER_TYPES)),
    check('customers_risk_grade', sql`${table.risk_grade} between 1 and 10`),
    check('customers_monthly_income', sql`${table.monthly_income} >= 0`),
  ],
);
