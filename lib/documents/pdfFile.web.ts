import type { PdfFile } from './ports';

export const SHARE_ACTION: 'share' | 'download' = 'download';

export function openPdfFile(bytes: Uint8Array, name: string): PdfFile {
  const uri = URL.createObjectURL(new Blob([bytes.slice()], { type: 'application/pdf' }));
  return {
    uri,
    bytes,
    share: async () => Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
    close: () => URL.revokeObjectURL(uri),
  };
}
