import { execFileSync } from 'node:child_process';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { writeIconFont } from './iconFont';
import { copyPdfViewerAssets } from './pdfViewerAssets';
import { writeServiceWorker } from './serviceWorker';

const COMPRESSIBLE = /\.(html|js|mjs|css|json|ttf|ico)$/;

/** Builds the browser app, which talks to the server that serves it. */
export async function buildWeb(outDir: string): Promise<void> {
  exportApp(outDir, await writeIconFont());
  await copyPdfViewerAssets(outDir);
  await writeServiceWorker(outDir);
  await precompress(outDir);
}

function exportApp(outDir: string, iconFont: string): void {
  const command = [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', outDir];
  execFileSync(process.execPath, command, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ICON_FONT: iconFont },
  });
}

/** Writes a .br and a .gz beside each file, so that the server never compresses them per request. */
async function precompress(folder: string): Promise<void> {
  const names = await readdir(folder, { recursive: true });
  const files = names.filter((name) => COMPRESSIBLE.test(name)).map((name) => path.join(folder, name));
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}

if (require.main === module) void buildWeb(path.resolve(process.argv[2] ?? 'dist/web'));
