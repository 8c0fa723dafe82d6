import { randomUUID } from 'node:crypto';
import type { Call, EndpointName } from '@/shared/contract';
import type { ApplicationStatus } from '@/shared/applications/vocabulary';
import type { TestServer, TestUser } from '../../testing';

export interface ValidCall<Name extends EndpointName = EndpointName> {
  caller: TestUser;
  call: Call<Name>;
}

const page = { limit: 10, cursor: undefined };
const day = '2027-03-17';
const range = { from: '2027-01-01', to: day, product: 'term_loan' } as const;
const terms = {
  product: 'mortgage',
  amount: '30000.00',
  currency: 'USD',
  term_months: 12,
  rate_pct: 12.5,
  purpose: 'A workshop by the market',
} as const;
const details = {
  met: 'The owner',
  stage: 'demand',
  pay_by: day,
  sent_by: 'post',
  term_months: 24,
  rate_pct: 9.5,
  counsel: 'Okafor and Lang',
  case_number: 'Case 12',
  amount_claimed: '500.00',
  next_hearing: day,
} as const;

const person = () =>
  ({
    name: 'Baraka Textiles',
    type: 'business',
    national_id: `ID ${randomUUID()}`,
    phone: '+1 202 555 0142',
    address: '4 Market Street',
    sector: 'Retail',
    monthly_income: '21000.00',
    risk_grade: 4,
  }) as const;

const pledge = () => [{ id: randomUUID(), type: 'property', value: '90000.00', description: 'Plot 12' } as const];

/** For each endpoint, a call that succeeds and fills in every field, aimed at records made for it. */
export function validCalls(server: TestServer): { [Name in EndpointName]: () => Promise<ValidCall<Name>> } {
  const { officer, approver, recovery, make } = server;
  const by = <Sent>(caller: TestUser, call: Sent) => ({ caller, call });

  const applicationId = async (status: ApplicationStatus) => (await make.application({ status })).id;
  const loanId = async () => (await make.loan({ dpd: 10 })).id;
  const actionId = async (type: 'visit' | 'notice' = 'visit') =>
    (await recovery.call('addRecoveryAction', { id: await loanId(), body: { type } })).id;
  const plan = () =>
    ({ type: 'visit', planned_on: day, assignee_id: recovery.id, notes: 'Ask for the owner', details }) as const;
  const execution = () =>
    ({
      version: 1,
      outcome: 'Will pay today',
      result: 'promise_to_pay',
      executed_at: server.clock.now().toISOString(),
      details,
      promise: { id: randomUUID(), amount: '1000.00', due_on: day },
      follow_up: { id: randomUUID(), ...plan() },
    }) as const;

  async function step(caller: TestUser, status: ApplicationStatus, more = {}) {
    const { id, version } = await make.application({ status });
    return by(caller, { id, body: { version, comment: 'Checked the file.', ...more } });
  }

  /** Stored as the job would leave it, so that no test waits for a drawing. */
  async function documentId(status: 'ready' | 'failed') {
    const pdf = Buffer.from('%PDF-1.4 %%EOF').toString('base64');
    const { id } = await approver.call('createTatExport', { body: { ...range, pdf } });
    const application = await applicationId('approved');
    await server.sql(
      `update documents set kind = 'memorandum', application_id = '${application}', status = '${status}' where id = '${id}'`,
    );
    return id;
  }

  return {
    getHealth: async () => by(officer, {}),
    getOpenApi: async () => by(officer, {}),
    signIn: async () => by(officer, { body: { email: officer.email, password: officer.password } }),
    signOut: async () =>
      by(await server.addUser({ email: `${randomUUID()}@example.com`, full_name: 'Lena Holt', role: 'officer' }), {}),
    getMe: async () => by(officer, {}),
    listUsers: async () => by(officer, { query: { ...page, role: 'recovery' } }),
    getHome: async () => by(officer, {}),
    syncWorkingSet: async () => by(recovery, { body: { held: { [`loan/${await loanId()}`]: 'an old revision' } } }),

    listCustomers: async () => by(officer, { query: { ...page, q: 'baraka' } }),
    createCustomer: async () => by(officer, { body: { id: randomUUID(), ...person() } }),
    getCustomer: async () => by(officer, { id: (await make.customer()).id }),
    updateCustomer: async () => by(officer, { id: (await make.customer()).id, body: { version: 1, ...person() } }),

    listApplications: async () =>
      by(officer, { query: { ...page, filter: 'drafts', customer_id: (await make.application()).customer_id } }),
    listApprovalQueue: async () => by(approver, { query: page }),
    createApplication: async () =>
      by(officer, {
        body: { id: randomUUID(), customer_id: (await make.customer()).id, ...terms, collateral: pledge() },
      }),
    getApplication: async () => by(officer, { id: await applicationId('submitted') }),
    updateApplication: async () =>
      by(officer, { id: await applicationId('draft'), body: { version: 1, ...terms, collateral: pledge() } }),
    listSteps: async () => by(officer, { id: await applicationId('approved'), query: page }),
    listCollateral: async () => by(officer, { id: await applicationId('submitted'), query: page }),
    submitApplication: () => step(officer, 'draft'),
    approveApplication: () => step(approver, 'submitted'),
    rejectApplication: () => step(approver, 'submitted'),
    returnApplication: () => step(approver, 'submitted'),
    withdrawApplication: () => step(officer, 'submitted'),
    disburseApplication: () => step(officer, 'approved', { disbursed_on: day }),

    listLoans: async () => {
      const { customer_id } = await make.loan({ dpd: 10 });
      return by(officer, {
        query: { ...page, q: 'baraka', status: 'overdue', dpd_band: '1-30', assignee: 'none', customer_id },
      });
    },
    getLoan: async () => by(officer, { id: await loanId() }),
    listInstallments: async () => by(officer, { id: await loanId(), query: page }),
    recordPayment: async () =>
      by(officer, {
        id: await loanId(),
        body: { id: randomUUID(), amount: '100.00', paid_on: day, reference: 'Receipt 1', settle: false },
      }),
    reversePayment: async () => {
      const { id } = await officer.call('recordPayment', { id: await loanId(), body: { amount: '100.00' } });
      return by(officer, { id, body: { reason: 'Wrong loan' } });
    },

    getWorklist: async () => by(recovery, { query: { ...page, list: 'unassigned' } }),
    assignLoan: async () =>
      by(recovery, { id: await loanId(), body: { assignee_id: recovery.id, from_assignee_id: null } }),
    listRecoveryActions: async () => by(recovery, { id: await loanId(), query: page }),
    addRecoveryAction: async () =>
      by(recovery, { id: await loanId(), body: { id: randomUUID(), ...plan(), execution: execution() } }),
    getRecoveryAction: async () => by(recovery, { id: await actionId() }),
    editRecoveryAction: async () =>
      by(recovery, { id: await actionId(), body: { version: 1, ...plan(), outcome: 'None yet' } }),
    executeRecoveryAction: async () => by(recovery, { id: await actionId(), body: execution() }),
    cancelRecoveryAction: async () => by(recovery, { id: await actionId(), body: { version: 1, reason: 'Moved' } }),

    listApplicationDocuments: async () => by(officer, { id: await applicationId('approved'), query: page }),
    createApplicationDocument: async () =>
      by(officer, {
        id: await applicationId('approved'),
        body: { id: randomUUID(), kind: 'offer_letter', language: 'es' },
      }),
    listNoticeLetters: async () => by(recovery, { id: await actionId('notice'), query: page }),
    createNoticeLetter: async () =>
      by(recovery, { id: await actionId('notice'), body: { id: randomUUID(), language: 'es' } }),
    getDocument: async () => by(officer, { id: await documentId('ready') }),
    getDocumentFile: async () => by(officer, { id: await documentId('ready') }),
    retryDocument: async () => by(officer, { id: await documentId('failed') }),

    getTatReport: async () => by(approver, { query: range }),
    listTatExports: async () => by(approver, { query: page }),
    createTatExport: async () =>
      by(approver, { body: { id: randomUUID(), language: 'es', ...range, pdf: btoa('%PDF-1.4 %%EOF') } }),
  };
}
