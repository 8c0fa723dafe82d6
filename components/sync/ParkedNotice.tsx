import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useOutbox } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';
import { isConflict, writesAbout } from '@/lib/offline/outbox/write';
import { useRefusalText } from './useRefusalText';

/** Tells of a refused change on the application, recovery action or loan that it concerns. */
export function ParkedNotice({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation('sync');
  const refusalText = useRefusalText();
  const write = writesAbout(useOutbox().writes, id).find(({ refusal }) => refusal);
  if (!write?.refusal) return null;

  if (isConflict(write)) {
    return (
      <Notice icon="git-compare-outline" title={refusalText(write.refusal)} text={t('compare.kept')}>
        <Button label={t('compare.title')} onPress={() => router.push(`/sync/compare/${write.id}`)} />
      </Notice>
    );
  }
  return (
    <Notice tone="danger" title={t('refused.title')} text={refusalText(write.refusal)}>
      <Button variant="secondary" label={t('refused.review')} onPress={() => router.navigate('/sync')} />
    </Notice>
  );
}
