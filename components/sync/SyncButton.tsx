import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/Button';
import { useOnline, useOutbox } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';

const open = (): void => router.navigate('/sync');

export function SyncButton(): ReactElement {
  const { t } = useTranslation('sync');
  const isOnline = useOnline();
  const { waiting, parked } = useOutbox();
  const labelled = (state: string): string => `${t('title')}: ${state}`;

  if (parked > 0) {
    return (
      <IconButton icon="alert-circle" tone="danger" label={labelled(t('parked', { count: parked }))} onPress={open} />
    );
  }
  if (waiting > 0) {
    const label = labelled(t('waiting', { count: waiting }));
    return <IconButton icon="cloud-upload-outline" tone="warning" label={label} onPress={open} />;
  }
  if (!isOnline) return <IconButton icon="cloud-offline-outline" label={labelled(t('offline'))} onPress={open} />;
  return <IconButton icon="cloud-done-outline" label={labelled(t('upToDate'))} onPress={open} />;
}
