import { button, expect, part } from '../support';

export const syncButton = (page, state) => button(page, `Sync: ${state}`);

export const expectAllSent = (page) => expect(syncButton(page, 'Everything is sent')).toBeVisible({ timeout: 90_000 });

/** Waits until the page can open without a network, and the working set is on the device. */
export async function readyForTheField(page, held = {}) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 60_000 });
  await button(page, 'Settings').click();
  await expect(part(page, 'last-sync')).toContainText(/\d\d:\d\d/, { timeout: 60_000 });
  for (const [kind, count] of Object.entries(held)) {
    await expect(part(page, `held-${kind}`)).toHaveText(new RegExp(`\\D${count}$`), { timeout: 60_000 });
  }
  await expect(page.getByText('Saving your work for offline use')).toHaveCount(0);
  await button(page, 'Back').click();
}

/** The keys of what the app has stored, by shelf. */
export function storedKeys(page, shelf) {
  return page.evaluate(async (prefix) => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('credit-risk'));
    const keys = await result(database.transaction('records').objectStore('records').getAllKeys());
    return keys.filter((key) => key.startsWith(prefix));
  }, `credit-risk/${shelf}/`);
}

export async function signOut(page) {
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  const question = await page.getByTestId('confirm').innerText();
  await button(page.getByTestId('confirm'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  return question;
}
