import type { ClockFace } from '@workout-timer/clock';
import { View } from 'react-native';
import { controlsOf } from '@workout-timer/app-core/features/run/domain/controls';
import { ControlButton } from './control-button';

type Props = {
  face: ClockFace;
  /** One row, where height is short. */
  inline?: boolean;
  /** Gives the controls their height. */
  className: string;
};

export function Controls({ face, inline, className }: Props) {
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
      <View className={`flex-row gap-2 ${className}`}>
        {small}
        {large}
      </View>
    );
  }
  return (
    <View className={`justify-end gap-2 ${className}`}>
      {small.length > 0 && <View className="h-[36%] flex-row gap-2">{small}</View>}
      <View className="h-[60%] flex-row gap-2">{large}</View>
    </View>
  );
}
