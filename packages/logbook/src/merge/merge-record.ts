import canonicalJson from 'fast-json-stable-stringify';

export type Stamped = { id: string; updatedAt?: string; deleted?: boolean };

/** The stamp of an edit: now, but always past the last one, even if the clock was set back. */
export function nextStamp(previous: string | undefined, now: string): string {
  const earliestMs = previous === undefined ? -Infinity : Date.parse(previous) + 1;
  return new Date(Math.max(Date.parse(now), earliestMs)).toISOString();
}

/** Positive if `a` is later. No stamp is earlier than any stamp. */
export function compareStamps(a: string | undefined, b: string | undefined): number {
  if (a === b) return 0;
  if (a === undefined) return -1;
  return b === undefined ? 1 : Date.parse(a) - Date.parse(b);
}

/** An arbitrary order on which every device agrees. `isPR` is derived, so it has no say. */
export function compareContent(a: object, b: object): number {
  const first = canonicalJson({ ...a, isPR: undefined });
  const second = canonicalJson({ ...b, isPR: undefined });
  return Number(first > second) - Number(first < second);
}

/** An older release passes a record on without the fields that it does not know, stamp unchanged. */
const fieldCount = (record: object) =>
  Object.values(record).filter((value) => value !== undefined).length;

/**
 * Which of two versions of a record stands: the later, then a delete, then the fuller, then the
 * greater canonical JSON. Returns `held` itself unless `incoming` changes something.
 */
export function mergeRecord<T extends Stamped>(held: T, incoming: T): T {
  const lead =
    compareStamps(incoming.updatedAt, held.updatedAt) ||
    Number(incoming.deleted ?? false) - Number(held.deleted ?? false) ||
    fieldCount(incoming) - fieldCount(held) ||
    compareContent(incoming, held);
  return lead > 0 ? incoming : held;
}
