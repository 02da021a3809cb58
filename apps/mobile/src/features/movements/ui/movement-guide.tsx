import { Card } from '@workout-timer/app-core/components/card';
import { Icon } from '@workout-timer/app-core/components/icon';
import { Text } from '@workout-timer/app-core/components/text';
import type { Movement } from '@workout-timer/catalog';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { factsOf } from '../domain/facts';

export function MovementGuide({ movement }: { movement: Movement }) {
  return (
    <>
      <Card title="Form cues">
        <View role="list" className="gap-3">
          {movement.cues.map((cue, index) => (
            <View key={cue} role="listitem" className="flex-row items-start gap-3">
              <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-accent">
                <Text variant="tag" tone="on-accent" tabular>
                  {index + 1}
                </Text>
              </View>
              <Text className="flex-1">{cue}</Text>
            </View>
          ))}
        </View>
      </Card>
      <Card title="Common fault">
        <View className="flex-row items-start gap-3">
          <Icon of={TriangleAlert} tone="gold" size={24} />
          <Text className="flex-1">{movement.fault}</Text>
        </View>
      </Card>
      <Card>
        {factsOf(movement).map(({ label, value }) => (
          <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-4">
            <Text tone="muted">{label}</Text>
            <Text variant="strong" className="shrink">
              {value}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}
