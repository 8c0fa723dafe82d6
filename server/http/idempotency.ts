import { and, eq, sql } from 'drizzle-orm';
import type { Instant } from '@/shared/days';
import { refused } from '@/shared/problem';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { idempotencyKeys } from '../db/schema';

const MAX_KEY_LENGTH = 200;

export type Claim = { user_id: string; key: string; request_hash: string; created_at: Instant };

const isClaimed = and(
  eq(idempotencyKeys.user_id, sql.placeholder('user_id')),
  eq(idempotencyKeys.key, sql.placeholder('key')),
);

const claimKey = prepared('claim_key', (db) =>
  db
    .insert(idempotencyKeys)
    .values({
      user_id: sql.placeholder('user_id'),
      key: sql.placeholder('key'),
      request_hash: sql.placeholder('request_hash'),
      created_at: sql.placeholder('created_at'),
    })
    .onConflictDoNothing()
    .returning({ key: idempotencyKeys.key }),
);

const storeReply = prepared('store_reply', (db) =>
  db
    .update(idempotencyKeys)
    .set({ reply: sql`${sql.placeholder('reply')}` })
    .where(isClaimed),
);

const findReply = prepared('find_reply', (db) => db.select().from(idempotencyKeys).where(isClaimed));

/**
 * Runs a write once per key, inside the write's transaction. A repeat waits on the first one's row and gets its reply.
 * A refusal rolls the claim back, so the key can be tried again.
 */
export async function onceForKey(transaction: Db, claim: Claim, write: () => Promise<string>): Promise<string> {
  if (claim.key === '' || claim.key.length > MAX_KEY_LENGTH) throw refused('idempotency_key_invalid');
  const claimed = await claimKey(transaction).execute(claim);
  if (claimed.length > 0) {
    const reply = await write();
    await storeReply(transaction).execute({ ...claim, reply });
    return reply;
  }
  const [first] = await findReply(transaction).execute(claim);
  if (!first?.reply || first.request_hash !== claim.request_hash) throw refused('idempotency_key_reused');
  return first.reply;
}
