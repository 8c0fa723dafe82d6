import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Client } from 'pg';
import { openDatabase } from '../db/database';
import { migrationsDir, packageRoot } from '../paths';

/** Set it to run the tests on PostgreSQL. Each test server gets a database of its own there. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new Client({ connectionString: postgresUrl });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Making an embedded database takes seconds, so one is made per set of migrations and then copied. */
async function embeddedTemplate() {
  const files = fs
    .readdirSync(migrationsDir, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.sql$|journal/.test(file));
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(fs.readFileSync(path.join(migrationsDir, file)));
  const template = path.join(packageRoot, 'node_modules', '.cache', 'test-databases', hash.digest('hex').slice(0, 16));
  if (!fs.existsSync(template)) {
    const dataDir = `${template}-${randomUUID()}`;
    await (await openDatabase({ dataDir, databaseUrl: undefined })).close();
    // Another worker may have got there first.
    await fs.promises.rename(dataDir, template).catch(() => fs.rmSync(dataDir, { recursive: true }));
  }
  return template;
}

/** An empty database, as the environment variables that name it. */
export async function createTestDatabase(kind: 'embedded' | 'postgres' = postgresUrl ? 'postgres' : 'embedded') {
  if (kind === 'embedded') {
    const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'credit-risk-'));
    fs.cpSync(await embeddedTemplate(), dataDir, { recursive: true });
    const env: Record<string, string> = { DATA_DIR: dataDir, DATABASE_URL: '' };
    return { env, drop: () => fs.promises.rm(dataDir, { recursive: true, force: true }) };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl!);
  url.pathname = `/${name}`;
  const env: Record<string, string> = { DATABASE_URL: url.href };
  return { env, drop: () => administer(`drop database ${name} with (force)`) };
}
