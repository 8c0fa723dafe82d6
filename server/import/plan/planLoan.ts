import type { LoanStatus } from '@/shared/loans/vocabulary';
import type { Day } from '@/shared/days';
import { replayLedger, standingPayments, type Ledger, type LedgerEntry, type LedgerState } from '@/shared/loans/ledger';
import { paymentDateFault } from '@/shared/loans/payments';
import { buildSchedule, type ScheduleRow } from '@/shared/loans/schedule';
import { englishMessage } from '@/shared/messages';
import { fromCents, sumCents, toCents, type Money } from '@/shared/money';
import type { Fault } from '../faults';
import { describePlace, type Group, type LoanFields, type Place, type Row } from '../records';
import { changedFields, isCoveredBy } from './changedFields';
import { matchPayments, type PaymentAnswers, type PaymentMatches, type StoredPayment } from './matchPayments';
import { digestOf, inOrder, scheduleFaults, scheduleFrom } from './suppliedSchedule';

export type LoanTerms = Omit<LoanFields, 'status' | 'assignee_email'>;

export interface StoredLoan extends LoanTerms {
  id: string;
  application_id: string | null;
  status: LoanStatus;
  outstanding: Money;
  assignee_id: string | null;
  assignee_email: string | null;
  lastImported: Partial<LoanFields> | null;
  scheduleDigest: string | null;
  /** In order of entry. */
  payments: StoredPayment[];
}

export interface NewPayment extends LedgerEntry {
  reference: string;
}

export interface LoanPlan {
  terms: LoanTerms;
  ledger: LedgerState;
  /** Where this run's schedule comes from. */
  schedule: 'stored' | 'supplied' | 'generated';
  scheduleDigest: string | null;
  payments: NewPayment[];
  aliases: PaymentMatches['aliases'];
  /** Undefined leaves the assignment alone. */
  assigneeEmail: string | null | undefined;
  warnings: Fault[];
}

/** False when the files only repeat what earlier imports brought, as they do for most loans on most nights. */
export function hasNews(group: Group, stored: StoredLoan | undefined, answers: PaymentAnswers): boolean {
  if (!stored || group.loans.length > 1) return true;
  if (group.loans.some(({ fields }) => !isCoveredBy(fields, stored.lastImported))) return true;
  if (group.installments.length > 0 && digestOf(inOrder(group.installments)) !== stored.scheduleDigest) return true;
  const { added, aliases, faults, warnings } = matchPayments(group.number, group.payments, stored.payments, answers);
  return added.length + aliases.length + faults.length + warnings.length > 0;
}

function termsOf({ customer_number, principal, rate_pct, term_months, disbursed_on }: LoanTerms): LoanTerms {
  return { customer_number, principal, rate_pct, term_months, disbursed_on };
}

/** The main system may echo a loan that was disbursed here, but may not use its number for another. */
function collisionWith(stored: StoredLoan | undefined, { place, fields }: Row<'loans'>): Fault[] {
  if (!stored?.application_id) return [];
  const isSame = stored.lastImported
    ? fields.customer_number === stored.customer_number
    : isCoveredBy(termsOf(fields), stored);
  const cause = `This number belongs to a loan disbursed in the app: ${stored.principal} to ${stored.customer_number} on ${stored.disbursed_on}, at ${stored.rate_pct}% over ${stored.term_months} months. The row differs from that.`;
  return isSame ? [] : [{ ...place, column: 'number', cause }];
}

function fitFaults(terms: LoanTerms, ledger: Ledger, place: Place): Fault[] {
  const repaid = fromCents(sumCents(ledger.installments, (row) => toCents(row.principal)));
  const firstDue = ledger.installments[0]?.due_date ?? terms.disbursed_on;
  const causes = [
    repaid !== terms.principal &&
      `The loan's installments repay ${repaid} (amount less interest), but its principal is ${terms.principal}. Give its whole schedule.`,
    firstDue < terms.disbursed_on && `The first installment is due before the disbursement on ${terms.disbursed_on}.`,
    standingPayments(ledger.payments).some(({ paid_on }) => paid_on < terms.disbursed_on) &&
      `The loan has a payment dated before the disbursement on ${terms.disbursed_on}.`,
  ];
  return causes.flatMap((cause) => (cause ? { ...place, cause } : []));
}

function newPaymentFaults(rows: Row<'payments'>[], ledger: Ledger, today: Day): Fault[] {
  const isSettled = standingPayments(ledger.payments).some(({ settle }) => settle);
  return rows.flatMap(({ place, fields }) => {
    if (isSettled) return { ...place, column: 'loan_number', cause: englishMessage('loan_settled') };
    const code = paymentDateFault(fields.paid_on, ledger.disbursed_on, today);
    return code ? { ...place, column: 'paid_on', cause: `${fields.paid_on}: ${englishMessage(code)}.` } : [];
  });
}

/** On a loan that the main system has closed, a last payment that clears the principal was an early settlement. */
function withSettlement(ledger: Ledger, added: NewPayment[]): NewPayment[] {
  const last = added.reduce<NewPayment | undefined>((a, b) => (a && a.paid_on > b.paid_on ? a : b), undefined);
  if (!last || standingPayments(ledger.payments).some(({ paid_on }) => paid_on > last.paid_on)) return added;
  const earlier = added.filter((payment) => payment !== last);
  const { outstanding, remaining } = replayLedger({ ...ledger, payments: [...ledger.payments, ...earlier] });
  const settles = toCents(last.amount) >= toCents(outstanding) && toCents(last.amount) < toCents(remaining);
  return settles ? [...earlier, { ...last, settle: true }] : added;
}

function assigneeChange(changed: Partial<LoanFields>, stored: StoredLoan | undefined): string | null | undefined {
  // An emptied cell takes back what the file gave, not what someone has been given in the app since.
  const isStillFiled = stored?.assignee_email === stored?.lastImported?.assignee_email;
  return changed.assignee_email === null && !isStillFiled ? undefined : changed.assignee_email;
}

/** What one loan becomes, or why the files cannot be applied to it. */
export function planLoan(
  group: Group,
  stored: (StoredLoan & { installments: ScheduleRow[] }) | undefined,
  answers: PaymentAnswers,
  today: Day,
): LoanPlan | Fault[] {
  const [row, repeat] = group.loans;
  const source = row?.fields ?? stored;
  if (!source) return [{ ...group.firstPlace, column: 'loan_number', cause: `There is no loan ${group.number}.` }];
  if (row && repeat) {
    return [{ ...repeat.place, column: 'number', cause: `This loan is in ${describePlace(row.place)} too.` }];
  }
  const supplied = inOrder(group.installments);
  const matches = matchPayments(group.number, group.payments, stored?.payments ?? [], answers);
  const rowFaults = [...(row ? collisionWith(stored, row) : []), ...scheduleFaults(supplied), ...matches.faults];
  if (rowFaults.length > 0) return rowFaults;

  const mayReplace = (name: keyof LoanFields): boolean =>
    name === 'status' ? row?.fields.status !== 'active' : name !== 'assignee_email' || !stored?.assignee_email;
  const changed = row ? changedFields(row.fields, stored?.lastImported ?? null, mayReplace) : {};
  const terms = termsOf({ ...(stored ?? source), ...changed });
  const keepsSchedule =
    stored && (stored.scheduleDigest || isCoveredBy({ ...terms, customer_number: stored.customer_number }, stored));
  const status = changed.status === undefined ? stored?.status : changed.status;
  const before: Ledger = {
    disbursed_on: terms.disbursed_on,
    status: status === 'written_off' ? status : 'active',
    installments: supplied[0]
      ? scheduleFrom(supplied)
      : keepsSchedule
        ? stored.installments
        : buildSchedule(terms, terms.disbursed_on),
    payments: stored?.payments ?? [],
  };
  const place = supplied[0]?.place ?? row?.place ?? group.firstPlace;
  const ledgerFaults = [...fitFaults(terms, before, place), ...newPaymentFaults(matches.added, before, today)];
  if (ledgerFaults.length > 0) return ledgerFaults;

  const added = matches.added.map(({ fields }) => ({ ...fields, settle: false, reversed_at: null }));
  const payments = changed.status === 'closed' ? withSettlement(before, added) : added;
  const entries = [...before.payments, ...payments];
  const ledger = replayLedger({ ...before, payments: entries });
  // The main system prices a settlement its own way, so only ordinary payments can be too much.
  if (toCents(ledger.unapplied) > 0 && !standingPayments(entries).some(({ settle }) => settle)) {
    const cause = `The payments of loan ${group.number} are ${ledger.unapplied} more than its whole schedule.`;
    const lastAdded = matches.added.at(-1);
    return [lastAdded ? { ...lastAdded.place, column: 'amount', cause } : { ...place, cause }];
  }
  if (row && changed.status === 'closed' && ledger.status !== 'closed') {
    const fault = (cause: string): Fault => ({ ...row.place, column: 'status', cause });
    const unpaid = `The loan is closed, but its payments leave ${ledger.remaining} unpaid.`;
    if (entries.every(({ reversed_at }) => reversed_at === null)) {
      return [fault(`${unpaid} Import its payments in the same run, settle it in the app, or leave it out.`)];
    }
    matches.warnings.push(fault(`${unpaid} It stays active, since a payment was reversed in the app.`));
  }
  return {
    terms,
    ledger,
    schedule: supplied[0] ? 'supplied' : keepsSchedule ? 'stored' : 'generated',
    scheduleDigest: supplied[0] ? digestOf(supplied) : (stored?.scheduleDigest ?? null),
    payments,
    aliases: matches.aliases,
    assigneeEmail: assigneeChange(changed, stored),
    warnings: matches.warnings,
  };
}
