import { createHash, randomBytes } from 'node:crypto';
import { millisecondsInHour } from 'date-fns/constants';
import { and, eq, gt, not, sql } from 'drizzle-orm';
import { SESSION_HOURS, type Session, type User } from '@/shared/contract/auth';
import type { Instant } from '@/shared/days';
import { Problem } from '@/shared/problem';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { sessions, users } from '../db/schema';
import { userColumns } from '../users/storage';

const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

export async function startSession(
  db: Db,
  userId: string,
  now: Instant,
): Promise<Pick<Session, 'token' | 'expires_at'>> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(Date.parse(now) + SESSION_HOURS * millisecondsInHour).toISOString();
  await db.insert(sessions).values({ token_hash: hashOf(token), user_id: userId, expires_at: expiresAt });
  return { token, expires_at: expiresAt };
}

const findUser = prepared('user_of_token', (db) =>
  db
    .select(userColumns)
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.user_id))
    .where(
      and(
        eq(sessions.token_hash, sql.placeholder('hash')),
        gt(sessions.expires_at, sql.placeholder('now')),
        not(users.disabled),
      ),
    ),
);

/** Reads the account afresh, so that a change of role, limit or state in the console acts at once. */
export async function userOfToken(db: Db, token: string, now: Date): Promise<User> {
  const [user] = token ? await findUser(db).execute({ hash: hashOf(token), now: now.toISOString() }) : [];
  if (!user) throw new Problem(401, 'not_signed_in');
  return user;
}

export async function endSession(db: Db, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.token_hash, hashOf(token)));
}

export async function endSessionsOf(db: Db, userId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.user_id, userId));
}
