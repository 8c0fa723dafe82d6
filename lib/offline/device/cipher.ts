import { toByteArray } from 'base64-js';
import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  CryptoDigestAlgorithm,
  digestStringAsync,
} from 'expo-crypto';
import type { Cipher } from '../ports';
import { secrets } from './secrets';

export async function digest(text: string): Promise<string> {
  return (await digestStringAsync(CryptoDigestAlgorithm.SHA256, text)).slice(0, 32);
}

/** AES-256-GCM under the account's key, which is made on first use. Call it under a lock, or two tabs make two keys. */
export async function openCipher(accountId: string): Promise<Cipher> {
  const name = `key.${accountId}`;
  const kept = await secrets.get(name);
  const secret = kept ?? (await (await AESEncryptionKey.generate()).encoded('hex'));
  if (!kept) await secrets.set(name, secret);
  const key = await AESEncryptionKey.import(secret, 'hex');
  return {
    seal: async (bytes) => (await aesEncryptAsync(bytes, key)).combined('base64'),
    // The types allow base64 here, but the Android module takes only bytes.
    open: (sealed) => aesDecryptAsync(AESSealedData.fromCombined(toByteArray(sealed)), key),
  };
}
