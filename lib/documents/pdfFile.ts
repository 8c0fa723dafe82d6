import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { StorageError } from '@/lib/offline/errors';
import { documentsFolder, removeIfPresent } from './folders';
import type { PdfFile } from './ports';

export const SHARE_ACTION: 'share' | 'download' = 'share';

let hasSwept = false;

/** Other apps see the file's name, so each copy has a folder to itself. */
function writeCopy(bytes: Uint8Array, name: string): File {
  try {
    // An app that was killed with a document open has left its copy behind.
    if (!hasSwept) removeIfPresent(documentsFolder('open'));
    hasSwept = true;
    const file = new File(documentsFolder('open', randomUUID()), name);
    file.write(bytes);
    return file;
  } catch (error) {
    throw new StorageError('full', error);
  }
}

/** The viewer and the share sheet both need a plain file. */
export function openPdfFile(bytes: Uint8Array, name: string): PdfFile {
  const file = writeCopy(bytes, name);
  return {
    uri: file.uri,
    bytes,
    share: () => shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name }),
    close: () => removeIfPresent(file.parentDirectory),
  };
}
