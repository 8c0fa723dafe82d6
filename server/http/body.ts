import { promisify } from 'node:util';
import express from 'express';
import { MEGABYTE } from '@/shared/megabyte';
import { Problem } from '@/shared/problem';

export type BodyReader = (request: express.Request, response: express.Response) => Promise<Buffer>;

/** Reads the bytes whatever their declared type: a body that was silently ignored would lose its comment or version. */
export function bodyReader(limit = MEGABYTE): BodyReader {
  const read = promisify(express.raw({ limit, type: () => true }));
  return async (request, response) => {
    try {
      await read(request, response);
    } catch (error) {
      if ((error as { status?: number }).status !== 413) throw new Problem(400, 'body_unreadable');
      throw new Problem(413, 'body_too_large', { params: { megabytes: Math.floor(limit / MEGABYTE) } });
    }
    if (Buffer.isBuffer(request.body)) return request.body;
    // Once the caller has hung up, the reader skips the body without an error. `is` gives null when none was sent.
    if (request.is('*/*') !== null) throw new Problem(400, 'body_unreadable');
    return Buffer.alloc(0);
  };
}

export function parseJson(bytes: Buffer): unknown {
  if (bytes.length === 0) return {};
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new Problem(400, 'body_unreadable');
  }
}
