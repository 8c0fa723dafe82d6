import { useMemo, type ReactElement } from 'react';
import { WaitingMark } from '@/components/sync/WaitingMark';
import { Badge } from '@/components/ui/Badge';
import { Inset } from '@/components/ui/Card';
import { FirstFew } from '@/components/ui/FirstFew';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import type { Loan, Payment } from '@/shared/contract/loans';
import { historyOf, type HistoryEntry, type HistorySource } from '@/shared/recovery/history';
import { openAction } from './openAction';
import { useHistoryLine } from './useHistoryLine';

const FIRST_ENTRIES = 6;

type LoanName = Pick<Loan, 'id' | 'number'>;

interface Props {
  /** A loan's detail or a customer's. Across several `loans`, each entry names its own. */
  source: HistorySource<Payment> & { loans?: readonly LoanName[] };
}

/** Actions, promises, payments, corrections and handovers, newest first. Put it inside a card. */
export function RecoveryHistory({ source }: Props): ReactElement {
  const { t } = useTranslation('recovery');
  const entries = useMemo(() => historyOf(source), [source]);
  const loans = source.loans && source.loans.length > 1 ? source.loans : [];
  if (entries.length === 0) return <Text tone="neutral">{t('history.empty')}</Text>;
  return (
    <Column testID="recovery-history">
      <FirstFew
        items={entries}
        count={FIRST_ENTRIES}
        renderItem={(entry) => <Entry key={entry.key} entry={entry} loans={loans} />}
      />
    </Column>
  );
}

function Entry({ entry, loans }: { entry: HistoryEntry<Payment>; loans: readonly LoanName[] }): ReactElement {
  const { t } = useTranslation('recovery');
  const format = useFormat();
  const { loanId, icon, tone, title, actor, state, detail, quote } = useHistoryLine(entry);
  const action = entry.kind === 'action' && entry.action;
  const loanNumber = loans.find(({ id }) => id === loanId)?.number;

  const content = (
    <Row top gap="md" testID="history-entry">
      <IconTile name={icon} tone={tone} />
      <Column gap="xs" grow>
        <Column gap="none">
          <Text variant="strong">{title}</Text>
          <Text variant="caption">
            {joinParts(actor ?? t('history.administrator'), format.dateTime(entry.at), loanNumber)}
          </Text>
        </Column>
        {state || detail ? (
          <Row wrap gap="xs">
            {state ? <Badge label={state} tone={tone} /> : null}
            {action && <WaitingMark id={action.id} />}
            {detail ? <Text variant="caption">{detail}</Text> : null}
          </Row>
        ) : null}
        {quote ? (
          <Inset>
            <Text numberOfLines={action ? 4 : undefined}>{quote}</Text>
          </Inset>
        ) : null}
      </Column>
      {action && <Icon name="chevron-forward" size={16} tone="neutral" />}
    </Row>
  );
  return action ? <Touchable onPress={() => openAction(action)}>{content}</Touchable> : content;
}
