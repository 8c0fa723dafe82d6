import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { type DocumentContent, pageLabelOf } from '@/shared/documents/content';
import { ink } from '@/shared/documents/ink';
import { drawBlock } from './blocks';
import { FontStack } from './fonts';
import { Sheet } from './sheet';
import { type TextStyle, Typesetter } from './typesetter';

const SMALL: TextStyle = { size: 9, color: ink.muted };

function drawLetterhead(sheet: Sheet, content: DocumentContent): void {
  sheet.row([
    { text: content.institution, style: { size: 12, weight: 'bold' }, share: 2 },
    { text: content.date, style: { size: 12, color: ink.muted, alignRight: true }, share: 1 },
  ]);
  sheet.y += 6;
  sheet.rule(undefined, undefined, ink.text);
  sheet.y += 14;
  sheet.row([{ text: content.title, style: { size: 20, weight: 'bold' }, share: 1 }]);
  sheet.row([{ text: content.reference, style: SMALL, share: 1 }]);
  sheet.y += 10;
}

function drawFooters(sheet: Sheet, content: DocumentContent): void {
  const { count } = sheet.pdf.bufferedPageRange();
  for (let page = 1; page <= count; page += 1) {
    sheet.pdf.switchToPage(page - 1);
    const cells = [
      { text: `${content.title} · ${content.reference}`, style: SMALL, share: 4 },
      { text: pageLabelOf(content, page, count), style: { ...SMALL, alignRight: true }, share: 1 },
    ];
    sheet.stamp(cells, sheet.bottom + 18);
  }
}

/** Draws the content on A4 pages. Throws `DrawingFailure` rather than print a box for a character. */
export async function drawPdf(content: DocumentContent, fontsDir?: string): Promise<Buffer> {
  const info = { Title: content.title, Subject: content.reference, Author: content.institution };
  const pdf = new PDFDocument({ size: 'A4', margin: 0, bufferPages: true, lang: content.language, info });
  const sheet = new Sheet(pdf, new Typesetter(pdf, new FontStack(fontsDir)));

  drawLetterhead(sheet, content);
  for (const block of content.blocks) drawBlock(sheet, block);
  drawFooters(sheet, content);
  pdf.end();
  return buffer(pdf);
}
