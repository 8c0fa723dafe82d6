import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, part, signIn, test, text } from './support';
import { expectDrawnPage, pagesOn } from './support/viewer';

const keptDownloads = (page: Page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('credit-risk-documents'));
    return done(database.transaction('documents').objectStore('documents').getAll());
  });

test.use({ serviceWorkers: 'allow' });

test('check 10: an offer letter reaches ready and opens in the viewer', async ({ server, openAs }) => {
  const { id, customer_id } = await server.make.application({ status: 'approved' });
  const page = await openAs(server.officer, `/applications/${id}`);
  await button(page, 'Generate offer letter').click();
  await expect(part(page, 'document')).toContainText('Generating…');
  await button(page, /Offer letter.*Ready/).click();
  await expectDrawnPage(page, /Offer letter.*Dear Baraka Textiles.*2,665\.46/s);
  await expectAccessible(page);

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  expect(download.suggestedFilename()).toMatch(/^OL-\w+\.pdf$/);
  const [document] = (await server.officer.call('listApplicationDocuments', { id })).items;
  const served = await server.officer.call('getDocumentFile', { id: document.id });
  expect(readFileSync(await download.path()).equals(served)).toBe(true);

  await page.goto(`/customers/${customer_id}`);
  await expect(button(page, /Offer letter.*APP-000001.*Ready/)).toBeVisible();
});

test('a document opens again offline, and leaves the device at sign-out', async ({ server, openAs }) => {
  const { id } = await server.make.application({ status: 'submitted' });
  const page = await openAs(server.officer, `/applications/${id}`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await button(page, 'Generate memorandum').click();
  await expect(button(page, 'Generate offer letter')).toHaveCount(0);
  await button(page, /Credit memorandum.*Ready/).click();
  await expectDrawnPage(page, /Credit memorandum/);
  const [{ sealed }] = await keptDownloads(page);
  expect(Buffer.from(sealed, 'base64').includes('%PDF')).toBe(false);

  await page.context().setOffline(true);
  await page.goto(`/applications/${id}`);
  await expect(button(page, 'Generate memorandum')).toBeDisabled();
  await expect(text(page, 'Generating a document needs a connection')).toBeVisible();
  await button(page, /Credit memorandum.*Ready/).click();
  await expectDrawnPage(page, /Credit memorandum/);

  await page.context().setOffline(false);
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await button(part(page, 'confirm'), 'Sign out').click();
  await signIn(page, server.otherOfficer);
  expect(await keptDownloads(page)).toEqual([]);
});

test.describe('with a name that no font has', () => {
  // The icon font stands in for the font of a rare script.
  const rareFont = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
  test.use({
    serverOptions: async ({ browserName }, provide) => {
      const fontsDir = mkdtempSync(path.join(os.tmpdir(), `fonts-${browserName}-`));
      await provide({ env: { FONTS_DIR: fontsDir } });
      rmSync(fontsDir, { recursive: true });
    },
  });

  test('the document fails with the reason, and Retry works once the font is added', async ({ server, openAs }) => {
    const customer = await server.make.customer({ name: 'Mei \uF101' });
    const { id } = await server.make.application({ status: 'submitted', customer_id: customer.id });
    const page = await openAs(server.approver, `/applications/${id}`);
    await button(page, 'Generate memorandum').click();
    await expect(part(page, 'document')).toContainText(/Failed.*No font on the server has.*U\+F101/);

    copyFileSync(rareFont, path.join(server.env.FONTS_DIR, 'Rare.ttf'));
    await button(page, 'Retry').click();
    await button(page, /Credit memorandum.*Ready/).click();
    await expect(pagesOn(page).first()).toContainText('Mei');
  });
});
