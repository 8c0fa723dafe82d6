import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Figures';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import type { CustomerDetail } from '@/shared/contract/customers';
import { toCents } from '@/shared/money';
import { GradeBadge } from './GradeBadge';
import { sectorLabel } from './sectors';

export function CustomerHeader({ customer }: { customer: CustomerDetail }): ReactElement {
  const { t } = useTranslation('customers');
  const format = useFormat();
  const kind = joinParts(t(`types.${customer.type}`), customer.sector && sectorLabel(customer.sector, t));
  return (
    <Card>
      <Row top>
        <Column gap="none" grow>
          <Text variant="title">{customer.name}</Text>
          <Text variant="caption">{kind}</Text>
        </Column>
        <GradeBadge grade={customer.risk_grade} />
      </Row>
      <Column gap="none" accessible testID="total-exposure">
        <Text variant="figure">{format.money(customer.total_exposure)}</Text>
        <Text variant="caption">{t('totalExposure')}</Text>
      </Column>
      <Divider />
      {toCents(customer.total_arrears) > 0 && (
        <Fact label={t('arrears')} value={format.money(customer.total_arrears)} tone="danger" />
      )}
      <Fact label={t('fields.national_id')} value={customer.national_id} />
      {customer.phone ? <Fact label={t('fields.phone')} value={customer.phone} /> : null}
      {customer.address ? <Fact label={t('fields.address')} value={customer.address} /> : null}
      <Fact label={t('fields.monthly_income')} value={format.money(customer.monthly_income)} />
    </Card>
  );
}
