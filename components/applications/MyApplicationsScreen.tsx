import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Pills } from '@/components/ui/Pills';
import { Screen } from '@/components/ui/Screen';
import { useList } from '@/hooks/data';
import { useMayCall } from '@/hooks/useMayCall';
import { useTranslation } from '@/hooks/useTranslation';
import { APPLICATION_FILTERS } from '@/shared/applications/vocabulary';
import { ApplicationList, BesideApplication } from './ApplicationList';

export function MyApplicationsScreen({ filter: asked }: { filter?: string }): ReactElement {
  const { t } = useTranslation('applications');
  const mayStart = useMayCall('createApplication');
  const filter = APPLICATION_FILTERS.find((name) => name === asked) ?? 'drafts';
  const list = useList('listApplications', { query: { filter } });
  return (
    <BesideApplication>
      <Screen title={t('mine')} back read={list} scroll={false}>
        <ApplicationList
          list={list}
          header={
            <Pills
              scroll
              label={t('filter')}
              options={APPLICATION_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
              value={filter}
              onChange={(value) => router.setParams({ filter: value })}
            />
          }
          empty={{
            icon: 'document-text-outline',
            title: t(`empty.${filter}`),
            text: t('empty.text'),
            action: mayStart && <Button label={t('findCustomer')} onPress={() => router.dismissTo('/customers')} />,
          }}
        />
      </Screen>
    </BesideApplication>
  );
}
