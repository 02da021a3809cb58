import { storedDocument } from '@workout-timer/app-core/features/records/data/stored-document';
import { attempt } from '@workout-timer/app-core/lib/attempt';
import { logEntrySchema, type LogEntry } from '@workout-timer/catalog';
import * as v from 'valibot';
import type { ActivityCredit } from '../domain/activity-credit';

/** Watch workouts still to be credited. Stored, since the system may refuse for a while. */
const owed = storedDocument('activity-credit/owed', v.object({ entries: v.array(logEntrySchema) }));

const others = (held: { entries: LogEntry[] } | null, { id }: LogEntry) =>
  held?.entries.filter((entry) => entry.id !== id) ?? [];

export const oweCredit = (entry: LogEntry) =>
  owed.update((held) => ({ entries: [...others(held, entry), entry] }));

/** One that fails stays owed, and holds up no other. */
export async function payOwedCredits({ credit }: ActivityCredit): Promise<void> {
  for (const entry of (await owed.read())?.entries ?? []) {
    if (await attempt(() => credit(entry))) {
      await owed.update((held) => ({ entries: others(held, entry) }));
    }
  }
}
