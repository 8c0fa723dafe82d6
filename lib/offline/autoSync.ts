import type { Connection } from '@/lib/api/connection';
import { filterKeyOf, type ReadRequest } from './cacheKeys';
import type { Workspace } from './workspace';

/** Long enough for the keystrokes of one word to merge into one request. */
const SEND_DELAY_MS = 600;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * 60_000;
/** The first screen's own request goes first. */
const FIRST_REFRESH_MS = 500;
const REFRESH_AFTER_WRITE_MS = 3_000;
const REFRESH_EVERY_MS = 5 * 60_000;

const UNASSIGNED: ReadRequest = { name: 'getWorklist', query: { list: 'unassigned' } };

/** Runs a task after a delay, and again with backoff for as long as it fails. */
class Job {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private isStopped = false;

  constructor(private readonly task: () => Promise<void>) {}

  get isBackingOff(): boolean {
    return this.failures > 0;
  }

  schedule(delay: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped) this.timer = setTimeout(() => void this.run(), delay);
  }

  async run(): Promise<void> {
    clearTimeout(this.timer);
    try {
      await this.task();
      this.failures = 0;
    } catch {
      // The spread keeps a branch's phones from all coming back at the same moment.
      const delay = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
      this.schedule(delay * (0.75 + Math.random() / 4));
    }
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }
}

export interface AutoSync {
  /** Sends the queue, then refreshes the working set. A failure is retried later, not thrown. */
  now(): Promise<void>;
  afterWrite(): void;
  stop(): void;
}

/** Sends and refreshes by itself: at the start, on reconnection, after each write, and every few minutes. */
export function startAutoSync(workspace: Workspace, connection: Connection, onServerChanged: () => void): AutoSync {
  const { outbox, workingSet, replies, cache } = workspace;
  const isOnline = (): boolean => connection.getState().isOnline;

  const refreshing: Job = new Job(async () => {
    if (!isOnline()) return;
    await workingSet.refresh();
    // It also has the one count of the Recovery tab that the working set cannot give.
    if (workspace.viewer.user.role === 'recovery' && !cache.has(filterKeyOf(UNASSIGNED)))
      await replies.fetch(UNASSIGNED);
    refreshing.schedule(REFRESH_EVERY_MS);
  });
  const afterWrite = (): void => {
    onServerChanged();
    refreshing.schedule(REFRESH_AFTER_WRITE_MS);
  };
  const sending = new Job(async () => {
    if (isOnline() && workspace.hasSendableWrites) await workspace.flush();
  });
  const now = async (): Promise<void> => {
    await sending.run();
    await refreshing.run();
  };

  const subscriptions = [
    connection.subscribe((state, before) => {
      if (state.isOnline && !before.isOnline) void now();
    }),
    outbox.state.subscribe(({ writes }, before) => {
      const wasSettled = before.writes.some(
        ({ id, isSent }) => isSent && !writes.some((write) => write.id === id && write.isSent),
      );
      if (wasSettled && !workspace.hasSendableWrites) afterWrite();
      if (workspace.hasSendableWrites && !sending.isBackingOff) sending.schedule(SEND_DELAY_MS);
    }),
  ];
  sending.schedule(0);
  refreshing.schedule(FIRST_REFRESH_MS);

  return {
    now,
    afterWrite,
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      sending.stop();
      refreshing.stop();
    },
  };
}
