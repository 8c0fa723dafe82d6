import bidiFactory from 'bidi-js';
import type { Face, FontStack, Weight } from './fonts';

/** One user-perceived character of a paragraph. */
export interface Cluster {
  text: string;
  /** Offset in the paragraph. */
  index: number;
  face: Face;
  /** Unicode bidirectional level: odd is right to left. */
  level: number;
  /** Whether its script joins or reorders letters, and so must be shaped apart from Latin text in the same font. */
  complex: boolean;
}

/** Text that one font can draw in one call. */
export interface Run {
  text: string;
  face: Face;
  /** The text in reading order, where the glyphs' own order would be copied out wrong. */
  actualText?: string;
}

const bidi = bidiFactory();
const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });
const SIMPLE_SCRIPT = /^[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Common}]/u;
const ONLY_INVISIBLE = /^\p{Default_Ignorable_Code_Point}+$/u;

const isRightToLeft = (level: number): boolean => level % 2 === 1;

export function clustersOf(paragraph: string, fonts: FontStack, weight: Weight): Cluster[] {
  const { levels } = bidi.getEmbeddingLevels(paragraph);
  return [...graphemes.segment(paragraph)]
    .filter(({ segment }) => !ONLY_INVISIBLE.test(segment))
    .map(({ segment, index }) => {
      const level = levels[index] ?? 0;
      const text = (isRightToLeft(level) && bidi.getMirroredCharacter(segment)) || segment;
      return { text, index, level, face: fonts.faceFor(text, weight), complex: !SIMPLE_SCRIPT.test(text) };
    });
}

interface Group extends Pick<Cluster, 'face' | 'level' | 'complex'> {
  parts: string[];
}

function groupsOf(clusters: Cluster[]): Group[] {
  const groups: Group[] = [];
  for (const { text, face, level, complex } of clusters) {
    const last = groups.at(-1);
    if (last?.face === face && last.level === level && last.complex === complex) last.parts.push(text);
    else groups.push({ face, level, complex, parts: [text] });
  }
  return groups;
}

/** Rule L2 of the Unicode bidirectional algorithm: reverse each stretch at or above a level, innermost first. */
function inVisualOrder(groups: Group[], level = 0): Group[] {
  const stretches: Group[][] = [];
  for (const group of groups) {
    const last = stretches.at(-1);
    if (group.level > level && last?.every((member) => member.level > level)) last.push(group);
    else stretches.push([group]);
  }
  if (isRightToLeft(level)) stretches.reverse();
  return stretches.flatMap((stretch) => (stretch[0]?.level === level ? stretch : inVisualOrder(stretch, level + 1)));
}

const directions = new Map<string, boolean>();

/** Shaping is slow, and the direction depends only on a letter's script. */
function isShapedRightToLeft({ font }: Face, [letter = '']: string): boolean {
  const isReversed = directions.get(letter) ?? font.layout(letter).direction === 'rtl';
  directions.set(letter, isReversed);
  return isReversed;
}

function runOf({ parts, face, level, complex }: Group): Run {
  const text = parts.join('');
  // The shaper takes its direction from the script alone, which is wrong for Arabic digits and for punctuation.
  const shapedRightToLeft = complex && isShapedRightToLeft(face, parts[0] ?? '');
  if (shapedRightToLeft !== isRightToLeft(level)) return { face, text: [...parts].reverse().join('') };
  return { face, text, actualText: complex && !shapedRightToLeft ? text : undefined };
}

/** One line's runs, from left to right. */
export function runsOf(line: Cluster[]): Run[] {
  return inVisualOrder(groupsOf(line)).map(runOf);
}
