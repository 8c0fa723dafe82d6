import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { mayReceive } from '@/shared/applications/permissions';
import { OPEN_STATUSES } from '@/shared/applications/vocabulary';
import type { Db } from '../db/database';
import { applications, approvalSteps, loanEvents, loans, recoveryActions } from '../db/schema';
import { OperatorError } from '../operatorError';
import { handOverLoan, handOverPlans } from '../recovery/handover';
import type { Account } from './storage';

export interface Handover {
  applications: number;
  loans: number;
  /** What the receiver may not take, each with the reason. */
  left: string[];
}

async function handOverApplications(db: Db, from: Account, to: Account, now: Date, done: Handover): Promise<void> {
  const isOpen = inArray(applications.status, OPEN_STATUSES);
  const open = await db
    .select({ id: applications.id, number: applications.number })
    .from(applications)
    .where(and(eq(applications.owner_id, from.id), isOpen))
    .orderBy(applications.number)
    .for('no key update');
  for (const { id, number } of open) {
    const steps = await db.select().from(approvalSteps).where(eq(approvalSteps.application_id, id));
    if (to.role === 'recovery') done.left.push(`Application ${number}: a recovery officer takes no applications.`);
    else if (!mayReceive(steps, to.id)) done.left.push(`Application ${number}: ${to.email} approved it.`);
    else {
      await db
        .update(applications)
        .set({ owner_id: to.id, version: sql`${applications.version} + 1`, updated_at: now.toISOString() })
        .where(eq(applications.id, id));
      done.applications++;
    }
  }
}

/** The loans that became unassigned when the leaver was disabled or changed role, and that nobody has taken since. */
function releasedLoans(db: Db, leaver: Account): Promise<{ id: string }[]> {
  const lastHandedOverBy = sql`(select e.from_id from loan_events e where e.loan_id = ${loans.id} and e.kind = 'handover' order by e.entry desc limit 1)`;
  return db
    .selectDistinct({ id: loans.id })
    .from(loanEvents)
    .innerJoin(loans, eq(loans.id, loanEvents.loan_id))
    .where(and(eq(loanEvents.from_id, leaver.id), isNull(loans.assignee_id), eq(lastHandedOverBy, leaver.id)));
}

async function handOverLoans(db: Db, from: Account, to: Account, now: Date, done: Handover): Promise<void> {
  // Closed loans too, since a reversal can reopen one.
  const held = await db.select({ id: loans.id }).from(loans).where(eq(loans.assignee_id, from.id));
  const assigned = [...held, ...(await releasedLoans(db, from))];
  const withPlans = (): Promise<{ id: string }[]> =>
    db
      .selectDistinct({ id: recoveryActions.loan_id })
      .from(recoveryActions)
      .where(and(eq(recoveryActions.assignee_id, from.id), eq(recoveryActions.status, 'planned')));

  if (to.role !== 'recovery') {
    const { size } = new Set([...assigned, ...(await withPlans())].map(({ id }) => id));
    if (size > 0) done.left.push(`Loans (${size}): only a recovery officer can take them.`);
    return;
  }
  for (const { id } of assigned) await handOverLoan(db, id, to, { user: null, now });
  for (const { id } of await withPlans()) await handOverPlans(db, id, from, to, now);
  done.loans = assigned.length;
}

/** Gives a leaver's open applications, loans and planned actions to a colleague, as far as the rules allow. */
export async function handOverWork(db: Db, from: Account, to: Account, now: Date): Promise<Handover> {
  if (from.id === to.id) throw new OperatorError('--from and --to name the same account.');
  if (to.disabled) throw new OperatorError(`${to.email} is disabled.`);
  const done: Handover = { applications: 0, loans: 0, left: [] };
  await db.transaction(async (transaction) => {
    await handOverApplications(transaction, from, to, now, done);
    await handOverLoans(transaction, from, to, now, done);
  });
  return done;
}
