import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { packageRoot } from '../paths';
import type { DocumentFailure } from '@/shared/contract/documents';
import type { DocumentContent } from '@/shared/documents/content';

export interface DrawRequest {
  content: DocumentContent;
  fontsDir: string | undefined;
}

export type DrawReply = { pdf: Uint8Array } | { failure: DocumentFailure };

const DRAW_TIMEOUT_MS = 60_000;
const IDLE_MS = 60_000;

/** Draws one document at a time on a thread of its own, which ends when idle to give its memory back. */
export class Drawer {
  private worker?: Worker;
  private idleTimer?: ReturnType<typeof setTimeout>;

  async draw(request: DrawRequest): Promise<DrawReply> {
    clearTimeout(this.idleTimer);
    this.worker ??= new Worker(path.join(packageRoot, 'dist', 'draw.worker.js'));
    this.worker.postMessage(request);
    try {
      const [reply] = await once(this.worker, 'message', { signal: AbortSignal.timeout(DRAW_TIMEOUT_MS) });
      this.idleTimer = setTimeout(() => void this.close(), IDLE_MS);
      return reply as DrawReply;
    } catch (error) {
      await this.close();
      throw error;
    }
  }

  async close(): Promise<void> {
    clearTimeout(this.idleTimer);
    const { worker } = this;
    this.worker = undefined;
    await worker?.terminate();
  }
}
