import { ApiError, isRefusal } from '@/lib/api/errors';
import type { Call } from '@/shared/contract';
import type { Ports } from '../ports';
import type { Outbox } from './outbox';
import { requestOf, type Write } from './write';

export const MAX_SERVER_FAILURES = 5;

/** Puts the server's copy of the record into the cache before the queue changes, so that nothing blinks out. */
export interface ReplyKeeper {
  applied(write: Write, record: Write['record']): Promise<void>;
  conflicted(write: Write, record: Write['record']): Promise<void>;
}

async function send(write: Write, { call }: Ports, outbox: Outbox, keeper: ReplyKeeper): Promise<void> {
  try {
    const request = requestOf(write) as Call<Write['name']>;
    const reply = await call(write.name, request, { idempotencyKey: write.idempotencyKey });
    await keeper.applied(write, reply);
    await outbox.complete(write, reply.version);
  } catch (error) {
    if (error instanceof ApiError && error.current) await keeper.conflicted(write, error.current as Write['record']);
    if (isRefusal(error)) return outbox.park(write, { ...error.reply, status: error.status });
    if (error instanceof ApiError && error.status === 500) {
      await outbox.noteServerFailure(write, { ...error.reply, status: error.status }, MAX_SERVER_FAILURES);
    }
    throw error;
  }
}

/**
 * Sends the queue in order, one write at a time and from one tab at a time.
 * It throws at the first write whose fate is unknown, which stays at the head.
 */
export function replay(ports: Ports, outbox: Outbox, keeper: ReplyKeeper): Promise<void> {
  return ports.tabs.exclusive(`replay/${ports.accountId}`, async () => {
    for (let write = await outbox.claimNext(); write; write = await outbox.claimNext()) {
      await send(write, ports, outbox, keeper);
    }
  });
}
