import type { Colleague } from '@/shared/contract/auth';
import type { LoanDetail } from '@/shared/contract/loans';
import type { Call } from '@/shared/contract';
import {
  applyRecoveryWrite,
  tryRecoveryWrite,
  type RecoveryWrite as Request,
  type RecoveryWriteName,
} from '@/shared/recovery/overlay';
import { actionOf, type WriteContext } from '@/shared/recovery/recoveryLoan';
import type { RecoveryChange, RecoveryWrite } from './outbox/write';
import type { Viewer } from './viewer';

export interface Circumstances extends Viewer {
  colleagues: readonly Colleague[];
}

type Execution = NonNullable<Call<'executeRecoveryAction'>['body']>;

function contextOf(loan: LoanDetail, circumstances: Circumstances, at: number, idPrefix: string): WriteContext {
  const { user, calendar, institution, colleagues } = circumstances;
  const nameOnLoan = (id: string): string => (id === loan.assignee_id && loan.assignee_name) || '';
  let made = 0;
  return {
    user,
    calendar,
    policy: institution,
    now: new Date(at),
    // Whether someone is a recovery officer is for the server to say.
    findOfficer: (id) => colleagues.find((colleague) => colleague.id === id) ?? { id, full_name: nameOnLoan(id) },
    newId: () => `${idPrefix}-${++made}`,
  };
}

function completeExecution(execution: Execution, at: number, newId: () => string): Execution {
  const { executed_at, promise, follow_up } = execution;
  return {
    ...execution,
    executed_at: executed_at ?? new Date(at).toISOString(),
    promise: promise && { ...promise, id: promise.id ?? newId() },
    follow_up: follow_up && { ...follow_up, id: follow_up.id ?? newId() },
  };
}

/** Fills in the ids, the day and the time, which the server would otherwise choose when the write arrives. */
function completeBody({ name, body }: Request, { calendar }: Viewer, at: number, newId: () => string): Request['body'] {
  if (name === 'executeRecoveryAction') return completeExecution(body as Execution, at, newId);
  if (name !== 'addRecoveryAction') return body;
  const plan = body as Call<typeof name>['body'];
  const execution = plan.execution && completeExecution(plan.execution, at, newId);
  const planned_on = plan.planned_on ?? calendar.dayOf(execution?.executed_at ?? at);
  return { ...plan, id: plan.id ?? newId(), planned_on, execution };
}

/** Checks a write by the server's rules and readies it for the outbox. Throws the `Problem` that refuses it. */
export function recoveryChangeOf(
  request: Request & { name: RecoveryWriteName },
  loan: LoanDetail,
  circumstances: Circumstances,
  { now, newId }: { now(): number; newId(): string },
): RecoveryChange {
  const body = completeBody(request, circumstances, now(), newId);
  const after = tryRecoveryWrite(loan, { ...request, body }, contextOf(loan, circumstances, now(), 'check'));
  const actionId = request.name === 'addRecoveryAction' ? (body as { id: string }).id : request.id;
  const { id, number, customer_name } = loan;
  const change = { kind: 'recovery', name: request.name, body, record: actionOf(after, actionId) };
  return { ...change, loan: { id, number, customer_name } } as RecoveryChange;
}

export function withRecoveryWrite(loan: LoanDetail, write: RecoveryWrite, circumstances: Circumstances): LoanDetail {
  const id = write.name === 'addRecoveryAction' ? loan.id : write.record.id;
  const context = contextOf(loan, circumstances, write.savedAt, write.id);
  const after = applyRecoveryWrite(loan, { name: write.name, id, body: write.body }, context);
  // The next change is made on this write's version, until the server has given the action a new one.
  const { version } = write;
  // An edit that can no longer be applied whole must still show its text, or the next edit would drop it.
  const notes = write.name === 'editRecoveryAction' ? write.body.notes : null;
  const recovery_actions = after.recovery_actions.map((action) =>
    action.id === write.record.id
      ? { ...action, notes: notes ?? action.notes, version, edited_version: version }
      : action,
  );
  return { ...after, recovery_actions };
}
