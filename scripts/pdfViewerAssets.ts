import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { version } from 'pdfjs-dist/package.json';

const FILES = ['pdf.min.mjs', 'pdf.worker.min.mjs'];

/** Puts pdf.js beside the browser build. The viewer fetches it on first use, so it costs nothing at launch. */
export async function copyPdfViewerAssets(webDir: string): Promise<void> {
  const { resolve } = createRequire(path.resolve('package.json'));
  const folder = path.join(webDir, 'pdfjs', version);
  await mkdir(folder, { recursive: true });
  for (const file of FILES) await copyFile(resolve(`pdfjs-dist/legacy/build/${file}`), path.join(folder, file));
}
