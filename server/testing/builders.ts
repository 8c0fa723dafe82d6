import { randomUUID } from 'node:crypto';
import type { Call } from '@/shared/contract';
import type { ApplicationStatus } from '@/shared/applications/vocabulary';
import { addDays, addMonths } from '@/shared/days';
import type { TestClock, TestUser } from './index';

type CustomerFields = Partial<Call<'createCustomer'>['body']>;
type ApplicationFields = Partial<Call<'createApplication'>['body']> & { status?: ApplicationStatus };
type LoanFields = Omit<ApplicationFields, 'status'> & { disbursed_on?: string; dpd?: number };

/** Makes records through the API. All people in tests are made up. */
export function builders(officer: TestUser, approvers: TestUser[], clock: TestClock) {
  function customer(fields: CustomerFields = {}) {
    const defaults = {
      name: 'Baraka Textiles',
      type: 'business',
      phone: '+1 202 555 0142',
      monthly_income: '21000',
      risk_grade: 4,
    } as const;
    return officer.call('createCustomer', { body: { ...defaults, national_id: randomUUID().slice(-12), ...fields } });
  }

  /** A valid application for 30,000, taken as far as `status`. */
  async function application({ status = 'draft', ...fields }: ApplicationFields = {}) {
    const defaults = {
      product: 'term_loan',
      amount: '30000',
      term_months: 12,
      rate_pct: 12,
      purpose: 'Stock for the new season',
    } as const;
    const customer_id = fields.customer_id ?? (await customer()).id;
    const draft = await officer.call('createApplication', { body: { ...defaults, ...fields, customer_id } });
    if (status === 'draft') return draft;
    const { id } = draft;
    const { required_levels } = await officer.call('submitApplication', { id });
    if (status === 'withdrawn') await officer.call('withdrawApplication', { id });
    if (status === 'returned')
      await approvers[0]!.call('returnApplication', { id, body: { comment: 'Add the vehicle as collateral.' } });
    if (status === 'rejected')
      await approvers[0]!.call('rejectApplication', { id, body: { comment: 'Income is too low.' } });
    if (status === 'approved' || status === 'disbursed') {
      for (const approver of approvers.slice(0, required_levels)) await approver.call('approveApplication', { id });
    }
    if (status === 'disbursed') await officer.call('disburseApplication', { id });
    return officer.call('getApplication', { id });
  }

  /** 12,000 at 0% over 12 months. With `dpd`, its first installment fell due that many days ago. */
  async function loan({ dpd, disbursed_on, ...fields }: LoanFields = {}) {
    const present = clock.now();
    const firstDue = dpd === undefined ? undefined : addDays(clock.today(), -dpd);
    const day = disbursed_on ?? (firstDue && addMonths(firstDue, -1));
    if (day && firstDue && addMonths(day, 1) !== firstDue)
      throw new Error(`No loan has its first due date on ${firstDue}`);
    if (day) clock.setDay(day);
    const { loan_id } = await application({ amount: '12000', rate_pct: 0, ...fields, status: 'disbursed' });
    if (day) clock.set(present);
    return officer.call('getLoan', { id: loan_id! });
  }

  return { customer, application, loan };
}
