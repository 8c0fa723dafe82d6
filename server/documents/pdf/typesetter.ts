import { LineBreaker } from 'linebreak';
import { ink } from '@/shared/documents/ink';
import type { FontStack, Weight } from './fonts';
import { type Cluster, clustersOf, type Run, runsOf } from './runs';

export interface TextStyle {
  size: number;
  weight?: Weight;
  color?: string;
  alignRight?: boolean;
}

export interface Line {
  runs: Run[];
  style: TextStyle;
}

const LEADING = 1.45;
const BASELINE = 1.08;
const LINE_END = /\r\n|[\n\r\u0085\u2028\u2029]/;
/** Typed direction overrides would print an amount's digits backwards. */
const DIRECTION_OVERRIDES = /[\u202A-\u202E]/g;

export const lineHeightOf = (style: TextStyle): number => style.size * LEADING;

/** Noto Sans draws ị as i and a dot, after which every i in the file would be copied out as ị. */
function shapingOf({ text }: Run): PDFKit.Mixins.TextOptions {
  const isPrecomposed = /[\u1E00-\u1EFF]/.test(text) && !/\p{M}/u.test(text);
  // pdfkit passes the features on to fontkit, which also takes an object that turns some off.
  return isPrecomposed ? { features: { ccmp: false } as never } : {};
}

function paragraphsOf(text: string): string[] {
  const printable = text.normalize('NFC').replace(DIRECTION_OVERRIDES, '');
  return printable.split(LINE_END).map((paragraph) => paragraph.replace(/[\p{Cc} ]+/gu, ' ').trim());
}

function wordsOf(paragraph: string, clusters: Cluster[]): Cluster[][] {
  const breaks = new Set([...new LineBreaker(paragraph)].map(({ position }) => position));
  const words: Cluster[][] = [];
  clusters.forEach((cluster, at) => {
    const last = words.at(-1);
    if (last && !breaks.has(cluster.index) && clusters[at - 1]?.text !== ' ') last.push(cluster);
    else words.push([cluster]);
  });
  return words;
}

const withoutTrailingSpace = (clusters: Cluster[]): Cluster[] =>
  clusters.at(-1)?.text === ' ' ? clusters.slice(0, -1) : clusters;

/** Wraps and draws text in any mix of scripts. pdfkit alone has no font fallback and no right-to-left order. */
export class Typesetter {
  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly fonts: FontStack,
  ) {}

  wrap(text: string, style: TextStyle, width: number): Line[] {
    return paragraphsOf(text)
      .flatMap((paragraph) => this.wrapParagraph(paragraph, style, width))
      .map((clusters) => ({ runs: runsOf(withoutTrailingSpace(clusters)), style }));
  }

  /** Draws a line in the box of that width whose top left corner is at `x`, `y`. */
  draw({ runs, style }: Line, x: number, y: number, width: number): void {
    let left = style.alignRight ? x + width - this.widthOf(runs, style) : x;
    this.pdf.fillColor(style.color ?? ink.text);
    for (const run of runs) {
      if (run.actualText) this.pdf.markContent('Span', { actual: run.actualText });
      this.pdf.font(run.face.bytes, style.size);
      this.pdf.text(run.text, left, y + style.size * BASELINE, {
        ...shapingOf(run),
        lineBreak: false,
        baseline: 'alphabetic',
      });
      if (run.actualText) this.pdf.endMarkedContent();
      left += this.widthOf([run], style);
    }
  }

  private wrapParagraph(paragraph: string, style: TextStyle, width: number): Cluster[][] {
    const measure = (clusters: Cluster[]): number => this.widthOf(runsOf(clusters), style);
    const words = wordsOf(paragraph, clustersOf(paragraph, this.fonts, style.weight ?? 'regular'));
    const pieces = words.flatMap((word) =>
      measure(withoutTrailingSpace(word)) <= width ? [word] : word.map((one) => [one]),
    );

    let line: Cluster[] = [];
    let used = 0;
    const lines = [line];
    for (const piece of pieces) {
      if (line.length > 0 && used + measure(withoutTrailingSpace(piece)) > width) {
        line = [];
        used = 0;
        lines.push(line);
      }
      line.push(...piece);
      used += measure(piece);
    }
    return lines;
  }

  private widthOf(runs: Run[], style: TextStyle): number {
    return runs.reduce(
      (sum, run) => sum + this.pdf.font(run.face.bytes, style.size).widthOfString(run.text, shapingOf(run)),
      0,
    );
  }
}
