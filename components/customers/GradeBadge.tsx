import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useTranslation } from '@/hooks/useTranslation';

export function GradeBadge({ grade }: { grade: number | null }): ReactElement {
  const { t } = useTranslation('customers');
  return <Badge label={grade === null ? t('ungraded') : t('grade', { grade })} />;
}
