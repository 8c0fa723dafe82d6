import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { create, type Font } from 'fontkit';
import { packageRoot } from '../../paths';
import { DrawingFailure } from './failure';

export type Weight = 'regular' | 'bold';

export interface Face {
  bytes: Buffer;
  font: Font;
}

const SCRIPT_FONTS: Record<Weight, string[]> = {
  regular: ['noto-sans/400Regular/NotoSans_400Regular', 'noto-sans-arabic/400Regular/NotoSansArabic_400Regular'],
  bold: ['noto-sans/600SemiBold/NotoSans_600SemiBold', 'noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold'],
};
/** Comments typed on a phone hold emoji and arrows, and an approval step can never be edited afterwards. */
const SYMBOL_FONTS = [
  'noto-emoji/400Regular/NotoEmoji_400Regular',
  'noto-sans-math/400Regular/NotoSansMath_400Regular',
];

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;

const bundledFile = (name: string): string =>
  createRequire(path.join(packageRoot, 'package.json')).resolve(`@expo-google-fonts/${name}.ttf`);

function addedFiles(fontsDir: string | undefined): string[] {
  if (!fontsDir) return [];
  const names = readdirSync(fontsDir).filter((name) => /\.(ttf|otf)$/i.test(name));
  return names.sort().map((name) => path.join(fontsDir, name));
}

function openFace(file: string): Face {
  try {
    const bytes = readFileSync(file);
    const font = create(bytes);
    if ('layout' in font) return { bytes, font };
  } catch {
    // Reported below, with the file's name.
  }
  throw new DrawingFailure('document_font_unreadable', { file: path.basename(file) });
}

/** Picks the first font that has a character: the bundled scripts, then the administrator's fonts, then symbols. */
export class FontStack {
  private readonly files: Record<Weight, string[]>;
  private readonly opened = new Map<string, Face>();

  constructor(fontsDir: string | undefined) {
    const fallbacks = [...addedFiles(fontsDir), ...SYMBOL_FONTS.map(bundledFile)];
    this.files = {
      regular: [...SCRIPT_FONTS.regular.map(bundledFile), ...fallbacks],
      bold: [...SCRIPT_FONTS.bold.map(bundledFile), ...fallbacks],
    };
  }

  faceFor(grapheme: string, weight: Weight): Face {
    const codePoints = [...grapheme].filter((part) => !INVISIBLE.test(part)).map((part) => part.codePointAt(0) ?? 0);
    for (const file of this.files[weight]) {
      const face = this.open(file);
      if (codePoints.every((codePoint) => face.font.hasGlyphForCodePoint(codePoint))) return face;
    }
    const unicode = codePoints.map((codePoint) => `U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}`);
    throw new DrawingFailure('document_font_missing', { character: grapheme, unicode: unicode.join(' ') });
  }

  private open(file: string): Face {
    const face = this.opened.get(file) ?? openFace(file);
    this.opened.set(file, face);
    return face;
  }
}
