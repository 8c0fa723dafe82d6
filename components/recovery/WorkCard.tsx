import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WaitingMark } from '@/components/sync/WaitingMark';
import { Badge } from '@/components/ui/Badge';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figure, Figures } from '@/components/ui/Figures';
import { Column, Row } from '@/components/ui/Layout';
import { useListDetail } from '@/components/ui/ListDetail';
import { Text } from '@/components/ui/Text';
import { scaledWithText } from '@/components/ui/textScale';
import { Touchable } from '@/components/ui/Touchable';
import { useCalendar, useToday } from '@/hooks/data';
import type { Assignment } from '@/hooks/useAssignLoan';
import { useFairContact } from '@/hooks/useFairContact';
import { useFormat } from '@/hooks/useFormat';
import type { OutcomeTarget } from '@/hooks/useOutcomeForm';
import { useRecoveryText } from '@/hooks/useRecoveryText';
import { useTranslation } from '@/hooks/useTranslation';
import { likelyType } from '@/lib/forms/outcomeForm';
import type { WorkItem } from '@/shared/contract/recovery';
import { CallButton } from './CallButton';
import { REASON_TONES } from './looks';
import { TakeLoanButton } from './TakeLoanButton';
import { Warnings } from './Warnings';

export const WORK_CARD_HEIGHT = 240;

interface Props {
  item: WorkItem;
  assignment: Assignment;
  onRecord: (target: OutcomeTarget) => void;
}

/** An overdue loan on a work list. Its upper part opens the loan. */
export function WorkCard({ item, assignment, onRecord }: Props): ReactElement {
  const { t } = useTranslation(['recovery', 'loans']);
  const [format, today] = [useFormat(), useToday()];
  const { preload, open, selectedId } = useListDetail();
  const { warningsFor } = useFairContact();
  const about = { loanId: item.id, customerName: item.customer_name };
  const type = likelyType(item.next_action, today);
  // Call asks about the hour itself, which spares every card that warning each evening.
  const warnings = warningsFor(type, item.standing).filter((warning) => type !== 'call' || warning !== 'outside_hours');

  return (
    <Card testID="work-card" selected={item.id === selectedId}>
      <Touchable onPressIn={() => preload(item.id)} onPress={() => open(item.id)} style={styles.body}>
        <Row top wrap spread gap="xs">
          <Column gap="none" style={styles.name}>
            <Text variant="strong">{item.customer_name}</Text>
            <Text variant="caption">{item.number}</Text>
          </Column>
          <WorkBadge item={item} />
        </Row>
        <Figures>
          <Figure half label={t('loans:arrears')} value={format.money(item.arrears)} tone="danger" />
          <Figure half label={t('loans:dpd')} value={format.number(item.dpd)} />
        </Figures>
        <Row wrap spread gap="xs">
          <LastWord item={item} />
          <WaitingMark id={item.id} />
        </Row>
      </Touchable>
      <Warnings warnings={warnings} />
      {item.assignee_id === null && !item.next_action ? (
        <TakeLoanButton loan={item} assignment={assignment} />
      ) : (
        <ButtonRow>
          <CallButton target={about} phone={item.customer_phone} standing={item.standing} onCall={onRecord} />
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('recordOutcome')}
            accessibilityLabel={t('card.forCustomer', { action: t('recordOutcome'), name: item.customer_name })}
            onPress={() => onRecord({ ...about, type })}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

/** Why the loan needs the officer today, or else what it is waiting for. */
function WorkBadge({ item: { reason, next_action, promise } }: { item: WorkItem }): ReactElement | null {
  const { t } = useTranslation('recovery');
  const format = useFormat();
  const type = next_action ? t(`types.${next_action.type}`) : '';
  if (reason) return <Badge label={t(`reasons.${reason}`, { type })} tone={REASON_TONES[reason]} />;
  if (promise?.status === 'open') return <Badge label={t('promise.statuses.open')} tone="promise" />;
  if (!next_action) return null;
  return <Badge label={t('card.planned', { type, day: format.shortDay(next_action.planned_on) })} tone="info" />;
}

/** The last contact, and the promise for as long as it matters. */
function LastWord({ item: { reason, promise, last_action: last } }: { item: WorkItem }): ReactElement {
  const { t } = useTranslation('recovery');
  const [format, calendar, words] = [useFormat(), useCalendar(), useRecoveryText()];
  const contact = last?.executed_at
    ? t('card.lastAction', {
        type: t(`types.${last.type}`),
        day: format.shortDay(calendar.dayOf(last.executed_at)),
        outcome: words.typedOutcome(last) ?? (last.result && words.result(last.result)),
      })
    : t('card.noContact');
  return (
    <Column gap="none" style={styles.name}>
      {promise && (promise.status === 'open' || reason === 'promise_broken') && (
        <Text variant="label">{`${words.promiseTerms(promise)}. ${words.promisePaid(promise)}.`}</Text>
      )}
      <Text variant="caption" numberOfLines={2}>
        {contact}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10 },
  // Wraps the badge under the text once the text would be narrower than this.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: scaledWithText(120) },
});
