import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useOnline } from '@/hooks/data';
import { useMayCall } from '@/hooks/useMayCall';
import { useTranslation } from '@/hooks/useTranslation';

/** Draws nothing for a role that cannot add customers. */
export function NewCustomerButton(): ReactElement | null {
  const { t } = useTranslation(['customers', 'common']);
  const online = useOnline();
  if (!useMayCall('createCustomer')) return null;
  return (
    <Button
      icon="add"
      label={t('new')}
      disabledReason={!online && t('common:needsConnection')}
      onPress={() => router.push('/customers/new')}
    />
  );
}
