import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { Colors } from '@workout-timer/app-core/theme/colors';
import { createLiveActivity } from 'expo-widgets';
import type { LiveStatus, Span } from '../domain/live-status';

type Props = {
  status: LiveStatus;
  colors: Pick<Colors, 'bar' | 'ink' | 'muted' | 'accent' | 'rest'>;
};

/**
 * The iOS Live Activity. Its layout is sent to the widget extension as text, so it can use its
 * arguments and @expo/ui, and nothing else from this file or the app.
 *
 * iOS drops updates from an app that is in the background only for audio. So the large digits are
 * the whole workout's, which stay true, and the phase gives way when it goes stale.
 */
export const clockActivity = createLiveActivity<Props>('WorkoutClock', (props, environment) => {
  'widget';
  const { status, colors } = props;
  const { phase, workout, pausedAt } = status;
  const DAY_MS = 86_400_000;
  const isCurrent = !environment.isStale;
  const tone = isCurrent && status.isResting ? colors.rest : colors.accent;

  const style = (size: number, color: string) => [
    font({ size, weight: 'semibold' }),
    monospacedDigit(),
    foregroundStyle(color),
    lineLimit(1),
    minimumScaleFactor(0.6),
  ];
  const words = (text: string, size: number, color: string) => (
    <Text modifiers={style(size, color)}>{text}</Text>
  );
  const rangeOf = (span: Span) => ({
    lower: new Date(span.fromMs),
    upper: new Date(span.toMs ?? span.fromMs + DAY_MS),
  });
  // A timer takes all the width that it is offered, so it is given a frame.
  const digits = (span: Span, size: number, color: string) =>
    pausedAt ? (
      words(pausedAt, size, color)
    ) : (
      <Text
        timerInterval={rangeOf(span)}
        countsDown={span.toMs !== undefined}
        modifiers={style(size, color).concat(
          multilineTextAlignment('trailing'),
          frame({ width: size * 3.4, alignment: 'trailing' }),
        )}
      />
    );

  const icon = <Image systemName={pausedAt ? 'pause.fill' : 'timer'} color={tone} />;
  const label = words(isCurrent ? status.label : status.labelAfterPhase, 15, tone);
  const phaseHasOwnClock =
    isCurrent && !pausedAt && phase.toMs !== undefined && phase.toMs !== workout.toMs;
  const details = (
    <VStack alignment="leading" spacing={6}>
      <HStack>
        {label}
        <Spacer />
        {phaseHasOwnClock ? digits(phase, 15, tone) : null}
      </HStack>
      {workout.toMs !== undefined && !pausedAt ? (
        <ProgressView
          timerInterval={rangeOf(workout)}
          countsDown={false}
          modifiers={[tint(tone), labelsHidden()]}
        />
      ) : null}
    </VStack>
  );

  return {
    banner: (
      <VStack spacing={6} modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.bar)]}>
        <HStack>
          {words(status.title, 17, colors.muted)}
          <Spacer />
          {digits(workout, 40, colors.ink)}
        </HStack>
        {details}
      </VStack>
    ),
    // An Apple Watch's Smart Stack.
    bannerSmall: (
      <VStack
        alignment="trailing"
        modifiers={[padding({ all: 8 }), activityBackgroundTint(colors.bar)]}
      >
        {digits(workout, 34, colors.ink)}
        {label}
      </VStack>
    ),
    compactLeading: icon,
    compactTrailing: digits(workout, 14, colors.ink),
    minimal: icon,
    expandedLeading: words(status.title, 15, colors.muted),
    expandedTrailing: digits(workout, 28, colors.ink),
    expandedBottom: details,
  };
});
