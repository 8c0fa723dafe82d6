import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useAccount, useOnline } from '@/hooks/data';
import type { Assignment } from '@/hooks/useAssignLoan';
import { useTranslation } from '@/hooks/useTranslation';
import type { Loan } from '@/shared/contract/loans';

interface Props {
  loan: Pick<Loan, 'id' | 'assignee_id' | 'customer_name'>;
  /** Held by the screen, which is still there to say why when the loan has gone to someone else. */
  assignment: Assignment;
}

export function TakeLoanButton({ loan, assignment }: Props): ReactElement {
  const { t } = useTranslation('recovery');
  const { user } = useAccount();
  const online = useOnline();
  const label = t('assignment.take');
  return (
    <Button
      icon="person-add"
      label={label}
      accessibilityLabel={t('card.forCustomer', { action: label, name: loan.customer_name })}
      busy={assignment.pendingLoanId === loan.id}
      disabledReason={!online && t('assignment.offline')}
      onPress={() => void assignment.assign(loan, user.id)}
    />
  );
}
