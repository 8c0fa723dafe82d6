import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import type { DocumentContent } from '@/shared/documents/content';
import type { Db } from '../db/database';
import { documentFiles, documents } from '../db/schema';
import { isOneOf } from '../db/schema/columns';
import type { DrawReply } from './drawer';

/** How long the job of a killed server waits. If a slow server outlives it, two draw the same content and one is kept. */
export const LEASE_MS = 10_000;

export interface Job {
  id: string;
  attempts: number;
  content: DocumentContent | null;
}

const isWaiting = isOneOf(documents.status, ['generating']);

/** Takes the oldest document that no server is drawing. */
export async function claimJob(db: Db, now: Date): Promise<Job | undefined> {
  const oldestFree = db
    .select({ id: documents.id })
    .from(documents)
    .where(and(isWaiting, or(isNull(documents.leased_until), lte(documents.leased_until, now.toISOString()))))
    .orderBy(documents.entry)
    .limit(1)
    .for('no key update', { skipLocked: true });
  const [job] = await db
    .update(documents)
    .set({ attempts: sql`${documents.attempts} + 1`, leased_until: new Date(now.getTime() + LEASE_MS).toISOString() })
    .from(documentFiles)
    .where(and(eq(documents.id, oldestFree), eq(documentFiles.document_id, documents.id)))
    .returning({ id: documents.id, attempts: documents.attempts, content: documentFiles.content });
  return job;
}

/** The first outcome stands, so a file never changes once it is ready. */
export async function finishJob(db: Db, id: string, outcome: DrawReply): Promise<void> {
  await db.transaction(async (transaction) => {
    const finished = await transaction
      .update(documents)
      .set('pdf' in outcome ? { status: 'ready' } : { status: 'failed', failure: outcome.failure })
      .where(and(eq(documents.id, id), isWaiting))
      .returning({ id: documents.id });
    if (finished.length === 0 || !('pdf' in outcome)) return;
    await transaction
      .update(documentFiles)
      .set({ content: null, pdf: outcome.pdf })
      .where(eq(documentFiles.document_id, id));
  });
}
