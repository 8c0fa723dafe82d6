import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Figure, Figures } from '@/components/ui/Figures';
import { TextLink } from '@/components/ui/TextLink';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assessment } from '@/shared/applications/assessment';
import type { ApplicationDetail } from '@/shared/contract/applications';
import { toCents } from '@/shared/money';

interface Props {
  application: ApplicationDetail;
  assessment: Assessment;
}

export function BorrowerCard({ application, assessment }: Props): ReactElement {
  const { t } = useTranslation('applications');
  const format = useFormat();
  const { customer, customer_arrears } = application;
  return (
    <Card
      title={t('borrower')}
      trailing={<TextLink label={t('openCustomer')} onPress={() => router.push(`/customers/${customer.id}`)} />}
    >
      <Figures>
        <Figure half label={t('exposureNow')} value={format.money(assessment.exposure_now)} />
        {assessment.exposure_after !== null && (
          <Figure half label={t('exposureAfter')} value={format.money(assessment.exposure_after)} />
        )}
        <Figure half label={t('monthlyIncome')} value={format.money(customer.monthly_income)} />
        <Figure
          half
          label={t('arrears')}
          value={format.money(customer_arrears)}
          tone={toCents(customer_arrears) > 0 ? 'danger' : undefined}
        />
      </Figures>
    </Card>
  );
}
