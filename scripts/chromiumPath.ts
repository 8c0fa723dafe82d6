import { existsSync } from 'node:fs';
import path from 'node:path';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, or a Chromium on the PATH. Without either, Playwright uses the one it installed. */
export function chromiumPath(): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = PROGRAMS.flatMap((program) => folders.map((folder) => path.join(folder, program)));
  return process.env.CHROMIUM_PATH || candidates.find((file) => existsSync(file));
}
