import { parentPort } from 'node:worker_threads';
import type { DrawReply, DrawRequest } from './drawer';
import { drawPdf } from './pdf/drawPdf';
import { DrawingFailure } from './pdf/failure';

async function replyTo({ content, fontsDir }: DrawRequest): Promise<DrawReply> {
  try {
    return { pdf: await drawPdf(content, fontsDir) };
  } catch (error) {
    if (error instanceof DrawingFailure) return { failure: error.failure };
    throw error;
  }
}

// Any other error ends this thread, and reaches the job as the worker's `error` event.
parentPort?.on('message', (request: DrawRequest) => {
  void replyTo(request).then((reply) => parentPort?.postMessage(reply));
});
