import type { ClockFace } from '@workout-timer/clock';
import { View } from 'react-native';
import { controlsOf } from '@workout-timer/app-core/features/run/domain/controls';
import { ControlButton } from './control-button';

type Props = {
  face: ClockFace;
  /** One row, where height is short. */
  inline?: boolean;
  height: number;
};

export function Controls({ face, inline, height }: Props) {
  const { main, finish, others } = controlsOf(face);
  const small = others.map((control, slot) => <ControlButton key={slot} control={control} />);
  const large = (
    <>
      <ControlButton control={main} isMain />
      {finish && <ControlButton control={finish} />}
    </>
  );

  if (inline) {
    return (
      <View className="flex-row gap-2" style={{ height }}>
        {small}
        {large}
      </View>
    );
  }
  return (
    <View className="gap-2" style={{ height }}>
      {small.length > 0 && <View className="h-[36%] min-h-12 flex-row gap-2">{small}</View>}
      <View className="flex-1 flex-row gap-2">{large}</View>
    </View>
  );
}
