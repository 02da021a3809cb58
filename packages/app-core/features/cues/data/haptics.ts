import type { CueKind } from '@workout-timer/clock';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { attempt } from '../../../lib/attempt';

// Lighter impacts are too weak to feel on Android.
const thud = () => impactAsync(ImpactFeedbackStyle.Heavy);
const doubleTap = () => notificationAsync(NotificationFeedbackType.Success);
const rattle = () => notificationAsync(NotificationFeedbackType.Error);

const patterns: Record<CueKind, { pulse: () => Promise<void>; atMs: readonly number[] }> = {
  count: { pulse: thud, atMs: [0] },
  go: { pulse: rattle, atMs: [0] },
  interval: { pulse: doubleTap, atMs: [0] },
  rest: { pulse: thud, atMs: [0, 350, 700] },
  finish: { pulse: rattle, atMs: [0, 500, 1000] },
  budget: { pulse: doubleTap, atMs: [0, 400] },
};

/** Does nothing where there is no motor: on tvOS the library loads without its native module. */
export function buzz(kind: CueKind): void {
  const { pulse, atMs } = patterns[kind];
  for (const delayMs of atMs) {
    if (delayMs === 0) void attempt(pulse);
    else setTimeout(() => attempt(pulse), delayMs);
  }
}
