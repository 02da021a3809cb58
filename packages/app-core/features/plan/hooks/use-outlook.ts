import type { WorkoutPlan } from '@workout-timer/catalog';
import { planOutlook } from '@workout-timer/generator';
import { useMemo } from 'react';
import { useRecentEntries } from '../../records/hooks/use-log';
import { useProfile } from '../../records/hooks/use-profile';
import { blockOutlookText, estimateText, rangeText, scoreText } from '../domain/outlook-text';

export type Outlook = ReturnType<typeof useOutlook>;

/** How a plan is likely to go for this athlete, in words. */
export function useOutlook(plan: WorkoutPlan) {
  const profile = useProfile();
  const level = plan.level ?? profile.level;
  const loadStandard = plan.loadStandard ?? profile.loadStandard;
  const history = useRecentEntries();

  return useMemo(() => {
    const outlook = planOutlook(plan, { level, loadStandard, history });
    const notes = outlook.blocks.map(blockOutlookText);
    return {
      estimate: estimateText(outlook),
      range: rangeText(outlook),
      score: scoreText(outlook),
      ownPace: outlook.ownPace,
      noteFor: (blockIndex: number) => notes[blockIndex],
    };
  }, [plan, level, loadStandard, history]);
}
