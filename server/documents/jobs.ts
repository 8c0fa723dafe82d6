import type { Context } from '../context';
import { describeError } from '../db/errors';
import { Drawer, type DrawReply } from './drawer';
import { claimJob, finishJob, type Job } from './queue';

/** For the jobs of a server that was killed. A server starts its own at once. */
const POLL_MS = 2000;
/** A document that brings servers down must not do so for ever. */
const MAX_ATTEMPTS = 5;
const NOT_DRAWN: DrawReply = { failure: { code: 'document_not_drawn', params: {} } };

const wakers = new WeakMap<Context, () => void>();

/** Tells this server's job loop that a document is waiting. */
export function wakeDocumentJobs(context: Context): void {
  wakers.get(context)?.();
}

/** Draws waiting documents one at a time. Stopping finishes the one in hand. */
export function startDocumentJobs(context: Context): { stop(): Promise<void> } {
  const { db, log, settings } = context;
  const drawer = new Drawer();
  let isStopping = false;
  let running: Promise<void> | undefined;
  let wasWoken = false;

  async function outcomeOf({ id, attempts, content }: Job): Promise<DrawReply> {
    try {
      if (!content || attempts > MAX_ATTEMPTS) throw new Error(`Gave up after ${attempts - 1} unfinished attempts`);
      return await drawer.draw({ content, fontsDir: settings.fontsDir });
    } catch (error) {
      log.error({ document: id, error: describeError(error) }, 'A document could not be drawn');
      return NOT_DRAWN;
    }
  }

  async function drain(): Promise<void> {
    while (wasWoken && !isStopping) {
      wasWoken = false;
      const job = await claimJob(db, context.clock());
      if (!job) continue;
      wasWoken = true;
      await finishJob(db, job.id, await outcomeOf(job));
    }
  }

  function wake(): void {
    wasWoken = true;
    running ??= drain()
      .catch((error: unknown) => log.warn({ error: describeError(error) }, 'Document jobs will be tried again'))
      .finally(() => (running = undefined));
  }

  const timer = setInterval(wake, POLL_MS);
  wakers.set(context, wake);
  wake();
  return {
    async stop() {
      isStopping = true;
      clearInterval(timer);
      await running;
      await drawer.close();
    },
  };
}
