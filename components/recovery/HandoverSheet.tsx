import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Loaded } from '@/components/ui/Loaded';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/data';
import { useAssignLoan } from '@/hooks/useAssignLoan';
import { useMessage } from '@/hooks/useErrorText';
import { useRecoveryOfficers } from '@/hooks/useRecoveryOfficers';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import type { LoanDetail } from '@/shared/contract/loans';

export function HandoverSheet({ loan, onClose }: { loan: LoanDetail; onClose: () => void }): ReactElement {
  const { t } = useTranslation('recovery');
  const [online, message] = [useOnline(), useMessage()];
  const officers = useRecoveryOfficers();
  const assignment = useAssignLoan();
  const [officerId, setOfficerId] = useState<string | null>(null);
  const [wasTried, setWasTried] = useState(false);
  const options = officers.items
    .filter(({ id }) => id !== loan.assignee_id)
    .map(({ id, full_name, branch }) => ({ value: id, label: joinParts(full_name, branch) }));

  async function save(): Promise<void> {
    setWasTried(true);
    if (officerId && (await assignment.assign(loan, officerId))) onClose();
  }

  const form = (
    <>
      <SelectField
        label={t('assignment.to')}
        hint={t('assignment.note')}
        error={wasTried && !officerId ? message('assignee_not_recovery') : null}
        options={options}
        value={officerId}
        onChange={setOfficerId}
      />
      <ErrorNotice error={assignment.error} />
      <Button
        icon="swap-horizontal"
        label={t('assignment.handOver')}
        disabledReason={!online && t('assignment.offline')}
        onPress={() => void save()}
      />
    </>
  );
  return (
    <Sheet
      title={t('assignment.handOver')}
      subtitle={joinParts(loan.customer_name, loan.number)}
      busy={assignment.pendingLoanId !== null}
      onClose={onClose}
    >
      <Loaded read={officers}>{() => (options.length > 0 ? form : <Text>{t('assignment.nobodyElse')}</Text>)}</Loaded>
    </Sheet>
  );
}
