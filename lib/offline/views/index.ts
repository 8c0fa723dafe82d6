import type { Call, EndpointName, Reply } from '@/shared/contract';
import type { ReadRequest } from '../cacheKeys';
import type { CacheEntry } from '../store/cache';
import { applicationListView, applicationView, queueView } from './applications';
import { customerListView, customerView } from './customers';
import { asServed, type Held, type View } from './held';
import { homeView } from './home';
import { currentLoans, loanListView, loanView } from './loans';
import { worklistView } from './worklist';

type Answer<Name extends EndpointName> = CacheEntry<Reply<Name>> | undefined;
type ViewMaker<Name extends EndpointName> = (
  held: Held,
  answer: Answer<Name>,
  call: Call<Name>,
) => View<Reply<Name>> | null;

const colleaguesView: ViewMaker<'listUsers'> = ({ manifest }, answer, { query }) => {
  const items = query?.role === 'recovery' ? manifest?.data.colleagues : undefined;
  if (answer || !manifest || !items?.length) return asServed(answer);
  return { data: { items, next_cursor: null }, asOf: manifest.asOf, partial: false };
};

/** An action is read out of its loan, which has the unsent work. */
const actionView: ViewMaker<'getRecoveryAction'> = (held, answer, { id }) => {
  const written = held.writes.flatMap((write) => (write.kind === 'recovery' ? write.loan.id : []));
  const loanIds = answer ? [answer.data.loan_id] : new Set([...written, ...held.detailIds('loan')]);
  for (const { data: loan, asOf } of currentLoans(held, loanIds)) {
    const action = loan.recovery_actions.find((candidate) => candidate.id === id);
    const hasUnsentWork = written.includes(loan.id);
    if (action && (hasUnsentWork || action.version >= (answer?.data.version ?? 0)))
      return { data: action, asOf, partial: false };
  }
  return asServed(answer);
};

const VIEW_MAKERS: { [Name in EndpointName]?: ViewMaker<Name> } = {
  getHome: homeView,
  listUsers: colleaguesView,
  listCustomers: (held, answer, { query }) => customerListView(held, answer, query ?? {}),
  getCustomer: (held, _answer, { id }) => customerView(held, id),
  listApplications: (held, answer, { query }) => applicationListView(held, answer, query ?? {}),
  listApprovalQueue: queueView,
  getApplication: (held, _answer, { id }) => applicationView(held, id),
  listLoans: (held, answer, { query }) => loanListView(held, answer, { ...query, limit: undefined }),
  getLoan: (held, _answer, { id }) => loanView(held, id),
  getWorklist: (held, answer, { query }) => worklistView(held, answer, { list: query?.list }),
  getRecoveryAction: actionView,
};

/** What a read shows now: the cached reply, brought up to today, with unsent work. Null when nothing is held for it. */
export function viewOf(held: Held, request: ReadRequest, cacheKey: string): View<unknown> | null {
  const answer = held.entry<never>(cacheKey);
  const makeView = VIEW_MAKERS[request.name] as ViewMaker<never> | undefined;
  return makeView ? makeView(held, answer, request as never) : asServed(answer);
}
