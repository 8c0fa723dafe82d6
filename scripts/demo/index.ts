import fs from 'node:fs';
import path from 'node:path';
import { lockDataDir } from '@/server/db/directoryLock';
import { OperatorError } from '@/server/operatorError';
import { packageRoot } from '@/server/paths';
import { serve } from '@/server/serve';
import { readSettings } from '@/server/settings';
import { buildDemoBook } from './book';

const DEMO_DIR = path.join(packageRoot, 'data-demo');

async function runDemo(): Promise<void> {
  const settings = readSettings({
    ...process.env,
    // Whatever the shell has set, the demo never touches a real book.
    DATABASE_URL: undefined,
    DATA_DIR: DEMO_DIR,
    INSTITUTION_NAME: 'Demo Lender (made-up data)',
  });

  // Taking the lock fails while another demo is running, whose folder must stay.
  const unlock = lockDataDir(DEMO_DIR);
  unlock();
  fs.rmSync(DEMO_DIR, { recursive: true });

  console.log(`Building a book of made-up people and loans in ${DEMO_DIR}. Each run starts it afresh.`);
  const accounts = await buildDemoBook(settings, new Date());
  const lines = accounts.map(({ role, email, password }) => `  ${role.padEnd(10)}${email.padEnd(24)}${password}`);
  console.log(`\nDemo accounts:\n\n${lines.join('\n')}\n`);
  await serve(settings);
}

runDemo().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
