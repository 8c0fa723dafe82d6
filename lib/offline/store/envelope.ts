import { deflate, inflate } from '../device/deflate';
import type { Cipher } from '../ports';

/** Raise this when a stored shape changes. Cache of another version is dropped; unsent work is kept and reported. */
export const FORMAT_VERSION = 1;

/**
 * A stored value is `<version>:<time written>:<base64 of encrypted, deflated JSON>`.
 * The time is in the clear so that eviction can weigh the locked caches of other users.
 */
export async function sealRecord(cipher: Cipher, record: unknown, writtenAt: number): Promise<string> {
  const sealed = await cipher.seal(await deflate(JSON.stringify(record)));
  return `${FORMAT_VERSION}:${Math.round(writtenAt)}:${sealed}`;
}

/** Gives null for a value that is damaged, of another version or under another key. */
export async function openRecord<T>(cipher: Cipher, stored: string): Promise<T | null> {
  const [version, , sealed] = stored.split(':');
  if (Number(version) !== FORMAT_VERSION || !sealed) return null;
  try {
    return JSON.parse(await inflate(await cipher.open(sealed))) as T;
  } catch {
    return null;
  }
}

export function writtenAtOf(stored: string): number {
  return Number(stored.split(':', 2)[1]) || 0;
}
