import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from '../../../components/text';
import type { Tone } from '../../../theme/colors';

/** Inter Bold's tabular figures, in ems, with a little to spare. */
const EM = { digit: 0.66, colon: 0.33, height: 0.86, line: 1.22 };

const widthInEm = (text: string) =>
  [...text].reduce((width, glyph) => width + (glyph === ':' ? EM.colon : EM.digit), 0);

export type DigitsBox = Omit<ViewProps, 'style'> & {
  /** Give it where it is known: a box that has to be measured is right only from its second frame. */
  size?: { width: number; height: number };
};

type Props = DigitsBox & { text: string; spoken: string; tone: Tone };

/** A time as large as its box allows. The caller sizes the box. */
export function FittedDigits({ text, spoken, tone, size, ...rest }: Props) {
  const [measured, setMeasured] = useState({ width: 160, height: 48 });
  const box = size ?? measured;
  const fontSize = Math.floor(Math.min(box.width / widthInEm(text), box.height / EM.height));
  const lineHeight = Math.ceil(fontSize * EM.line);

  return (
    <View
      accessible
      role="timer"
      aria-label={spoken}
      pointerEvents="none"
      onLayout={
        size ? undefined : ({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout)
      }
      style={size}
      {...rest}
    >
      {/* Out of the flow and at its full line height: a tighter line crops the glyphs on iOS. */}
      <Text
        variant="display"
        tone={tone}
        tabular
        allowFontScaling={false}
        numberOfLines={1}
        className="absolute inset-x-0 top-1/2 text-center"
        style={{ fontSize, lineHeight, height: lineHeight, marginTop: -lineHeight / 2 }}
      >
        {text}
      </Text>
    </View>
  );
}
