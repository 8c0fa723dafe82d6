import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useOnline, useOutbox, useStorageProblem, useSyncProgress, type Read } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { Strip } from './Strip';
import { useMomentText } from './useMomentText';

/** Says how old the screen's data is whenever the server cannot vouch for it. */
export function OfflineBanner({ read }: { read?: Read<unknown> }): ReactElement | null {
  const { t } = useTranslation('sync');
  const isOnline = useOnline();
  const { waiting } = useOutbox();
  const isFull = useStorageProblem() === 'full';
  const momentText = useMomentText();
  const time = read?.asOf ? momentText(read.asOf) : null;

  if (!isOnline) {
    const title = time ? t('offlineAsOf', { time }) : t('offline');
    return (
      <Strip icon="cloud-offline-outline" tone="warning" title={title} note={read?.partial && t('partial')}>
        {waiting > 0 && (
          <Text variant="label" tone="warning">
            {t('waiting', { count: waiting })}
          </Text>
        )}
      </Strip>
    );
  }
  if (time && read?.error && !read.isRefreshing) {
    return <Strip icon="alert-circle" tone="warning" title={t('staleAsOf', { time })} />;
  }
  return isFull ? <Strip icon="alert-circle" tone="danger" title={t('cache.full')} /> : <Preparing />;
}

function Preparing(): ReactElement | null {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const progress = useSyncProgress();
  if (!progress) return null;
  return (
    <Strip icon="cloud-download-outline" tone="info" title={t('preparing')}>
      <Text variant="label" tone="info" tabular>
        {format.percent(Math.round((100 * progress.done) / progress.total))}
      </Text>
    </Strip>
  );
}
