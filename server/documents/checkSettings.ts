import { statSync } from 'node:fs';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import { readLetterText } from './letterText';

/** Both are read afresh for each document. This finds a mistake at start, before a user meets it. */
export function checkDocumentSettings({ fontsDir, letterTextFile }: Settings): void {
  if (fontsDir && !statSync(fontsDir, { throwIfNoEntry: false })?.isDirectory()) {
    throw new OperatorError(`FONTS_DIR must be a folder, and ${fontsDir} is not one.`);
  }
  readLetterText(letterTextFile);
}
