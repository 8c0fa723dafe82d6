import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { builtWebDir, packageRoot } from '@/server/paths';
import { buildServer } from './buildServer';

const WEB_FOLDERS = ['app', 'assets', 'components', 'constants', 'hooks', 'lib', 'public', 'scripts', 'shared'];
const WEB_FILES = ['app.config.ts', 'babel.config.js', 'metro.config.js', 'package.json', 'package-lock.json'];
const BUILD_OUTPUT = path.join('assets', 'generated');

const stampFile = path.join(packageRoot, 'dist', '.web-sources');

function hashOfWebSources(): string {
  const inFolders = WEB_FOLDERS.flatMap((folder) =>
    fs
      .readdirSync(path.join(packageRoot, folder), { recursive: true, encoding: 'utf8' })
      .map((file) => path.join(folder, file)),
  );
  const hash = createHash('sha256');
  for (const file of [...WEB_FILES, ...inFolders].filter((file) => !file.startsWith(BUILD_OUTPUT)).sort()) {
    const fullPath = path.join(packageRoot, file);
    if (fs.statSync(fullPath, { throwIfNoEntry: false })?.isFile()) hash.update(file).update(fs.readFileSync(fullPath));
  }
  return hash.digest('hex');
}

/** The server takes a moment and is always built. The browser app takes a minute, so only when its sources change. */
async function build(): Promise<void> {
  await buildServer();
  const sources = hashOfWebSources();
  if (fs.existsSync(builtWebDir) && fs.existsSync(stampFile) && fs.readFileSync(stampFile, 'utf8') === sources) return;
  console.error('Building the browser app…');
  fs.rmSync(stampFile, { force: true });
  await (await import('./buildWeb')).buildWeb(builtWebDir);
  fs.writeFileSync(stampFile, sources);
}

void build();
