import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';
import type { RecoveryAction } from '@/shared/contract/recoveryRecords';
import { STATUS_TONES } from './looks';

export function ActionBadge({ action: { status, planned_on } }: { action: RecoveryAction }): ReactElement {
  const { t } = useTranslation('recovery');
  const isMissed = planned_on < useToday() && status === 'planned';
  return (
    <Badge
      testID="action-status"
      label={t(`statuses.${isMissed ? 'missed' : status}`)}
      tone={isMissed ? 'danger' : STATUS_TONES[status]}
    />
  );
}
