import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Cipher } from '../ports';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** AES-256-GCM in expo-crypto's combined layout: IV, ciphertext, tag. */
export function encrypt(bytes: Uint8Array, key: Uint8Array): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key, iv);
  return Buffer.concat([iv, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
}

export function decrypt(combined: Uint8Array, key: Uint8Array): Uint8Array {
  const decipher = createDecipheriv('aes-256-gcm', key, combined.subarray(0, IV_BYTES));
  decipher.setAuthTag(combined.subarray(-TAG_BYTES));
  return new Uint8Array(Buffer.concat([decipher.update(combined.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]));
}

export function nodeCipher(key: Uint8Array = randomBytes(32)): Cipher {
  return {
    seal: async (bytes) => encrypt(bytes, key).toString('base64'),
    open: async (sealed) => decrypt(Buffer.from(sealed, 'base64'), key),
  };
}
