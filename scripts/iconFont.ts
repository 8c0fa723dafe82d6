import { mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE_FOLDERS = ['app', 'components', 'constants', 'hooks'];

async function quotedWordsIn(folder: string): Promise<string[]> {
  const names = (await readdir(folder, { recursive: true })).filter((name) => /\.tsx?$/.test(name));
  const sources = await Promise.all(names.map((name) => readFile(path.join(folder, name), 'utf8')));
  return sources.flatMap((source) => source.match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []);
}

/**
 * Writes Ionicons with only the icons that the source names, and gives its path.
 * An icon's name must therefore be written out, not put together.
 */
export async function writeIconFont(): Promise<string> {
  const glyphMap = await readFile(require.resolve(`${VENDOR}/glyphmaps/Ionicons.json`), 'utf8');
  const words = new Set((await Promise.all(SOURCE_FOLDERS.map(quotedWordsIn))).flat());
  const used = Object.entries<number>(JSON.parse(glyphMap)).filter(([name]) => words.has(name));

  const wholeFont = await readFile(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`));
  const file = path.resolve('assets/generated/Ionicons.ttf');
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, await subsetFont(wholeFont, String.fromCodePoint(...used.map(([, code]) => code))));
  return file;
}
