import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileTypes, type FileType, type OutgoingFile } from './outgoing-file';

/** The file stays in the cache, since the app it was shared with may read it later. */
export function startFile(stem: string, type: FileType): OutgoingFile {
  const name = `${stem}.${type}`;
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return {
    name,
    append: (piece) => file.write(piece, { append: true }),
    share: () => shareAsync(file.uri, { ...fileTypes[type], dialogTitle: name }),
  };
}
