import { memo, useMemo, type ReactElement } from 'react';
import { DocumentList } from '@/components/documents/DocumentList';
import { ParkedNotice } from '@/components/sync/ParkedNotice';
import { BelowFold } from '@/components/ui/BelowFold';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/hooks/data';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { assess } from '@/shared/applications/assessment';
import { resubmissions } from '@/shared/applications/changes';
import { refusalOf } from '@/shared/applications/permissions';
import type { ApplicationDetail } from '@/shared/contract/applications';
import { toCents } from '@/shared/money';
import { ReturnedNotice, ShortfallNotice } from '../Notices';
import { BorrowerCard } from './BorrowerCard';
import { Changes } from './Changes';
import { RequestCard } from './RequestCard';
import { SummaryCard } from './SummaryCard';
import { Timeline } from './Timeline';

interface Props {
  application: ApplicationDetail;
}

export const ApplicationBody = memo(function ApplicationBody({ application }: Props): ReactElement {
  const assessment = useMemo(() => assess(application), [application]);
  return (
    <>
      <ParkedNotice id={application.id} />
      <ReturnedNotice application={application} />
      <SummaryCard application={application} assessment={assessment} />
      {application.status === 'submitted' && <DecisionNotes application={application} />}
      <ShortfallNotice application={application} />
      <BorrowerCard application={application} assessment={assessment} />
      <BelowFold>
        <RequestCard application={application} assessment={assessment} />
        <Timeline steps={application.steps} />
        <DocumentList documents={application.documents} application={application} />
      </BelowFold>
    </>
  );
});

/** What an approver should see before deciding, or why this one cannot decide. */
function DecisionNotes({ application }: Props): ReactElement {
  const { t } = useTranslation('applications');
  const format = useFormat();
  const errorText = useErrorText();
  const { user } = useAccount();
  const refusal = user.role === 'approver' && refusalOf('approve', application, user);
  const lastResubmission = [...resubmissions(application.steps).values()].at(-1);
  return (
    <>
      {refusal && <Notice tone="info" icon="information-circle" title={errorText(refusal)} />}
      {toCents(application.customer_arrears) > 0 && (
        <Notice tone="danger" title={t('inArrears', { amount: format.money(application.customer_arrears) })} />
      )}
      {lastResubmission?.fields.length === 0 && <Notice tone="info" icon="repeat" title={t('sameAgain')} />}
      {lastResubmission && lastResubmission.fields.length > 0 && (
        <Card title={t('changed')} accent="info" testID="last-changes">
          <Changes resubmission={lastResubmission} />
        </Card>
      )}
    </>
  );
}
