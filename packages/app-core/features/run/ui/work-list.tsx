import { describeItem } from '@workout-timer/catalog';
import type { ClockFace } from '@workout-timer/clock';
import { View } from 'react-native';
import { Text } from '../../../components/text';
import { unbroken } from '../../plan/domain/unbroken';
import { nextText } from '../domain/clock-text';
import { useProfile } from '../../records/hooks/use-profile';

type Props = {
  face: ClockFace;
  fontSize?: number;
  /** Side by side, where height is short. */
  inline?: boolean;
};

/** This round's movements and amounts, and what comes next. */
export function WorkList({ face, fontSize = 22, inline }: Props) {
  const options = useProfile();
  const next = nextText(face, options);
  const small = { fontSize: fontSize * 0.75 };
  return (
    <View
      className={`items-center justify-center ${inline ? 'flex-row flex-wrap gap-x-6' : 'gap-1'}`}
    >
      {face.upNext !== undefined && (
        <Text variant="display" tone="muted" className="text-center" style={small}>
          {face.upNext}
        </Text>
      )}
      {face.items.map((item, index) => (
        <Text key={index} variant="display" className="text-center" style={{ fontSize }}>
          {unbroken(describeItem(item, options))}
        </Text>
      ))}
      {next !== undefined && (
        <Text
          variant="display"
          tone="muted"
          className={`text-center ${inline ? '' : 'pt-2'}`}
          style={small}
        >
          {next}
        </Text>
      )}
    </View>
  );
}
