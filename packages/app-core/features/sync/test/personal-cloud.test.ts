import { Platform } from 'react-native';
import { sampleLog, sampleProfile } from '../../../../../test/sample-log';
import { packBatch } from '../domain/batch';

const entry = { kind: 'entry', value: sampleLog(1)[0] } as const;
const profile = { kind: 'profile', value: sampleProfile() } as const;
const coded = (code) => Object.assign(new Error(code), { code });

/** Loads the platform's adapter afresh, over the native stand-ins that `prepare` puts in place. */
function load({ isTV = false }, prepare) {
  jest.resetModules();
  const native = require('react-native');
  jest.spyOn(native.Platform, 'isTV', 'get').mockReturnValue(isTV);
  prepare(native);
  const { SyncRefusal } = require('../domain/sync-store');
  const refusalOf = (call) =>
    call.then(
      () => 'no error',
      (error) => (error instanceof SyncRefusal ? error.message : 'not a refusal'),
    );
  return { ...require('../data/personal-cloud').personalCloud, refusalOf };
}

/** The library's own JavaScript runs, over what its Swift does. */
function icloudSuite() {
  let cloud;
  beforeEach(() => {
    cloud = { signedIn: true, files: new Map(), remote: new Map(), values: new Map(), scopes: [] };
  });
  const modules = {
    CloudStorageCloudKit: {
      isCloudAvailable: async () => cloud.signedIn,
      listFiles: async () => [
        'Documents',
        ...cloud.files.keys(),
        ...[...cloud.remote.keys()].map((name) => `.${name}.icloud`),
      ],
      readFile: async (name) =>
        cloud.files.get(name) ?? Promise.reject(coded('ERR_FILE_NOT_FOUND')),
      async createFile(name, text, scope) {
        if (cloud.isBroken) throw coded('ERR_WRITE_ERROR');
        cloud.scopes.push(scope);
        cloud.files.set(name, text);
      },
      async triggerSync(name) {
        cloud.files.set(name, cloud.remote.get(name));
        cloud.remote.delete(name);
      },
    },
    CloudStorageKVStore: {
      kvSync: async () => !cloud.lacksEntitlement,
      kvGetItem: async (key) => cloud.values.get(key) ?? null,
      kvSetItem: async (key, value) => void cloud.values.set(key, value),
      kvRemoveItem: async (key) => void cloud.values.delete(key),
      kvGetAllItems: async () => [...cloud.values].map(([key, value]) => ({ key, value })),
    },
  };
  const open = (options = {}) =>
    load(options, ({ TurboModuleRegistry }) => {
      const { get } = TurboModuleRegistry;
      jest
        .spyOn(TurboModuleRegistry, 'get')
        .mockImplementation((name) => modules[name] ?? get(name));
    });

  test('writes to the app-data scope, and asks for a file that is only a placeholder', async () => {
    const { store } = open();
    await store.push([profile]);
    cloud.remote.set('late.json', packBatch([entry]));

    const { records, cursor } = await store.pull([]);
    expect(records).toEqual([profile]);
    expect((await store.pull(cursor)).records).toEqual([entry]);
    expect(cloud.scopes).toEqual(['app_data']);
  });

  test('no account is a refusal, and a failed write is not', async () => {
    const { store, refusalOf } = open();
    cloud.isBroken = true;
    expect(await refusalOf(store.push([entry]))).toBe('not a refusal');
    cloud.signedIn = false;
    expect(await refusalOf(store.pull([]))).toMatch('Sign in to iCloud');
    expect(await refusalOf(store.push([entry]))).toMatch('Sign in to iCloud');
  });

  test('Apple TV gets the profile, and its result stays posted until it is in the folder', async () => {
    const [phone, tv] = [open().store, open({ isTV: true }).store];
    expect((await tv.pull([])).records).toEqual([]);
    await phone.push([profile, entry]);
    expect((await tv.pull([])).records).toEqual([profile]);

    const { cursor } = await phone.pull([]);
    await tv.push([entry]);
    cloud.isBroken = true;
    await expect(phone.pull(cursor)).rejects.toThrow();
    cloud.isBroken = false;
    expect((await phone.pull(cursor)).records).toEqual([entry]);
    expect([...cloud.values.keys()]).toEqual(['profile']);
  });

  test('a mailbox that will not synchronise is not blamed on the account', async () => {
    const { store, refusalOf } = open({ isTV: true });
    cloud.lacksEntitlement = true;
    expect(await refusalOf(store.push([entry]))).toBe('This app cannot use iCloud.');
  });

  test('a full mailbox is a refusal until the iPhone has emptied it', async () => {
    const { store, refusalOf } = open({ isTV: true });
    for (let key = 0; key < 1024; key++) cloud.values.set(`${key}.json`, '{}');
    expect(await refusalOf(store.push([entry]))).toMatch('Open the app on your iPhone');
    cloud.values.clear();
    expect(await refusalOf(store.push([entry]))).toBe('no error');
  });
}

/** A document provider as expo-file-system's Kotlin presents it, with addresses that hold no name. */
function pickedFolderSuite() {
  let drive;
  beforeEach(() => {
    drive = { granted: true, documents: new Map(), pick: async () => ({ uri: 'content://tree' }) };
  });
  class File {
    constructor(uri) {
      this.uri = uri;
    }
    get type() {
      return drive.documents.get(this.uri).type;
    }
    text = async () => drive.documents.get(this.uri).text;
    write = (text) => void (drive.documents.get(this.uri).text = text);
  }
  class Directory {
    static pickDirectoryAsync = () => drive.pick();
    get exists() {
      return drive.granted;
    }
    list = () => [new Directory(), ...[...drive.documents.keys()].map((uri) => new File(uri))];
    createFile(_name, type) {
      const uri = `content://tree/document/${drive.documents.size}`;
      drive.documents.set(uri, { type, text: '' });
      return new File(uri);
    }
  }
  const open = (options = {}) =>
    load(options, () => jest.doMock('expo-file-system', () => ({ Directory, File })));

  test('reads and writes the picked folder, and opens no file of another type', async () => {
    const { store, pickFolder } = open();
    drive.documents.set('content://tree/document/x', {
      type: 'video/mp4',
      text: packBatch([profile]),
    });
    expect(await pickFolder()).toBe(true);
    await store.push([entry]);
    expect((await store.pull([])).records).toEqual([entry]);
  });

  test('backing out of the picker is no error, and leaves no folder', async () => {
    const { store, pickFolder, refusalOf } = open();
    drive.pick = () => Promise.reject(coded('ERR_PICKER_CANCELLED'));
    expect(await pickFolder()).toBe(false);
    expect(await refusalOf(store.pull([]))).toMatch('Choose it again');
  });

  test('withdrawn access is a refusal, not an empty folder', async () => {
    const { store, pickFolder, refusalOf } = open();
    await pickFolder();
    drive.granted = false;
    expect(await refusalOf(store.pull([]))).toMatch('Choose it again');
  });

  test('Android TV says that it cannot sync', async () => {
    const { store, pickFolder, refusalOf } = open({ isTV: true });
    expect(pickFolder).toBeUndefined();
    expect(await refusalOf(store.push([entry]))).toMatch('Android TV cannot sync');
  });
}

if (Platform.OS === 'ios') describe('iCloud', icloudSuite);
else describe('a picked folder', pickedFolderSuite);
