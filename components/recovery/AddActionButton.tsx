import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/data';
import { useMessage } from '@/hooks/useErrorText';
import { useTranslation } from '@/hooks/useTranslation';
import type { Loan } from '@/shared/contract/loans';
import { isOverdue } from '@/shared/loans/delinquency';

export function AddActionButton({ loan }: { loan: Loan }): ReactElement {
  const { t } = useTranslation('recovery');
  const [today, message] = [useToday(), useMessage()];
  return (
    <Button
      icon="add"
      label={t('addAction')}
      disabledReason={!isOverdue(loan, today) && message('loan_not_overdue')}
      onPress={() => router.push(`/recovery-actions/new?loan=${loan.id}`)}
    />
  );
}
