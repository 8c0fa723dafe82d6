import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Fact, Figure, Figures } from '@/components/ui/Figures';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import type { Tone } from '@/constants/theme';
import { useToday } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { UNKNOWN } from '@/lib/i18n/format';
import type { LoanDetail } from '@/shared/contract/loans';
import type { LoanStatus } from '@/shared/loans/vocabulary';
import { isOverdue } from '@/shared/loans/delinquency';

const TONES: Record<LoanStatus | 'overdue', Tone> = {
  active: 'neutral',
  overdue: 'danger',
  closed: 'success',
  written_off: 'neutral',
};

export function LoanSummary({ loan }: { loan: LoanDetail }): ReactElement {
  const { t } = useTranslation(['loans', 'common']);
  const format = useFormat();
  const status = isOverdue(loan, useToday()) ? 'overdue' : loan.status;
  const lateTone = loan.dpd > 0 ? 'danger' : undefined;
  return (
    <Card>
      <Row top>
        <Column grow>
          <Text variant="title">{loan.customer_name}</Text>
        </Column>
        <Badge testID="loan-status" label={t(`statuses.${status}`)} tone={TONES[status]} />
      </Row>
      <Column gap="none" accessible testID="outstanding">
        <Text variant="figure">{format.money(loan.outstanding)}</Text>
        <Text variant="caption">{t('outstanding')}</Text>
      </Column>
      <Figures>
        <Figure testID="arrears" label={t('arrears')} value={format.money(loan.arrears)} tone={lateTone} />
        <Figure testID="dpd" label={t('dpd')} value={format.number(loan.dpd)} tone={lateTone} />
        <Figure label={t('nextDue')} value={loan.next_due_on ? format.shortDay(loan.next_due_on) : UNKNOWN} />
      </Figures>
      <Column gap="xs">
        <Fact label={t('principal')} value={format.money(loan.principal)} />
        <Fact label={t('rate')} value={format.percent(loan.rate_pct)} />
        <Fact label={t('term')} value={t('common:months', { count: loan.term_months })} />
        <Fact label={t('disbursedOn')} value={format.day(loan.disbursed_on)} />
      </Column>
      <Divider />
      <Row wrap gap="lg" style={styles.links}>
        {loan.application_id && (
          <TextLink label={t('openApplication')} onPress={() => router.push(`/applications/${loan.application_id}`)} />
        )}
        <TextLink label={t('openCustomer')} onPress={() => router.push(`/customers/${loan.customer_id}`)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'flex-end' } });
