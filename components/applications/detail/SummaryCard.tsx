import type { ReactElement } from 'react';
import { WaitingMark } from '@/components/sync/WaitingMark';
import { Card } from '@/components/ui/Card';
import { Figure, Figures } from '@/components/ui/Figures';
import { Column, Row } from '@/components/ui/Layout';
import { Progress } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { serverNow } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import type { Assessment } from '@/shared/applications/assessment';
import { isEditable } from '@/shared/applications/permissions';
import { tatDaysOf } from '@/shared/applications/turnaround';
import type { ApplicationDetail } from '@/shared/contract/applications';
import { StatusBadge } from '../StatusBadge';

interface Props {
  application: ApplicationDetail;
  assessment: Assessment;
}

export function SummaryCard({ application, assessment }: Props): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const format = useFormat();
  const { customer, product, term_months, rate_pct, levels_done, required_levels, status } = application;
  const tatDays = tatDaysOf(application, serverNow().toISOString());
  const inRound = !isEditable(status) && application.submitted_at !== null;
  const levels = t('levels', { done: levels_done, required: required_levels });
  const cover = assessment.collateral_cover_pct;

  return (
    <Card testID="application-summary">
      <Row top>
        <Column gap="none" grow>
          <Text variant="title">{customer.name}</Text>
          <Text variant="caption">
            {joinParts(
              product && t(`common:products.${product}`),
              customer.risk_grade !== null && t('grade', { grade: customer.risk_grade }),
              tatDays !== null && t('tat', { days: format.number(tatDays, 1) }),
            )}
          </Text>
        </Column>
        <StatusBadge status={status} testID="application-status" />
      </Row>
      <Column gap="xs">
        <Row spread wrap>
          <Text variant="figure">{format.money(application.amount)}</Text>
          <WaitingMark id={application.id} />
        </Row>
        <Text variant="caption">
          {joinParts(
            application.currency,
            term_months !== null &&
              t('termAndRate', { term: t('common:months', { count: term_months }), rate: format.percent(rate_pct) }),
            inRound && levels,
          )}
        </Text>
      </Column>
      {inRound && <Progress label={levels} done={levels_done} total={required_levels} />}
      <Figures>
        <Figure label={t('installment')} value={format.money(assessment.quote?.installment ?? null)} />
        <Figure label={t('ofIncome')} value={format.percent(assessment.income_share_pct)} />
        <Figure
          label={t('fields.collateral')}
          value={format.percent(cover)}
          tone={cover !== null && cover >= 100 ? 'success' : undefined}
        />
      </Figures>
    </Card>
  );
}
