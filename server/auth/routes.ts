import { sql } from 'drizzle-orm';
import { Problem } from '@/shared/problem';
import { route, type Route } from '../http/route';
import { emailKey, findAccount } from '../users/storage';
import { passwordMatches } from './passwords';
import { endSession, startSession } from './sessions';
import { countSignInAttempt } from './throttle';

export const authRoutes: Route[] = [
  route('getHealth', async ({ db }) => {
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  }),

  route('signIn', async ({ db, body, client, now, settings }) => {
    const forgiveAttempt = await countSignInAttempt(db, emailKey(body.email), client.address, now);
    const account = await findAccount(db, body.email);
    const matches = await passwordMatches(account?.password_hash, body.password);
    if (!account || !matches || account.disabled) throw new Problem(401, 'wrong_credentials');
    await forgiveAttempt();
    const { password_hash, disabled, ...user } = account;
    return { ...(await startSession(db, user.id, now)), user, institution: settings.institution };
  }),

  route('signOut', async ({ db, client }) => {
    await endSession(db, client.token);
    return {};
  }),

  route('getMe', ({ user, settings }) => ({ ...user, institution: settings.institution })),
];
