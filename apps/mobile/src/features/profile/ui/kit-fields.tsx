import { Card } from '@workout-timer/app-core/components/card';
import { Checklist } from '@workout-timer/app-core/components/checklist';
import { Chip } from '@workout-timer/app-core/components/chip';
import { useIsLater } from '@workout-timer/app-core/components/deferred';
import { Text } from '@workout-timer/app-core/components/text';
import { equipment, equipmentGroups, skills } from '@workout-timer/catalog';
import { View } from 'react-native';
import { useController, type Control } from 'react-hook-form';
import type { AthleteChoices } from '../hooks/use-athlete-form';

const everything = equipment.map(({ id }) => id);
const groups = equipmentGroups.map((name) => ({
  name,
  options: equipment.filter(({ group }) => group === name),
}));
const GROUPS_IN_SIGHT = 2;

export function KitFields({ control }: { control: Control<AthleteChoices> }) {
  const { field: kit } = useController({ control, name: 'equipment' });
  const { field: held } = useController({ control, name: 'skills' });
  const isLater = useIsLater();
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
        {groups.slice(0, isLater ? undefined : GROUPS_IN_SIGHT).map(({ name, options }) => (
          <View key={name} className="gap-2">
            <Text variant="overline" tone="muted">
              {name}
            </Text>
            <Checklist label={name} options={options} value={kit.value} onChange={kit.onChange} />
          </View>
        ))}
      </Card>
      {isLater && (
        <Card title="Skills" hint="These are only prescribed once you tick them.">
          <Checklist label="Skills" options={skills} value={held.value} onChange={held.onChange} />
        </Card>
      )}
    </>
  );
}
