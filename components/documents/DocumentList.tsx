import { type ReactElement, useState } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/useTranslation';
import type { DocumentRecord } from '@/shared/contract/documents';
import { DocumentRows } from './DocumentRows';
import { type DocumentedApplication, GenerateButtons } from './GenerateButtons';

const SHOWN_AT_FIRST = 5;

interface Props {
  documents: readonly DocumentRecord[];
  /** Adds the Generate buttons. */
  application?: DocumentedApplication;
}

/** The Documents section of Customer 360 and Application detail. */
export function DocumentList({ documents, application }: Props): ReactElement {
  const { t } = useTranslation('documents');
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? documents : documents.slice(0, SHOWN_AT_FIRST);
  const whenEmpty = application ? (application.status === 'draft' ? 'draft' : 'application') : 'customer';
  return (
    <Card title={t('title')} trailing={<Badge label={String(documents.length)} />} testID="documents">
      {documents.length === 0 && <Text tone="neutral">{t(`empty.${whenEmpty}`)}</Text>}
      {application && <GenerateButtons application={application} />}
      <DocumentRows documents={shown} />
      {shown.length < documents.length && (
        <Button variant="plain" label={t('showAll', { count: documents.length })} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}
