import type { LoanDetail } from '@/shared/contract/loans';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import { useRead, type Read } from './data';

/** The loan's read, and the action within it. Without `loanId`, the action is fetched first to learn it. */
export function useRecoveryAction(
  id: string,
  loanId: string | undefined,
): { read: Read<LoanDetail>; action: RecoveryAction | undefined } {
  const lookup = useRead('getRecoveryAction', { id }, { enabled: !loanId });
  const knownId = loanId ?? lookup.data?.loan_id;
  const read = useRead('getLoan', { id: knownId ?? '' }, { enabled: Boolean(knownId) });
  if (!loanId && lookup.status !== 'ready') return { read: lookup, action: undefined };
  return { read, action: read.data?.recovery_actions.find((action) => action.id === id) };
}
