import { lt, sql } from 'drizzle-orm';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Context } from '../context';
import { rowsOf, type Db } from './database';
import { describeError } from './errors';
import { idempotencyKeys, sessions, signInAttempts } from './schema';

const UPKEEP_INTERVAL_MS = 5 * millisecondsInMinute;
const IDEMPOTENCY_KEY_DAYS = 90;

/** Does the work of autovacuum and the checkpointer, which the embedded database lacks. */
async function tidyEmbedded(db: Db): Promise<void> {
  await db.execute(sql`select pg_stat_force_next_flush()`);
  const changed = await rowsOf<{ relname: string }>(
    db,
    sql`select relname from pg_stat_user_tables
        where schemaname = 'public' and greatest(n_dead_tup, n_mod_since_analyze) > 200 + n_live_tup / 10`,
  );
  for (const { relname } of changed) await db.execute(sql`vacuum (analyze) ${sql.identifier(relname)}`);
  await db.execute(sql`checkpoint`);
}

export async function runUpkeep({ db, database, clock }: Context): Promise<void> {
  const now = clock();
  const oldestKey = new Date(now.getTime() - IDEMPOTENCY_KEY_DAYS * millisecondsInDay);
  await db.delete(sessions).where(lt(sessions.expires_at, now.toISOString()));
  await db.delete(signInAttempts).where(lt(signInAttempts.resets_at, now.toISOString()));
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.created_at, oldestKey.toISOString()));
  if (database.kind === 'embedded') await tidyEmbedded(db);
}

export function startUpkeep(context: Context): { stop(): Promise<void> } {
  let running = Promise.resolve();
  const timer = setInterval(() => {
    running = running
      .then(() => runUpkeep(context))
      .catch((error: unknown) => context.log.warn({ error: describeError(error) }, 'Upkeep failed'));
  }, UPKEEP_INTERVAL_MS);
  return {
    stop: () => {
      clearInterval(timer);
      return running;
    },
  };
}
