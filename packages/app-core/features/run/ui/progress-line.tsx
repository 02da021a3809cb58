import type { ClockFace } from '@workout-timer/clock';
import { Text } from '../../../components/text';
import { progressText } from '../domain/clock-text';

/** Where the athlete stands: "3 rounds + 4 reps", "Interval 2 of 8 · 19 reps". */
export function ProgressLine({ face, fontSize }: { face: ClockFace; fontSize: number }) {
  return (
    <Text
      variant="display"
      tabular
      role="status"
      maxFontSizeMultiplier={1.2}
      className="text-center"
      style={{ fontSize }}
    >
      {progressText(face)}
    </Text>
  );
}
