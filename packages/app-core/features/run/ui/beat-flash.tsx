import type { CueKind } from '@workout-timer/clock';
import { useImperativeHandle, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useColors, type Tone } from '../../../theme/colors';

/** A count is a blink; a change of phase fills the screen with the colour of what has begun. */
const flashes: Record<CueKind, { tone: Tone; opacity: number; duration: number }> = {
  count: { tone: 'sky', opacity: 0.22, duration: 250 },
  go: { tone: 'accent', opacity: 0.6, duration: 600 },
  interval: { tone: 'accent', opacity: 0.5, duration: 450 },
  rest: { tone: 'rest', opacity: 0.6, duration: 600 },
  finish: { tone: 'pink', opacity: 0.6, duration: 700 },
  budget: { tone: 'orange', opacity: 0.5, duration: 600 },
};

// A fade moves nothing, and for an athlete who cannot hear the cue it is the cue.
const reduceMotion = ReduceMotion.Never;

export type BeatFlashHandle = { flash: (kind: CueKind) => void };

/** Covers its parent, lets taps through, and flashes without a render. */
export function BeatFlash({ ref }: { ref: Ref<BeatFlashHandle> }) {
  const colors = useColors();
  const opacity = useSharedValue(0);
  const color = useSharedValue(colors.accent);

  useImperativeHandle(ref, () => ({
    flash(kind) {
      const { tone, opacity: peak, duration } = flashes[kind];
      color.set(colors[tone]);
      opacity.set(
        withSequence(
          reduceMotion,
          withTiming(peak, { duration: 0, reduceMotion }),
          withTiming(0, { duration, reduceMotion }),
        ),
      );
    },
  }));

  const style = useAnimatedStyle(() => ({ opacity: opacity.get(), backgroundColor: color.get() }));
  return <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, style]} />;
}
