import { createStore, get, keys, update } from 'idb-keyval';
import type { KeyValueStore } from '../domain/key-value-store';
import { storageName } from './storage-name';

// AsyncStorage would use localStorage here, which holds only about 6,800 entries.
const store = createStore(storageName, 'values');
const tabs = new BroadcastChannel(`${storageName}/writes`);

export const keyValue: KeyValueStore = {
  keys: () => keys<string>(store),
  get: (key) => get<string>(key, store),
  async update(key, change) {
    let changed = false;
    const noteChange = (before: string | undefined) => {
      const after = change(before);
      changed = after !== before;
      return after;
    };
    await update<string | undefined>(key, noteChange, store);
    if (changed) tabs.postMessage(key);
  },
  onOtherTabWrite(listener) {
    tabs.addEventListener('message', (event: MessageEvent<string>) => listener(event.data));
  },
};
