import { createHash } from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import { eq, sql } from 'drizzle-orm';
import { ipKeyGenerator } from 'express-rate-limit';
import type { Instant } from '@/shared/days';
import { Problem } from '@/shared/problem';
import type { Db } from '../db/database';
import { signInAttempts } from '../db/schema';

const WINDOW_MS = 15 * millisecondsInMinute;
export const FAILURES_PER_ACCOUNT = 10;
export const FAILURES_PER_ADDRESS = 300;

// Hashed, because people type passwords into the e-mail field.
const keyOf = (...parts: string[]): string => createHash('sha256').update(JSON.stringify(parts)).digest('base64url');

async function countAgainst(db: Db, key: string, limit: number, now: Instant): Promise<void> {
  const windowOver = sql`${signInAttempts.resets_at} <= ${now}`;
  const [attempts] = await db
    .insert(signInAttempts)
    .values({ key, count: 1, resets_at: new Date(Date.parse(now) + WINDOW_MS).toISOString() })
    .onConflictDoUpdate({
      target: signInAttempts.key,
      set: {
        count: sql`case when ${windowOver} then 1 else ${signInAttempts.count} + 1 end`,
        resets_at: sql`case when ${windowOver} then excluded.resets_at else ${signInAttempts.resets_at} end`,
      },
    })
    .returning();
  if (attempts && attempts.count > limit) {
    const minutes = Math.ceil((Date.parse(attempts.resets_at) - Date.parse(now)) / millisecondsInMinute);
    throw new Problem(429, 'too_many_attempts', { params: { minutes } });
  }
}

/**
 * Counts an attempt before the password is checked, so that a burst cannot slip past, and returns the function that
 * takes it back on success. Counts belong to the caller's address, so a stranger elsewhere cannot lock anyone out.
 * They never depend on whether the account exists.
 */
export async function countSignInAttempt(
  db: Db,
  email: string,
  address: string,
  now: Instant,
): Promise<() => Promise<void>> {
  const network = ipKeyGenerator(address);
  const [accountKey, addressKey] = [keyOf(network, email), keyOf(network)];
  await countAgainst(db, accountKey, FAILURES_PER_ACCOUNT, now);
  await countAgainst(db, addressKey, FAILURES_PER_ADDRESS, now);
  return async () => {
    await db.delete(signInAttempts).where(eq(signInAttempts.key, accountKey));
    await db
      .update(signInAttempts)
      .set({ count: sql`${signInAttempts.count} - 1` })
      .where(eq(signInAttempts.key, addressKey));
  };
}
