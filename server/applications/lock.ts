import { eq, sql } from 'drizzle-orm';
import { refusalOf } from '@/shared/applications/permissions';
import type { ApplicationAction } from '@/shared/applications/vocabulary';
import { conflict } from '@/shared/problem';
import { prepared } from '../db/prepared';
import { applications } from '../db/schema';
import { found } from '../http/found';
import type { Scope } from '../http/route';
import { loadApplication } from './detail';

export type ApplicationRow = typeof applications.$inferSelect;

const lockRow = prepared('lock_application', (db) =>
  db
    .select()
    .from(applications)
    .where(eq(applications.id, sql.placeholder('id')))
    .for('no key update'),
);

/** Locks the application for the rest of the transaction, once the user, its state and the version allow the action. */
export async function lockFor(
  action: ApplicationAction,
  scope: Scope,
  id: string,
  version: number | undefined,
): Promise<ApplicationRow> {
  const application = found(await lockRow(scope.db).execute({ id }));
  const refusal = refusalOf(action, application, scope.user);
  if (refusal && refusal.status !== 409) throw refusal;
  const isStale = version !== undefined && version !== application.version;
  const code = isStale ? 'stale_version' : refusal?.code;
  if (code) throw conflict(code, await loadApplication(scope, id));
  return application;
}
