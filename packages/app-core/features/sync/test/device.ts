// These keep nothing that a restart would lose, and loading them afresh is slow.
const stateless = ['catalog', 'logbook'].map((name) => `@workout-timer/${name}`);
for (const name of [
  ...stateless,
  '@tanstack/react-query',
  'expo-localization',
  'uuid',
  'valibot',
]) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}

/** A device with a disk of its own, running the app's real repositories and sync engine. */
export function createDevice() {
  const disk = new Map<string, string>();
  let writesLeft = Infinity;
  const keyValue = {
    keys: async () => [...disk.keys()],
    get: async (key) => disk.get(key),
    async update(key, change) {
      if (writesLeft-- <= 0) throw new Error('The app was killed.');
      const text = change(disk.get(key));
      if (text === undefined) disk.delete(key);
      else disk.set(key, text);
    },
    onOtherTabWrite() {},
  };

  function launch() {
    writesLeft = Infinity;
    jest.resetModules();
    jest.doMock('../../records/data/key-value', () => ({ keyValue }));
    const client = require('../../../lib/query-client').createQueryClient();
    const { syncOnce, forgetStore } = require('../data/sync-engine');
    const { folderStore } = require('../data/folder-store');
    return {
      log: require('../../records/data/log-repository').logRepository,
      plans: require('../../records/data/saved-plan-repository').savedPlanRepository,
      profile: require('../../records/data/profile-repository').profileRepository,
      unreadable: require('../../records/data/unreadable-report').unreadableReport.all,
      answerWatch: require('../../watch-link/data/answer-watch').answerWatch,
      sync: (store) => syncOnce(store, client),
      syncFolder: (folder) => syncOnce(folderStore(folder), client),
      forgetStore,
    };
  }

  const device = {
    ...launch(),
    disk,
    restart: () => Object.assign(device, launch()),
    killAfterWrites: (count) => (writesLeft = count),
    entries: async () => (await device.log.readAll()).sort((a, b) => a.id.localeCompare(b.id)),
  };
  return device;
}

export function folderOf(files = new Map<string, string>()) {
  return {
    files,
    list: async () => [...files.keys()],
    read: async (name) => files.get(name),
    write: async (name, text) => void files.set(name, text),
  };
}
