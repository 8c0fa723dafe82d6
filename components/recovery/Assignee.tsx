import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/data';
import { useAssignLoan } from '@/hooks/useAssignLoan';
import { useMayCall } from '@/hooks/useMayCall';
import { useTranslation } from '@/hooks/useTranslation';
import type { LoanDetail } from '@/shared/contract/loans';
import { HandoverSheet } from './HandoverSheet';
import { TakeLoanButton } from './TakeLoanButton';

/** Whose loan it is, with the buttons to take it or hand it over. */
export function Assignee({ loan }: { loan: LoanDetail }): ReactElement {
  const { t } = useTranslation('recovery');
  const online = useOnline();
  const mayAssign = useMayCall('assignLoan') && loan.status === 'active';
  const assignment = useAssignLoan();
  const [isHandingOver, setIsHandingOver] = useState(false);
  const handOver = (
    <Button
      variant="secondary"
      label={t('assignment.handOver')}
      disabled={!online}
      onPress={() => setIsHandingOver(true)}
    />
  );
  return (
    <>
      <ListRow
        leading={<IconTile name="person" />}
        title={loan.assignee_name ?? t('assignment.nobody')}
        subtitle={t('assignment.officer')}
        trailing={mayAssign && handOver}
      />
      {mayAssign && !loan.assignee_id && <TakeLoanButton loan={loan} assignment={assignment} />}
      {mayAssign && loan.assignee_id && !online && <Text variant="caption">{t('assignment.offline')}</Text>}
      <ErrorNotice error={assignment.error} />
      {isHandingOver && <HandoverSheet loan={loan} onClose={() => setIsHandingOver(false)} />}
    </>
  );
}
