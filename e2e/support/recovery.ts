import { expect, type Locator, type Page } from '@playwright/test';
import { button, part, sheet, tab } from './locators';

export const pill = (scope: Page | Locator, name: string | RegExp) => scope.getByRole('radio', { name, exact: true });

export const cardOf = (page: Page, name: string) => part(page, 'work-card').filter({ hasText: name });

/** A loan of 12,000 in installments of 1,000, for a made-up customer. `assignee` takes it. */
export async function overdueLoan(server, name: string, { dpd = 10, assignee = null, customer = {}, ...terms } = {}) {
  const { id: customer_id } = await server.make.customer({ name, ...customer });
  const loan = await server.make.loan({ customer_id, dpd, ...terms });
  return assignee ? assignee.call('assignLoan', { id: loan.id, body: { assignee_id: assignee.id } }) : loan;
}

export async function openWorkList(page: Page, list: string) {
  await tab(page, 'Recovery').click();
  await pill(page, new RegExp(`^${list}`)).click();
}

/** Taps each pill of the open sheet in turn. */
export async function tap(page: Page, ...names: string[]) {
  for (const name of names) await pill(sheet(page), name).first().click();
}

export async function saveSheet(page: Page, label = 'Save') {
  await button(sheet(page), label).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Chromium has no dialler. This notes what the page tries to dial, and keeps it from asking for one. */
export async function watchDialler(page: Page) {
  await page.evaluate(() => {
    window.dialled = [];
    navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('tel:')) return;
      window.dialled.push(event.destination.url);
      event.preventDefault();
    });
  });
  return () => page.evaluate(() => window.dialled);
}

/** The loan on the server, once the device has sent all that it had queued. */
export async function syncedLoan(page: Page, server, { id }) {
  await expect(button(page, 'Sync: Everything is sent')).toBeVisible();
  return server.recovery.call('getLoan', { id });
}
