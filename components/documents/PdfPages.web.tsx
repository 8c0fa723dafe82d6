import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Loading } from '@/components/ui/Loaded';
import { cardShadow, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { drawPages } from '@/lib/documents/drawPages';
import type { PdfPagesProps } from '@/lib/documents/ports';

export function PdfPages({ file, onError }: PdfPagesProps): ReactElement {
  const { t } = useTranslation('documents');
  const pages = useRef<HTMLDivElement>(null);
  const [hasPage, setHasPage] = useState(false);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const container = pages.current;
    const closing = new AbortController();
    const show = (canvas: HTMLCanvasElement): void => {
      Object.assign(canvas.style, pageStyle);
      container?.append(canvas);
      setHasPage(true);
    };
    drawPages(file.bytes, container?.clientWidth ?? 0, show, closing.signal).catch(
      (error: unknown) => closing.signal.aborted || fail(error),
    );
    return () => {
      closing.abort();
      container?.replaceChildren();
    };
  }, [file]);

  return (
    <div role="document" aria-label={t('viewer.pages')} tabIndex={0} style={scrollerStyle}>
      {!hasPage && <Loading />}
      <div ref={pages} style={pagesStyle} />
    </div>
  );
}

const scrollerStyle: CSSProperties = { flex: '1 1 0', overflowY: 'auto', padding: space.sm };
const pagesStyle: CSSProperties = { display: 'grid', gap: space.sm, maxWidth: 820, margin: '0 auto' };
const pageStyle: CSSProperties = { width: '100%', boxShadow: cardShadow };
