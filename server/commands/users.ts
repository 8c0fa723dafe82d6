import { text as readAll } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { formatDecimal, readAmount } from '@/shared/amountText';
import { signInSchema } from '@/shared/contract/auth';
import type { Role } from '@/shared/contract/endpoint';
import { nonNegativeMoneyInput, requiredText, text } from '@/shared/contract/fields';
import { englishMessage } from '@/shared/messages';
import { fieldCodesOf } from '@/shared/problem';
import { hashPassword, randomPassword } from '../auth/passwords';
import { endSessionsOf } from '../auth/sessions';
import type { Db } from '../db/database';
import { users } from '../db/schema';
import { OperatorError } from '../operatorError';
import { createUser, findAccount, type Account } from '../users/storage';
import { formatTable } from './output';
import { withContext } from './withContext';

const MIN_PASSWORD_LENGTH = 8;

interface PasswordOption {
  passwordStdin?: boolean;
}

export interface AccountOption {
  email: string;
}

export interface NewUserOptions extends AccountOption, PasswordOption {
  name: string;
  role: Role;
  limit: string;
  branch: string;
}

const newUserSchema = z.object({
  email: signInSchema.shape.email.regex(/^[^\s@]+@[^\s@]+$/),
  name: requiredText(200),
  limit: z
    .string()
    .transform((typed, context) => {
      const reading = readAmount(typed, 'en');
      if (reading.ok) return reading.value as string | number;
      context.addIssue(reading.code);
      return z.NEVER;
    })
    .pipe(nonNegativeMoneyInput),
  branch: text(200),
});

async function choosePassword({ passwordStdin }: PasswordOption): Promise<string> {
  if (!passwordStdin) return randomPassword();
  const password = (await readAll(process.stdin)).replace(/\r?\n$/, '');
  const canBeTyped = signInSchema.shape.password.safeParse(password).success && !/[\r\n]/.test(password);
  if (!canBeTyped || password.length < MIN_PASSWORD_LENGTH) {
    throw new OperatorError(`The password must be one line of ${MIN_PASSWORD_LENGTH} to 1,024 characters.`);
  }
  return password;
}

function showPassword(password: string, { passwordStdin }: PasswordOption): void {
  if (!passwordStdin) console.log(`Password, shown only this once: ${password}`);
}

export async function requireAccount(db: Db, email: string): Promise<Account> {
  const account = await findAccount(db, email);
  if (!account)
    throw new OperatorError(`No account has the e-mail ${email}. \`credit-risk user list\` shows them all.`);
  return account;
}

export async function addUser(options: NewUserOptions): Promise<void> {
  const parsed = newUserSchema.safeParse(options);
  if (!parsed.success) {
    const faults = Object.entries(fieldCodesOf(parsed.error));
    throw new OperatorError(faults.map(([option, code]) => `--${option}: ${englishMessage(code)}`).join('\n'));
  }
  const { email, name, limit, branch } = parsed.data;
  const password = await choosePassword(options);
  await withContext(async ({ db }) => {
    const fields = { email, full_name: name, role: options.role, approval_limit: limit, branch };
    const user = await createUser(db, fields, password);
    console.log(`Added ${user.email} as ${user.role}.`);
    if (user.role === 'approver') console.log(`Approval limit: ${formatDecimal(limit, 'en')}`);
    showPassword(password, options);
  });
}

export function listUsers(): Promise<void> {
  return withContext(async ({ db }) => {
    const accounts = await db.select().from(users).orderBy(users.email);
    const rows = accounts.map(({ email, full_name, role, approval_limit, branch, disabled }) => [
      email,
      full_name,
      role,
      approval_limit,
      branch,
      disabled ? 'disabled' : 'enabled',
    ]);
    console.log(formatTable(['email', 'name', 'role', 'limit', 'branch', 'state'], rows));
  });
}

function changeAndSignOut(db: Db, email: string, change: Partial<Account>): Promise<Account> {
  return db.transaction(async (transaction) => {
    const account = await requireAccount(transaction, email);
    await transaction.update(users).set(change).where(eq(users.id, account.id));
    await endSessionsOf(transaction, account.id);
    return account;
  });
}

export async function resetPassword(options: AccountOption & PasswordOption): Promise<void> {
  const password = await choosePassword(options);
  await withContext(async ({ db }) => {
    const account = await changeAndSignOut(db, options.email, { password_hash: await hashPassword(password) });
    console.log(`${account.email} has a new password and is signed out everywhere.`);
    showPassword(password, options);
  });
}

export function disableUser({ email }: AccountOption): Promise<void> {
  return withContext(async ({ db }) => {
    const account = await changeAndSignOut(db, email, { disabled: true });
    console.log(`${account.email} is disabled and signed out everywhere.`);
    console.log('`credit-risk user hand-over` gives their open applications and loans to someone else.');
  });
}

export function enableUser({ email }: AccountOption): Promise<void> {
  return withContext(async ({ db }) => {
    const account = await changeAndSignOut(db, email, { disabled: false });
    console.log(`${account.email} can sign in again.`);
  });
}
