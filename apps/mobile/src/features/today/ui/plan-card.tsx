import { Badge } from '@workout-timer/app-core/components/badge';
import { Button } from '@workout-timer/app-core/components/button';
import { Card } from '@workout-timer/app-core/components/card';
import { Icon } from '@workout-timer/app-core/components/icon';
import { Notice } from '@workout-timer/app-core/components/notice';
import { Text } from '@workout-timer/app-core/components/text';
import { useOutlook } from '@workout-timer/app-core/features/plan/hooks/use-outlook';
import { OutlookSummary } from '@workout-timer/app-core/features/plan/ui/outlook-summary';
import { PlanBoard } from '@workout-timer/app-core/features/plan/ui/plan-board';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import {
  useSavedPlans,
  useSavePlan,
} from '@workout-timer/app-core/features/records/hooks/use-saved-plans';
import {
  formatScore,
  planTitle,
  type BoardSection,
  type LogEntry,
  type WorkoutPlan,
} from '@workout-timer/catalog';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

type Props = {
  plan: WorkoutPlan;
  done: LogEntry | undefined;
  /** False on a cover screen, which has no room for a 44 pt row per movement. */
  canSwap: boolean;
  onRegenerate: () => void;
  onSwap: (movementId: string) => void;
};

export function PlanCard({ plan, done, canSwap, onRegenerate, onSwap }: Props) {
  const { weightUnit, loadStandard } = useProfile();
  const outlook = useOutlook(plan);
  const isSaved = useSavedPlans().data?.some(({ id }) => id === plan.id);
  const save = useSavePlan();

  const asSwapButton = (line: BoardSection['lines'][number], text: ReactNode) => (
    <Pressable
      role="button"
      aria-label={`Swap ${line.text}`}
      onPress={() => onSwap(line.movementId)}
      className="min-h-11 flex-row items-center justify-between gap-2 active:opacity-60"
    >
      {text}
      <Icon of={ArrowLeftRight} tone="muted" size={16} />
    </Pressable>
  );

  return (
    <Card role="region" aria-label="Today's workout">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="overline" tone="muted" role="heading" aria-level={2}>
          {planTitle(plan)}
        </Text>
        <OutlookSummary outlook={outlook}>
          {done && <Badge icon={Check} tone="rest" label={`Done: ${formatScore(done)}`} />}
        </OutlookSummary>
      </View>
      <PlanBoard
        plan={plan}
        options={{ weightUnit, loadStandard }}
        noteFor={outlook.noteFor}
        wrapLine={canSwap ? asSwapButton : undefined}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button label="Regenerate" icon={RefreshCw} className="grow" onPress={onRegenerate} />
        <Button
          label={isSaved ? 'Saved' : 'Save plan'}
          icon={isSaved ? BookmarkCheck : Bookmark}
          className="grow"
          disabled={isSaved}
          onPress={() => save.mutate(plan)}
        />
      </View>
      {save.error && <Notice kind="error" message={save.error.message} />}
    </Card>
  );
}
