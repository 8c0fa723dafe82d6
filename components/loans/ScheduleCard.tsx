import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useToday } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { LoanDetail } from '@/shared/contract/loans';
import { unpaidCents } from '@/shared/loans/delinquency';
import { InstallmentRow } from './InstallmentRow';

const ROWS = 12;

/** A year of the schedule, from the last installment that was paid. The whole of it has a screen of its own. */
export function ScheduleCard({ loan: { id, installments } }: { loan: LoanDetail }): ReactElement {
  const { t } = useTranslation('loans');
  const [format, today] = [useFormat(), useToday()];
  const total = installments.length;
  const firstUnpaid = installments.findIndex((installment) => unpaidCents(installment) > 0);
  const start = Math.max(0, Math.min(firstUnpaid - 1, total - ROWS));
  return (
    <Card
      title={t('schedule.title')}
      trailing={<TextLink label={t('schedule.all', { total })} onPress={() => router.push(`/loans/${id}/schedule`)} />}
    >
      <Column gap="none">
        {installments.slice(start, start + ROWS).map((installment) => (
          <InstallmentRow key={installment.seq} installment={installment} today={today} format={format} />
        ))}
      </Column>
      {total > ROWS && (
        <Text variant="caption">{t('schedule.part', { from: start + 1, to: start + ROWS, total })}</Text>
      )}
    </Card>
  );
}
