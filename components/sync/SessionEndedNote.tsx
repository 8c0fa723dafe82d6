import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useSession } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';

/** Says why the user is at Sign-in without having signed out. */
export function SessionEndedNote(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { endedBy } = useSession();
  if (endedBy === 'storage') return <Notice tone="danger" title={t('storage.unavailable')} />;
  if (endedBy === 'expiry')
    return <Notice icon="time-outline" title={t('session.ended')} text={t('session.endedText')} />;
  return null;
}
