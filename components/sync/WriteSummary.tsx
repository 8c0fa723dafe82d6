import type { ReactElement, ReactNode } from 'react';
import { Inset } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useRecoveryText } from '@/hooks/useRecoveryText';
import { useTermText } from '@/hooks/useTermText';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import { executionOf, type DraftWrite, type RecoveryWrite, type Write } from '@/lib/offline/outbox/write';
import { useActionText } from './useActionText';
import { useMomentText } from './useMomentText';

/** Whom a queued write is about, and what the user entered. */
export function WriteSummary({ write, badge }: { write: Write; badge?: ReactNode }): ReactElement {
  const { t } = useTranslation('sync');
  const momentText = useMomentText();
  const { customer_name, number } = write.kind === 'draft' ? write.record : write.loan;
  const kind = executionOf(write) ? 'executeRecoveryAction' : write.name;
  return (
    <>
      <Row spread top wrap>
        <Column gap="none">
          <Text variant="strong">{customer_name}</Text>
          <Text variant="caption">{joinParts(t(`writes.${kind}`), number, momentText(write.savedAt))}</Text>
        </Column>
        {badge}
      </Row>
      <Inset>{write.kind === 'draft' ? <DraftText write={write} /> : <RecoveryText write={write} />}</Inset>
    </>
  );
}

function DraftText({ write: { record } }: { write: DraftWrite }): ReactElement {
  const { t } = useTranslation('sync');
  const termText = useTermText();
  const filled = (['product', 'amount', 'term_months', 'rate_pct'] as const).filter((field) => record[field] !== null);
  return (
    <>
      <Text selectable>{joinParts(...filled.map((field) => termText(record, field))) || t('emptyDraft')}</Text>
      {record.purpose ? <Text selectable>{record.purpose}</Text> : null}
    </>
  );
}

function RecoveryText({ write }: { write: RecoveryWrite }): ReactElement {
  const format = useFormat();
  const { promiseTerms } = useRecoveryText();
  const actionText = useActionText();
  const { record } = write;
  const promise = executionOf(write)?.promise;
  const when = record.executed_at ? format.dateTime(record.executed_at) : format.shortDay(record.planned_on);
  const lines = [
    joinParts(actionText(record, 'type'), when),
    record.outcome && actionText(record, 'outcome'),
    promise && promiseTerms({ ...promise, amount: String(promise.amount) }),
    Object.keys(record.details).length > 0 && actionText(record, 'details'),
    record.notes,
    record.cancel_reason,
  ];
  return <Text selectable>{lines.filter(Boolean).join('\n')}</Text>;
}
