import type { User } from '../contract/auth';
import type { Installment, LoanDetail } from '../contract/loans';
import type { ActionDetails } from '../contract/recoveryRecords';
import { addDays, daysBetween } from '../days';
import { arrearsOf, dpdOf, unpaidCents } from '../loans/delinquency';
import { fromCents } from '../money';
import type { NoticeStage } from '../recovery/vocabulary';
import { type DocumentContent, facts, heading, isolated, paragraph, type Table } from './content';
import { formatsOf, type Issue } from './formats';
import { letterOpening } from './parts';
import { commonWords, contentOf } from './words';

const DEFAULT_DAYS_TO_PAY = 14;

export interface Notice {
  loan: Pick<LoanDetail, 'number' | 'customer' | 'installments' | 'outstanding' | 'next_due_on'>;
  details: ActionDetails;
  contact: Pick<User, 'full_name' | 'email' | 'branch'>;
}

export const stageOf = (details: ActionDetails): NoticeStage => details.stage ?? 'reminder';

// These sentences state facts and ask for payment. Any consequence must come from the lender's own paragraphs.
const en = {
  titles: { reminder: 'Payment reminder', demand: 'Demand for payment', final: 'Final notice' },
  openings: {
    reminder: 'This is a reminder that a payment on your loan is overdue.',
    demand: 'Your loan is in arrears, and this letter is our formal request for payment.',
    final: 'Your loan is in arrears, and this is our final notice about it.',
  },
  request: (loan: string, today: string, arrears: string, payBy: string) =>
    `On ${today}, ${arrears} is overdue on loan ${loan}. Please pay this amount by ${payBy}.`,
  loan: 'Loan',
  arrears: (today: string) => `Arrears on ${today}`,
  dpd: 'Days past due',
  outstanding: 'Principal outstanding',
  payBy: 'Pay by',
  missed: 'Missed installments',
  daysLate: 'Days late',
  paid: 'Paid',
  unpaid: 'Unpaid',
  fallingDue: (amount: string) => `A further ${amount} falls due under your schedule by the pay-by date.`,
  contact: (person: string) =>
    `If you have already paid, think that these figures are wrong or are finding it hard to pay, please contact ${person}.`,
  closing: 'Yours sincerely,',
};

const es: typeof en = {
  titles: { reminder: 'Recordatorio de pago', demand: 'Requerimiento de pago', final: 'Último aviso' },
  openings: {
    reminder: 'Le recordamos que su préstamo tiene un pago vencido.',
    demand: 'Su préstamo está en mora, y esta carta es nuestra solicitud formal de pago.',
    final: 'Su préstamo está en mora, y este es nuestro último aviso al respecto.',
  },
  request: (loan, today, arrears, payBy) =>
    `Al ${today}, el préstamo ${loan} tiene ${arrears} vencidos. Le pedimos que pague este importe a más tardar el ${payBy}.`,
  loan: 'Préstamo',
  arrears: (today) => `Atrasos al ${today}`,
  dpd: 'Días de mora',
  outstanding: 'Capital pendiente',
  payBy: 'Fecha límite de pago',
  missed: 'Cuotas vencidas',
  daysLate: 'Días de mora',
  paid: 'Pagado',
  unpaid: 'Pendiente',
  fallingDue: (amount) => `Según su calendario, hasta la fecha límite vencen además ${amount}.`,
  contact: (person) =>
    `Si ya pagó, cree que estas cifras son erróneas o tiene dificultades para pagar, comuníquese con ${person}.`,
  closing: 'Atentamente,',
};

const wording = { en, es };

function missedTable(installments: Installment[], issue: Issue): Table {
  const words = { ...commonWords[issue.language], ...wording[issue.language] };
  const show = formatsOf(issue);
  const missed = installments.filter((row) => row.due_date < issue.today && unpaidCents(row) > 0);
  const amountTitles = [words.installmentColumn, words.paid, `${words.unpaid} (${issue.currency})`];
  return {
    type: 'table',
    columns: [
      { title: words.seq, share: 2 },
      { title: words.dueDate, share: 4 },
      { title: words.daysLate, share: 4, numeric: true },
      ...amountTitles.map((title) => ({ title, share: 5, numeric: true })),
    ],
    rows: missed.map((row) => [
      String(row.seq),
      show.shortDate(row.due_date),
      ...[daysBetween(row.due_date, issue.today), row.amount, row.paid_amount, fromCents(unpaidCents(row))].map(
        show.number,
      ),
    ]),
    total: ['', words.total, '', '', '', show.number(arrearsOf(missed, issue.today))],
  };
}

export function noticeLetterContent(
  { loan, details, contact }: Notice,
  lenderParagraphs: string[],
  issue: Issue,
): DocumentContent {
  const words = { ...commonWords[issue.language], ...wording[issue.language] };
  const show = formatsOf(issue);
  const stage = stageOf(details);
  const payBy = details.pay_by ?? addDays(issue.today, DEFAULT_DAYS_TO_PAY);
  const today = show.date(issue.today);
  const arrears = show.money(arrearsOf(loan.installments, issue.today));
  // Without this, a customer who paid the letter's figure on its date would be in arrears again unawares.
  const notYetOverdue = loan.installments.filter((row) => row.due_date >= issue.today);
  const fallingDue = arrearsOf(notYetOverdue, addDays(payBy, 1));
  const whereabouts = [contact.branch, contact.email].filter(Boolean).map(isolated).join(', ');

  return contentOf(issue, words.titles[stage], [
    ...letterOpening(loan.customer, issue),
    paragraph(`${words.openings[stage]} ${words.request(loan.number, today, arrears, show.date(payBy))}`),
    facts([
      [words.loan, loan.number],
      [words.arrears(today), arrears],
      [words.dpd, show.number(dpdOf(loan.next_due_on, issue.today))],
      [words.outstanding, show.money(loan.outstanding)],
      [words.payBy, show.date(payBy)],
    ]),
    heading(words.missed),
    missedTable(loan.installments, issue),
    ...(fallingDue === fromCents(0) ? [] : [paragraph(words.fallingDue(show.money(fallingDue)))]),
    ...lenderParagraphs.map(paragraph),
    paragraph(words.contact(`${isolated(contact.full_name)} (${whereabouts})`)),
    {
      type: 'signatures',
      lead: words.closing,
      signers: [{ name: contact.full_name, caption: words.signedFor(isolated(issue.institution)) }],
    },
  ]);
}
