import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WaitingMark } from '@/components/sync/WaitingMark';
import { Card, Inset } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Figures';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDetailLines } from '@/hooks/useDetailLines';
import { useFormat } from '@/hooks/useFormat';
import { useRecoveryText } from '@/hooks/useRecoveryText';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import type { PromiseToPay, RecoveryAction } from '@/shared/contract/recoveryRecords';
import { ActionBadge } from '../ActionBadge';
import { STATUS_TONES, TYPE_ICONS } from '../looks';
import { PromiseRow } from '../PromiseRow';
import { Warnings } from '../Warnings';

interface Props {
  action: RecoveryAction;
  /** The one that was made during it. */
  promise: PromiseToPay | undefined;
}

export function ActionCard({ action, promise }: Props): ReactElement {
  const { t } = useTranslation('recovery');
  const [format, words, detailLines] = [useFormat(), useRecoveryText(), useDetailLines()];
  const { type, status, result, executed_at, executed_by_name } = action;
  return (
    <Card testID="action">
      <Row>
        <IconTile name={TYPE_ICONS[type]} tone={STATUS_TONES[status]} />
        <Column grow>
          <Text variant="title">{t(`types.${type}`)}</Text>
        </Column>
        <Column gap="xs" style={styles.badges}>
          <ActionBadge action={action} />
          <WaitingMark id={action.id} />
        </Column>
      </Row>
      <Column gap="xs">
        {result && (
          <Fact label={t(type === 'legal' ? 'fields.legalStage' : 'fields.result')} value={words.result(result)} />
        )}
        {executed_at && (
          <Fact testID="executed-at" label={t('fields.executed_at')} value={format.dateTime(executed_at)} />
        )}
        {executed_by_name ? <Fact label={t('fields.executed_by')} value={executed_by_name} /> : null}
        <Fact label={t('fields.planned_on')} value={format.day(action.planned_on)} />
        <Fact label={t('fields.assignee')} value={action.assignee_name} />
        {detailLines(action.details).map((line) => (
          <Fact key={line.label} {...line} />
        ))}
      </Column>
      <Words label={t('fields.outcome')} text={words.typedOutcome(action)} />
      <Words label={t('fields.notes')} text={action.notes} />
      <Words label={t('fields.cancel_reason')} text={action.cancel_reason} />
      {promise && <PromiseRow promise={promise} />}
      <Warnings warnings={action.warnings} note={t('wentAhead')} />
      <Text variant="caption">
        {joinParts(t('action.addedBy', { name: action.created_by_name }), format.dateTime(action.created_at))}
      </Text>
    </Card>
  );
}

function Words({ label, text }: { label: string; text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <Inset>
      <Text variant="caption">{label}</Text>
      <Text selectable>{text}</Text>
    </Inset>
  );
}

const styles = StyleSheet.create({ badges: { alignItems: 'flex-end', maxWidth: '50%' } });
