import { randomUUID } from 'node:crypto';
import { customerRecord, findIn, institution, startFakeApi, users } from '@/lib/testing';
import { createCalendar, WALL_CLOCK_LOCALE, wallClockOptions } from '@/shared/calendar';
import { addDays, addMonths } from '@/shared/days';
import { arrearsOf, dpdOf } from '@/shared/loans/delinquency';
import { replayLedger } from '@/shared/loans/ledger';
import { checkPayment } from '@/shared/loans/payments';
import { Problem } from '@/shared/problem';
import { handOver } from '@/shared/recovery/assignment';
import { buildWorklist } from '@/shared/recovery/worklist';
import { addAction, cancelAction, editAction, executeAction } from '@/shared/recovery/writes';

const calendar = createCalendar(new Intl.DateTimeFormat(WALL_CLOCK_LOCALE, wallClockOptions(institution.time_zone)));

export const today = () => calendar.dayOf(new Date());

function replayed(loan) {
  const { installments, outstanding, next_due_on, status } = replayLedger(loan);
  const figures = { dpd: dpdOf(next_due_on, today()), arrears: arrearsOf(installments, today()) };
  return Object.assign(loan, { installments, outstanding, next_due_on, status }, figures);
}

/** The recovery officer's loan of twelve installments of 1,000, the first of them `dpd` days late. */
export function loanRecord({ dpd = 10, phone = '+1 202 555 0142', ...fields } = {}) {
  const customer = customerRecord({ name: 'Tomas Novak', phone });
  const firstDue = addDays(today(), -dpd);
  return replayed({
    id: randomUUID(),
    number: 'LN-M000001',
    application_id: null,
    customer,
    customer_id: customer.id,
    customer_name: customer.name,
    principal: '12000.00',
    rate_pct: 0,
    term_months: 12,
    disbursed_on: addMonths(firstDue, -1),
    status: 'active',
    assignee_id: users.recovery.id,
    assignee_name: users.recovery.full_name,
    revision: 1,
    installments: Array.from({ length: 12 }, (_, index) => ({
      seq: index + 1,
      due_date: addMonths(firstDue, index),
      amount: '1000.00',
      principal: '1000.00',
      interest: '0.00',
    })),
    collateral: [],
    payments: [],
    recovery_actions: [],
    promises: [],
    events: [],
    ...fields,
  });
}

const contextOf = (user) => ({
  user,
  now: new Date(),
  calendar,
  policy: institution,
  findOfficer: () => users.recovery,
  newId: randomUUID,
});

function keep(loan, applied) {
  Object.assign(loan, applied.loan);
  return applied.action;
}

/** Adds an action to the record, as the server would. */
export const withAction = (loan, body) => keep(loan, addAction(loan, body, contextOf(users.recovery)));

/** The fake API with one loan, answering for payments and recovery by the real rules. */
export function startFakeBook(loan) {
  const api = startFakeApi({ customers: [loan.customer], loans: [loan] });
  const change = (rule) => (call) => keep(loan, rule(loan, call.id, call.body, contextOf(call.user)));
  api.handle({
    getWorklist: ({ query, user }) => buildWorklist([loan], query, { userId: user.id, today: today(), calendar }),
    assignLoan: ({ user }) => Object.assign(loan, handOver(loan, user, contextOf(user))),
    getRecoveryAction: ({ id }) => findIn(loan.recovery_actions, id),
    addRecoveryAction: ({ body }) => withAction(loan, body),
    editRecoveryAction: change(editAction),
    executeRecoveryAction: change(executeAction),
    cancelRecoveryAction: change(cancelAction),
    recordPayment: ({ body }) => {
      const entry = checkPayment(loan, body, today());
      if (entry instanceof Problem) throw entry;
      const payment = { ...body, ...entry, loan_id: loan.id, recorded_at: new Date().toISOString() };
      loan.payments.push(payment);
      replayed(loan);
      return payment;
    },
  });
  return api;
}
