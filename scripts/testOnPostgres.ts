import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres';

/** The embedded database runs one transaction at a time, so races show only here. */
async function testOnPostgres(): Promise<void> {
  const postgres = await startPostgres({ settings: { fsync: 'off', max_connections: '300' } });
  const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
  process.exitCode = spawnSync('vitest run server simulation', { shell: true, stdio: 'inherit', env }).status ?? 1;
  await postgres.stop();
}

void testOnPostgres();
