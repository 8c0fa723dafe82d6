import type { ReactElement } from 'react';
import { ParkedNotice } from '@/components/sync/ParkedNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded, Loading } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import type { Read } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';

/** Stands in for an action's screen while its loan loads, or when the loan turns out not to hold it. */
export function ActionPlaceholder({ id, read }: { id?: string; read: Read<unknown> }): ReactElement {
  const { t } = useTranslation('recovery');
  return (
    <Screen back title={t('title')} read={read}>
      {id ? <ParkedNotice id={id} /> : null}
      <Loaded read={read}>
        {() => (read.isRefreshing ? <Loading /> : <EmptyState icon="flag-outline" title={t('action.gone')} />)}
      </Loaded>
    </Screen>
  );
}
