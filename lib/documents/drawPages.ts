import type * as PdfJs from 'pdfjs-dist';
import { version } from 'pdfjs-dist/package.json';

const FOLDER = `/pdfjs/${version}`;
/** About 150 dots per inch on A4: sharp on a tablet, and on a phone after a pinch. */
const CANVAS_WIDTH = 1240;

async function loadPdfJs(): Promise<typeof PdfJs> {
  const url = `${FOLDER}/pdf.min.mjs`;
  const pdfjs: typeof PdfJs = await import(/* @metro-ignore */ url);
  pdfjs.GlobalWorkerOptions.workerSrc = `${FOLDER}/pdf.worker.min.mjs`;
  return pdfjs;
}

async function drawPage(page: PdfJs.PDFPageProxy): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: CANVAS_WIDTH / page.getViewport({ scale: 1 }).width });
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
  onPage: (canvas: HTMLCanvasElement) => void,
  signal: AbortSignal,
): Promise<void> {
  const pdfjs = await loadPdfJs();
  // pdf.js takes over the buffer that it is given.
  const task = pdfjs.getDocument({ data: bytes.slice(), isEvalSupported: false });
  try {
    const pdf = await task.promise;
    for (let number = 1; number <= pdf.numPages && !signal.aborted; number += 1) {
      const canvas = await drawPage(await pdf.getPage(number));
      if (!signal.aborted) onPage(canvas);
    }
  } finally {
    await task.destroy();
  }
}
