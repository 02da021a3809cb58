import type { ClockFace } from '@workout-timer/clock';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/text';
import { useProfile } from '../../records/hooks/use-profile';
import { workLines } from '../domain/clock-text';
import { sizeOfLine, WORK_EM, workFontSize, type Box } from '../domain/work-size';

type Props = {
  face: ClockFace;
  /** Side by side, where height is short. */
  inline?: boolean;
} & ({ fontSize: number } | { fitTo: Box });

/** This round's movements and amounts, and what comes next: in a given size, or filling a box. */
export function WorkList({ face, inline, ...size }: Props) {
  const lines = workLines(face, useProfile());
  const { fontScale } = useWindowDimensions();
  const fontSize =
    'fontSize' in size
      ? size.fontSize
      : workFontSize(
          lines,
          { width: size.fitTo.width / fontScale, height: size.fitTo.height / fontScale },
          inline,
        );
  return (
    <View
      className={`items-center justify-center ${inline ? 'flex-row flex-wrap' : ''}`}
      style={inline ? { columnGap: fontSize * WORK_EM.sideGap } : { gap: fontSize * WORK_EM.gap }}
    >
      {lines.map((line, index) => (
        <Text
          key={index}
          variant="display"
          tone={line.isNote ? 'muted' : 'ink'}
          className="text-center"
          style={{ fontSize: sizeOfLine(line, fontSize) }}
        >
          {line.text}
        </Text>
      ))}
    </View>
  );
}
