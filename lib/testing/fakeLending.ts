import { randomUUID } from 'node:crypto';
import { termsOf } from '@/shared/applications/changes';
import { progressAfter } from '@/shared/applications/lifeCycle';
import { allowedActions, refusalOf } from '@/shared/applications/permissions';
import { STEP_ACTIONS } from '@/shared/applications/vocabulary';
import { conflict, invalid, notFound } from '@/shared/problem';
import { nationalIdKey } from '@/shared/search';
import { applicationRecord, customerRecord, documentRecord } from './records';

const POLLS_UNTIL_READY = 2;

export const page = (items) => ({ items, next_cursor: null });

export function findIn(records, id) {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw notFound();
  return record;
}

function add(records, record) {
  records.push(record);
  return record;
}

/** Moves an application one step along, by the real rules. */
export function takeStep(application, action, user, comment = '') {
  const refusal = refusalOf(action, application, user);
  if (refusal) throw refusal;
  const at = new Date().toISOString();
  application.steps.push({
    id: randomUUID(),
    application_id: application.id,
    level: user.id === application.owner_id ? 0 : application.levels_done + 1,
    actor_id: user.id,
    actor_name: user.full_name,
    action,
    comment,
    at,
    terms: action === 'submit' ? termsOf(application) : null,
  });
  return Object.assign(application, progressAfter(action, application, user.id, at), {
    version: application.version + 1,
  });
}

/** The fake's answers about customers, applications and documents. */
export function lendingHandlers({ customers, applications, loans, documents }) {
  const polls = new Map();
  const queueOf = (user) => applications.filter((application) => !refusalOf('approve', application, user));
  const own = (user, status) => applications.filter((item) => item.owner_id === user.id && item.status === status);
  const ofCustomer = (records, id) => records.filter((record) => record.customer_id === id);

  const detailOf = (application, user) => ({
    ...application,
    collateral: application.collateral.map((item) => ({ ...item, application_id: application.id })),
    documents: documents.filter((document) => document.application_id === application.id),
    allowed_actions: allowedActions(application, user),
    next_in_queue_id: queueOf(user).find((other) => other !== application)?.id ?? null,
  });

  function current(records, { id, body }, shown = (record) => record) {
    const record = findIn(records, id);
    if (body.version !== undefined && body.version !== record.version) throw conflict('stale_version', shown(record));
    return record;
  }

  const currentApplication = (call) => current(applications, call, (record) => detailOf(record, call.user));
  const edited = (record, body) => Object.assign(record, body, { version: record.version + 1 });

  const steps = STEP_ACTIONS.map((action) => [
    `${action}Application`,
    (call) => detailOf(takeStep(currentApplication(call), action, call.user, call.body.comment), call.user),
  ]);

  return {
    ...Object.fromEntries(steps),
    getHome: ({ user }) => ({
      user,
      my_drafts: own(user, 'draft').length,
      my_returned: own(user, 'returned').length,
      my_submitted: own(user, 'submitted').length,
      my_approved: own(user, 'approved').length,
      awaiting_my_approval: queueOf(user).length,
      my_overdue_loans: loans.filter((loan) => loan.assignee_id === user.id && loan.dpd > 0).length,
      has_customers: customers.length > 0,
      needs_you: [...queueOf(user), ...['returned', 'approved', 'draft'].flatMap((status) => own(user, status))],
      recovery_month: null,
    }),
    listCustomers: ({ query }) =>
      page(customers.filter(({ name }) => name.toLowerCase().includes(query.q?.toLowerCase() ?? ''))),
    createCustomer: ({ body }) => {
      const taken = customers.some(({ national_id }) => nationalIdKey(national_id) === nationalIdKey(body.national_id));
      if (taken) throw invalid({ national_id: 'national_id_taken' });
      return add(customers, customerRecord(body));
    },
    updateCustomer: (call) => edited(current(customers, call), call.body),
    getCustomer: ({ id }) => ({
      total_exposure: '0.00',
      total_arrears: '0.00',
      collateral: [],
      payments: [],
      recovery_actions: [],
      promises: [],
      events: [],
      ...findIn(customers, id),
      applications: ofCustomer(applications, id),
      loans: ofCustomer(loans, id),
      documents: ofCustomer(documents, id),
    }),
    listApplications: ({ user, query }) => page(own(user, query.filter === 'drafts' ? 'draft' : query.filter)),
    listApprovalQueue: ({ user }) => page(queueOf(user)),
    getApplication: ({ id, user }) => detailOf(findIn(applications, id), user),
    createApplication: ({ body, user }) => {
      const blank = { product: null, amount: null, term_months: null, rate_pct: null, purpose: '' };
      const record = applicationRecord(findIn(customers, body.customer_id), { ...blank, ...body });
      return detailOf(add(applications, record), user);
    },
    updateApplication: (call) => detailOf(edited(currentApplication(call), call.body), call.user),
    listLoans: () => page(loans),
    getLoan: ({ id }) => findIn(loans, id),
    createApplicationDocument: ({ id, body }) => {
      const { number, customer_id } = findIn(applications, id);
      return add(
        documents,
        documentRecord({
          id: body.id ?? randomUUID(),
          kind: body.kind,
          application_id: id,
          customer_id,
          subject: number,
        }),
      );
    },
    getDocument: ({ id }) => {
      const document = findIn(documents, id);
      polls.set(id, (polls.get(id) ?? 0) + 1);
      if (document.status === 'generating' && polls.get(id) >= POLLS_UNTIL_READY) document.status = 'ready';
      return document;
    },
  };
}
