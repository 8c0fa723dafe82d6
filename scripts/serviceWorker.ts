import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const LARGEST_FILE_BYTES = 10_000_000;

/** Writes `sw.js`, which lets an exported web build open without a network. */
export async function writeServiceWorker(webDir: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(webDir, 'sw.js'),
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // Replaces Workbox's default, which would skip the fonts that Expo exports under assets/node_modules.
    globIgnores: ['pdfjs/**', '**/*.{br,gz,map}', 'metadata.json'],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    // These names carry a hash, so the copy that the page has just downloaded will do.
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    // The PDF viewer is large, and is kept from its first use. Its path has its version.
    runtimeCaching: [
      {
        urlPattern: /\/pdfjs\//,
        handler: 'CacheFirst',
        options: { cacheName: 'pdf-viewer', expiration: { maxEntries: 20 } },
      },
    ],
    cleanupOutdatedCaches: true,
    // The page says when a new build may take over. See lib/offline/device/appShell.web.ts.
    skipWaiting: false,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The service worker would be incomplete: ${warnings.join(' ')}`);
}
