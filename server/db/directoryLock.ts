import fs from 'node:fs';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../operatorError';

/**
 * Two processes on one embedded database silently lose commits. The operating system holds this lock,
 * so it ends with the process however that dies. Returns the function that releases it.
 */
export function lockDataDir(dataDir: string): () => void {
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const descriptor = fs.openSync(path.join(dataDir, 'lock'), 'a');
  if (!tryLock(descriptor)) {
    fs.closeSync(descriptor);
    throw new OperatorError(
      `The embedded database in ${dataDir} is in use by another process. Stop the server and try again. Nothing was changed.`,
    );
  }
  return () => fs.closeSync(descriptor);
}
