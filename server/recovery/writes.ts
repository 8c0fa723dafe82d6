import { randomUUID } from 'node:crypto';
import type { LoanDetail } from '@/shared/contract/loans';
import type { WriteContext } from '@/shared/recovery/recoveryLoan';
import { prepared } from '../db/prepared';
import { users } from '../db/schema';
import type { Scope } from '../http/route';
import { loadLoan } from '../loans/detail';
import { lockLoan } from '../loans/storage';
import { isRecoveryOfficer } from '../users/storage';
import { saveChanges } from './save';

const readOfficers = prepared('recovery_officers', (db) =>
  db.select({ id: users.id, full_name: users.full_name }).from(users).where(isRecoveryOfficer),
);

/** Locks the loan, runs a rule on it and stores what the rule changed. */
export async function changeLoan<Outcome extends { loan: LoanDetail }>(
  { db, user, now, today, calendar, settings }: Scope,
  loanId: string,
  rule: (loan: LoanDetail, context: WriteContext) => Outcome,
): Promise<Outcome> {
  await lockLoan(db, loanId);
  const loan = await loadLoan(db, loanId, today);
  const officers = await readOfficers(db).execute();
  const outcome = rule(loan, {
    user,
    now: new Date(now),
    calendar,
    policy: settings.institution,
    findOfficer: (id) => officers.find((officer) => officer.id === id),
    newId: randomUUID,
  });
  await saveChanges(db, loan, outcome.loan);
  return outcome;
}
