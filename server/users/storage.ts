import { and, eq, getTableColumns, not, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { User } from '@/shared/contract/auth';
import { hashPassword } from '../auth/passwords';
import type { Db } from '../db/database';
import { users } from '../db/schema';
import { OperatorError } from '../operatorError';

const { password_hash, disabled, ...publicColumns } = getTableColumns(users);

export const userColumns = publicColumns;
export const colleagueColumns = { id: users.id, full_name: users.full_name, role: users.role, branch: users.branch };

export type Account = typeof users.$inferSelect;
export type NewUser = Pick<User, 'email' | 'full_name' | 'role'> & Partial<Pick<User, 'approval_limit' | 'branch'>>;

export const isRecoveryOfficer = and(eq(users.role, 'recovery'), not(users.disabled));

export const emailKey = (email: string): string => email.trim().toLowerCase();
/** `emailKey` of the stored address, which the console may have changed. */
export const storedEmailKey = sql<string | null>`lower(btrim(${users.email}))`;

export async function findAccount(db: Db, email: string): Promise<Account | undefined> {
  const [account] = await db
    .select()
    .from(users)
    .where(eq(storedEmailKey, emailKey(email)));
  return account;
}

export async function createUser(db: Db, user: NewUser, password: string): Promise<User> {
  const [created] = await db
    .insert(users)
    .values({ ...user, email: emailKey(user.email), password_hash: await hashPassword(password) })
    .onConflictDoNothing()
    .returning(userColumns);
  if (!created) throw new OperatorError(`An account with the e-mail ${user.email} already exists.`);
  return created;
}

/** The name of the user whose id is in `column`, for use in a select list. */
export function nameOf<Name extends string | null = string | null>(column: AnyPgColumn): SQL<Name> {
  // Nested once more, since Drizzle drops the table's name from a column at the top of a one-table select.
  return sql<Name>`(select named.full_name from users named where named.id = ${sql`${column}`})`;
}
