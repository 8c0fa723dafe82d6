import { collateralTotal } from '../applications/assessment';
import { loanTermsOf } from '../applications/validation';
import type { Terms } from '../contract/applications';
import type { Customer } from '../contract/customerRecord';
import { quote } from '../loans/schedule';
import { facts, type Facts, isolated, paragraph, type Paragraph, type Table } from './content';
import { formatsOf, type Issue } from './formats';
import { commonWords, NOTHING } from './words';

/** The addressee and the greeting. */
export function letterOpening(customer: Pick<Customer, 'name' | 'address'>, issue: Issue): Paragraph[] {
  return [
    paragraph([customer.name, customer.address].filter(Boolean).join('\n')),
    paragraph(commonWords[issue.language].dear(isolated(customer.name))),
  ];
}

/** The terms and what they cost. A returned or withdrawn application may lack some of them. */
export function termsFacts(terms: Terms, issue: Issue): Facts {
  const words = commonWords[issue.language];
  const show = formatsOf(issue);
  const loanTerms = loanTermsOf(terms);
  const cost = loanTerms && quote(loanTerms);
  const lastDiffers = cost && cost.last_installment !== cost.installment;
  return facts([
    [words.product, terms.product ? words.products[terms.product] : NOTHING],
    [words.amount, terms.amount ? show.money(terms.amount) : NOTHING],
    [words.rate, terms.rate_pct === null ? NOTHING : words.yearly(show.percent(terms.rate_pct))],
    [words.term, terms.term_months === null ? NOTHING : words.months(terms.term_months)],
    [words.installment, cost && show.money(cost.installment)],
    [words.lastInstallment, lastDiffers ? show.money(cost.last_installment) : null],
    [words.totalInterest, cost && show.money(cost.total_interest)],
    [words.totalRepayable, cost && show.money(cost.total_repayable)],
  ]);
}

export function collateralTable(collateral: Terms['collateral'], issue: Issue): Table {
  const words = commonWords[issue.language];
  const show = formatsOf(issue);
  return {
    type: 'table',
    columns: [
      { title: words.type, share: 2 },
      { title: words.description, share: 7 },
      { title: `${words.value} (${issue.currency})`, share: 3, numeric: true },
    ],
    rows: collateral.map(({ type, description, value }) => [
      words.collateralTypes[type],
      description,
      value === null ? NOTHING : show.number(value),
    ]),
    total: [words.total, '', show.number(collateralTotal(collateral))],
  };
}
