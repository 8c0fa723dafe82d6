import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useTranslation } from '@/hooks/useTranslation';
import type { Loan } from '@/shared/contract/loans';

/** The DPD of an active loan, and the status of any other. */
export function LoanBadge({ loan: { status, dpd } }: { loan: Pick<Loan, 'status' | 'dpd'> }): ReactElement {
  const { t } = useTranslation('loans');
  if (status === 'active') return <Badge label={t('dpdOf', { dpd })} tone={dpd > 0 ? 'danger' : 'neutral'} />;
  return <Badge label={t(`statuses.${status}`)} tone={status === 'closed' ? 'success' : 'neutral'} />;
}
