import { api } from '@/lib/api';
import { currentAccount } from '@/lib/session';
import { shelf } from './shelf';

export interface LoadedPdf {
  bytes: Uint8Array;
  /** False when the device had no room, so the document will not open offline. */
  isKept: boolean;
}

/** A document never changes, so the device's copy comes first. It is encrypted with its user's key. */
export async function loadPdf(documentId: string): Promise<LoadedPdf> {
  const account = currentAccount();
  const name = `${account.id}.${documentId}`;
  // A damaged copy fails to decrypt, and is fetched again.
  const kept = await shelf
    .get(name)
    .then((sealed) => (sealed ? account.cipher.open(sealed) : null))
    .catch(() => null);
  if (kept) return { bytes: kept, isKept: true };

  const bytes = await api.call('getDocumentFile', { id: documentId });
  try {
    const sealed = await account.cipher.seal(bytes);
    // A download that ends after sign-out must not outlive the wipe.
    if (currentAccount().id === account.id) await shelf.put(name, sealed);
    return { bytes, isKept: true };
  } catch {
    return { bytes, isKept: false };
  }
}
