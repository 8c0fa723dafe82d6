import { loanTermsOf } from '../applications/validation';
import type { ApplicationDetail, Terms } from '../contract/applications';
import type { Customer } from '../contract/customerRecord';
import { addDays } from '../days';
import { buildSchedule, type LoanTerms, quote } from '../loans/schedule';
import { fromCents, toCents } from '../money';
import { conflict } from '../problem';
import { type DocumentContent, facts, heading, isolated, paragraph, type Table } from './content';
import { formatsOf, type Issue } from './formats';
import { collateralTable, letterOpening, termsFacts } from './parts';
import { commonWords, contentOf } from './words';

const OFFER_VALID_DAYS = 30;

/** All that an offer may show. The grade and the approvers' comments are left out of the type on purpose. */
type Offer = Terms &
  Pick<ApplicationDetail, 'number'> & { customer: Pick<Customer, 'name' | 'address' | 'number' | 'national_id'> };

const en = {
  title: 'Offer letter',
  opening: (application: string, date: string) =>
    `Your application ${application} has been approved, and we offer you credit on the terms below. ` +
    `This offer is valid until ${date}.`,
  parties: 'Parties',
  lender: 'Lender',
  borrower: 'Borrower',
  security: 'Security',
  unsecured: 'This credit is unsecured.',
  conditions: 'Conditions',
  howToAccept: (date: string) => `To accept this offer, sign below and return this letter by ${date}.`,
  signAndDate: 'Signature and date',
  schedule: 'Indicative schedule',
  scheduleNote: (date: string, currency: string) =>
    `These dates assume disbursement on ${date}, and move with the actual date. Amounts are in ${currency}.`,
  interest: 'Interest',
  principal: 'Principal',
  balance: 'Balance',
};

const es: typeof en = {
  title: 'Carta de oferta',
  opening: (application, date) =>
    `Su solicitud ${application} ha sido aprobada y le ofrecemos un crédito en las condiciones siguientes. ` +
    `Esta oferta es válida hasta el ${date}.`,
  parties: 'Partes',
  lender: 'Prestamista',
  borrower: 'Prestatario',
  security: 'Garantías',
  unsecured: 'Este crédito no tiene garantías.',
  conditions: 'Otras condiciones',
  howToAccept: (date) => `Para aceptar esta oferta, firme abajo y devuelva esta carta a más tardar el ${date}.`,
  signAndDate: 'Firma y fecha',
  schedule: 'Calendario indicativo',
  scheduleNote: (date, currency) =>
    `Estas fechas suponen el desembolso el ${date} y cambian con la fecha real. Los importes están en ${currency}.`,
  interest: 'Interés',
  principal: 'Capital',
  balance: 'Saldo',
};

const wording = { en, es };

function scheduleTable(terms: LoanTerms, issue: Issue): Table {
  const words = { ...commonWords[issue.language], ...wording[issue.language] };
  const show = formatsOf(issue);
  const cost = quote(terms);
  let balance = toCents(terms.principal);
  const rows = buildSchedule(terms, issue.today).map(({ seq, due_date, amount, interest, principal }) => {
    balance -= toCents(principal);
    return [
      String(seq),
      show.shortDate(due_date),
      ...[amount, interest, principal, fromCents(balance)].map(show.number),
    ];
  });
  const amountTitles = [words.installmentColumn, words.interest, words.principal, words.balance];
  return {
    type: 'table',
    columns: [
      { title: words.seq, share: 2 },
      { title: words.dueDate, share: 4 },
      ...amountTitles.map((title) => ({ title, share: 5, numeric: true })),
    ],
    rows,
    total: ['', words.total, ...[cost.total_repayable, cost.total_interest, terms.principal].map(show.number)],
  };
}

export function offerLetterContent(offer: Offer, lenderParagraphs: string[], issue: Issue): DocumentContent {
  const terms = loanTermsOf(offer);
  if (!terms) throw conflict('offer_needs_approval');
  const words = { ...commonWords[issue.language], ...wording[issue.language] };
  const show = formatsOf(issue);
  const validUntil = show.date(addDays(issue.today, OFFER_VALID_DAYS));
  const { customer, collateral } = offer;
  return contentOf(issue, words.title, [
    ...letterOpening(customer, issue),
    paragraph(words.opening(offer.number, validUntil)),
    heading(words.parties),
    facts([
      [words.lender, issue.institution],
      [words.borrower, customer.name],
      [words.nationalId, customer.national_id],
      [words.customerNumber, customer.number],
    ]),
    heading(words.terms),
    termsFacts(offer, issue),
    heading(words.security),
    collateral.length > 0 ? collateralTable(collateral, issue) : paragraph(words.unsecured),
    ...(lenderParagraphs.length > 0 ? [heading(words.conditions), ...lenderParagraphs.map(paragraph)] : []),
    {
      type: 'signatures',
      lead: words.howToAccept(validUntil),
      signers: [
        { name: words.signedFor(isolated(issue.institution)), caption: words.signAndDate },
        { name: customer.name, caption: words.signAndDate },
      ],
    },
    heading(words.schedule),
    paragraph(words.scheduleNote(show.date(issue.today), issue.currency)),
    scheduleTable(terms, issue),
  ]);
}
