import { readFileSync } from 'node:fs';
import { LANGUAGES, type Language } from '@/shared/messages/define';
import { NOTICE_STAGES } from '@/shared/recovery/vocabulary';
import { OperatorError } from '../operatorError';

const LETTERS = ['offer', ...NOTICE_STAGES] as const;
type Letter = (typeof LETTERS)[number];

const SECTIONS = LETTERS.flatMap((letter) => [letter, ...LANGUAGES.map((language) => `${letter}.${language}`)]);
const SECTION_LINE = /^[ \t]*\[([^\]\n]*)\][ \t]*$/m;

/** The lender's own paragraphs, by section name. */
export type LetterText = Map<string, string[]>;

const paragraphsOf = (text: string): string[] =>
  text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s*\n\s*/g, ' '))
    .filter(Boolean);

/** Refuses what would leave the lender's words out of a letter unnoticed. */
export function parseLetterText(text: string): LetterText {
  const [preamble = '', ...parts] = text.split(SECTION_LINE);
  if (preamble.trim()) throw new Error('the text must start with a section, such as [offer]');
  const sections: LetterText = new Map();
  for (let at = 0; at < parts.length; at += 2) {
    const name = (parts[at] ?? '').trim().toLowerCase();
    if (!SECTIONS.includes(name)) throw new Error(`[${name}] is not a section; use ${SECTIONS.join(', ')}`);
    if (sections.has(name)) throw new Error(`[${name}] appears twice`);
    sections.set(name, paragraphsOf(parts[at + 1] ?? ''));
  }
  for (const name of sections.keys()) {
    const [letter = ''] = name.split('.');
    if (!sections.has(letter)) throw new Error(`[${name}] needs a section named [${letter}] for the other languages`);
  }
  return sections;
}

export function readLetterText(file: string | undefined): LetterText {
  if (!file) return new Map();
  try {
    return parseLetterText(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)));
  } catch (error) {
    throw new OperatorError(`LETTER_TEXT_FILE cannot be used: ${(error as Error).message}.`);
  }
}

export function lenderParagraphs(text: LetterText, letter: Letter, language: Language): string[] {
  return text.get(`${letter}.${language}`) ?? text.get(letter) ?? [];
}
