import type { ClockFace } from '@workout-timer/clock';
import { View } from 'react-native';
import { Text } from '../../../components/text';
import { useColors } from '../../../theme/colors';
import { phaseLooks } from '../domain/phase-look';

type Props = { face: ClockFace; fontSize?: number; className?: string };

/** The phase's word on its colour, green in a rest, with the block beside it. */
export function PhaseBanner({ face, fontSize = 28, className }: Props) {
  const { word, fill } = phaseLooks[face.state];
  const text = { variant: 'display', tone: 'on-accent', maxFontSizeMultiplier: 1.2 } as const;
  return (
    <View
      accessible
      role="status"
      className={`flex-row flex-wrap content-center items-center gap-x-3 rounded-2xl px-4 ${face.blockLabel ? 'justify-between' : 'justify-center'} ${className ?? ''}`}
      style={{ backgroundColor: useColors()[fill], paddingVertical: fontSize / 4 }}
    >
      <Text {...text} className="uppercase" style={{ fontSize, letterSpacing: fontSize / 16 }}>
        {word}
      </Text>
      {face.blockLabel !== undefined && (
        <Text {...text} tabular style={{ fontSize: fontSize * 0.7 }}>
          {face.blockLabel}
        </Text>
      )}
    </View>
  );
}
