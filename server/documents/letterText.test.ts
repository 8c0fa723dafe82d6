import { expect, it } from 'vitest';
import { checkDocumentSettings } from './checkSettings';
import { readSettings } from '../settings';
import { lenderParagraphs, parseLetterText } from './letterText';

it('reads paragraphs by section and language', () => {
  const text = parseLetterText('[Offer]\r\nOne\r\nline.\r\n\r\nTwo [sic].\r\n[offer.es]\r\nUno.\r\n[final]\r\nLast.');
  expect(lenderParagraphs(text, 'offer', 'en')).toEqual(['One line.', 'Two [sic].']);
  expect(lenderParagraphs(text, 'offer', 'es')).toEqual(['Uno.']);
  expect(lenderParagraphs(text, 'final', 'es')).toEqual(['Last.']);
  expect(lenderParagraphs(text, 'reminder', 'en')).toEqual([]);
});

it.each([
  ['No section.', 'must start with a section'],
  ['[ofer]\nText.', '[ofer] is not a section'],
  ['[offer]\nA\n[offer]\nB', '[offer] appears twice'],
  ['[final.es]\nA', '[final.es] needs a section named [final]'],
])('refuses %j', (text, reason) => {
  expect(() => parseLetterText(text)).toThrow(reason);
});

it.each(['FONTS_DIR', 'LETTER_TEXT_FILE'])('names %s at start when it leads nowhere', (name) => {
  expect(() => checkDocumentSettings(readSettings({ [name]: 'no-such-path' }))).toThrow(name);
});
