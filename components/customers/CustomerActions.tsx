import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { createDraft, useOnline } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';
import type { CustomerDetail } from '@/shared/contract/customers';

export function CustomerActions({ customer }: { customer: CustomerDetail }): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const online = useOnline();
  const [start, setStart] = useState<{ busy?: boolean; error?: unknown }>({});

  async function startApplication(): Promise<void> {
    setStart({ busy: true });
    try {
      router.push(`/applications/${await createDraft(customer)}/edit`);
      setStart({});
    } catch (error) {
      setStart({ error });
    }
  }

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
        <Button icon="add" label={t('newApplication')} busy={start.busy} onPress={() => void startApplication()} />
      </ButtonRow>
    </>
  );
}
