import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Figures';
import { Divider } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { UNKNOWN } from '@/lib/i18n/format';
import type { Assessment } from '@/shared/applications/assessment';
import type { ApplicationDetail } from '@/shared/contract/applications';
import { CollateralRow } from '../CollateralRow';

interface Props {
  application: ApplicationDetail;
  assessment: Assessment;
}

export function RequestCard({ application, assessment }: Props): ReactElement {
  const { t } = useTranslation('applications');
  const format = useFormat();
  const { purpose, collateral, owner_name } = application;
  return (
    <Card title={t('fields.purpose')}>
      <Text selectable>{purpose.trim() || UNKNOWN}</Text>
      <Divider />
      <Fact label={t('totalInterest')} value={format.money(assessment.quote?.total_interest ?? null)} />
      <Fact label={t('totalRepayable')} value={format.money(assessment.quote?.total_repayable ?? null)} />
      <Fact label={t('owner')} value={owner_name} />
      <Divider />
      {collateral.length === 0 ? (
        <Text tone="neutral">{t('collateral.none')}</Text>
      ) : (
        <Fact label={t('fields.collateral')} value={format.money(assessment.collateral_total)} />
      )}
      {collateral.map((item) => (
        <CollateralRow key={item.id} item={item} />
      ))}
    </Card>
  );
}
