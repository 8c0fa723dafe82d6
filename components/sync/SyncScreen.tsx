import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { pageStyles } from '@/components/ui/page';
import { Screen } from '@/components/ui/Screen';
import { useOutbox, useSyncActions } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';
import { sendableOf } from '@/lib/offline/outbox/write';
import { CacheStatus } from './CacheStatus';
import { WriteCard } from './WriteCard';

/** Every write that has not reached the server: the refused ones first, then the queue in its order. */
export function SyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { writes, unreadable } = useOutbox();
  const { syncNow, isBusy } = useSyncActions();
  const sendable = new Set(sendableOf(writes));
  const empty = (
    <EmptyState icon="cloud-done-outline" tone="success" title={t('upToDate')} text={t('screen.emptyText')} />
  );

  return (
    <Screen
      back
      scroll={false}
      title={t('title')}
      actions={null}
      footer={<Button icon="sync-outline" label={t('screen.syncNow')} busy={isBusy} onPress={syncNow} />}
    >
      <FlatList
        data={[...writes.filter(({ refusal }) => refusal), ...writes.filter(({ refusal }) => !refusal)]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <WriteCard write={item} isHeldBack={!item.refusal && !sendable.has(item)} />}
        contentContainerStyle={pageStyles.content}
        // With no writes, nothing in it takes the focus, so a keyboard could not scroll it otherwise.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={unreadable.length > 0 ? <Unreadable count={unreadable.length} /> : null}
        ListEmptyComponent={unreadable.length > 0 ? null : empty}
        ListFooterComponent={<CacheStatus linksToSync={false} />}
      />
    </Screen>
  );
}

function Unreadable({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('sync');
  const { discardUnreadable } = useSyncActions();

  async function discard(): Promise<void> {
    const question = {
      title: t('screen.discardTitle'),
      message: t('screen.discardText'),
      confirmLabel: t('screen.discard'),
    };
    if (await confirm({ ...question, destructive: true })) discardUnreadable();
  }

  return (
    <Notice tone="danger" title={t('screen.unreadable', { count })} text={t('screen.unreadableText')}>
      <Button variant="danger" label={t('screen.discard')} onPress={() => void discard()} />
    </Notice>
  );
}
