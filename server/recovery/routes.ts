import type { LoanDetail } from '@/shared/contract/loans';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import { assignLoan } from '@/shared/recovery/assignment';
import type { Applied, WriteContext } from '@/shared/recovery/recoveryLoan';
import { addAction, cancelAction, editAction, executeAction } from '@/shared/recovery/writes';
import { pageOfParts } from '../db/pageOfParts';
import { route, type Route, type Scope } from '../http/route';
import { loadLoan } from '../loans/detail';
import { findAction } from './records';
import { loadWorklist } from './worklist';
import { changeLoan } from './writes';

type ActionRule<Body> = (loan: LoanDetail, actionId: string, body: Body, context: WriteContext) => Applied<LoanDetail>;

async function changeAction<Body>(
  request: Scope & { id: string; body: Body },
  rule: ActionRule<Body>,
): Promise<RecoveryAction> {
  const { loan_id } = await findAction(request.db, request.id);
  const { action } = await changeLoan(request, loan_id, (loan, context) =>
    rule(loan, request.id, request.body, context),
  );
  return action;
}

export const recoveryRoutes: Route[] = [
  route('getWorklist', (request) => loadWorklist(request, request.query)),
  route('assignLoan', async (request) => {
    await changeLoan(request, request.id, (loan, context) => ({ loan: assignLoan(loan, request.body, context) }));
    return loadLoan(request.db, request.id, request.today);
  }),
  route('listRecoveryActions', async ({ db, id, today, query }) =>
    pageOfParts((await loadLoan(db, id, today)).recovery_actions, query),
  ),
  route('addRecoveryAction', async (request) => {
    const { action } = await changeLoan(request, request.id, (loan, context) => addAction(loan, request.body, context));
    return action;
  }),
  route('getRecoveryAction', ({ db, id }) => findAction(db, id)),
  route('editRecoveryAction', (request) => changeAction(request, editAction)),
  route('executeRecoveryAction', (request) => changeAction(request, executeAction)),
  route('cancelRecoveryAction', (request) => changeAction(request, cancelAction)),
];
