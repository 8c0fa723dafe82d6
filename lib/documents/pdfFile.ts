import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { documentsFolder, removeIfPresent } from './folders';
import type { PdfFile } from './ports';

export const SHARE_ACTION: 'share' | 'download' = 'share';

let hasSwept = false;

/** The viewer and the share sheet both need a plain file. Other apps see its name, so it has a folder to itself. */
export function openPdfFile(bytes: Uint8Array, name: string): PdfFile {
  // An app that was killed with a document open has left its copy behind.
  if (!hasSwept) removeIfPresent(documentsFolder('open'));
  hasSwept = true;

  const folder = documentsFolder('open', randomUUID());
  const file = new File(folder, name);
  file.write(bytes);
  return {
    uri: file.uri,
    bytes,
    share: () => shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name }),
    close: () => removeIfPresent(folder),
  };
}
