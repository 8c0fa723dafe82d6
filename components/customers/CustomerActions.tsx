import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { createDraft, useOnline } from '@/hooks/data';
import { useSubmit } from '@/hooks/useSubmit';
import { useTranslation } from '@/hooks/useTranslation';
import type { CustomerDetail } from '@/shared/contract/customers';

export function CustomerActions({ customer }: { customer: CustomerDetail }): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const online = useOnline();
  const start = useSubmit();
  const startApplication = async (): Promise<void> => router.push(`/applications/${await createDraft(customer)}/edit`);

  return (
    <>
      <ErrorNotice error={start.error} />
      <ButtonRow note={!online && t('editOffline')}>
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('common:edit')}
          disabled={!online}
          onPress={() => router.push(`/customers/${customer.id}/edit`)}
        />
        <Button
          icon="add"
          label={t('newApplication')}
          busy={start.isBusy}
          onPress={() => void start.run(startApplication)}
        />
      </ButtonRow>
    </>
  );
}
