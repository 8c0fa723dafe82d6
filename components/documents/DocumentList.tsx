import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FirstFew } from '@/components/ui/FirstFew';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/useTranslation';
import type { DocumentRecord } from '@/shared/contract/documents';
import { documentRow } from './DocumentRow';
import { type DocumentedApplication, GenerateButtons } from './GenerateButtons';

interface Props {
  documents: readonly DocumentRecord[];
  /** Adds the Generate buttons. */
  application?: DocumentedApplication;
}

/** The Documents section of Customer 360 and Application detail. */
export function DocumentList({ documents, application }: Props): ReactElement {
  const { t } = useTranslation('documents');
  const whenEmpty = application ? (application.status === 'draft' ? 'draft' : 'application') : 'customer';
  return (
    <Card title={t('title')} trailing={<Badge label={String(documents.length)} />} testID="documents">
      {documents.length === 0 && <Text tone="neutral">{t(`empty.${whenEmpty}`)}</Text>}
      {application && <GenerateButtons application={application} />}
      <FirstFew items={documents} renderItem={documentRow} />
    </Card>
  );
}
