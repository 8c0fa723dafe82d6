import { expect, type Page } from '@playwright/test';

export const pagesOn = (page: Page) => page.getByRole('document', { name: 'Pages of the document' }).locator('canvas');

/** The first page has these words, and ink on it. */
export async function expectDrawnPage(page: Page, words: RegExp) {
  const first = pagesOn(page).first();
  await expect(first).toContainText(words, { timeout: 30_000 });
  const darkPixels = await first.evaluate((canvas: HTMLCanvasElement) => {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    return data.filter((red, at) => at % 4 === 0 && red < 100 && data[at + 3] === 255).length;
  });
  expect(darkPixels).toBeGreaterThan(2000);
}
