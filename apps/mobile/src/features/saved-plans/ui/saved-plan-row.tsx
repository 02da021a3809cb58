import { Badge } from '@workout-timer/app-core/components/badge';
import { IconButton } from '@workout-timer/app-core/components/icon-button';
import { ListRow } from '@workout-timer/app-core/components/list-row';
import { featureNeededBy } from '@workout-timer/app-core/features/billing/domain/gates';
import { useIsUnlocked } from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import { formatTones } from '@workout-timer/app-core/features/plan/ui/format-tones';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { describePlan, planInUnit, planTitle, type WorkoutPlan } from '@workout-timer/catalog';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

type Props = { plan: WorkoutPlan; onOpen: () => void; onDelete: () => void };

export function SavedPlanRow({ plan, onOpen, onDelete }: Props) {
  const profile = useProfile();
  const isUnlocked = useIsUnlocked(featureNeededBy(plan));
  const title = planTitle(plan);
  return (
    <View className="mb-2 flex-row items-center gap-1">
      <ListRow
        title={title}
        subtitle={describePlan(planInUnit(plan, profile.weightUnit), profile)}
        strip={formatTones[plan.format]}
        className="flex-1"
        onPress={onOpen}
      >
        <Badge icon={Timer} label={`${Math.round(plan.estMin)} min`} />
        {!isUnlocked && <Badge icon={Lock} label="Locked" />}
      </ListRow>
      <IconButton label={`Delete ${title}`} icon={Trash} tone="danger" onPress={onDelete} />
    </View>
  );
}
