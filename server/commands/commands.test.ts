import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { SAMPLES, scratchFolder, writeRows } from '../import/testing/files';
import { layoutsFor } from '../import/layouts';
import { apiClient } from '../testing/client';
import { createTestDatabase } from '../testing/database';
import { runProgram, startProgram, startServing } from './testing/program';

async function emptyDatabase(kind?: 'embedded') {
  const { env, drop } = await createTestDatabase(kind);
  onTestFinished(drop);
  async function run(...args: string[]) {
    const { status, stdout, stderr } = await runProgram(args, env);
    expect(status, stderr).toBe(0);
    return stdout;
  }
  return { env, run };
}

async function whileServing<Result>(env, work: (url: string) => Promise<Result>) {
  const server = await startServing(env);
  try {
    return await work(server.url);
  } finally {
    expect((await server.stop()).status).toBe(0);
  }
}

const ANN = ['--email', 'Ann@Example.com'];
const addAnn = ['user', 'add', ...ANN, '--name', 'Ann Example', '--role', 'approver'];

describe('accounts', () => {
  it('are added, reset, disabled and listed', async () => {
    const { env, run } = await emptyDatabase();
    const signIn = (url, password) => apiClient(url).send('signIn', { body: { email: 'ann@example.com', password } });
    const [, first] = /only this once: (\S+)/.exec(await run(...addAnn, '--limit', '50,000'))!;
    const session = await whileServing(env, async (url) => (await signIn(url, first)).body);
    expect(session.user).toMatchObject({ role: 'approver', approval_limit: '50000.00' });

    const reset = await runProgram(['user', 'reset-password', ...ANN, '--password-stdin'], env, ' a new one \r\n');
    expect(reset.stdout).not.toContain('a new one');
    await whileServing(env, async (url) => {
      expect((await apiClient(url, () => session.token).send('getMe')).status).toBe(401);
      expect([(await signIn(url, first)).status, (await signIn(url, ' a new one ')).status]).toEqual([401, 200]);
    });

    await run('user', 'disable', ...ANN);
    expect(await run('user', 'list')).toMatch(/ann@example.com +Ann Example +approver +50000.00 +disabled/);
    expect(await run('sql', 'select count(*) from sessions')).toBe('count\n0\n(1 row)\n');
  });

  it.each([
    [[...addAnn, '--limit', '-5'], '--limit: Cannot be negative'],
    [[...addAnn, '--limit', '30.000'], '--limit: This could mean two different numbers'],
    [[...addAnn, '--email', 'ann'], '--email'],
    [[...addAnn, '--password-stdin'], 'one line of 8 to 1,024 characters'],
    [['export', '--since', '1/2/2026'], 'is not a date'],
    [['import', '--encoding', 'klingon', 'a.csv'], 'is not known'],
  ])('%j is refused before the database is opened', async (args, message) => {
    const DATA_DIR = path.join(scratchFolder(), 'data');
    const result = await runProgram(args, { DATA_DIR, DATABASE_URL: '' });
    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
    expect(fs.existsSync(DATA_DIR)).toBe(false);
  });
});

it('sql prints values as the database spells them, and errors without a stack', async () => {
  const { env, run } = await emptyDatabase();
  const statements = `update installation set id = true; update installation set id = true;
    select date '2026-03-01' as a, 9007199254740993 as a, E'x\\ny' as b, null as c`;
  expect(await run('sql', statements)).toBe(
    '1 row changed.\n1 row changed.\na           a                 b       c\n2026-03-01  9007199254740993  x\\x0ay\n(1 row)\n',
  );
  expect(await runProgram(['sql', 'select * from nowhere'], env)).toMatchObject({
    status: 1,
    stderr: 'relation "nowhere" does not exist\n',
  });
});

it('the help lists every column of the import', async () => {
  const { stdout } = await runProgram(['import', '--help'], {});
  for (const { columns } of layoutsFor('USD')) {
    expect(stdout).toContain(
      Object.entries(columns)
        .map(([name, { optional }]) => (optional ? `${name}?` : name))
        .join(', '),
    );
  }
});

it('an import that is killed midway leaves the book as it was, and can be run again', async () => {
  const { env, run } = await emptyDatabase();
  await run('import', ...SAMPLES);
  const book = `select (select string_agg(name, ',' order by number) from customers) as names,
    (select count(*) from loans) as loans, (select count(*) from installments) as installments`;
  const before = await run('sql', book);

  const loans = Array.from({ length: 1500 }, (_, index) => `K${index},000101,1000,5,60,2026-01-10`);
  const files = writeRows({ customers: ['000101,New Name,individual,00481516'], loans });
  const program = startProgram(['import', ...files], env);
  await program.printed(/Importing loans/);
  expect((await program.stop('SIGKILL')).stdout).toBe('');
  expect(await run('sql', book)).toBe(before);
  expect(await run('import', ...files)).toMatch(/loans +1,500 +0 +0/);
});

it('a book with data keeps its currency', async () => {
  const { env, run } = await emptyDatabase();
  await run('import', ...SAMPLES);
  const result = await runProgram(['serve'], { ...env, CURRENCY: 'EUR' });
  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('This book is kept in USD') });
});

it('the embedded database is left alone while a server holds it, and survives a wipe by its backup', async () => {
  const { env, run } = await emptyDatabase('embedded');
  const file = path.join(scratchFolder(), 'book.backup');
  await run('import', ...SAMPLES);
  await whileServing(env, async (url) => {
    const result = await runProgram(['backup', file], env);
    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('in use by another process') });
    expect(fs.existsSync(file)).toBe(false);
    expect((await apiClient(url).send('getHealth')).status).toBe(200);
  });

  await run('backup', file);
  fs.rmSync(env.DATA_DIR!, { recursive: true });
  expect(await run('restore', file)).toContain('5 accounts, 4 customers, 4 loans');
  expect(await run('import', ...SAMPLES)).toMatch(/loans +0 +0 +4/);
});
