import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

type PickedFile = { size: number; text(): Promise<string> };

/** Null if the athlete cancels. Any type is offered: mail apps and drives often mislabel JSON. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false, copyToCacheDirectory: true });
  const [asset] = assets ?? [];
  if (!asset) return null;
  // A browser hands over its own File; a phone, the address of a copy.
  return asset.file ?? new File(asset.uri);
}
