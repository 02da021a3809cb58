import { countOf } from '@workout-timer/catalog';
import type { ImportPlan, ProfilePart, Tally } from '@workout-timer/logbook';

const partNames: Partial<Record<ProfilePart, string>> = {
  level: 'level',
  equipment: 'kit',
  skills: 'skills',
  weightUnit: 'units',
  today: 'plan on Today',
};

function profileLines(parts: readonly ProfilePart[]): string[] {
  const named = parts.flatMap((part) => partNames[part] ?? []);
  const names = named.length < parts.length ? [...named, 'settings'] : named;
  const list = names.join(', ').replace(/, ([^,]+)$/, ' and $1');
  return list ? [`Use the backup's ${list}`] : [];
}

function tallyLines({ added, updated, removed }: Tally, noun: string): string[] {
  return [
    added > 0 && `Add ${countOf(added, noun)}`,
    updated > 0 && `Update ${countOf(updated, noun)} edited later in the backup`,
    removed > 0 && `Remove ${countOf(removed, noun)} deleted later in the backup`,
  ].filter((line) => line !== false);
}

/** What an import will do, a line per kind of change. */
export function importSummary(plan: ImportPlan): string[] {
  const lines = [
    ...tallyLines(plan.entries, 'workout'),
    ...tallyLines(plan.savedPlans, 'saved plan'),
    ...profileLines(plan.profile),
    ...(plan.changes.unfinishedRun ? ['Restore an unfinished workout'] : []),
  ];
  return lines.length > 0 ? lines : ['Note what was deleted, so that it stays deleted'];
}

export const skippedText = ({ unreadableCount }: ImportPlan): string =>
  `${countOf(unreadableCount, 'item')} in the file cannot be read and will be left out. Keep the file.`;
