import type { ClockFace } from '@workout-timer/clock';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '../../../theme/colors';
import { spokenTime } from '../domain/clock-text';
import { phaseLooks } from '../domain/phase-look';
import { useShownSec } from '../hooks/use-clock';
import { FittedDigits } from './fitted-digits';

const SETTLE = { duration: 700, easing: Easing.out(Easing.cubic) };

/** The count-in's seconds on a disc that beats with each of them, harder on 3-2-1. */
export function CountInDial({ face, size }: { face: ClockFace; size: number }) {
  const sec = useShownSec();
  const backgroundColor = useColors()[phaseLooks[face.state].fill];
  const beat = useSharedValue(0);

  useEffect(() => {
    beat.set(withSequence(withTiming(sec <= 3 ? 1 : 0.4, { duration: 60 }), withTiming(0, SETTLE)));
  }, [beat, sec]);

  const halo = useAnimatedStyle(() => ({ transform: [{ scale: 0.9 + 0.1 * beat.get() }] }));
  const disc = useAnimatedStyle(() => ({ transform: [{ scale: 0.82 + 0.06 * beat.get() }] }));
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor };

  return (
    <View>
      <Animated.View style={[circle, { position: 'absolute', opacity: 0.2 }, halo]} />
      <Animated.View style={[circle, { alignItems: 'center', justifyContent: 'center' }, disc]}>
        <FittedDigits
          text={String(sec)}
          spoken={spokenTime(sec, true)}
          tone="on-accent"
          size={{ width: size * 0.74, height: size * 0.6 }}
        />
      </Animated.View>
    </View>
  );
}
