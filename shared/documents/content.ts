/**
 * What a document says, apart from how it is drawn. Every string is final, translated, plain text, so the server's
 * PDF drawer and the phone's HTML printer show the same words and figures.
 */
export interface DocumentContent<B extends Block = Block> {
  language: string;
  institution: string;
  title: string;
  reference: string;
  date: string;
  /** Holds `{page}` and `{pages}`. */
  pageLabel: string;
  blocks: B[];
}

export type Block = Heading | Paragraph | Facts | Table | Bars | Signatures;

export interface Heading {
  type: 'heading';
  text: string;
}

export interface Paragraph {
  type: 'paragraph';
  text: string;
}

export type Fact = [label: string, value: string];

export interface Facts {
  type: 'facts';
  facts: Fact[];
}

export interface Column {
  title: string;
  /** Width, relative to the other columns. */
  share: number;
  numeric?: boolean;
}

export interface Table {
  type: 'table';
  columns: Column[];
  rows: string[][];
  total?: string[];
}

export interface Bars {
  type: 'bars';
  /** `length` runs from 0 to 1. */
  bars: { label: string; length: number; value: string }[];
}

export interface Signatures {
  type: 'signatures';
  /** The sentence above the lines, which stays on their page. */
  lead: string;
  /** One or two. */
  signers: { name: string; caption: string }[];
}

export const heading = (text: string): Heading => ({ type: 'heading', text });

export const paragraph = (text: string): Paragraph => ({ type: 'paragraph', text });

/** Leaves out the facts that have no value. */
export function facts(candidates: [label: string, value: string | null][]): Facts {
  return { type: 'facts', facts: candidates.filter((fact): fact is Fact => Boolean(fact[1])) };
}

/** Keeps a right-to-left name from reordering the sentence around it. */
export const isolated = (name: string): string => `\u2068${name}\u2069`;

export function pageLabelOf(content: DocumentContent, page: number, pages: number): string {
  return content.pageLabel.replace('{page}', String(page)).replace('{pages}', String(pages));
}
