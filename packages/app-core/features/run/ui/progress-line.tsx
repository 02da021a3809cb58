import { Text } from '../../../components/text';
import type { ClockFace } from '@workout-timer/clock';

/** Where the athlete stands: "3 rounds + 4 reps", "Interval 2 of 8 · 19 reps". */
export function ProgressLine({ face, fontSize }: { face: ClockFace; fontSize: number }) {
  return (
    <Text
      variant="display"
      tabular
      aria-live="polite"
      maxFontSizeMultiplier={1.2}
      className="text-center"
      style={{ fontSize }}
    >
      {face.repsLabel === undefined ? face.progress : `${face.progress} · ${face.repsLabel}`}
    </Text>
  );
}
