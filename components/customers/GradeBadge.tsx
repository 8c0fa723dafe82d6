import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';

export function GradeBadge({ grade }: { grade: number | null }): ReactElement {
  const { t } = useTranslation('customers');
  return <Badge label={grade === null ? t('ungraded') : t('grade', { grade })} />;
}
