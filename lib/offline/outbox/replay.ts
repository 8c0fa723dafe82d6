import { ApiError, isRefusal } from '@/lib/api/errors';
import type { Call } from '@/shared/contract';
import type { Ports } from '../ports';
import type { Outbox } from './outbox';
import { requestOf, type Write } from './write';

export const MAX_SERVER_FAILURES = 5;

export interface ReplyKeeper {
  /** Puts a reply into the cache. It comes before the write leaves the queue, so that the change never blinks out. */
  (write: Write, reply: Write['record']): Promise<void>;
}

async function send(write: Write, { call }: Ports, outbox: Outbox, keepReply: ReplyKeeper): Promise<void> {
  try {
    const request = requestOf(write) as Call<Write['name']>;
    const reply = await call(write.name, request, { idempotencyKey: write.idempotencyKey });
    await keepReply(write, reply);
    await outbox.complete(write, reply.version);
  } catch (error) {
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
export function replay(ports: Ports, outbox: Outbox, keepReply: ReplyKeeper): Promise<void> {
  return ports.tabs.exclusive(`replay/${ports.accountId}`, async () => {
    for (let write = await outbox.claimNext(); write; write = await outbox.claimNext()) {
      await send(write, ports, outbox, keepReply);
    }
  });
}
