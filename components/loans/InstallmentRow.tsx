import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, space, type Tone } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import type { Format } from '@/lib/i18n/format';
import type { Installment } from '@/shared/contract/loans';
import type { Day } from '@/shared/days';
import { unpaidCents } from '@/shared/loans/delinquency';
import { toCents } from '@/shared/money';

interface Props {
  installment: Installment;
  today: Day;
  format: Format;
  /** Adds the principal and interest parts. */
  showsParts?: boolean;
}

export function InstallmentRow({ installment, today, format, showsParts }: Props): ReactElement {
  const { t } = useTranslation('loans');
  const { seq, due_date, amount, principal, interest, paid_amount, waived_amount, paid_on } = installment;

  function stateOf(): { label: string; tone: Tone } | null {
    const unpaid = unpaidCents(installment);
    if (unpaid === 0) {
      const isSettled = !paid_on || toCents(waived_amount) > 0;
      const label = isSettled ? t('schedule.settled') : t('schedule.paid', { day: format.shortDay(paid_on) });
      return { label, tone: 'success' };
    }
    const left = toCents(paid_amount) > 0 && { amount: format.money(unpaid) };
    if (due_date < today)
      return { label: left ? t('schedule.overdueLeft', left) : t('schedule.overdue'), tone: 'danger' };
    if (left) return { label: t('schedule.left', left), tone: 'info' };
    return due_date === today ? { label: t('schedule.dueToday'), tone: 'info' } : null;
  }

  const state = stateOf();
  return (
    <Row top accessible testID="installment" style={styles.row}>
      <Text variant="caption" tabular style={styles.seq}>
        {seq}
      </Text>
      <View style={styles.date}>
        <Text>{format.day(due_date)}</Text>
        {showsParts && (
          <Text variant="caption">
            {t('schedule.split', { principal: format.money(principal), interest: format.money(interest) })}
          </Text>
        )}
      </View>
      <View style={styles.amount}>
        <Text variant="strong" tabular>
          {format.money(amount)}
        </Text>
        {state && (
          <Text variant="label" tone={state.tone}>
            {state.label}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
  seq: { minWidth: 26, flexShrink: 0, paddingTop: 2 },
  date: { flex: 1 },
  amount: { alignItems: 'flex-end', maxWidth: '55%' },
});
