import { benchmarkById, type Benchmark, type WorkoutPlan } from '@workout-timer/catalog';
import type { PlatformOSType } from 'react-native';

type Gate = {
  label: string;
  /** Where the feature works, if not everywhere. The paywall promises it only there. */
  platforms?: readonly PlatformOSType[];
};

/** Everything that is paid. What is not listed here is free. */
const gates = {
  heroes: { label: '26 Hero workouts' },
  hyroxRaces: { label: 'Hyrox Open and Pro simulations' },
  movementMode: { label: 'Workouts built from your own movement picks' },
  hyroxMode: { label: 'Hyrox sessions that fit your time' },
  prBadges: { label: 'PR badges' },
  journal: { label: 'The weight journal' },
  sync: { label: 'Sync through your own cloud' },
  watch: { label: 'The Wear OS watch app', platforms: ['android', 'web'] },
  tv: { label: 'The TV app', platforms: ['ios', 'web'] },
} satisfies Record<string, Gate>;

export type Feature = keyof typeof gates;

export const featureByMode: Partial<Record<WorkoutPlan['source'], Feature>> = {
  movement: 'movementMode',
  hyrox: 'hyroxMode',
};

const featureByCategory: Partial<Record<Benchmark['category'], Feature>> = {
  hero: 'heroes',
  hyroxOpen: 'hyroxRaces',
  hyroxPro: 'hyroxRaces',
};

/** What starting this plan needs, wherever it comes from: Today, a saved plan or a benchmark. */
export function featureNeededBy({
  source,
  benchmarkId,
}: Pick<WorkoutPlan, 'source' | 'benchmarkId'>): Feature | undefined {
  const benchmark = benchmarkId === undefined ? undefined : benchmarkById(benchmarkId);
  return benchmark ? featureByCategory[benchmark.category] : featureByMode[source];
}

export const benefitsOn = (platform: PlatformOSType): string[] =>
  Object.values<Gate>(gates)
    .filter(({ platforms }) => platforms?.includes(platform) ?? true)
    .map(({ label }) => label);
