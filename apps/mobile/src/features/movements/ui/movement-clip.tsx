import { IconButton } from '@workout-timer/app-core/components/icon-button';
import { Notice } from '@workout-timer/app-core/components/notice';
import type { Movement } from '@workout-timer/catalog';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { clipFiles } from '@/assets/clips';

export function MovementClip({ movement }: { movement: Movement }) {
  const player = useVideoPlayer(clipFiles[movement.clip] ?? null, (created) => {
    // On iOS even a muted player stops the athlete's music unless it is told to mix.
    created.audioMixingMode = 'mixWithOthers';
    created.muted = true;
    created.loop = true;
    created.keepScreenOnWhilePlaying = false;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const reduceMotion = useReducedMotion();

  // A browser throws if the screen closes while a clip that was told to play is still loading.
  // The player itself is asked, since it can be ready before the listener above is added.
  useEffect(() => {
    if (player.status === 'readyToPlay' && !reduceMotion) player.play();
  }, [player, status, reduceMotion]);

  if (status === 'error') {
    return <Notice message="The demo could not be played. Follow the cues below." />;
  }
  return (
    <View className="aspect-[4/3] w-full max-w-[480px] self-center overflow-hidden rounded-2xl border border-line bg-raised">
      <View role="img" accessible aria-label={`${movement.name} demo`} className="flex-1">
        <VideoView
          player={player}
          nativeControls={false}
          playsInline
          contentFit="cover"
          allowsVideoFrameAnalysis={false}
          // Android's default surface ignores rounded corners and screen transitions.
          surfaceType="textureView"
          style={{ width: '100%', height: '100%' }}
        />
      </View>
      <IconButton
        label={isPlaying ? 'Pause demo' : 'Play demo'}
        icon={isPlaying ? Pause : Play}
        onPress={() => (isPlaying ? player.pause() : player.play())}
        className="absolute left-2 top-2 bg-card"
      />
    </View>
  );
}
