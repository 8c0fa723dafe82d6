import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { LoadFailure, Loading } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Read } from '@/hooks/data';
import { usePdf } from '@/hooks/useDocuments';
import { useTranslation } from '@/hooks/useTranslation';
import { UnreachableError } from '@/lib/api';
import { SHARE_ACTION } from '@/lib/documents/pdfFile';
import type { PdfFile } from '@/lib/documents/ports';
import type { DocumentRecord } from '@/shared/contract/documents';
import { PdfPages } from './PdfPages';

function ShareBar({ file, isKept }: { file: PdfFile; isKept: boolean }): ReactElement {
  const { t } = useTranslation('documents');
  const [error, setError] = useState<unknown>(null);
  return (
    <>
      {!isKept && (
        <Text variant="caption" tone="warning" center>
          {t('viewer.notKept')}
        </Text>
      )}
      <ErrorNotice error={error} />
      <Button
        icon={SHARE_ACTION === 'share' ? 'share-outline' : 'download-outline'}
        label={t(`viewer.${SHARE_ACTION}`)}
        onPress={() => void file.share().then(() => setError(null), setError)}
      />
    </>
  );
}

/** The screen of a document that is ready. */
export function PdfViewer({ document, read }: { document: DocumentRecord; read: Read<unknown> }): ReactElement {
  const { t } = useTranslation('documents');
  const pdf = usePdf(document);
  const footer = pdf.status === 'ready' && <ShareBar file={pdf.file} isKept={pdf.isKept} />;
  return (
    <Screen back title={t(`kinds.${document.kind}`)} read={read} scroll={false} footer={footer}>
      {pdf.status === 'loading' && <Loading />}
      {pdf.status === 'error' && (
        <LoadFailure
          isOffline={pdf.error instanceof UnreachableError && !pdf.error.timedOut}
          error={pdf.error}
          title={t('viewer.failed')}
          onRetry={pdf.retry}
        />
      )}
      {pdf.status === 'ready' && <PdfPages file={pdf.file} onError={pdf.fail} />}
    </Screen>
  );
}
