import { useMemo, useState } from 'react';
import type { Loan } from '@/shared/contract/loans';
import { useOnlineWrite } from './data';
import { useSubmit } from './useSubmit';

/** A taken loan leaves its list, and the second half of a double tap must not take the one that moves up. */
const DOUBLE_TAP_MS = 500;

export interface Assignment {
  /** Resolves to whether it was done. The server refuses a loan that has left the officer shown on screen. */
  assign(loan: Pick<Loan, 'id' | 'assignee_id'>, officerId: string): Promise<boolean>;
  pendingLoanId: string | null;
  error: unknown;
  reset(): void;
}

export function useAssignLoan(): Assignment {
  const { run: send } = useOnlineWrite('assignLoan');
  const { run, isBusy, error, reset } = useSubmit();
  const [loanId, setLoanId] = useState<string | null>(null);

  return useMemo(() => {
    const assign: Assignment['assign'] = (loan, assignee_id) =>
      run(() => {
        setLoanId(loan.id);
        const body = { assignee_id, from_assignee_id: loan.assignee_id };
        return Promise.all([send({ id: loan.id, body }), new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]);
      });
    return { assign, pendingLoanId: isBusy ? loanId : null, error, reset };
  }, [run, send, isBusy, loanId, error, reset]);
}
