import { useEffect, useState } from 'react';
import { loadPdf } from '@/lib/documents/loadPdf';
import { openPdfFile } from '@/lib/documents/pdfFile';
import type { PdfFile } from '@/lib/documents/ports';
import type { DocumentRecord } from '@/shared/contract/documents';
import { fileNameOf } from '@/shared/documents/rules';
import { type Read, useOnline, useRead } from './data';

const POLL_MS = 2000;

const pollWhileGenerating = (document?: DocumentRecord): number | false =>
  document && document.status !== 'generating' ? false : POLL_MS;

/** Polls until the document is ready or has failed. */
export function useDocument(id: string, enabled = true): Read<DocumentRecord> {
  return useRead('getDocument', { id }, { enabled, pollMs: pollWhileGenerating });
}

/** A listed document, followed until it is ready. */
export function useLiveDocument(listed: DocumentRecord): DocumentRecord {
  const isSettled = listed.status === 'ready';
  const { data } = useDocument(listed.id, !isSettled);
  return isSettled ? listed : (data ?? listed);
}

export type PdfState =
  { status: 'loading' } | { status: 'ready'; file: PdfFile; isKept: boolean } | { status: 'error'; error: unknown };

/** The PDF of a ready document, open for as long as the component is mounted. */
export function usePdf(document: DocumentRecord): PdfState & { fail(error: unknown): void; retry(): void } {
  const { id } = document;
  const name = fileNameOf(document);
  const [state, setState] = useState<PdfState>({ status: 'loading' });
  const [attempt, setAttempt] = useState(0);
  const retry = (): void => {
    setState({ status: 'loading' });
    setAttempt(attempt + 1);
  };

  const online = useOnline();
  const [wasOnline, setWasOnline] = useState(online);
  if (online !== wasOnline) {
    setWasOnline(online);
    if (online && state.status === 'error') retry();
  }

  useEffect(() => {
    let isWanted = true;
    let file: PdfFile | undefined;
    loadPdf(id)
      .then(({ bytes, isKept }) => {
        if (!isWanted) return;
        file = openPdfFile(bytes, name);
        setState({ status: 'ready', file, isKept });
      })
      .catch((error: unknown) => isWanted && setState({ status: 'error', error }));
    return () => {
      isWanted = false;
      file?.close();
    };
  }, [id, name, attempt]);

  return { ...state, retry, fail: (error) => setState({ status: 'error', error }) };
}
