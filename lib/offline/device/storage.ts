import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../ports';

export const storage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  // AsyncStorage's multiGet joins all reads of one tick into one, so an unreadable row would fail the others too.
  multiGet: (names) => Promise.all(names.map(async (name) => [name, await AsyncStorage.getItem(name)] as const)),
  async multiSet(pairs) {
    // It throws on an empty list.
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
  },
  multiRemove: (names) => AsyncStorage.multiRemove(names),
};
