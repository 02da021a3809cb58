import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../domain/key-value-store';

/**
 * iOS keeps a value of up to 1,024 characters in a shared manifest and a longer one in a file of
 * its own. A value that moves from file to manifest can vanish in a kill, so all get a file.
 */
const SHORTEST_VALUE = 1025;

const get = async (key: string) => (await AsyncStorage.getItem(key)) ?? undefined;

export const keyValue: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  get,
  async update(key, change) {
    const before = await get(key);
    const after = change(before);
    if (after === before) return;
    if (after === undefined) await AsyncStorage.removeItem(key);
    else await AsyncStorage.setItem(key, after.padEnd(SHORTEST_VALUE));
  },
  onOtherTabWrite() {},
};
