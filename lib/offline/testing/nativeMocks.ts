// Jest stand-ins for the native modules under the data layer. Import this file in the Jest set-up.

process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1/api';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

jest.mock('expo-secure-store', () => {
  const items = new Map();
  const checked = (name) => {
    if (!/^[\w.-]+$/.test(name)) throw new Error(`Invalid key provided to SecureStore: ${name}`);
    return name;
  };
  return {
    getItemAsync: async (name) => items.get(checked(name)) ?? null,
    setItemAsync: async (name, value) => void items.set(checked(name), value),
    deleteItemAsync: async (name) => void items.delete(checked(name)),
  };
});

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  const { encrypt, decrypt } = jest.requireActual('./nodeCipher');
  return {
    randomUUID: () => crypto.randomUUID(),
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => crypto.createHash(algorithm).update(text).digest('hex'),
    AESEncryptionKey: {
      generate: async () => ({ encoded: async (encoding) => crypto.randomBytes(32).toString(encoding) }),
      import: async (secret, encoding) => Buffer.from(secret, encoding),
    },
    AESSealedData: {
      fromCombined: (bytes) => {
        if (typeof bytes === 'string') throw new Error('The Android module takes only bytes');
        return bytes;
      },
    },
    aesEncryptAsync: async (bytes, key) => ({ combined: async (encoding) => encrypt(bytes, key).toString(encoding) }),
    aesDecryptAsync: async (sealed, key) => decrypt(sealed, key),
  };
});
