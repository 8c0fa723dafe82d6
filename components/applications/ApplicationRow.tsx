import type { ReactElement } from 'react';
import { WaitingMark } from '@/components/sync/WaitingMark';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useClock } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import { tatDaysOf } from '@/shared/applications/turnaround';
import type { Application } from '@/shared/contract/applications';
import { StatusBadge } from './StatusBadge';

interface Props {
  application: Application;
  /** Names the row by its number, where the customer is already known. */
  byNumber?: boolean;
  onPress?: () => void;
}

export function ApplicationRow({ application, byNumber, onPress }: Props): ReactElement {
  const { t } = useTranslation(['applications', 'common', 'sync']);
  const format = useFormat();
  const { id, number, customer_name, product, amount, status, levels_done, required_levels } = application;
  const waited = useClock((now) => tatDaysOf({ ...application, steps: [] }, new Date(now).toISOString()));
  return (
    <ListRow
      title={byNumber ? number || t('unnumbered') : customer_name}
      subtitle={
        joinParts(product && t(`common:products.${product}`), amount && format.money(amount)) || t('sync:emptyDraft')
      }
      onPress={onPress}
      trailing={
        <>
          <StatusBadge status={status} />
          <WaitingMark id={id} />
        </>
      }
    >
      {status === 'submitted' && (
        <Text variant="caption">
          {joinParts(
            t('levels', { done: levels_done, required: required_levels }),
            t('queue.waiting', { days: format.number(waited, 1) }),
          )}
        </Text>
      )}
    </ListRow>
  );
}
