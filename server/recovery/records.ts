import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { PromiseToPay, RecoveryAction } from '@/shared/contract/recoveryRecords';
import type { Day } from '@/shared/days';
import { judgePromises, type LedgerPayment } from '@/shared/recovery/promises';
import type { Db } from '../db/database';
import { inOrderOfEntry } from '../db/nested';
import { isAmongIds, prepared, preparedRows } from '../db/prepared';
import { loanEvents, promises, recoveryActions } from '../db/schema';
import { found } from '../http/found';
import { byLoan } from '../loans/byLoan';
import { nameOf } from '../users/storage';

function withoutEntry<Columns extends { entry: unknown }>({ entry, ...columns }: Columns): Omit<Columns, 'entry'> {
  return columns;
}

const actionNames = {
  assignee_name: nameOf<string>(recoveryActions.assignee_id),
  executed_by_name: nameOf(recoveryActions.executed_by),
  created_by_name: nameOf<string>(recoveryActions.created_by),
};
const promiseNames = { made_by_name: nameOf<string>(promises.made_by) };
const eventNames = {
  actor_name: nameOf(loanEvents.actor_id),
  from_name: nameOf(loanEvents.from_id),
  to_name: nameOf(loanEvents.to_id),
};

const actionColumns = { ...withoutEntry(getTableColumns(recoveryActions)), ...actionNames };
const promiseColumns = { ...withoutEntry(getTableColumns(promises)), ...promiseNames };

/** A loan's recovery history in a nested query. Its promises are yet to be judged. */
export const nestedRecovery = {
  recovery_actions: inOrderOfEntry(recoveryActions, actionNames),
  promises: inOrderOfEntry(promises, promiseNames),
  events: inOrderOfEntry(loanEvents, eventNames),
};

export const isAmongLoans = (column: AnyPgColumn): SQL => isAmongIds(column, 'loanIds');

const actionsOfLoans = preparedRows('actions_of_loans', (db) =>
  db
    .select(actionColumns)
    .from(recoveryActions)
    .where(isAmongLoans(recoveryActions.loan_id))
    .orderBy(recoveryActions.entry),
);

const promisesOfLoans = preparedRows('promises_of_loans', (db) =>
  db.select(promiseColumns).from(promises).where(isAmongLoans(promises.loan_id)).orderBy(promises.entry),
);

const actionById = prepared('action_by_id', (db) =>
  db
    .select(actionColumns)
    .from(recoveryActions)
    .where(eq(recoveryActions.id, sql.placeholder('id'))),
);

export async function findAction(db: Db, id: string): Promise<RecoveryAction> {
  return found(await actionById(db).execute({ id }));
}

/** Oldest first. */
export function loadActions(db: Db, loanIds: readonly string[]): Promise<RecoveryAction[]> {
  return actionsOfLoans(db).execute({ loanIds });
}

interface PaidLoan {
  id: string;
  payments: readonly LedgerPayment[];
}

/** The promises of many loans, each judged from its own loan's payments. */
export async function loadPromises(db: Db, loans: readonly PaidLoan[], today: Day): Promise<PromiseToPay[]> {
  const madeOf = byLoan(await promisesOfLoans(db).execute({ loanIds: loans.map(({ id }) => id) }));
  return loans.flatMap(({ id, payments }) => judgePromises(madeOf(id), payments, today));
}
