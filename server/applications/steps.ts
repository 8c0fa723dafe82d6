import { eq } from 'drizzle-orm';
import { termsOf } from '@/shared/applications/changes';
import { disbursementWindow, needsComment, progressAfter } from '@/shared/applications/lifeCycle';
import { isDecision } from '@/shared/applications/permissions';
import { loanTermsOf, termsErrors } from '@/shared/applications/validation';
import type { Parsed } from '@/shared/contract';
import type { ApplicationDetail, Terms } from '@/shared/contract/applications';
import type { StepAction } from '@/shared/applications/vocabulary';
import type { Day } from '@/shared/days';
import { conflict, invalid } from '@/shared/problem';
import type { Db } from '../db/database';
import { applications, approvalSteps, collateral } from '../db/schema';
import type { Scope } from '../http/route';
import { openLoan } from '../loans/storage';
import { loadApplication } from './detail';
import { lockFor, type ApplicationRow } from './lock';

async function validTerms(db: Db, application: ApplicationRow): Promise<Terms> {
  const items = await db
    .select()
    .from(collateral)
    .where(eq(collateral.application_id, application.id))
    .orderBy(collateral.position);
  const terms = termsOf({ ...application, collateral: items });
  const errors = termsErrors(terms);
  if (Object.keys(errors).length > 0) throw invalid(errors);
  return terms;
}

async function disburse(
  { db, now, today, calendar }: Scope,
  application: ApplicationRow,
  disbursedOn: Day,
): Promise<void> {
  const { from, to } = disbursementWindow(application.decided_at, calendar, today);
  if (disbursedOn < from || disbursedOn > to) throw invalid({ disbursed_on: 'disbursement_date_range' });
  const terms = loanTermsOf(application);
  if (!terms) throw conflict('wrong_state');
  const origin = { application_id: application.id, customer_id: application.customer_id };
  await openLoan(db, { ...terms, ...origin, disbursed_on: disbursedOn, created_at: now });
}

/** Moves the application one step along its life cycle, and records who did it and why. */
export async function takeStep(
  action: StepAction,
  scope: Scope,
  id: string,
  input: Parsed<'disburseApplication', 'body'>,
): Promise<ApplicationDetail> {
  const { db, user, now, today } = scope;
  const application = await lockFor(action, scope, id, input.version);
  if (needsComment(action) && !input.comment) throw invalid({ comment: 'comment_required' });
  const terms = action === 'submit' ? await validTerms(db, application) : null;
  if (action === 'disburse') await disburse(scope, application, input.disbursed_on ?? today);

  const version = application.version + 1;
  await db
    .update(applications)
    .set({ ...progressAfter(action, application, user.id, now), version, updated_at: now })
    .where(eq(applications.id, id));
  await db.insert(approvalSteps).values({
    application_id: id,
    version,
    level: isDecision(action) ? application.levels_done + 1 : 0,
    actor_id: user.id,
    action,
    comment: input.comment ?? '',
    at: now,
    terms,
  });
  return loadApplication(scope, id);
}
