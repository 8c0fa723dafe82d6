import type { ReactElement } from 'react';
import { LoanBadge } from '@/components/loans/LoanBadge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import type { Loan } from '@/shared/contract/loans';

/** The loan that an action is about. */
export function LoanHeading({ loan, onPress }: { loan: Loan; onPress?: () => void }): ReactElement {
  const { t } = useTranslation('recovery');
  const format = useFormat();
  return (
    <ListRow
      title={loan.customer_name}
      subtitle={joinParts(loan.number, t('outcome.arrears', { amount: format.money(loan.arrears) }))}
      trailing={
        <Row gap="xs">
          <LoanBadge loan={loan} />
          {onPress && <Icon name="chevron-forward" size={16} tone="neutral" />}
        </Row>
      }
      onPress={onPress}
    />
  );
}
