import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { packageRoot } from '../paths';
import { startTestServer, type TestServer } from '../testing';
import { claimJob, finishJob, LEASE_MS } from './queue';
import { fileOf, pdfOf, settled } from './testing/pdf';

// The icon font stands in for a script that the bundled fonts lack.
const RARE_LETTER = '\uF101';
const RARE_FONT = path.join(
  packageRoot,
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
);
const fontsDir = mkdtempSync(path.join(os.tmpdir(), 'fonts-'));
const addedFont = path.join(fontsDir, 'Added.ttf');
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ env: { FONTS_DIR: fontsDir } });
});
afterAll(async () => {
  await server.close();
  rmSync(fontsDir, { recursive: true });
});

async function failedDocument(kind = 'memorandum') {
  rmSync(addedFont, { force: true });
  const customer = await server.make.customer({ name: `Mei ${RARE_LETTER}` });
  const application = await server.make.application({ customer_id: customer.id, status: 'approved' });
  const { id } = await server.officer.call('createApplicationDocument', { id: application.id, body: { kind } });
  return settled(server.officer, id);
}

/** Leaves a drawable document as a server does that is killed while drawing it. */
async function abandonedDocument(attempts: number) {
  const { id } = await failedDocument();
  copyFileSync(RARE_FONT, addedFont);
  const leaseEnd = new Date(server.clock.now().getTime() + LEASE_MS).toISOString();
  await server.sql(
    `update documents set status = 'generating', failure = null, attempts = ${attempts}, leased_until = '${leaseEnd}' where id = '${id}'`,
  );
  return id;
}

it('fails a document with the reason, and Retry works once the font is there', async () => {
  const { id, status, failure } = await failedDocument();
  expect(status).toBe('failed');
  expect(failure.message).toContain('U+F101');
  expect((await server.officer.send('getDocumentFile', { id })).body.code).toBe('document_not_ready');
  expect((await server.recovery.send('retryDocument', { id })).status).toBe(403);

  writeFileSync(addedFont, 'not a font');
  await server.officer.call('retryDocument', { id });
  expect((await settled(server.officer, id)).failure.message).toContain('Added.ttf cannot be read');

  copyFileSync(RARE_FONT, addedFont);
  expect(await server.officer.call('retryDocument', { id })).toMatchObject({ status: 'generating', failure: null });
  expect((await pdfOf(server.officer, id)).text).toContain(`Mei ${RARE_LETTER}`);
});

it('does not retry an offer whose application is no longer approved', async () => {
  const { id, application_id } = await failedDocument('offer_letter');
  await server.officer.call('disburseApplication', { id: application_id });
  expect((await server.officer.send('retryDocument', { id })).body.code).toBe('offer_needs_approval');
  expect((await server.officer.call('getDocument', { id })).status).toBe('failed');
});

it('takes over an abandoned document when its lease ends, and keeps the first file', async () => {
  const id = await abandonedDocument(1);
  expect(await claimJob(server.context.db, server.clock.now())).toBeUndefined();
  server.clock.advance({ ms: LEASE_MS });
  const file = await fileOf(server.officer, id);
  await finishJob(server.context.db, id, { pdf: Buffer.from('from a server that was only slow') });
  expect(await fileOf(server.officer, id)).toEqual(file);
});

it('gives each waiting document to one of many claimers', async () => {
  const ids = [await abandonedDocument(0), await abandonedDocument(0)];
  const later = new Date(server.clock.now().getTime() + LEASE_MS);
  const jobs = await Promise.all(Array.from({ length: 8 }, () => claimJob(server.context.db, later)));
  expect(jobs.flatMap((job) => job?.id ?? []).sort()).toEqual(ids.sort());
});

it('gives up on a document that keeps bringing servers down', async () => {
  const id = await abandonedDocument(5);
  server.clock.advance({ ms: LEASE_MS });
  expect((await settled(server.officer, id)).failure.code).toBe('document_not_drawn');
});

it('survives a crash of the drawing thread', async () => {
  const id = await abandonedDocument(0);
  await server.sql(`update document_files set content = '{}' where document_id = '${id}'`);
  server.clock.advance({ ms: LEASE_MS });
  expect((await settled(server.officer, id)).failure.code).toBe('document_not_drawn');

  const application = await server.make.application({ status: 'submitted' });
  const next = await server.officer.call('createApplicationDocument', {
    id: application.id,
    body: { kind: 'memorandum' },
  });
  expect((await settled(server.officer, next.id)).status).toBe('ready');
});
