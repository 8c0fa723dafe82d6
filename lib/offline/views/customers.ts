import { pledgesCollateral } from '@/shared/applications/assessment';
import { compareText } from '@/shared/compareText';
import type { Customer } from '@/shared/contract/customerRecord';
import type { CustomerDetail } from '@/shared/contract/customers';
import type { Page } from '@/shared/contract/fields';
import { exposureOf } from '@/shared/loans/delinquency';
import { judgePromises } from '@/shared/recovery/promises';
import { foldText } from '@/shared/search';
import type { CacheEntry } from '../store/cache';
import { applicationsChangedSince, lastChangedFirst, withNewer } from './applications';
import { asServed, newestCopies, rowsOf, type Held, type View } from './held';
import { currentLoans, rowForToday, recoveryWrites } from './loans';
import { searchHeld } from './search';

function withCurrentLoans(held: Held, { data: customer, asOf }: CacheEntry<CustomerDetail>): CustomerDetail {
  const unsent = new Set(recoveryWrites(held).map(({ loan }) => loan.id));
  const details = currentLoans(
    held,
    customer.loans.map(({ id }) => id),
  ).map((entry) => ({ loan: entry.data, isNewer: entry.changedAt >= asOf || unsent.has(entry.data.id) }));

  const parts = customer.loans.map((row) => {
    const detail = details.find(
      ({ loan, isNewer }) => loan.id === row.id && (isNewer || loan.revision >= row.revision),
    );
    if (detail) return detail.loan;
    const own = <Part extends { loan_id: string }>(all: Part[]): Part[] =>
      all.filter((part) => part.loan_id === row.id);
    const payments = own(customer.payments);
    const promises = judgePromises(own(customer.promises), payments, held.today);
    const history = {
      payments,
      promises,
      recovery_actions: own(customer.recovery_actions),
      events: own(customer.events),
    };
    return { ...rowForToday(row, held), ...history };
  });
  const { exposure, arrears } = exposureOf(parts);
  return {
    ...customer,
    loans: parts,
    total_exposure: exposure,
    total_arrears: arrears,
    payments: parts.flatMap((loan) => loan.payments),
    recovery_actions: parts.flatMap((loan) => loan.recovery_actions),
    promises: parts.flatMap((loan) => loan.promises),
    events: parts.flatMap((loan) => loan.events),
  };
}

export function customerView(held: Held, id: string): View<CustomerDetail> | null {
  const entry = held.detail('customer', id);
  if (!entry) return null;
  const newer = applicationsChangedSince(held, entry.asOf).filter(({ customer_id }) => customer_id === id);
  const collateral = [
    ...entry.data.collateral.filter((item) => !newer.some((application) => application.id === item.application_id)),
    ...newer.filter(pledgesCollateral).flatMap((open) => open.collateral),
  ];
  const applications = withNewer(entry.data.applications, newer, { belongs: () => true, compare: lastChangedFirst });
  return { data: { ...withCurrentLoans(held, entry), applications, collateral }, asOf: entry.asOf, partial: false };
}

export function customerListView(
  held: Held,
  answer: CacheEntry<Page<Customer>> | undefined,
  { q = '' }: { q?: string },
): View<Page<Customer>> | null {
  if (!held.isOffline) return asServed(answer);
  const listed = rowsOf(held.replies('listCustomers'), (page) => page.items);
  const opened = held.detailIds('customer').flatMap((id) => held.detail('customer', id) ?? []);
  return searchHeld<Customer>({
    answer,
    rows: newestCopies([...listed, ...opened]),
    text: q.trim(),
    searchableOf: (customer) => customer,
    matches: () => true,
    compare: (a, b) => compareText(foldText(a.name), foldText(b.name)),
  });
}
