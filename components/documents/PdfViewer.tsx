import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Loading } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Read } from '@/hooks/data';
import { usePdf } from '@/hooks/useDocuments';
import { useErrorText } from '@/hooks/useErrorText';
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

function NotOpened({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const errorText = useErrorText();
  const retry = <Button variant="secondary" icon="refresh" label={t('common:retry')} onPress={onRetry} />;
  return error instanceof UnreachableError && !error.timedOut ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('common:unavailable.title')}
      text={t('common:unavailable.text')}
      action={retry}
    />
  ) : (
    <EmptyState icon="alert-circle" tone="danger" title={t('viewer.failed')} text={errorText(error)} action={retry} />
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
      {pdf.status === 'error' && <NotOpened error={pdf.error} onRetry={pdf.retry} />}
      {pdf.status === 'ready' && <PdfPages file={pdf.file} onError={pdf.fail} />}
    </Screen>
  );
}
