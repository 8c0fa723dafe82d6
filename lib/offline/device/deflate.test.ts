import { expect, test } from 'vitest';
import * as phone from './deflate.ts';
import * as browser from './deflate.web';

// A browser still holds unsent work that the phone's code wrote.
test('each platform reads what the other wrote', async () => {
  const text = JSON.stringify({ notes: 'Pagará el viernes, иншаллах 🙂'.repeat(3000) });
  expect(await browser.inflate(await phone.deflate(text))).toBe(text);
  expect(await phone.inflate(await browser.deflate(text))).toBe(text);
});
