import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import type { ApplicationStatus } from '@/shared/applications/vocabulary';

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
