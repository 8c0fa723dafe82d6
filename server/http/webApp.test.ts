import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing';

// Inside a folder with a dot, as under a Node version manager.
const webDir = fs.mkdtempSync(path.join(os.tmpdir(), '.credit-risk-web-'));
let server;
beforeAll(async () => {
  fs.mkdirSync(path.join(webDir, '_expo'));
  fs.writeFileSync(path.join(webDir, 'index.html'), 'the app');
  fs.writeFileSync(path.join(webDir, '_expo', 'entry-1a2b.js'), 'its code');
  server = await startTestServer({ webDir });
});
afterAll(async () => {
  await server.close();
  fs.rmSync(webDir, { recursive: true });
});

test.each([
  ['/', 200, 'the app', 'no-cache'],
  ['/loans', 200, 'the app', 'no-cache'],
  ['/loans/7?tab=1', 200, 'the app', 'no-cache'],
  ['/_expo/entry-1a2b.js', 200, 'its code', 'public, max-age=31536000, immutable'],
  ['/_expo/gone.js', 404, expect.stringContaining('not_found'), null],
])('%s is answered with no redirect', async (address, ...expected) => {
  const response = await fetch(server.url + address, { redirect: 'manual' });
  expect([response.status, await response.text(), response.headers.get('Cache-Control')]).toEqual(expected);
});
