import { File } from 'expo-file-system';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

export type ShownCard = { uri: string; view: RefObject<View | null> };

/** The PNG of the card on screen. It is captured at the tap, when it has surely been drawn. */
export async function cardBytes({ view }: ShownCard): Promise<Uint8Array<ArrayBuffer>> {
  const capture = await captureRef(view, { format: 'png', result: 'tmpfile' });
  try {
    // iOS gives a bare path, and expo-file-system wants a URI.
    return await new File(capture.startsWith('/') ? `file://${capture}` : capture).bytes();
  } finally {
    releaseCapture(capture);
  }
}
