import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { UNKNOWN } from '@/lib/i18n/format';
import { joinParts } from '@/lib/i18n/joinParts';
import type { ActionField } from '@/lib/offline/outbox/resolution';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import { resultLabels } from '@/shared/messages/recovery';

/** Puts one field of a recovery action into words. */
export function useActionText(): (action: RecoveryAction, field: ActionField | 'status') => string {
  const { t } = useTranslation('sync');
  const format = useFormat();
  return (action, field) => {
    const { result, outcome } = action;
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
        return joinParts(...Object.values(action.details).map(String)) || UNKNOWN;
      case 'notes':
        return action.notes || UNKNOWN;
      case 'outcome':
        if (!result) return outcome || UNKNOWN;
        return joinParts(resultLabels[format.language][result], outcome !== resultLabels.en[result] && outcome);
    }
  };
}
