import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { pickFile } from '../pick-file';
import { startFile } from '../share-file';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test('text and bytes are appended in order, as UTF-8', async () => {
  const file = startFile('pieces', 'csv');
  ['Très ', '', 'dur 🥵', Uint8Array.of(33)].forEach((piece) => file.append(piece));
  expect(await new File(Paths.cache, file.name).text()).toBe('Très dur 🥵!');
});

test('a full disk is an error to report, and leaves no file open', () => {
  // On iOS this write raises an exception that nothing catches, while a handle's throws.
  const crash = jest.spyOn(File.prototype, 'write');
  const close = jest.fn();
  jest.spyOn(File.prototype, 'open').mockReturnValue({
    close,
    writeBytes() {
      throw new Error('No space left on device');
    },
  });

  expect(() => startFile('full', 'json').append('{}')).toThrow('No space left');
  expect(crash).not.toHaveBeenCalled();
  expect(close).toHaveBeenCalled();
});

test('a picked file is read where it is on Android, and from a copy on iOS', async () => {
  const original = 'content://drive.documents/document/acc%3D1%3Bdoc%2Fbackup.json';
  const copy = 'file:///cache/DocumentPicker/1.json';
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => ({
    assets: [{ uri: copyToCacheDirectory ? copy : original }],
  }));
  expect((await pickFile()).uri).toBe(Platform.select({ android: original, ios: copy }));
});
