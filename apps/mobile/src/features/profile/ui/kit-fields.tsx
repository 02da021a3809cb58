import { Card } from '@workout-timer/app-core/components/card';
import { Checklist } from '@workout-timer/app-core/components/checklist';
import { Chip } from '@workout-timer/app-core/components/chip';
import { Deferred } from '@workout-timer/app-core/components/deferred';
import { Text } from '@workout-timer/app-core/components/text';
import { equipment, equipmentGroups, skills } from '@workout-timer/catalog';
import { View } from 'react-native';
import { useController, type Control } from 'react-hook-form';
import type { AthleteChoices } from '../hooks/use-athlete-form';

const everything = equipment.map(({ id }) => id);

export function KitFields({ control }: { control: Control<AthleteChoices> }) {
  const { field: kit } = useController({ control, name: 'equipment' });
  const { field: held } = useController({ control, name: 'skills' });
  return (
    <>
      <Card
        title="Equipment"
        hint="Tick what you can use. With nothing ticked you train bodyweight."
      >
        <View className="flex-row flex-wrap gap-2">
          <Chip label="Tick all" onPress={() => kit.onChange(everything)} />
          <Chip label="Clear" onPress={() => kit.onChange([])} />
        </View>
        {equipmentGroups.map((group) => (
          <View key={group} className="gap-2">
            <Text variant="overline" tone="muted">
              {group}
            </Text>
            <Checklist
              label={group}
              options={equipment.filter((item) => item.group === group)}
              value={kit.value}
              onChange={kit.onChange}
            />
          </View>
        ))}
      </Card>
      <Deferred>
        <Card title="Skills" hint="These are only prescribed once you tick them.">
          <Checklist label="Skills" options={skills} value={held.value} onChange={held.onChange} />
        </Card>
      </Deferred>
    </>
  );
}
