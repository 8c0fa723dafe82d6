import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BarChart } from '@/components/ui/BarChart';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact, Figure, Figures } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { UNKNOWN } from '@/lib/i18n/format';
import { joinParts } from '@/lib/i18n/joinParts';
import type { RecoveryMonth as Month } from '@/shared/contract/recoveryRecords';
import { toCents } from '@/shared/money';

/** A recovery officer's figures for this month, and the way into today's work. */
export function RecoveryMonth({ month }: { month: Month }): ReactElement {
  const { t } = useTranslation(['recovery', 'loans']);
  const format = useFormat();
  const { promises_kept: kept, promises_judged: judged } = month;
  const bars = month.bands.map(({ band, loans, arrears }) => ({
    label: joinParts(t(`loans:bands.${band}`), t('month.loans', { count: loans })),
    value: toCents(arrears),
    text: format.money(arrears),
    tone: 'danger' as const,
  }));
  return (
    <>
      <Button icon="flag" label={t('month.open')} onPress={() => router.navigate('/recovery?list=today')} />
      <Card
        testID="recovery-month"
        title={t('month.title')}
        trailing={<Text variant="caption">{t('month.since', { day: format.shortDay(month.since) })}</Text>}
      >
        <Figures>
          <Figure label={t('month.contacts')} value={format.number(month.contacts_made)} />
          <Figure label={t('month.promisesKept')} value={judged > 0 ? t('month.keptOf', { kept, judged }) : UNKNOWN} />
          <Figure label={t('month.paid')} value={format.money(month.amount_paid)} tone="success" />
        </Figures>
        <Fact label={t('month.byBand')} value={format.money(month.arrears)} />
        <BarChart bars={bars} />
      </Card>
    </>
  );
}
