import fs from 'node:fs';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openContext } from '../context';
import { readSettings } from '../settings';
import { createTestDatabase } from '../testing/database';
import { createStarterAccounts } from '../users/starterAccounts';
import { rowsOf } from './database';
import { customers, users } from './schema';
import { runUpkeep } from './upkeep';

let database;
let context;
beforeAll(async () => {
  database = await createTestDatabase('embedded');
  context = await openContext(readSettings(database.env));
});
afterAll(async () => {
  await context.close();
  await database.drop();
});

test('every commit is synced to the disk', async () => {
  await context.db.execute(sql`create table notes (id int)`);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let id = 0; id < 5; id++) await context.db.execute(sql`insert into notes values (${id})`);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(5);
  fsync.mockRestore();
});

test('a second opening is refused until the first is closed', async () => {
  await expect(openContext(readSettings(database.env))).rejects.toThrow('in use by another process');
  await context.close();
  context = await openContext(readSettings(database.env));
  expect(await rowsOf(context.db, sql`select id from notes`)).toHaveLength(5);
});

test('upkeep vacuums and analyses tables that have changed', async () => {
  await context.db.execute(sql`insert into notes select generate_series(1, 995)`);
  await runUpkeep(context);
  expect(await rowsOf(context.db, sql`select reltuples from pg_class where relname = 'notes'`)).toEqual([
    { reltuples: 1000 },
  ]);
});

test('starter accounts are made once, with different random passwords and no customers', async () => {
  const printed = [];
  await createStarterAccounts(context.db, (text) => printed.push(text));
  await createStarterAccounts(context.db, (text) => printed.push(text));
  expect(printed).toHaveLength(1);
  expect(new Set(printed[0].match(/(\w{4}-){3}\w{4}/g)).size).toBe(5);
  expect([await context.db.$count(users), await context.db.$count(customers)]).toEqual([5, 0]);
});
