import { promisify } from 'node:util';
import { brotliCompress, constants, gzip, gzipSync } from 'node:zlib';
import type express from 'express';

const ONE_PACKET_BYTES = 1400;
const LARGE_BYTES = 128 * 1024;

type Encoders = Record<string, (body: Buffer) => Buffer | Promise<Buffer>>;

/** A screen's reply compresses in less time than handing it to a thread takes. */
const QUICK: Encoders = { gzip: (body) => gzipSync(body, { level: 2 }) };

/** A sync's is worth a thread and more effort. The better one comes first. */
const THOROUGH: Encoders = {
  br: (body) => promisify(brotliCompress)(body, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }),
  gzip: (body) => promisify(gzip)(body, { level: 8 }),
};

export async function sendJson(request: express.Request, response: express.Response, json: string): Promise<void> {
  const plain = Buffer.from(json);
  const encoders = plain.length <= ONE_PACKET_BYTES ? {} : plain.length < LARGE_BYTES ? QUICK : THOROUGH;
  const [encoding, encode] = Object.entries(encoders).find(([name]) => request.acceptsEncodings(name)) ?? [];
  const body = encode ? await encode(plain) : plain;
  if (encoding) response.setHeader('Content-Encoding', encoding);
  response
    .setHeader('Content-Type', 'application/json; charset=utf-8')
    .setHeader('Content-Length', body.length)
    .end(body);
}
