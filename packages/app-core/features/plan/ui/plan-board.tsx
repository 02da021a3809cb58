import {
  boardOf,
  type BoardSection,
  type TextOptions,
  type WorkoutPlan,
} from '@workout-timer/catalog';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/text';
import { unbroken } from '../domain/unbroken';
import { formatTones } from './format-tones';
import { useColors } from '../../../theme/colors';

const sizes = {
  phone: { heading: 'text-xl', line: 'text-base', note: 'text-sm' },
  page: { heading: 'text-3xl', line: 'text-2xl', note: 'text-xl' },
  tv: { heading: 'text-4xl', line: 'text-3xl', note: 'text-2xl' },
  watch: { heading: 'text-sm', line: 'text-sm', note: 'text-xs' },
};

type Props = {
  plan: WorkoutPlan;
  /** Leave out `loadStandard` to show both published loads of a benchmark. */
  options: TextOptions;
  size?: keyof typeof sizes;
  /** A short line under a block's heading, such as the rounds to expect. */
  noteFor?: (blockIndex: number) => string | undefined;
  /** Wraps each movement's text, to make it a control. */
  wrapLine?: (line: BoardSection['lines'][number], text: ReactNode) => ReactNode;
};

/** The prescription, as a coach writes it on the whiteboard. */
export function PlanBoard({ plan, options, size = 'phone', noteFor, wrapLine }: Props) {
  const { sections, notes } = boardOf(plan, options);
  const type = sizes[size];
  const colors = useColors();

  const note = (text: string | undefined, tone: 'muted' | 'rest' = 'muted') =>
    text !== undefined && (
      <Text key={text} variant="plain" tone={tone} className={type.note}>
        {text}
      </Text>
    );

  return (
    <View className="gap-3">
      {sections.map(({ heading, blockIndex, lines, restText }) => (
        <View key={blockIndex} className="gap-3">
          <View className="flex-row gap-3">
            <View
              className="w-1 rounded-full"
              style={{
                backgroundColor:
                  colors[formatTones[plan.blocks[blockIndex]?.format ?? plan.format]],
              }}
            />
            <View className={wrapLine ? 'flex-1' : 'flex-1 gap-1'}>
              <Text variant="display" className={type.heading}>
                {heading}
              </Text>
              {note(noteFor?.(blockIndex))}
              {lines.map((line, index) => {
                const text = (
                  <Text variant="plain" className={`shrink ${type.line}`}>
                    {unbroken(line.text)}
                  </Text>
                );
                return <View key={index}>{wrapLine ? wrapLine(line, text) : text}</View>;
              })}
            </View>
          </View>
          {note(restText, 'rest')}
        </View>
      ))}
      {notes.map((text) => note(text))}
    </View>
  );
}
