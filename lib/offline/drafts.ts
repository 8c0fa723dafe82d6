import { requiredLevels } from '@/shared/applications/lifeCycle';
import { allowedActions } from '@/shared/applications/permissions';
import type { ApplicationDetail, DraftFields } from '@/shared/contract/applications';
import type { Customer } from '@/shared/contract/customerRecord';
import type { CustomerDetail } from '@/shared/contract/customers';
import { UNSENT_VERSION } from './outbox/write';
import type { Viewer } from './viewer';

/** A draft as the server will make it, but for its number. The customer's totals are 0.00 until they are known. */
export function blankDraft(
  id: string,
  { total_exposure = '0.00', total_arrears = '0.00', ...customer }: Customer & Partial<CustomerDetail>,
  { user, institution }: Viewer,
  now: number,
): ApplicationDetail {
  const standing = {
    status: 'draft' as const,
    amount: null,
    submitted_at: null,
    owner_id: user.id,
    owner_ids: [user.id],
    round_approver_ids: [],
  };
  const { applications, loans, collateral, payments, recovery_actions, promises, events, documents, ...record } =
    customer;
  return {
    ...standing,
    id,
    number: '',
    version: UNSENT_VERSION,
    updated_at: new Date(now).toISOString(),
    owner_name: user.full_name,
    allowed_actions: allowedActions(standing, user),
    customer: record,
    customer_id: customer.id,
    customer_name: customer.name,
    customer_exposure: total_exposure,
    customer_arrears: total_arrears,
    currency: institution.currency,
    product: null,
    term_months: null,
    rate_pct: null,
    purpose: '',
    collateral: [],
    required_levels: requiredLevels(null),
    levels_done: 0,
    decided_at: null,
    tat_days: null,
    steps: [],
    documents: [],
    loan_id: null,
    approver_limits: [],
    next_in_queue_id: null,
  };
}

/** The fields that differ from `before`. Collateral gets its ids here, so that the phone and the server agree on them. */
export function changesOf(fields: DraftFields, before: DraftFields, newId: () => string): DraftFields {
  const changes: DraftFields = Object.fromEntries(
    Object.entries(fields).filter(
      ([field, value]) =>
        value !== undefined && JSON.stringify(value) !== JSON.stringify(before[field as keyof DraftFields]),
    ),
  );
  if (changes.collateral) changes.collateral = changes.collateral.map((item) => ({ ...item, id: item.id ?? newId() }));
  return changes;
}

export function withChanges(draft: ApplicationDetail, changes: DraftFields, now: number): ApplicationDetail {
  const { purpose, currency, collateral, ...figures } = changes;
  return {
    ...draft,
    ...figures,
    purpose: purpose === undefined ? draft.purpose : (purpose ?? ''),
    collateral:
      collateral?.map(({ id = '', type, value, description }) => ({
        id,
        application_id: draft.id,
        type,
        value: value ?? null,
        description: description ?? '',
      })) ?? draft.collateral,
    updated_at: new Date(now).toISOString(),
  };
}
