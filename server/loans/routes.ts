import { pageOfParts } from '../db/pageOfParts';
import { route, type Route } from '../http/route';
import { loadLoan } from './detail';
import { listLoans } from './list';

export const loanRoutes: Route[] = [
  route('listLoans', (request) => listLoans(request, request.query)),
  route('getLoan', ({ db, id, today }) => loadLoan(db, id, today)),
  route('listInstallments', async ({ db, id, today, query }) =>
    pageOfParts((await loadLoan(db, id, today)).installments, query),
  ),
];
