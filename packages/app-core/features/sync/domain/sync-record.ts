import { logEntrySchema, profileSchema, savedPlanSchema } from '@workout-timer/catalog';
import * as v from 'valibot';

/** What travels between devices. Journal rows are derived from entries, so they come with them. */
export const syncRecordSchema = v.variant('kind', [
  v.object({ kind: v.literal('entry'), value: logEntrySchema }),
  v.object({ kind: v.literal('plan'), value: savedPlanSchema }),
  v.object({ kind: v.literal('profile'), value: profileSchema }),
]);

export type SyncRecord = v.InferOutput<typeof syncRecordSchema>;

export const keyOf = ({ kind, value }: SyncRecord) => `${kind}:${value.id}`;

/** Changes with every edit. It is short because one is stored for every record. */
export function versionOf({ kind, value }: SyncRecord): string {
  const stamps =
    kind === 'profile'
      ? [
          value.createdAt,
          value.updatedAt,
          value.todayUpdatedAt,
          ...Object.values(value.editedAt ?? {}),
        ]
      : [value.updatedAt];
  return stamps.map((stamp) => (stamp ? Date.parse(stamp).toString(36) : '')).join('.');
}
