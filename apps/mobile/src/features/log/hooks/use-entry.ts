import { useLog } from '@workout-timer/app-core/features/records/hooks/use-log';

/** Undefined while the log loads, and once the entry is deleted here or on another device. */
export const useEntry = (entryId: string) => useLog().data?.find(({ id }) => id === entryId);
