import { router } from 'expo-router';
import { useContext, type ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { PaneContext } from '@/components/ui/pane';
import { useOnline, useWriteState } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';
import type { ApplicationDetail } from '@/shared/contract/applications';
import type { SheetAction } from './StepSheet';

/** In the order of the bar, with the main action last, under the thumb. */
const BUTTONS = [
  { action: 'withdraw', variant: 'danger', icon: undefined },
  { action: 'reject', variant: 'danger', icon: undefined },
  { action: 'return', variant: 'secondary', icon: undefined },
  { action: 'approve', variant: 'primary', icon: 'checkmark' },
  { action: 'disburse', variant: 'primary', icon: 'cash-outline' },
] as const;

export function hasActions({ allowed_actions, next_in_queue_id, loan_id }: ApplicationDetail): boolean {
  return allowed_actions.length > 0 || next_in_queue_id !== null || loan_id !== null;
}

interface Props {
  application: ApplicationDetail;
  onChoose: (action: SheetAction) => void;
}

export function ActionBar({ application, onChoose }: Props): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const online = useOnline();
  const pane = useContext(PaneContext);
  const { id, allowed_actions: allowed, next_in_queue_id: nextId, loan_id: loanId } = application;
  const synced = useWriteState(id).state === 'synced';
  const buttons = BUTTONS.filter(({ action }) => allowed.includes(action));

  function obstacle(): string | null {
    if (buttons.length === 0) return null;
    if (!online) return t(allowed.includes('withdraw') ? 'withdrawOffline' : 'common:needsConnection');
    return synced ? null : t('withdrawUnsynced');
  }

  const note = obstacle();
  return (
    <ButtonRow note={note}>
      {buttons.map(({ action, ...look }) => (
        <Button
          key={action}
          {...look}
          label={t(`actions.${action}`)}
          disabled={note !== null}
          onPress={() => onChoose(action)}
        />
      ))}
      {allowed.includes('edit') && (
        <Button
          icon="create-outline"
          label={t('common:edit')}
          onPress={() => router.push(`/applications/${id}/edit`)}
        />
      )}
      {loanId && <Button icon="wallet-outline" label={t('openLoan')} onPress={() => router.push(`/loans/${loanId}`)} />}
      {nextId && allowed.length === 0 && (
        <Button
          icon="arrow-forward"
          label={t('queue.next')}
          onPress={() => (pane ? pane.open(nextId) : router.replace(`/applications/${nextId}`))}
        />
      )}
    </ButtonRow>
  );
}
