import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/hooks/useTranslation';
import { DocumentFailure } from './DocumentFailure';
import { PdfViewer } from './PdfViewer';

export function DocumentScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('documents');
  const read = useDocument(id);
  if (read.data?.status === 'ready') return <PdfViewer key={id} document={read.data} read={read} />;
  return (
    <Screen back title={read.data ? t(`kinds.${read.data.kind}`) : t('viewer.title')} read={read}>
      <Loaded read={read}>
        {(document) =>
          document.status === 'failed' ? (
            <Notice tone="danger" title={t('viewer.notGenerated')}>
              <DocumentFailure document={document} />
            </Notice>
          ) : (
            <EmptyState icon="hourglass" tone="info" title={t('statuses.generating')} text={t('viewer.generating')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
