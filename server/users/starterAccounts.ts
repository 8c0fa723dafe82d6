import { MAX_AMOUNT } from '@/shared/applications/validation';
import { randomPassword } from '../auth/passwords';
import type { Db } from '../db/database';
import { users } from '../db/schema';
import { createUser, type NewUser } from './storage';

const STARTERS: NewUser[] = [
  { email: 'officer@example.com', full_name: 'Loan Officer', role: 'officer' },
  ...['One', 'Two', 'Three'].map((ordinal, index): NewUser => ({
    email: `approver${index + 1}@example.com`,
    full_name: `Approver ${ordinal}`,
    role: 'approver',
    approval_limit: MAX_AMOUNT,
  })),
  { email: 'recovery@example.com', full_name: 'Recovery Officer', role: 'recovery' },
];

/** Gives a database without accounts one for each job, and prints their passwords this once. */
export async function createStarterAccounts(db: Db, print: (text: string) => void): Promise<void> {
  await db.transaction(async (transaction) => {
    if ((await transaction.$count(users)) > 0) return;
    const lines = [];
    for (const starter of STARTERS) {
      const password = randomPassword();
      await createUser(transaction, starter, password);
      lines.push(`  ${starter.role.padEnd(10)}${starter.email.padEnd(24)}${password}`);
    }
    // Before the commit, so that no crash leaves accounts whose passwords nobody saw.
    print(`\nStarter accounts. Their passwords are shown only this once:\n\n${lines.join('\n')}\n`);
  });
}
