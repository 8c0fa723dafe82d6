import { createRequire } from 'node:module';
import path from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import type { startTestServer, TestServer, TestUser } from '@/server/testing';
import { testServerBundle } from './globalSetup';

export { expect };
export * from './locators';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1024, height: 768 };

const webDir = path.resolve(process.env.WEB_DIR ?? 'dist/web');

export async function signIn(page: Page, { email, password }: Pick<TestUser, 'email' | 'password'>) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

interface Fixtures {
  serverOptions: Parameters<typeof startTestServer>[0];
  /** The real server on an empty database, serving the browser build. Its clock runs, from 17 March 2027. */
  server: TestServer;
  /** Signs a user in on a device of their own, then opens `address` there. */
  openAs: (user: TestUser, address?: string) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await createRequire(__filename)(testServerBundle).startTestServer({
      webDir,
      ticking: true,
      ...serverOptions,
    });
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  openAs: async ({ browser, server }, provide) => {
    const pages: Page[] = [];
    const faults: string[] = [];
    await provide(async (user, address) => {
      const page = await (await browser.newContext({ baseURL: server.url })).newPage();
      pages.push(page);
      page.on('pageerror', (error) => faults.push(error.message));
      page.on('request', (request) => {
        const url = request.url();
        if (url.startsWith('http') && !url.startsWith(server.url)) faults.push(`A request left for ${url}`);
      });
      await page.goto('/');
      await signIn(page, user);
      if (address) await page.goto(address);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(faults).toEqual([]);
  },
});
