import type { ReactElement } from 'react';
import { Figure, Figures } from '@/components/ui/Figures';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { assess } from '@/shared/applications/assessment';
import { requiredLevels } from '@/shared/applications/lifeCycle';
import { isValidAmount } from '@/shared/applications/validation';
import type { ApplicationDetail } from '@/shared/contract/applications';

/** What the terms cost and how many must approve them, worked out as they are typed. */
export function Quote({ draft }: { draft: ApplicationDetail }): ReactElement {
  const { t } = useTranslation('applications');
  const format = useFormat();
  const { quote, income_share_pct } = assess(draft);
  const levels = draft.amount !== null && isValidAmount(draft.amount) ? requiredLevels(draft.amount) : null;
  return (
    <Figures>
      <Figure
        half
        label={t('installment')}
        value={format.money(quote?.installment ?? null)}
        testID="quote-installment"
      />
      <Figure
        half
        label={t('totalInterest')}
        value={format.money(quote?.total_interest ?? null)}
        testID="quote-interest"
      />
      <Figure half label={t('ofIncome')} value={format.percent(income_share_pct)} />
      <Figure half label={t('approvalLevels')} value={format.number(levels)} testID="quote-levels" />
    </Figures>
  );
}
