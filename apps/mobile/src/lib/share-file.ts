import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileTypes, type FileType, type OutgoingFile } from './outgoing-file';

/** The file stays in the cache, since the app it was shared with may read it later. */
export function startFile(stem: string, type: FileType): OutgoingFile {
  const name = `${stem}.${type}`;
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return {
    name,
    append: (piece) => append(file, piece),
    share: () => shareAsync(file.uri, { ...fileTypes[type], dialogTitle: name }),
  };
}

/** Through a handle, because on a full iPhone `write` with `append` crashes instead of throwing. */
function append(file: File, piece: string | Uint8Array) {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(typeof piece === 'string' ? new TextEncoder().encode(piece) : piece);
  } finally {
    handle.close();
  }
}
