import type { Bars, Block, Facts, Signatures, Table } from '@/shared/documents/content';
import { ink } from '@/shared/documents/ink';
import { type Cell, MARGIN, type Sheet } from './sheet';
import type { TextStyle } from './typesetter';

const HEADING: TextStyle = { size: 11.5, weight: 'bold' };
const BODY: TextStyle = { size: 10 };
const LABEL: TextStyle = { size: 10, color: ink.muted };
const TABLE_TEXT: TextStyle = { size: 9 };
const TABLE_STRONG: TextStyle = { size: 9, weight: 'bold' };
const BLOCK_GAP = 8;
const TABLE_ROW = { padding: 2.5, inset: 5 };

function drawFacts(sheet: Sheet, { facts }: Facts): void {
  for (const [label, value] of facts) {
    const cells = [
      { text: label, style: LABEL, share: 38 },
      { text: '', style: LABEL, share: 2 },
      { text: value, style: BODY, share: 60 },
    ];
    sheet.row(cells, { padding: 2, ruled: true });
  }
}

function drawTable(sheet: Sheet, { columns, rows, total }: Table): void {
  const cellsOf = (texts: string[], style: TextStyle): Cell[] =>
    columns.map(({ share, numeric }, at) => ({
      text: texts[at] ?? '',
      share,
      style: { ...style, alignRight: numeric },
    }));
  const titles = columns.map((column) => column.title);
  const drawTitles = (): void => sheet.row(cellsOf(titles, TABLE_STRONG), { ...TABLE_ROW, band: true, keepWith: 40 });

  drawTitles();
  sheet.onNewPage = drawTitles;
  for (const row of rows) sheet.row(cellsOf(row, TABLE_TEXT), { ...TABLE_ROW, ruled: true });
  if (total) sheet.row(cellsOf(total, TABLE_STRONG), TABLE_ROW);
  sheet.onNewPage = undefined;
}

function drawBars(sheet: Sheet, { bars }: Bars): void {
  const [labelShare, barShare, valueShare] = [0.28, 0.6, 0.12];
  for (const { label, length, value } of bars) {
    const cells = [
      { text: label, style: LABEL, share: labelShare + barShare },
      { text: value, style: { ...BODY, alignRight: true }, share: valueShare },
    ];
    sheet.row(cells, { padding: 3 });
    const [left, top, width] = [MARGIN + sheet.width * labelShare, sheet.y - 15, sheet.width * barShare];
    sheet.pdf.rect(left, top, width, 10).fill(ink.band);
    if (length > 0) sheet.pdf.rect(left, top, width * length, 10).fill(ink.text);
  }
}

function drawSignatures(sheet: Sheet, { lead, signers }: Signatures): void {
  const [roomToSign, lineShare, gapShare] = [44, 0.45, 0.05];
  const columns = (texts: string[], style: TextStyle): Cell[] =>
    [texts[0], texts[1]].flatMap((text = '') => [
      { text, style, share: lineShare },
      { text: '', style, share: gapShare },
    ]);
  const names = signers.map((signer) => signer.name);
  const captions = signers.map((signer) => signer.caption);

  sheet.row([{ text: lead, style: BODY, share: 1 }], { keepWith: roomToSign + 48 });
  sheet.y += roomToSign;
  signers.forEach((_, at) => sheet.rule(MARGIN + (at * sheet.width) / 2, sheet.width * lineShare, ink.text));
  sheet.y += 3;
  sheet.row(columns(names, BODY));
  sheet.row(columns(captions, { ...TABLE_TEXT, color: ink.muted }));
}

export function drawBlock(sheet: Sheet, block: Block): void {
  switch (block.type) {
    case 'heading':
      sheet.y += BLOCK_GAP;
      sheet.row([{ text: block.text, style: HEADING, share: 1 }], { padding: 2, keepWith: 110 });
      return;
    case 'paragraph':
      sheet.row([{ text: block.text, style: BODY, share: 1 }]);
      break;
    case 'facts':
      drawFacts(sheet, block);
      break;
    case 'table':
      drawTable(sheet, block);
      break;
    case 'bars':
      drawBars(sheet, block);
      break;
    case 'signatures':
      drawSignatures(sheet, block);
      break;
  }
  sheet.y += BLOCK_GAP;
}
