import type { ReactElement } from 'react';
import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { Figure, Figures } from '@/components/ui/Figures';
import { Column, Divider } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { UNKNOWN } from '@/lib/i18n/format';
import type { TatReport } from '@/shared/contract/reports';
import { bandLabel, TARGET_DAYS } from '@/shared/reports/tat';

export function TatFigures({ report }: { report: TatReport }): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const days = (value: number | null): string =>
    value === null ? UNKNOWN : t('days', { days: format.number(value, 1) });
  const bars = report.spread.map((band) => ({
    label: bandLabel(band, format.language),
    value: band.count,
    text: format.number(band.count),
  }));

  return (
    <Card title={t('tat')}>
      <Column gap="none" accessible testID="tat-count">
        <Text variant="figure">{format.number(report.count)}</Text>
        <Text variant="caption">{t('decided', { count: report.count })}</Text>
      </Column>
      <Figures>
        <Figure label={t('average')} value={days(report.average_days)} testID="tat-average" />
        <Figure label={t('median')} value={days(report.median_days)} testID="tat-median" />
        <Figure
          label={t('within', { days: TARGET_DAYS })}
          value={format.percent(report.within_5_days_pct)}
          testID="tat-within"
        />
      </Figures>
      <Divider />
      {report.count === 0 ? <Text tone="neutral">{t('empty')}</Text> : <BarChart bars={bars} />}
    </Card>
  );
}
