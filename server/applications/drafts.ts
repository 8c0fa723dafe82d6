import { eq } from 'drizzle-orm';
import { requiredLevels } from '@/shared/applications/lifeCycle';
import type { Parsed } from '@/shared/contract';
import type { ApplicationDetail, DraftFields } from '@/shared/contract/applications';
import { conflict, invalid } from '@/shared/problem';
import type { Db } from '../db/database';
import { nextNumber } from '../db/numbers';
import { applications, collateral, customers } from '../db/schema';
import type { Scope } from '../http/route';
import { loadApplication, loadApplicationDetails } from './detail';
import { lockFor, type ApplicationRow } from './lock';

/** Undefined leaves a column as it is. */
function columnsOf({ settings }: Scope, fields: DraftFields): Partial<ApplicationRow> {
  const { currency } = settings.institution;
  if (fields.currency && fields.currency.toUpperCase() !== currency)
    throw invalid({ currency: 'currency_mismatch' }, { currency });
  const { product, amount, term_months, rate_pct, purpose } = fields;
  return {
    product,
    amount,
    term_months,
    rate_pct,
    purpose: purpose === null ? '' : purpose,
    required_levels: amount === undefined ? undefined : requiredLevels(amount),
  };
}

async function addCollateral(db: Db, applicationId: string, items: DraftFields['collateral'] = []): Promise<void> {
  const rows = items.map((item, position) => ({
    ...item,
    description: item.description ?? '',
    application_id: applicationId,
    position,
  }));
  if (rows.length > 0) await db.insert(collateral).values(rows);
}

export async function createDraft(
  scope: Scope,
  draft: Parsed<'createApplication', 'body'>,
): Promise<ApplicationDetail> {
  const { db, user, now, settings } = scope;
  if ((await db.$count(customers, eq(customers.id, draft.customer_id))) === 0)
    throw invalid({ customer_id: 'customer_unknown' });
  const [created] = await db
    .insert(applications)
    .values({
      ...columnsOf(scope, draft),
      id: draft.id,
      number: await nextNumber(db, 'application'),
      customer_id: draft.customer_id,
      currency: settings.institution.currency,
      owner_id: user.id,
      updated_at: now,
    })
    .onConflictDoNothing({ target: applications.id })
    .returning({ id: applications.id });
  if (!created) throw conflict('id_taken', (await loadApplicationDetails(scope, [draft.id ?? ''])).at(0));
  await addCollateral(db, created.id, draft.collateral);
  return loadApplication(scope, created.id);
}

export async function updateDraft(
  scope: Scope,
  id: string,
  draft: Parsed<'updateApplication', 'body'>,
): Promise<ApplicationDetail> {
  const { db, now } = scope;
  await lockFor('edit', scope, id, draft.version);
  await db
    .update(applications)
    .set({ ...columnsOf(scope, draft), version: draft.version + 1, updated_at: now })
    .where(eq(applications.id, id));
  if (draft.collateral) await db.delete(collateral).where(eq(collateral.application_id, id));
  await addCollateral(db, id, draft.collateral);
  return loadApplication(scope, id);
}
