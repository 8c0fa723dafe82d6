import { sql } from 'drizzle-orm';
import { bigserial, check, customType, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { DocumentFailure, DocumentRecord } from '@/shared/contract/documents';
import { DOCUMENT_KINDS, DOCUMENT_STATUSES } from '@/shared/documents/vocabulary';
import type { DocumentContent } from '@/shared/documents/content';
import { users } from './accounts';
import { applications } from './applications';
import { instant, isOneOf } from './columns';
import { customers } from './customers';
import { recoveryActions } from './recovery';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Order of entry. */
    entry: bigserial({ mode: 'number' }),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    status: text({ enum: DOCUMENT_STATUSES }).notNull(),
    reference: text().notNull(),
    subject: text(),
    application_id: uuid().references(() => applications.id),
    customer_id: uuid().references(() => customers.id),
    recovery_action_id: uuid().references(() => recoveryActions.id),
    scope: jsonb().$type<DocumentRecord['scope']>(),
    file_path: text().notNull(),
    failure: jsonb().$type<DocumentFailure>(),
    /** How many times a server has taken the job since it was requested or retried. */
    attempts: integer().notNull().default(0),
    /** Until then, other servers leave the job alone. */
    leased_until: instant(),
    created_by: uuid()
      .notNull()
      .references(() => users.id),
    created_at: instant().notNull(),
  },
  (table) => [
    index('documents_by_application').on(table.application_id, table.entry),
    index('documents_by_customer').on(table.customer_id, table.entry),
    index('documents_by_action')
      .on(table.recovery_action_id, table.entry)
      .where(sql`${table.recovery_action_id} is not null`),
    index('documents_reports')
      .on(table.entry)
      .where(isOneOf(table.kind, ['tat_report'])),
    index('documents_waiting')
      .on(table.entry)
      .where(isOneOf(table.status, ['generating'])),
    check('documents_kind', isOneOf(table.kind, DOCUMENT_KINDS)),
    check('documents_status', isOneOf(table.status, DOCUMENT_STATUSES)),
  ],
);

/** The heavy part of a document: what it says until it is drawn, and from then on its PDF. */
export const documentFiles = pgTable(
  'document_files',
  {
    document_id: uuid()
      .primaryKey()
      .references(() => documents.id),
    content: jsonb().$type<DocumentContent>(),
    pdf: bytes(),
  },
  (table) => [check('document_files_content_or_pdf', sql`num_nonnulls(${table.content}, ${table.pdf}) = 1`)],
);
