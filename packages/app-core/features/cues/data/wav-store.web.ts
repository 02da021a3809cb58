import type { WavPart } from '@workout-timer/clock';
import type { StoredWav } from '../domain/playback';

// expo-audio drops the promise of a media element's play(), which rejects when the page has had no
// tap yet or when a pause overtakes it. The cue track sees both from the player's state.
window.addEventListener('unhandledrejection', (event) => {
  if (event.reason instanceof DOMException && event.reason.message.includes('play()')) {
    event.preventDefault();
  }
});

export async function storeWav(parts: readonly WavPart[]): Promise<StoredWav> {
  // A Blob copies bytes but only refers to another Blob, so each distinct part is copied once.
  const blobs = new Map([...new Set(parts)].map((part) => [part, new Blob([part])]));
  const wav = new Blob(
    parts.map((part) => blobs.get(part) ?? part),
    { type: 'audio/wav' },
  );
  const uri = URL.createObjectURL(wav);
  return { uri, remove: () => URL.revokeObjectURL(uri) };
}
