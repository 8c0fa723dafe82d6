import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

// Screens under the current one stay in the page, hidden. These helpers see only what the user sees.

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

export const field = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

export const text = (scope: Scope, words: string | RegExp) => scope.getByText(words).filter({ visible: true });

export const part = (scope: Scope, testId: string) => scope.getByTestId(testId).filter({ visible: true });

export const sheet = (page: Page) => page.getByRole('dialog').last();

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`)).toEqual([]);
}
