import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    // Tests that need React Native end in .test.tsx and run under Jest.
    include: ['{shared,server,lib,simulation,scripts,bench}/**/*.test.ts'],
    setupFiles: ['shared/testing/seedProperties.ts'],
    globalSetup: ['server/testing/globalSetup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
