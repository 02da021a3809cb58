import { createAudioPlayer, setAudioModeAsync, type AudioMode } from 'expo-audio';
import { attempt } from '../../../lib/attempt';
import type { OpenPlayback, Playback, PlaybackEvent, StoredWav } from '../domain/playback';
import { storeWav } from './wav-store';

// Always all three: a field that is left out goes back to its default, and Android's default
// pauses the athlete's music.
const OVER_THE_MUSIC: Partial<AudioMode> = {
  interruptionMode: 'mixWithOthers',
  playsInSilentMode: true,
  shouldPlayInBackground: true,
};

export const openPlayback: OpenPlayback = async (parts, onEvent) => {
  // Before every sound rather than once, because a video player rewrites the same audio session.
  await setAudioModeAsync(OVER_THE_MUSIC);
  const wav = await storeWav(parts);
  try {
    return playbackOf(wav, onEvent);
  } catch (error) {
    wav.remove();
    throw error;
  }
};

function playbackOf(wav: StoredWav, onEvent: (event: PlaybackEvent) => void): Playback {
  const player = createAudioPlayer({ uri: wav.uri }, { keepAudioSessionActive: true });
  const subscription = player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
    if (error) onEvent('broke');
    else onEvent(didJustFinish ? 'ended' : 'changed');
  });

  return {
    isReady: () => player.isLoaded,
    // In a browser, `playing` is true even after a refused play().
    isPaused: () => player.paused,
    positionMs: () => player.currentTime * 1000,
    // Without the zero tolerances, iOS lands wherever is quickest.
    seek: (toMs) => player.seekTo(toMs / 1000, 0, 0),
    play: () => player.play(),
    pause: () => player.pause(),
    release() {
      subscription.remove();
      // On a phone, remove() only forgets the player; release() stops and frees it.
      void attempt(() => player.remove());
      void attempt(() => player.release());
      void attempt(wav.remove);
    },
  };
}
