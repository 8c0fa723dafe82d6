import { useDetailLines } from '@/hooks/useDetailLines';
import { useFormat } from '@/hooks/useFormat';
import { useRecoveryText } from '@/hooks/useRecoveryText';
import { useTranslation } from '@/hooks/useTranslation';
import { UNKNOWN } from '@/lib/i18n/format';
import { joinParts } from '@/lib/i18n/joinParts';
import type { Corrections } from '@/lib/offline/outbox/resolution';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import type { ActionField } from '@/shared/recovery/vocabulary';

const LABELS = {
  type: 'recovery:fields.type',
  planned_on: 'recovery:fields.planned_on',
  assignee_id: 'recovery:fields.assignee',
  notes: 'recovery:fields.notes',
  outcome: 'recovery:fields.outcome',
  reason: 'recovery:fields.cancel_reason',
  details: 'fields.details',
  promise_due_on: 'fields.promise_due_on',
} as const;

export function useActionLabel(): (field: ActionField | keyof Corrections) => string {
  const { t } = useTranslation(['sync', 'recovery']);
  return (field) => t(LABELS[field]);
}

/** Puts one field of a recovery action into words. */
export function useActionText(): (action: RecoveryAction, field: ActionField | 'status') => string {
  const { t } = useTranslation('recovery');
  const format = useFormat();
  const words = useRecoveryText();
  const detailLines = useDetailLines();
  return (action, field) => {
    switch (field) {
      case 'type':
        return t(`types.${action.type}`);
      case 'status':
        return joinParts(t(`statuses.${action.status}`), action.executed_by_name, action.cancel_reason);
      case 'planned_on':
        return format.day(action.planned_on);
      case 'assignee_id':
        return action.assignee_name || UNKNOWN;
      case 'details':
        return (
          detailLines(action.details)
            .map(({ label, value }) => `${label}: ${value}`)
            .join('\n') || UNKNOWN
        );
      case 'notes':
        return action.notes || UNKNOWN;
      case 'outcome':
        return joinParts(action.result && words.result(action.result), words.typedOutcome(action)) || UNKNOWN;
    }
  };
}
