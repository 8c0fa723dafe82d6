import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { openDatabase } from '../db/database';
import { importPaths, SAMPLES, scratchFolder, writeFiles } from '../import/testing/files';
import { readSettings } from '../settings';
import { startTestServer, type TestServer } from '../testing';
import { apiClient } from '../testing/client';
import { createTestDatabase, postgresUrl } from '../testing/database';
import { writeBackup } from './backup';
import { restoreBackup } from './restore';
import { everyRow } from './testing/everyRow';

/** A book with imported and home-made loans, recovery work and a PDF. */
async function startBusyServer(database: 'embedded' | 'postgres') {
  const server = await startTestServer({ database });
  const { officer, recovery, make } = server;
  await importPaths(server.context, SAMPLES);
  await make.customer({ address: 'Line\none\u2028"two" \\ 😀' });
  const loan = await make.loan({ dpd: 10 });
  await officer.call('recordPayment', { id: loan.id, body: { amount: '100.10' } });
  await recovery.call('addRecoveryAction', { id: loan.id, body: { type: 'call', execution: { result: 'no_answer' } } });
  const { id } = await officer.call('createApplicationDocument', {
    id: loan.application_id,
    body: { kind: 'memorandum' },
  });
  await vi.waitUntil(async () => (await officer.call('getDocument', { id })).status === 'ready', 60_000);
  return { ...server, documentId: id };
}

async function backUp(server: TestServer) {
  const file = path.join(scratchFolder(), 'book.backup');
  await writeBackup(server.context, file);
  return file;
}

/** As a release without the last migration would have made it. */
async function backUpAsOlder(server: TestServer) {
  const [first, ...rows] = gunzipSync(fs.readFileSync(await backUp(server)))
    .toString()
    .split('\n');
  const manifest = JSON.parse(first);
  manifest.migrations.pop();
  return writeFiles({ older: gzipSync([JSON.stringify(manifest), ...rows].join('\n')) })[0];
}

async function expectFaithfulCopy(source: Awaited<ReturnType<typeof startBusyServer>>, database, backup = backUp) {
  const copy = await startTestServer({ database });
  onTestFinished(copy.close);
  await restoreBackup(copy.context.db, await backup(source), { replace: true });
  expect(await everyRow(copy.context.db)).toEqual(await everyRow(source.context.db));

  const officer = apiClient(copy.url, source.officer.token);
  const call = { id: source.documentId };
  const pdf = await officer.call('getDocumentFile', call);
  expect(pdf.subarray(0, 5).toString()).toBe('%PDF-');
  expect(pdf.equals(await source.officer.call('getDocumentFile', call))).toBe(true);

  const body = { name: 'Next', type: 'business', national_id: 'next' };
  expect((await officer.call('createCustomer', { body })).number).toBe('CU-M000003');
  await expect(copy.sql('delete from payments')).rejects.toMatchObject({
    cause: { message: 'payments is append-only' },
  });
  await expect(copy.sql('delete from users')).rejects.toMatchObject({ cause: { code: '23503' } });
}

describe('an embedded book', () => {
  let source: Awaited<ReturnType<typeof startBusyServer>>;
  beforeAll(async () => void (source = await startBusyServer('embedded')));
  afterAll(() => source.close());

  it('comes back with the same rows, PDFs, numbering and safeguards', () => expectFaithfulCopy(source, 'embedded'));

  it('is migrated when the backup is older', () => expectFaithfulCopy(source, undefined, backUpAsOlder));

  it.runIf(postgresUrl)('moves to PostgreSQL', () => expectFaithfulCopy(source, 'postgres'));

  it('is backed up for its owner only, and never over another file', async () => {
    const file = await backUp(source);
    expect(fs.statSync(file).mode & 0o077).toBe(0);
    await expect(writeBackup(source.context, file)).rejects.toThrow('already exists');
  });

  it('is left alone by a restore that is unwanted or cannot finish', async () => {
    const { db } = source.context;
    const [before, file] = [await everyRow(db), await backUp(source)];
    await expect(restoreBackup(db, file)).rejects.toThrow('--replace');

    const bytes = fs.readFileSync(file);
    const wrongChecksum = Buffer.concat([bytes.subarray(0, -8), Buffer.alloc(8)]);
    const broken = writeFiles({
      cut: bytes.subarray(0, -200),
      wrongChecksum,
      text: 'a,b',
      other: gzipSync('a,b'),
      empty: '',
    });
    for (const name of broken) await expect(restoreBackup(db, name, { replace: true })).rejects.toThrow('is damaged');

    const [newer] = writeFiles({
      newer: gzipSync('{"format":"credit-risk-backup-1","version":"99.0.0","migrations":["unknown"]}'),
    });
    await expect(restoreBackup(db, newer, { replace: true })).rejects.toThrow('version 99.0.0');
    expect(await everyRow(db)).toEqual(before);
  });
});

it.runIf(postgresUrl)('pg_dump and pg_restore give the same rows on PostgreSQL', async () => {
  const source = await startBusyServer('postgres');
  onTestFinished(source.close);
  const target = await createTestDatabase('postgres');
  onTestFinished(target.drop);
  const file = path.join(scratchFolder(), 'book.dump');
  execFileSync('pg_dump', ['--format=custom', '--file', file, source.env.DATABASE_URL]);
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', target.env.DATABASE_URL, file]);

  const copy = await openDatabase(readSettings({ ...source.env, ...target.env }));
  const rows = await everyRow(copy.db).finally(copy.close);
  expect(rows).toEqual(await everyRow(source.context.db));
});
