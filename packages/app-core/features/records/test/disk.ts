import AsyncStorage from '@react-native-async-storage/async-storage';
import { unreadableReport } from '../data/unreadable-report';
import { shardKey } from '../domain/shard-key';

const setItem = jest.mocked(AsyncStorage.setItem);
const getItem = jest.mocked(AsyncStorage.getItem);
const write = setItem.getMockImplementation();
const read = getItem.getMockImplementation();

/** AsyncStorage's own mock, with faults to order. */
export const disk = {
  contents: async () =>
    Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  writeCount: () => setItem.mock.calls.length,
  readCount: () => getItem.mock.calls.length,

  /** After `count` more writes, all fail. With `lands`, the first of those still reaches the disk. */
  failAfter(count, { lands = false } = {}) {
    let left = count;
    setItem.mockImplementation(async (key, value) => {
      if (left > 0 || (left === 0 && lands)) await write(key, value);
      if (left-- <= 0) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    });
  },

  failToRead(failingKey) {
    getItem.mockImplementation((key) =>
      key === failingKey ? Promise.reject(new Error('Failed to read storage file.')) : read(key),
    );
  },

  repair() {
    setItem.mockClear().mockImplementation(write);
    getItem.mockClear().mockImplementation(read);
  },

  /** A new install, or one that holds exactly `contents`. */
  async reset(contents = {}) {
    disk.repair();
    await AsyncStorage.clear();
    for (const [key, value] of Object.entries(contents)) await write(key, value);
    unreadableReport.all().forEach(({ key }) => unreadableReport.replace(key, []));
  },
};

export const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** The same entries under ids that all share `key`. */
export function inShard(key, entries) {
  let serial = 0;
  return entries.map((entry) => {
    while (shardKey('log', `entry-${++serial}`) !== key);
    return { ...entry, id: `entry-${serial}` };
  });
}
