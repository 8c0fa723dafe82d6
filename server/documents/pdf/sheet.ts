import { ink } from '@/shared/documents/ink';
import { type Line, lineHeightOf, type TextStyle, type Typesetter } from './typesetter';

export const MARGIN = 56;
const FOOTER_HEIGHT = 64;

export interface Cell {
  text: string;
  style: TextStyle;
  /** Width, relative to the row's other cells. */
  share: number;
}

export interface RowOptions {
  padding?: number;
  inset?: number;
  band?: boolean;
  ruled?: boolean;
  /** Room that must be left below the row on its page, so that it stays with what follows. */
  keepWith?: number;
}

interface SetCell {
  lines: Line[];
  x: number;
  width: number;
}

/** A cursor that moves down the pages, laying rows of wrapped text. */
export class Sheet {
  y = MARGIN;
  readonly width: number;
  /** Runs at the top of each new page; a table repeats its column titles with it. */
  onNewPage?: () => void;

  constructor(
    readonly pdf: PDFKit.PDFDocument,
    private readonly typesetter: Typesetter,
  ) {
    this.width = pdf.page.width - 2 * MARGIN;
  }

  get bottom(): number {
    return this.pdf.page.height - FOOTER_HEIGHT;
  }

  /** Turns the page unless that much height is left. */
  need(height: number): void {
    if (this.y + height <= this.bottom) return;
    this.pdf.addPage();
    this.y = MARGIN;
    this.onNewPage?.();
  }

  /** Keeps a row on one page, unless it is tall enough to leave an ugly gap. */
  row(cells: Cell[], { padding = 0, inset = 0, band, ruled, keepWith = 0 }: RowOptions = {}): void {
    const set = this.set(cells, inset);
    const lineHeight = Math.max(...cells.map((cell) => lineHeightOf(cell.style)));
    const lineCount = Math.max(...set.map((cell) => cell.lines.length));
    const height = lineCount * lineHeight + 2 * padding;
    this.need(Math.min(height, this.bottom / 5) + keepWith);

    if (band) this.pdf.rect(MARGIN, this.y, this.width, height).fill(ink.band);
    this.y += padding;
    for (let index = 0; index < lineCount; index += 1) {
      this.need(lineHeight);
      this.drawLine(set, index, this.y);
      this.y += lineHeight;
    }
    this.y += padding;
    if (ruled) this.rule();
  }

  /** Draws the cells' first lines at a fixed height, without moving the cursor. */
  stamp(cells: Cell[], y: number): void {
    this.drawLine(this.set(cells, 0), 0, y);
  }

  rule(x = MARGIN, width = this.width, color: string = ink.rule): void {
    this.pdf.rect(x, this.y, width, 0.5).fill(color);
  }

  private set(cells: Cell[], inset: number): SetCell[] {
    const unit = this.width / cells.reduce((sum, cell) => sum + cell.share, 0);
    let left = MARGIN;
    return cells.map(({ text, style, share }) => {
      const box = { x: left + inset, width: share * unit - 2 * inset };
      left += share * unit;
      return { ...box, lines: this.typesetter.wrap(text, style, box.width) };
    });
  }

  private drawLine(set: SetCell[], index: number, y: number): void {
    for (const { lines, x, width } of set) {
      const line = lines[index];
      if (line) this.typesetter.draw(line, x, y, width);
    }
  }
}
