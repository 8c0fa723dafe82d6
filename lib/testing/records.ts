import { randomUUID } from 'node:crypto';

// Fixed records for the screen tests. All of these people are made up.

const staff = (full_name, role, approval_limit = '0.00') => ({
  id: randomUUID(),
  email: `${role}@example.com`,
  full_name,
  role,
  approval_limit,
  branch: 'Central',
});

export const users = {
  officer: staff('Amina Yusuf', 'officer'),
  approver: staff('Peter Lang', 'approver', '1000000.00'),
  recovery: staff('Rita Mwangi', 'recovery'),
};

export const institution = {
  name: 'Example Credit',
  time_zone: 'UTC',
  currency: 'USD',
  contact_hours: { from: '00:00', to: '23:59' },
  contact_cap: 7,
};

export function customerRecord(fields = {}) {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    number: 'CU-M000001',
    name: 'Baraka Textiles',
    type: 'business',
    national_id: 'AB123',
    phone: '+1 202 555 0142',
    address: null,
    sector: 'Manufacturing',
    monthly_income: '21000.00',
    risk_grade: 4,
    created_by: users.officer.id,
    created_at: now,
    updated_at: now,
    version: 1,
    ...fields,
  };
}

/** A complete draft of the officer's, for 200,000. */
export function applicationRecord(customer, fields = {}) {
  return {
    id: randomUUID(),
    number: 'APP-000001',
    customer_id: customer.id,
    customer_name: customer.name,
    customer,
    customer_exposure: '0.00',
    customer_arrears: '0.00',
    product: 'term_loan',
    amount: '200000.00',
    currency: institution.currency,
    term_months: 36,
    rate_pct: 12,
    purpose: 'Two looms for the new workshop',
    collateral: [],
    status: 'draft',
    required_levels: 2,
    levels_done: 0,
    owner_id: users.officer.id,
    owner_name: users.officer.full_name,
    owner_ids: [users.officer.id],
    round_approver_ids: [],
    approver_limits: ['1000000.00', '1000000.00', '1000000.00'],
    submitted_at: null,
    decided_at: null,
    tat_days: null,
    loan_id: null,
    next_in_queue_id: null,
    steps: [],
    version: 1,
    updated_at: new Date().toISOString(),
    ...fields,
  };
}

export function documentRecord(fields = {}) {
  const id = fields.id ?? randomUUID();
  return {
    id,
    kind: 'memorandum',
    status: 'generating',
    reference: 'DOC-000001',
    subject: null,
    application_id: null,
    customer_id: null,
    recovery_action_id: null,
    scope: null,
    file_path: `/documents/${id}/file`,
    failure: null,
    created_by: users.officer.id,
    created_by_name: users.officer.full_name,
    created_at: new Date().toISOString(),
    ...fields,
  };
}
