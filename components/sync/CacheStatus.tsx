import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact, Figure, Figures } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { useHoldings, useLastSync, useOutbox, useStorageProblem } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { UNKNOWN } from '@/lib/i18n/format';

const BYTES_PER_MEGABYTE = 1_000_000;

/** When the device last synced, and what it holds. */
export function CacheStatus({ linksToSync = true }: { linksToSync?: boolean }): ReactElement {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const lastSync = useLastSync();
  const holdings = useHoldings();
  const problem = useStorageProblem();
  const { waiting, parked } = useOutbox();
  const { bytes } = holdings;
  const size =
    bytes === undefined ? UNKNOWN : t('cache.megabytes', { size: format.number(bytes / BYTES_PER_MEGABYTE, 2) });
  const unsentTone = parked > 0 ? 'danger' : waiting > 0 ? 'warning' : undefined;

  return (
    <Card title={t('cache.title')}>
      <Figures>
        {(['loan', 'customer', 'application'] as const).map((kind) => (
          <Figure key={kind} label={t(`cache.${kind}`)} value={format.number(holdings[kind])} testID={`held-${kind}`} />
        ))}
      </Figures>
      <Fact
        label={t('cache.lastSync')}
        value={lastSync ? format.dateTime(lastSync) : t('cache.never')}
        testID="last-sync"
      />
      <Fact label={t('cache.size')} value={size} />
      <Fact label={t('cache.unsent')} value={format.number(waiting + parked)} tone={unsentTone} />
      {problem && <Text tone="danger">{t(`cache.${problem}`)}</Text>}
      {linksToSync && (
        <Button
          variant="secondary"
          icon="sync-outline"
          label={t('cache.open')}
          onPress={() => router.navigate('/sync')}
        />
      )}
    </Card>
  );
}
