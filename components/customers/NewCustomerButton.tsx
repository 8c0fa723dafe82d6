import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useOnline } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';

export function NewCustomerButton(): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const online = useOnline();
  return (
    <Button
      icon="add"
      label={t('new')}
      disabledReason={!online && t('common:needsConnection')}
      onPress={() => router.push('/customers/new')}
    />
  );
}
