import type { ReactElement } from 'react';
import { Inset } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { LoanDetail } from '@/shared/contract/loans';
import type { DetailsInput } from '@/shared/contract/recovery';
import { compareRestructure } from '@/shared/recovery/restructure';

interface Props {
  loan: LoanDetail;
  details: DetailsInput;
}

/** The rest of the schedule beside the proposal. */
export function RestructureTable({ loan, details: { term_months, rate_pct } }: Props): ReactElement | null {
  const { t } = useTranslation(['recovery', 'common']);
  const [format, today] = [useFormat(), useToday()];
  if (!term_months || typeof rate_pct !== 'number') return <Text variant="caption">{t('restructure.needsTerms')}</Text>;
  const comparison = compareRestructure(loan, { term_months, rate_pct }, today);
  if (!comparison) return null;
  return (
    <Column gap="xs">
      <Row top>
        {(['current', 'proposed'] as const).map((side) => (
          <Column key={side} grow accessible testID={`restructure-${side}`}>
            <Inset>
              <Text variant="label">{t(`restructure.${side}`)}</Text>
              <Text variant="caption">{t('restructure.installment')}</Text>
              <Text variant="value">{format.money(comparison[side].installment)}</Text>
              <Text variant="caption">{t('restructure.total')}</Text>
              <Text variant="value">{format.money(comparison[side].total)}</Text>
              <Text variant="caption">{t('common:months', { count: comparison[side].months })}</Text>
            </Inset>
          </Column>
        ))}
      </Row>
      <Text variant="caption">{t('restructure.note', { balance: format.money(comparison.balance) })}</Text>
    </Column>
  );
}
