import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { useAccount, useList } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { ApplicationList, BesideApplication } from './ApplicationList';

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const format = useFormat();
  const { user } = useAccount();
  const list = useList('listApprovalQueue');
  return (
    <BesideApplication>
      <Screen title={t('common:tabs.approvals')} read={list} scroll={false}>
        <ApplicationList
          list={list}
          empty={{
            icon: 'checkmark-done',
            tone: 'success',
            title: t('queue.empty'),
            text: t('queue.emptyText', { limit: format.money(user.approval_limit) }),
          }}
        />
      </Screen>
    </BesideApplication>
  );
}
