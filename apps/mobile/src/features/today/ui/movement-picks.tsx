import { Button } from '@workout-timer/app-core/components/button';
import { toggled } from '@workout-timer/app-core/components/checklist';
import { Chip } from '@workout-timer/app-core/components/chip';
import { Sheet } from '@workout-timer/app-core/components/sheet';
import { Text } from '@workout-timer/app-core/components/text';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { canDo, limits, movementName, movements } from '@workout-timer/catalog';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { MovementList } from '@/src/features/movements/ui/movement-list';

type Props = { ids: string[]; onChange: (ids: string[]) => void };

export function MovementPicks({ ids, onChange }: Props) {
  const profile = useProfile();
  const [isPicking, setPicking] = useState(false);
  const toggle = (id: string) => onChange(toggled(ids, id));
  const close = () => setPicking(false);

  return (
    <View className="flex-row flex-wrap gap-2">
      {ids.map((id) => (
        <Chip
          key={id}
          label={movementName(id)}
          aria-label={`Remove ${movementName(id)}`}
          icon={X}
          onPress={() => toggle(id)}
        />
      ))}
      <Chip label="Pick movements" icon={Search} onPress={() => setPicking(true)} />

      <Sheet title="Pick movements" visible={isPicking} onClose={close} tall>
        <Text variant="small" tone="muted" tabular className="px-4">
          {ids.length} of {limits.pickedMovements} picked, from what your equipment and skills
          allow.
        </Text>
        <MovementList
          movements={movements.filter((movement) => canDo(movement, profile))}
          selectedIds={ids}
          maxSelected={limits.pickedMovements}
          onPress={toggle}
        />
        <Button label="Done" variant="primary" className="m-4 mt-2" onPress={close} />
      </Sheet>
    </View>
  );
}
