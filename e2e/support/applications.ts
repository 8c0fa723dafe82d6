import { expect, type Page } from '@playwright/test';
import { button, field, part, sheet } from './locators';

export const statusOn = (page: Page) => part(page, 'application-status');

/** From Customer 360 to the editor's second step. */
export async function startApplication(page: Page, product = 'Term loan') {
  await button(page, 'New application').click();
  await field(page, 'Product').selectOption({ label: product });
  await button(page, 'Next').click();
}

export async function enterTerms(page: Page, { amount, months = '12', rate = '12' }) {
  await field(page, 'Amount').fill(amount);
  await field(page, 'Term in months').fill(months);
  await field(page, 'Rate, % a year').fill(rate);
}

/** From Customer 360 through the five steps to a submitted application. */
export async function applyFor(page: Page, terms) {
  await startApplication(page);
  await enterTerms(page, terms);
  await button(page, 'Next').click();
  await field(page, 'Purpose').fill('Two looms for the new workshop');
  await button(page, 'Next').click();
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(statusOn(page)).toHaveText('Submitted');
}

/** Takes an action on the open application, through its sheet. */
export async function act(page: Page, action: string, comment?: string) {
  await button(page, action).click();
  if (comment)
    await sheet(page)
      .getByRole('textbox', { name: /^Comment/ })
      .fill(comment);
  await button(sheet(page), action).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function addCollateral(page: Page, type: string, value: string, description = '') {
  await button(page, 'Add collateral').click();
  await field(sheet(page), 'Type').selectOption({ label: type });
  await field(sheet(page), 'Value').fill(value);
  await field(sheet(page), 'Description (optional)').fill(description);
  await button(sheet(page), 'Save').click();
}
