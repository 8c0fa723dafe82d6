import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { newId, useOutbox } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useTermText } from '@/hooks/useTermText';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import { compareAction, compareDraft, keepingWhole } from '@/lib/offline/outbox/resolution';
import { isConflict, type DraftWrite, type RecoveryWrite, type Write } from '@/lib/offline/outbox/write';
import type { TermsField } from '@/shared/applications/changes';
import type { Terms } from '@/shared/contract/applications';
import { useActionLabel, useActionText } from '../useActionText';
import { WriteSummary } from '../WriteSummary';
import { ConflictFrame } from './ConflictFrame';
import { FieldChoice } from './FieldChoice';
import { FieldComparison } from './FieldComparison';

/** `id` is the parked write's. */
export function CompareScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('sync');
  const write = useOutbox().writes.find((candidate) => candidate.id === id && isConflict(candidate));
  if (write) return write.kind === 'draft' ? <DraftConflict write={write} /> : <ActionConflict write={write} />;
  return (
    <Screen back title={t('compare.title')}>
      <EmptyState icon="cloud-done-outline" title={t('compare.settled')} text={t('compare.settledText')} />
    </Screen>
  );
}

function DraftConflict({ write }: { write: DraftWrite }): ReactElement {
  const { t } = useTranslation(['sync', 'applications', 'common']);
  const format = useFormat();
  const termText = useTermText();
  const comparison = compareDraft(write);
  if (!comparison) return <WithoutServerCopy write={write} />;

  // Two lists of collateral can differ and still have the same total.
  const textOf = (terms: Terms, field: TermsField): string => {
    if (field !== 'collateral') return termText(terms, field);
    const items = terms.collateral.map(({ type, value, description }) =>
      joinParts(t(`common:collateralTypes.${type}`), format.money(value), description),
    );
    return items.join('\n') || t('compare.none');
  };
  const { mine, theirs } = comparison;
  return (
    <FieldComparison
      write={write}
      comparison={comparison}
      labelOf={(field) => t(`applications:fields.${field}`)}
      textOf={textOf}
    >
      <Text variant="caption">{joinParts(theirs.customer_name, theirs.number)}</Text>
      {mine.status !== theirs.status && (
        <FieldChoice
          label={t('fields.status')}
          mine={t(`applications:status.${mine.status}`)}
          theirs={t(`applications:status.${theirs.status}`)}
        />
      )}
    </FieldComparison>
  );
}

function ActionConflict({ write }: { write: RecoveryWrite }): ReactElement {
  const { t } = useTranslation('sync');
  const labelOf = useActionLabel();
  const actionText = useActionText();
  const comparison = compareAction(write);
  if (!comparison) return <WithoutServerCopy write={write} />;

  const { mine, theirs } = comparison;
  const replacement = keepingWhole(write, theirs, newId);
  const isOwnContact = replacement?.change.name === 'addRecoveryAction';
  const whole = replacement && {
    explanation: t(isOwnContact ? 'compare.bothText' : 'compare.wholeText'),
    keep: { label: t(isOwnContact ? 'compare.keepBoth' : 'compare.keepMine'), replacement: () => replacement },
  };
  const [myStatus, theirStatus] = [actionText(mine, 'status'), actionText(theirs, 'status')];
  return (
    <FieldComparison
      write={write}
      comparison={comparison}
      labelOf={labelOf}
      textOf={actionText}
      whole={whole ?? undefined}
    >
      <Text variant="caption">{joinParts(write.loan.customer_name, write.loan.number)}</Text>
      {myStatus !== theirStatus && <FieldChoice label={t('fields.status')} mine={myStatus} theirs={theirStatus} />}
    </FieldComparison>
  );
}

function WithoutServerCopy({ write }: { write: Write }): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <ConflictFrame write={write} explanation={t('compare.locked')}>
      <Card>
        <WriteSummary write={write} />
      </Card>
    </ConflictFrame>
  );
}
