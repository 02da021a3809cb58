import { Card } from '@workout-timer/app-core/components/card';
import { toggled } from '@workout-timer/app-core/components/checklist';
import { Chip } from '@workout-timer/app-core/components/chip';
import { Text } from '@workout-timer/app-core/components/text';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { equipmentName, planEquipment, type WorkoutPlan } from '@workout-timer/catalog';
import Ban from 'lucide-react-native/icons/ban';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

type Props = { plan: WorkoutPlan; onExclude: (equipmentIds: string[]) => void };

export function EquipmentCard({ plan, onExclude }: Props) {
  const { equipment } = useProfile();
  const used = planEquipment(plan, equipment);
  const excluded = plan.excludedEquipment;

  return (
    <Card title="Equipment" hint={used.length === 0 ? 'None needed.' : undefined}>
      {[...used, ...excluded].map((id) => {
        const name = equipmentName(id);
        const isOut = excluded.includes(id);
        const action = isOut ? 'Use again' : 'Without';
        return (
          <View key={id} className="flex-row items-center gap-2">
            <Text
              tone={isOut ? 'muted' : 'ink'}
              className={isOut ? 'flex-1 line-through' : 'flex-1'}
            >
              {name}
            </Text>
            <Chip
              label={action}
              aria-label={`${action} ${name}`}
              icon={isOut ? Undo2 : Ban}
              onPress={() => onExclude(toggled(excluded, id))}
            />
          </View>
        );
      })}
    </Card>
  );
}
