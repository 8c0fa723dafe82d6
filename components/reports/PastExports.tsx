import type { ReactElement } from 'react';
import { documentRow } from '@/components/documents/DocumentRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NotLoaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { useList } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';

const PAGE_SIZE = 10;

export function PastExports(): ReactElement {
  const { t } = useTranslation('reports');
  const exports = useList('listTatExports', { query: { limit: PAGE_SIZE } });
  return (
    <Card title={t('pastExports')} testID="documents">
      {exports.status !== 'ready' && <NotLoaded read={exports} />}
      {exports.status === 'ready' && exports.items.length === 0 && <Text tone="neutral">{t('noExports')}</Text>}
      {exports.items.map(documentRow)}
      {exports.hasMore && (
        <Button variant="plain" label={t('older')} busy={exports.isLoadingMore} onPress={exports.loadMore} />
      )}
    </Card>
  );
}
