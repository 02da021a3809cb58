import {
  formatDuration,
  fromKg,
  limits,
  scoreKindOf,
  type LogEntry,
  type ScoreKind,
  type WeightUnit,
} from '@workout-timer/catalog';
import * as v from 'valibot';
import { dayOf, localDayOf } from '../stats/days';
import { carrySurplusReps, moveToDay } from './corrections';
import { loadedMovementIds } from './loaded-movements';
import { parseCount, parseDay, parseLoad, parseNotes, parseTime, type Parsed } from './typed-text';

/** The form as typed, right or wrong. */
export const scoreValuesSchema = v.object({
  time: v.string(),
  rounds: v.string(),
  reps: v.string(),
  rx: v.boolean(),
  partial: v.boolean(),
  /** One for each of `loadedMovementIds`. */
  loads: v.array(v.string()),
  notes: v.string(),
  date: v.string(),
});

export type ScoreValues = v.InferOutput<typeof scoreValuesSchema>;
export type ScoreField = 'time' | 'rounds' | 'reps';

/** The fields that make up each kind of score. The first must be filled in; a second may be blank. */
export const scoreFieldsByKind: Record<ScoreKind, readonly ScoreField[]> = {
  time: ['time'],
  roundsReps: ['rounds', 'reps'],
  intervals: ['rounds'],
  reps: ['reps'],
};

const storedKg = (entry: LogEntry, movementId: string) =>
  entry.loads?.find((load) => load.movementId === movementId)?.loadKg;

export function scoreValuesOf(entry: LogEntry, unit: WeightUnit): ScoreValues {
  return {
    time: entry.scoreTimeSec ? formatDuration(entry.scoreTimeSec) : '',
    rounds: String(entry.scoreRounds ?? 0),
    reps: String(entry.scoreReps ?? 0),
    rx: entry.rx,
    partial: entry.partial ?? false,
    loads: loadedMovementIds(entry).map((movementId) => {
      const kg = storedKg(entry, movementId);
      return kg === undefined ? '' : String(fromKg(kg, unit));
    }),
    notes: entry.notes,
    date: localDayOf(entry),
  };
}

const typedAs = <T>(parse: (text: string) => Parsed<T>) =>
  v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const parsed = parse(dataset.value);
      if (parsed.ok) return parsed.value;
      addIssue({ message: parsed.message });
      return NEVER;
    }),
  );

const nothing: Parsed<undefined> = { ok: true, value: undefined };
const isBlank = (text: string) => text.trim() === '';

/** Pounds are shown rounded, so a load that still reads as it was shown keeps its stored value. */
function loadsOf(entry: LogEntry, typedKg: (number | undefined)[], unit: WeightUnit) {
  return loadedMovementIds(entry).flatMap((movementId, index) => {
    const kg = typedKg[index];
    if (kg === undefined) return [];
    const before = storedKg(entry, movementId);
    const isUntouched = before !== undefined && fromKg(before, unit) === fromKg(kg, unit);
    return [{ movementId, loadKg: isUntouched ? before : kg }];
  });
}

/** An EMOM cannot be scored with more intervals than it has. */
function parseRounds(text: string, plan: LogEntry['planSnapshot']): Parsed<number> {
  const parsed = parseCount(text);
  if (!parsed.ok || scoreKindOf(plan) !== 'intervals') return parsed;
  const most = plan.blocks.reduce((sum, { rounds = limits.count.max }) => sum + rounds, 0);
  return parsed.value <= most
    ? parsed
    : { ok: false, message: `This workout has only ${most} intervals.` };
}

/** Checks the typed values and gives `entry` with them applied. */
export function scoreFormSchema(entry: LogEntry, unit: WeightUnit, now: Date) {
  const asked = scoreFieldsByKind[scoreKindOf(entry.planSnapshot)];
  const score = (field: ScoreField, parse: (text: string) => Parsed<number>) =>
    typedAs<number | undefined>((text) => {
      if (!asked.includes(field)) return nothing;
      return parse(isBlank(text) && field !== asked[0] ? '0' : text);
    });

  return v.pipe(
    v.object({
      ...scoreValuesSchema.entries,
      time: score('time', parseTime),
      rounds: score('rounds', (text) => parseRounds(text, entry.planSnapshot)),
      reps: score('reps', parseCount),
      loads: v.array(
        typedAs<number | undefined>((text) => (isBlank(text) ? nothing : parseLoad(text, unit))),
      ),
      notes: typedAs(parseNotes),
      date: v.pipe(
        typedAs(parseDay),
        // After a flight east over the date line, an entry can already be dated tomorrow.
        v.check(
          (day) => day <= dayOf(now) || day === localDayOf(entry),
          'That day has not come yet.',
        ),
      ),
    }),
    v.transform(({ time, rounds, reps, rx, partial, loads, notes, date }): LogEntry => {
      const scored = {
        ...entry,
        ...(time !== undefined &&
          time !== entry.scoreTimeSec && { scoreTimeSec: time, durationSec: time }),
        ...(rounds !== undefined && { scoreRounds: rounds }),
        ...(reps !== undefined && { scoreReps: reps }),
        rx,
        partial,
        notes,
        loads: loadsOf(entry, loads, unit),
      };
      return moveToDay(carrySurplusReps(scored), date, now);
    }),
  );
}
