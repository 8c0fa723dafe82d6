import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Text } from '@/components/ui/Text';
import { useOnline, useSyncActions } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';
import { isConflict, type Write } from '@/lib/offline/outbox/write';
import { RefusedWriteSheet } from './RefusedWriteSheet';
import { useRefusalText } from './useRefusalText';
import { WriteSummary } from './WriteSummary';

export function WriteCard({ write, isHeldBack }: { write: Write; isHeldBack: boolean }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const refusalText = useRefusalText();
  const isOnline = useOnline();
  const actions = useSyncActions();
  const [isCorrecting, setCorrecting] = useState(false);
  const { refusal } = write;

  function edit(): void {
    if (write.kind === 'draft') router.push(`/applications/${write.record.id}/edit`);
    else if (refusal && !write.isSent) setCorrecting(true);
    else router.push(`/loans/${write.loan.id}`);
  }

  async function discard(): Promise<void> {
    const message = t(write.isSent ? 'screen.discardSentText' : 'screen.discardText');
    const question = { title: t('screen.discardTitle'), message, confirmLabel: t('screen.discard'), destructive: true };
    if (await confirm(question)) actions.resolve(write, null);
  }

  const badge = refusal ? (
    <Badge tone="danger" label={t('mark.parked')} />
  ) : (
    <Badge tone="warning" label={t(isHeldBack ? 'mark.heldBack' : 'mark.waiting')} />
  );
  return (
    <Card accent={refusal ? 'danger' : undefined} testID="queued-write">
      <WriteSummary write={write} badge={badge} />
      {refusal && (
        <Text variant="label" tone="danger">
          {refusalText(refusal)}
        </Text>
      )}
      <ErrorNotice error={actions.error} />
      <ButtonRow>
        <Button variant="danger" label={t('screen.discard')} onPress={() => void discard()} />
        {isConflict(write) ? (
          <Button label={t('compare.title')} onPress={() => router.push(`/sync/compare/${write.id}`)} />
        ) : (
          <Button variant="secondary" label={t('common:edit')} onPress={edit} />
        )}
        {!isConflict(write) && !isHeldBack && (refusal || isOnline) && (
          <Button label={t('common:retry')} busy={actions.isBusy} onPress={() => actions.retry(write)} />
        )}
      </ButtonRow>
      {isCorrecting && write.kind === 'recovery' && (
        <RefusedWriteSheet write={write} onClose={() => setCorrecting(false)} />
      )}
    </Card>
  );
}
