import { Icon } from '@workout-timer/app-core/components/icon';
import { ListRow } from '@workout-timer/app-core/components/list-row';
import type { Tone } from '@workout-timer/app-core/theme/colors';
import type { Movement } from '@workout-timer/catalog';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { equipmentText } from '../domain/facts';

const strips: Record<Movement['pattern'], Tone> = {
  squat: 'violet',
  hinge: 'orange',
  push: 'pink',
  pull: 'sky',
  core: 'gold',
  cyclic: 'rest',
};

type Props = {
  movement: Movement;
  /** Makes the row a checkbox. */
  checked?: boolean;
  disabled?: boolean;
  onPress: (movementId: string) => void;
};

export const MovementRow = memo(function MovementRow({
  movement,
  checked,
  disabled,
  onPress,
}: Props) {
  const isCheckbox = checked !== undefined;
  const tick = <Icon of={checked ? CircleCheck : Circle} tone={checked ? 'accent' : 'outline'} />;
  return (
    <ListRow
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={movement.name}
      aria-checked={checked}
      accessibilityHint={equipmentText(movement)}
      title={movement.name}
      subtitle={equipmentText(movement)}
      strip={strips[movement.pattern]}
      trailing={isCheckbox ? tick : undefined}
      disabled={disabled}
      onPress={() => onPress(movement.id)}
      className={`mb-2 ${disabled ? 'opacity-40' : ''}`}
    />
  );
});
