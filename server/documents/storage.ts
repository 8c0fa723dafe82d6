import { randomUUID } from 'node:crypto';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { DocumentFailure, DocumentRecord, DocumentRequest } from '@/shared/contract/documents';
import type { DocumentKind } from '@/shared/documents/vocabulary';
import type { Page, PageQuery } from '@/shared/contract/fields';
import type { DocumentContent } from '@/shared/documents/content';
import type { Issue } from '@/shared/documents/formats';
import { referenceOf } from '@/shared/documents/rules';
import { englishMessage } from '@/shared/messages';
import { conflict } from '@/shared/problem';
import type { Db } from '../db/database';
import { pagedList } from '../db/paging';
import { prepared } from '../db/prepared';
import { documentFiles, documents } from '../db/schema';
import { isOneOf } from '../db/schema/columns';
import { found } from '../http/found';
import type { Scope } from '../http/route';
import { nameOf } from '../users/storage';

const { entry, attempts, leased_until, ...storedColumns } = getTableColumns(documents);
const columns = { ...storedColumns, created_by_name: nameOf<string>(documents.created_by) };

type Row = Omit<DocumentRecord, 'failure'> & { failure: DocumentFailure | null };

export const documentOf = ({ failure, ...row }: Row): DocumentRecord => ({
  ...row,
  failure: failure && { ...failure, message: englishMessage(failure.code, failure.params) },
});

/** A record's documents in a nested query, newest first, for `documentOf`. */
export const nestedDocuments = {
  columns: { entry: false, attempts: false, leased_until: false } as const,
  extras: { created_by_name: columns.created_by_name.as('created_by_name') },
  orderBy: desc(documents.entry),
};

const byId = prepared('document_by_id', (db) =>
  db
    .select(columns)
    .from(documents)
    .where(eq(documents.id, sql.placeholder('id'))),
);

export async function loadDocument(db: Db, id: string): Promise<DocumentRecord> {
  return documentOf(found(await byId(db).execute({ id })));
}

const LISTS = {
  application: eq(documents.application_id, sql.placeholder('id')),
  recoveryAction: eq(documents.recovery_action_id, sql.placeholder('id')),
  tatReports: isOneOf(documents.kind, ['tat_report']),
};
type List = keyof typeof LISTS;

const readDocuments = pagedList({ table: documents, columns }, (list: List) => [
  { where: LISTS[list], keys: [documents.entry], descending: true },
]);

/** Newest first. `id` is that of the application or the action. */
export async function pageOfDocuments(
  db: Db,
  query: PageQuery,
  list: List,
  id?: string,
): Promise<Page<DocumentRecord>> {
  const page = await readDocuments(db, query, list, { id });
  return { ...page, items: page.items.map(documentOf) };
}

/** Null until the document is ready. */
export async function loadPdf(db: Db, id: string): Promise<Uint8Array | null> {
  const [file] = await db
    .select({ pdf: documentFiles.pdf })
    .from(documentFiles)
    .where(eq(documentFiles.document_id, id));
  return file?.pdf ?? null;
}

type Subject = Partial<
  Pick<DocumentRecord, 'subject' | 'application_id' | 'customer_id' | 'recovery_action_id' | 'scope'>
>;

/** A finished PDF, or the content to draw. The content is fixed here, so a document shows the data as of its request. */
type Source = Uint8Array | ((issue: Issue) => DocumentContent);

export async function addDocument(
  { db, user, now, today, calendar, settings }: Scope,
  { id = randomUUID(), language }: DocumentRequest,
  about: Subject & { kind: DocumentKind },
  source: Source,
): Promise<DocumentRecord> {
  const reference = referenceOf(about.kind, id);
  const { name: institution, currency } = settings.institution;
  const issue = { reference, language, institution, currency, today, calendar };
  const file = typeof source === 'function' ? { content: source(issue) } : { pdf: source };
  const status = file.pdf ? 'ready' : 'generating';
  const added = await db
    .insert(documents)
    .values({
      ...about,
      id,
      reference,
      status,
      file_path: `/documents/${id}/file`,
      created_by: user.id,
      created_at: now,
    })
    .onConflictDoNothing()
    .returning({ id: documents.id });
  if (added.length === 0) throw conflict('id_taken');
  await db.insert(documentFiles).values({ document_id: id, ...file });
  return loadDocument(db, id);
}

/** False when the document is not a failed one. */
export async function requeueDocument(db: Db, id: string): Promise<boolean> {
  const requeued = await db
    .update(documents)
    .set({ status: 'generating', failure: null, attempts: 0, leased_until: null })
    .where(and(eq(documents.id, id), eq(documents.status, 'failed')))
    .returning({ id: documents.id });
  return requeued.length > 0;
}
