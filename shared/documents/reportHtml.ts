import { type Bars, type DocumentContent, type Facts, type Heading, pageLabelOf, type Paragraph } from './content';
import { ink } from './ink';

/** The blocks of a one-page report, which a phone prints from HTML. */
export type ReportBlock = Heading | Paragraph | Facts | Bars;

const escaped = (text: string): string => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const STYLE = `
  @page { margin: 0 }
  * { -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { margin: 0; padding: 9%; font: 10pt/1.45 sans-serif; color: ${ink.text} }
  header, footer { display: flex; justify-content: space-between; gap: 16pt }
  header { font-size: 12pt; padding-bottom: 6pt; border-bottom: 0.5pt solid ${ink.text} }
  footer { margin-top: 32pt }
  h1 { margin: 14pt 0 0; font-size: 20pt }
  h2 { margin: 16pt 0 2pt; font-size: 11.5pt }
  table { width: 100%; margin: 8pt 0; border-collapse: collapse }
  th, td { padding: 2pt 0 }
  th { width: 40%; font-weight: normal; text-align: left }
  th, footer, small, header span { color: ${ink.muted} }
  .facts tr { border-bottom: 0.5pt solid ${ink.rule} }
  .bars th { width: 28% }
  .bars td:last-child { width: 12%; text-align: right }
  .track { background: ${ink.band} }
  .bar { height: 10pt; background: ${ink.text} }`;

const row = (label: string, cells: string[]): string =>
  `<tr><th>${escaped(label)}</th>${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`;

const bar = (length: number): string =>
  `<div class="track"><div class="bar" style="width:${(length * 100).toFixed(1)}%"></div></div>`;

function blockHtml(block: ReportBlock): string {
  switch (block.type) {
    case 'heading':
      return `<h2>${escaped(block.text)}</h2>`;
    case 'paragraph':
      return `<p>${escaped(block.text)}</p>`;
    case 'facts':
      return `<table class="facts">${block.facts.map(([label, value]) => row(label, [escaped(value)])).join('')}</table>`;
    case 'bars': {
      const rows = block.bars.map(({ label, length, value }) => row(label, [bar(length), escaped(value)]));
      return `<table class="bars">${rows.join('')}</table>`;
    }
  }
}

export function reportHtml(content: DocumentContent<ReportBlock>): string {
  const [title, reference] = [escaped(content.title), escaped(content.reference)];
  return `<!DOCTYPE html>
<html lang="${escaped(content.language)}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${title}</title><style>${STYLE}</style></head>
<body>
<header><b dir="auto">${escaped(content.institution)}</b><span>${escaped(content.date)}</span></header>
<h1>${title}</h1><small>${reference}</small>
${content.blocks.map(blockHtml).join('\n')}
<footer><span>${title} · ${reference}</span><span>${escaped(pageLabelOf(content, 1, 1))}</span></footer>
</body>
</html>`;
}
