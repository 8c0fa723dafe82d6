import { router } from 'expo-router';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';

type Address = Pick<RecoveryAction, 'id' | 'loan_id'>;

// An action is read out of its loan, so naming the loan saves a request.

export function openAction({ id, loan_id }: Address): void {
  router.push(`/recovery-actions/${id}?loan=${loan_id}`);
}

export function openActionEditor({ id, loan_id }: Address): void {
  router.push(`/recovery-actions/${id}/edit?loan=${loan_id}`);
}
