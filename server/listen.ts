import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApp, type CallsInHand } from './app';
import type { Context } from './context';
import { describeError } from './db/errors';
import { startUpkeep } from './db/upkeep';
import { checkDocumentSettings } from './documents/checkSettings';
import { startDocumentJobs } from './documents/jobs';
import { OperatorError } from './operatorError';

const SHUTDOWN_GRACE_MS = 20_000;
const IDLE_SWEEP_MS = 50;

export interface RunningServer {
  url: string;
  /** Finishes the requests and the job in hand. The context stays open. */
  stop(): Promise<void>;
}

/** Starts the HTTP server and the background work. */
export async function listen(context: Context, webDir?: string): Promise<RunningServer> {
  checkDocumentSettings(context.settings);
  const { host, port } = context.settings;
  const inHand: CallsInHand = new Set();
  const server = createApp(context, inHand, webDir).listen(port, host);
  await once(server, 'listening').catch((error: unknown) => {
    throw new OperatorError(`Cannot listen on HOST ${host} and PORT ${port}: ${describeError(error).message}`);
  });
  // Longer than a proxy's usual 60 s, so that it never reuses a connection that we have just closed.
  server.keepAliveTimeout = 65_000;
  const background = [startUpkeep(context), startDocumentJobs(context)];

  async function stop(): Promise<void> {
    const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
    const overdue = sleep(SHUTDOWN_GRACE_MS, null, { ref: false }).then(() => server.closeAllConnections());
    await once(server.close(), 'close');
    clearInterval(sweep);
    await Promise.race([Promise.allSettled(inHand), overdue]);
    await Promise.all(background.map((work) => work.stop()));
  }

  return { url: `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`, stop };
}
