import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

type PickedFile = { size: number; text(): Promise<string> };

/** Null if the athlete cancels. Any type is offered: mail apps and drives often mislabel JSON. */
export async function pickFile(): Promise<PickedFile | null> {
  // Android copies on its main thread, so a large or remote file would freeze the app.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({ base64: false, copyToCacheDirectory });
  const [asset] = assets ?? [];
  if (!asset) return null;
  // A browser hands over its own File; a phone, an address.
  return asset.file ?? new File(asset.uri);
}
