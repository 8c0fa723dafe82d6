import { describe, expect, it } from 'vitest';
import { type Block, facts, isolated, paragraph } from '@/shared/documents/content';
import { readPdf } from '../testing/pdf';
import { drawPdf } from './drawPdf';
import { FontStack } from './fonts';
import { clustersOf, runsOf } from './runs';
import { MARGIN } from './sheet';

const A4_WIDTH = 595.28;
const head = { language: 'en', institution: 'Example Credit', title: 'Test', reference: 'T-1', date: '1 March 2027' };

const draw = async (...blocks: Block[]) => readPdf(await drawPdf({ ...head, pageLabel: '{page}/{pages}', blocks }));
const fonts = new FontStack(undefined);
const leftToRight = (text: string) => runsOf(clustersOf(text, fonts, 'regular')).map((run) => run.text);

describe('scripts', () => {
  it.each(['Győző', 'Тимур', 'Nguyễn Thị Hương in Hanoi', 'Ελένη', '<b>Ann</b> & (Co) \\n', 'Agreed 👍 → ✓'])(
    'prints %s',
    async (name) => {
      expect((await draw(paragraph(name))).text).toContain(name);
    },
  );

  it('prints a name typed with combining accents as the same name', async () => {
    expect((await draw(paragraph('Nguyễn'.normalize('NFD')))).text).toContain('Nguyễn');
  });

  it.each(['अनिल', 'Anil/अनिल'])('shapes Devanagari in %s, with the vowel sign before its consonant', async (name) => {
    expect((await draw(paragraph(name))).text.replaceAll(' ', '')).toContain('अिनल');
  });

  it('sets Arabic words from right to left, and keeps the digits in order', async () => {
    expect(leftToRight('محمد علي 12345')).toEqual(['12345', ' ', 'علي', ' ', 'محمد']);
    const { pages } = await draw(paragraph('محمد علي 12345'));
    const leftOf = (word: string) => pages[0].pieces.find(({ str }) => str.includes(word)).x;
    expect(leftOf('12345')).toBeLessThan(leftOf('محمد'));
  });

  it('keeps a right-to-left name from moving the words around it', () => {
    const runs = leftToRight(`Dear ${isolated('محمد (علي)')}, 100 is due`);
    expect(runs).toEqual(['Dear ', '(', 'علي', ') ', 'محمد', ', 100 is due']);
  });

  it('hands Arabic digits to the shaper backwards, since it reverses every Arabic run', () => {
    expect(leftToRight('علي ١٢٣')).toEqual(['٣٢١', ' ', 'علي']);
  });

  it('ignores a direction override, which would turn an amount round', async () => {
    expect((await draw(paragraph('Ann\u202E owes 1,250.00'))).text).toContain('Ann owes 1,250.00');
  });

  it('refuses a character that no font has, and names it', async () => {
    const failure = { code: 'document_font_missing', params: { character: '李', unicode: 'U+674E' } };
    await expect(draw(paragraph('Mei 李'))).rejects.toMatchObject({ failure });
  });
});

describe('layout', () => {
  it('wraps long words and tall rows inside the margins, and loses nothing', async () => {
    const lines = Array.from({ length: 150 }, (_, index) => `line${index}`);
    const columns = [
      { title: 'Who', share: 1 },
      { title: 'Comment', share: 1 },
    ];
    const { pages, text } = await draw(paragraph('W'.repeat(500)), facts([['Name', 'Mary Wanjiku '.repeat(15)]]), {
      type: 'table',
      columns,
      rows: [['Ann', lines.join('\n')]],
    });
    expect(text.match(/W(?![a-z])/g)).toHaveLength(500);
    expect(text.match(/line\d+/g)).toEqual(lines);
    expect(pages.length).toBeGreaterThan(2);
    for (const [index, page] of pages.entries()) {
      expect(page.text).toContain('Who Comment');
      expect(page.text).toContain(`${index + 1}/${pages.length}`);
      for (const { x, y, width } of page.pieces) {
        expect(x).toBeGreaterThanOrEqual(MARGIN);
        expect(x + width).toBeLessThanOrEqual(A4_WIDTH - MARGIN + 0.5);
        expect(y).toBeGreaterThan(30);
      }
    }
  });
});
