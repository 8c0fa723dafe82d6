import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/theme';
import type { ApplicationStatus } from '@/shared/contract/applications';

const TONES: Record<ApplicationStatus, Tone> = {
  draft: 'neutral',
  submitted: 'info',
  returned: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
  disbursed: 'success',
};

export function StatusBadge({ status, testID }: { status: ApplicationStatus; testID?: string }): ReactElement {
  const { t } = useTranslation('applications');
  return <Badge label={t(`status.${status}`)} tone={TONES[status]} testID={testID} />;
}
