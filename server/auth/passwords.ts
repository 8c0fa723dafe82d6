import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// No letters or digits that look alike, since it is read off a screen and typed on a phone.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

/** Four groups of four: 79 bits. */
export function randomPassword(): string {
  const group = (): string => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return Array.from({ length: 4 }, group).join('-');
}

/** Argon2id with the library's defaults: 19 MiB, two passes. Keyboards differ in how they compose accents. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

let decoyHash: Promise<string> | undefined;

/** Takes as long without an account as with one, so that the time reveals nothing. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  decoyHash ??= hashPassword(randomPassword());
  const decoy = await decoyHash;
  // A hash that was damaged in the console matches nothing.
  return verify(passwordHash ?? decoy, password.normalize('NFKC')).catch(() => false);
}
