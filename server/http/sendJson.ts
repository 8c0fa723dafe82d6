import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import type express from 'express';

const ONE_PACKET_BYTES = 1400;
const LARGE_BYTES = 128 * 1024;

/** A screen's reply compresses in less time than handing it to a thread takes. A sync's is worth a thread and more effort. */
async function compressed(body: Buffer): Promise<Buffer> {
  return body.length < LARGE_BYTES ? gzipSync(body, { level: 2 }) : promisify(gzip)(body, { level: 8 });
}

export async function sendJson(request: express.Request, response: express.Response, json: string): Promise<void> {
  const plain = Buffer.from(json);
  const compresses = plain.length > ONE_PACKET_BYTES && request.acceptsEncodings('gzip');
  const body = compresses ? await compressed(plain) : plain;
  if (compresses) response.setHeader('Content-Encoding', 'gzip');
  response
    .setHeader('Content-Type', 'application/json; charset=utf-8')
    .setHeader('Content-Length', body.length)
    .end(body);
}
