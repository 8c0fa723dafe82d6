import type { Call } from '../contract';
import { cancellationSchema, editActionSchema, executionSchema, newActionSchema } from '../contract/recovery';
import { parseOrThrow, Problem } from '../problem';
import { actionOf, type RecoveryLoan, type WriteContext } from './recoveryLoan';
import { addAction, cancelAction, editAction, editedFields, executeAction } from './writes';

export const RECOVERY_WRITES = [
  'addRecoveryAction',
  'editRecoveryAction',
  'executeRecoveryAction',
  'cancelRecoveryAction',
] as const;
export type RecoveryWriteName = (typeof RECOVERY_WRITES)[number];

/** A write as the app sends it. `id` is the path's: the loan for an addition, otherwise the action. */
export interface RecoveryWrite {
  name: RecoveryWriteName;
  id: string;
  body?: Call<RecoveryWriteName>['body'];
}

/** Runs a write by the server's rules, whatever version it was based on. Throws the `Problem` that refuses it. */
export function tryRecoveryWrite<Loan extends RecoveryLoan>(
  loan: Loan,
  { name, id, body }: RecoveryWrite,
  context: WriteContext,
): Loan {
  if (name === 'addRecoveryAction') return addAction(loan, parseOrThrow(newActionSchema, body), context).loan;

  const action = actionOf(loan, id);
  const rebased = { ...body, version: action.version };
  switch (name) {
    case 'executeRecoveryAction':
      return executeAction(loan, id, parseOrThrow(executionSchema, rebased), context).loan;
    case 'cancelRecoveryAction':
      return cancelAction(loan, id, parseOrThrow(cancellationSchema, rebased), context).loan;
    case 'editRecoveryAction': {
      const edit = parseOrThrow(editActionSchema, rebased);
      return editedFields(action, edit).length > 0 ? editAction(loan, id, edit, context).loan : loan;
    }
  }
}

/** The loan as it will be once an unsent write lands. A write that already shows, or would be refused, changes nothing. */
export function applyRecoveryWrite<Loan extends RecoveryLoan>(
  loan: Loan,
  write: RecoveryWrite,
  context: WriteContext,
): Loan {
  try {
    return tryRecoveryWrite(loan, write, context);
  } catch (error) {
    if (error instanceof Problem) return loan;
    throw error;
  }
}
