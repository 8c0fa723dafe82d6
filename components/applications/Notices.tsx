import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/hooks/useTranslation';
import { approverShortfall } from '@/shared/applications/assessment';
import type { ApplicationDetail } from '@/shared/contract/applications';

interface Props {
  application: ApplicationDetail;
}

/** What the approver asked for, for as long as the application is with its owner. */
export function ReturnedNotice({ application }: Props): ReactElement | null {
  const { t } = useTranslation('applications');
  const step = application.steps.at(-1);
  if (application.status !== 'returned' || !step) return null;
  return <Notice icon="return-down-back" title={t('returnedBy', { name: step.actor_name })} text={step.comment} />;
}

export function ShortfallNotice({ application }: Props): ReactElement | null {
  const { t } = useTranslation('applications');
  const shortfall = approverShortfall(application);
  return shortfall && <Notice icon="people" title={t('shortfall.title')} text={t('shortfall.text', shortfall)} />;
}
