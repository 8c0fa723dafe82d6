import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/hooks/data';
import { useMayCall } from '@/hooks/useMayCall';
import { useRecoveryAction } from '@/hooks/useRecoveryAction';
import { ActionPlaceholder } from './ActionPlaceholder';
import { PlanEditor } from './PlanEditor';

export function NewActionScreen({ loanId }: { loanId: string | undefined }): ReactElement {
  const mayAdd = useMayCall('addRecoveryAction');
  const read = useRead('getLoan', { id: loanId ?? '' }, { enabled: Boolean(loanId) });
  if (!mayAdd || !loanId) return <Redirect href={`/loans/${loanId ?? ''}`} />;
  return read.data ? <PlanEditor read={read} loan={read.data} /> : <ActionPlaceholder read={read} />;
}

export function EditActionScreen({ id, loanId }: { id: string; loanId: string | undefined }): ReactElement {
  const mayEdit = useMayCall('editRecoveryAction');
  const { read, action } = useRecoveryAction(id, loanId);
  // Once open, the editor stays, with what was typed, whatever becomes of the action.
  const [wasPlanned, setWasPlanned] = useState(false);
  if (action?.status === 'planned' && !wasPlanned) setWasPlanned(true);

  if (!read.data || !action) return <ActionPlaceholder id={id} read={read} />;
  if (!mayEdit || !(wasPlanned || action.status === 'planned')) return <Redirect href={`/recovery-actions/${id}`} />;
  return <PlanEditor read={read} loan={read.data} action={action} />;
}
