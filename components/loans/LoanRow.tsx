import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import type { Loan } from '@/shared/contract/loans';
import { LoanBadge } from './LoanBadge';

interface Props {
  loan: Loan;
  /** Leads with the customer's name, for a list of several customers' loans. */
  showsCustomer?: boolean;
  onPress?: () => void;
}

export function LoanRow({ loan, showsCustomer, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const terms = joinParts(t('months', { count: loan.term_months }), format.percent(loan.rate_pct));
  return (
    <ListRow
      testID="loan-row"
      title={showsCustomer ? loan.customer_name : loan.number}
      subtitle={showsCustomer ? loan.number : terms}
      onPress={onPress}
      trailing={
        <>
          <Text variant="value" tabular>
            {format.money(loan.outstanding)}
          </Text>
          <LoanBadge loan={loan} />
        </>
      }
    />
  );
}
