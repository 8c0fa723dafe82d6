import type * as PdfJs from 'pdfjs-dist';
import { version } from 'pdfjs-dist/package.json';

const FOLDER = `/pdfjs/${version}`;
/** About 200 dots per inch on A4, which bounds the memory of a long schedule. */
const MAX_CANVAS_WIDTH = 1640;

async function loadPdfJs(): Promise<typeof PdfJs> {
  const url = `${FOLDER}/pdf.min.mjs`;
  const pdfjs: typeof PdfJs = await import(/* @metro-ignore */ url);
  pdfjs.GlobalWorkerOptions.workerSrc = `${FOLDER}/pdf.worker.min.mjs`;
  return pdfjs;
}

async function drawPage(page: PdfJs.PDFPageProxy, shownWidth: number): Promise<HTMLCanvasElement> {
  // Twice the screen's dots stay sharp after a pinch. More would turn ragged when the browser shrinks them.
  const width = Math.min(2 * shownWidth * window.devicePixelRatio, MAX_CANVAS_WIDTH) || MAX_CANVAS_WIDTH;
  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
  // Screen readers read a canvas's content in place of its picture.
  const { items } = await page.getTextContent();
  canvas.textContent = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
  return canvas;
}

/** For browsers: draws the pages in order with pdf.js, until `signal` aborts. */
export async function drawPages(
  bytes: Uint8Array,
  shownWidth: number,
  onPage: (canvas: HTMLCanvasElement) => void,
  signal: AbortSignal,
): Promise<void> {
  const pdfjs = await loadPdfJs();
  // pdf.js takes over the buffer that it is given.
  const task = pdfjs.getDocument({ data: bytes.slice(), isEvalSupported: false });
  try {
    const pdf = await task.promise;
    for (let number = 1; number <= pdf.numPages && !signal.aborted; number += 1) {
      const canvas = await drawPage(await pdf.getPage(number), shownWidth);
      if (!signal.aborted) onPage(canvas);
    }
  } finally {
    await task.destroy();
  }
}
