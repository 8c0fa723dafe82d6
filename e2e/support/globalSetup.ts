import path from 'node:path';
import { build } from 'esbuild';
import { buildWorkers } from '@/scripts/buildServer';

/** Like the released program, it lies one folder below the package's root, where the server expects to be. */
export const testServerBundle = path.resolve('.cache/testServer.js');

/** The server loads parts of itself with import(), which Playwright cannot compile, so the tests run a bundle of it. */
export default async function globalSetup() {
  await buildWorkers();
  await build({
    entryPoints: ['server/testing/index.ts'],
    outfile: testServerBundle,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
}
