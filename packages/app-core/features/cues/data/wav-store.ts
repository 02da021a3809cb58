import type { WavPart } from '@workout-timer/clock';
import { Directory, File, Paths } from 'expo-file-system';
import type { StoredWav } from '../domain/playback';

/** Writes are synchronous, so hand the thread back after about a minute of track. */
const BYTES_PER_TURN = 1_000_000;

let filesMade = 0;

export async function storeWav(parts: readonly WavPart[]): Promise<StoredWav> {
  const file = newFile();
  try {
    await writeInTurns(file, parts);
  } catch (error) {
    file.delete();
    throw error;
  }
  return { uri: file.uri, remove: () => file.delete() };
}

function newFile(): File {
  const folder = new Directory(Paths.cache, 'cues');
  // Whatever is there before this launch's first file was left by a kill.
  if (filesMade === 0 && folder.exists) folder.delete();
  folder.create({ idempotent: true });
  const file = new File(folder, `${filesMade++}.wav`);
  file.create();
  return file;
}

async function writeInTurns(file: File, parts: readonly WavPart[]) {
  const handle = file.open();
  try {
    let bytesThisTurn = 0;
    for (const part of parts) {
      handle.writeBytes(part);
      bytesThisTurn += part.length;
      if (bytesThisTurn < BYTES_PER_TURN) continue;
      bytesThisTurn = 0;
      await new Promise((resolve) => setTimeout(resolve));
    }
  } finally {
    handle.close();
  }
}
