import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { writeServiceWorker } from '@/scripts/serviceWorker';
import { test as base, button, expect } from '../support';

const test = base.extend({
  serverOptions: async ({ serverOptions }, provide, testInfo) => {
    const webDir = testInfo.outputPath('web');
    const filter = (file) => !/\.(br|gz)$/.test(file);
    await cp(process.env.WEB_DIR ?? 'dist/web', webDir, { recursive: true, filter });
    await provide({ ...serverOptions, webDir });
    await rm(webDir, { recursive: true });
  },
});
test.use({ serviceWorkers: 'allow' });

test('a new build is fetched behind the running one, and opens at the next launch, offline too', async ({
  page,
  context,
  serverOptions,
}) => {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  const index = path.join(serverOptions.webDir, 'index.html');
  await writeFile(index, (await readFile(index, 'utf8')).replace('<html', '<html data-build="second"'));
  await writeServiceWorker(serverOptions.webDir);
  await page.reload();
  await expect.poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null)).toBe(true);
  await expect(page.locator('html')).not.toHaveAttribute('data-build');

  await context.setOffline(true);
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('data-build', 'second');
  await expect(button(page, 'Sign in')).toBeVisible();
});
