import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useWriteState } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';

/** Marks an application, a recovery action or a loan that has unsent work. */
export function WaitingMark({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation('sync');
  const { state } = useWriteState(id);
  if (state === 'synced') return null;
  if (state === 'parked') return <Badge tone="danger" icon="alert-circle" label={t('mark.parked')} />;
  return <Badge tone="warning" icon="cloud-upload-outline" label={t('mark.waiting')} />;
}
