import { randomUUID } from 'node:crypto';
import { createCalendar, WALL_CLOCK_LOCALE, wallClockOptions } from '../../calendar';
import { arrearsOf } from '../../loans/delinquency';
import { replayLedger } from '../../loans/ledger';
import { buildSchedule } from '../../loans/schedule';
import { tryRecoveryWrite } from '../overlay';
import { judgePromises } from '../promises';

export const calendar = createCalendar(new Intl.DateTimeFormat(WALL_CLOCK_LOCALE, wallClockOptions('Africa/Nairobi')));
export const policy = { contact_hours: { from: '08:00', to: '19:00' }, contact_cap: 7 };
export const rita = { id: randomUUID(), full_name: 'Rita Recovery' };
export const sam = { id: randomUUID(), full_name: 'Sam Recovery' };

/** An instant by the institution's wall clock. */
export const at = (day, time = '10:00') => new Date(`${day}T${time}:00+03:00`);

export const contextAt = (now, user = rita) => ({
  user,
  now,
  calendar,
  policy,
  findOfficer: (id) => [rita, sam].find((officer) => officer.id === id),
  newId: randomUUID,
});

/** The loan with its ledger replayed and its promises judged, as a screen would have it on `today`. */
export function asOf(loan, today) {
  const ledger = replayLedger(loan);
  return {
    ...loan,
    ...ledger,
    arrears: arrearsOf(ledger.installments, today),
    promises: judgePromises(loan.promises, loan.payments, today),
  };
}

/** Twelve installments at 0%, the first due on 1 March 2027, assigned to Rita. */
export function loanOf({ principal = '12000.00', disbursed_on = '2027-02-01', assignee = rita, number = 'LN-1' } = {}) {
  const loan = {
    id: randomUUID(),
    number,
    customer_id: randomUUID(),
    customer_name: 'Made-up Borrower',
    customer: { phone: '555 0100' },
    status: 'active',
    disbursed_on,
    assignee_id: assignee?.id ?? null,
    assignee_name: assignee?.full_name ?? null,
    installments: buildSchedule({ principal, rate_pct: 0, term_months: 12 }, disbursed_on),
    payments: [],
    recovery_actions: [],
    promises: [],
    events: [],
  };
  return asOf(loan, disbursed_on);
}

export const add = (loan, now, body, user = rita) =>
  tryRecoveryWrite(loan, { name: 'addRecoveryAction', id: loan.id, body }, contextAt(now, user));

export const contact = (loan, now, execution, type = 'call') => add(loan, now, { type, execution });

export const promise = (loan, now, amount, due_on) => contact(loan, now, { promise: { amount, due_on } });

export function pay(loan, now, amount, paid_on = calendar.dayOf(now)) {
  const payment = {
    id: randomUUID(),
    amount,
    paid_on,
    settle: false,
    recorded_at: now.toISOString(),
    reversed_at: null,
  };
  return asOf({ ...loan, payments: [...loan.payments, payment] }, calendar.dayOf(now));
}
