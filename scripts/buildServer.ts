import { readdirSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { packageRoot } from '@/server/paths';

const serverDir = path.join(packageRoot, 'server');

async function bundle(entryPoints: string[], banner = ''): Promise<void> {
  await build({
    entryPoints,
    entryNames: '[name]',
    outdir: path.join(packageRoot, 'dist'),
    banner: { js: banner },
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    logLevel: 'warning',
  });
}

/** A worker thread loads a file of its own, in tests too. */
export function buildWorkers(): Promise<void> {
  const files = readdirSync(serverDir, { recursive: true, encoding: 'utf8' });
  return bundle(files.filter((file) => file.endsWith('.worker.ts')).map((file) => path.join(serverDir, file)));
}

export async function buildServer(): Promise<void> {
  await Promise.all([bundle([path.join(serverDir, 'cli.ts')], '#!/usr/bin/env node'), buildWorkers()]);
}
