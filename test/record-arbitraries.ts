import { benchmarks, equipment, levels, movements, planForAthlete } from '@workout-timer/catalog';
import fc from 'fast-check';
import { sampleProfile } from './sample-log';

const idsOf = (list) => list.map(({ id }) => id);

/** An object in which every key of `optional` may be missing. */
const record = (required, optional = {}) =>
  fc.record(
    { ...required, ...optional },
    { requiredKeys: Object.keys(required), noNullPrototype: true },
  );

export const anyTimestamp = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2026-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());

const awkwardPieces = [...',";\t\r\n=+-@\' \\[]{}', '\r\n', '🏋️‍♀️', 'é', 'مرحبا', 'שלום', '1+1'];

export const anyNotes = fc.oneof(
  fc.string({ unit: fc.constantFrom(...awkwardPieces), maxLength: 12 }),
  fc.string({ unit: 'binary', maxLength: 500 }),
);

const anyPlan = fc
  .tuple(fc.constantFrom(...benchmarks), fc.constantFrom('men', 'women'))
  .map(([{ plan }, loadStandard]) => planForAthlete(plan, { level: 'novice', loadStandard }));

const anyLoad = record({
  movementId: fc.constantFrom(...idsOf(movements)),
  loadKg: fc.double({ min: 0, max: 500, noNaN: true }),
});

export const anyEntry = record(
  {
    id: fc.uuid(),
    planSnapshot: anyPlan,
    rx: fc.boolean(),
    notes: anyNotes,
    isPR: fc.constant(false),
    device: fc.constantFrom('phone', 'watch', 'tv'),
    completedAt: anyTimestamp,
    updatedAt: anyTimestamp,
    deleted: fc.boolean(),
  },
  {
    benchmarkId: fc.constantFrom('fran', 'cindy'),
    scoreTimeSec: fc.integer({ min: 1, max: 86_400 }),
    scoreRounds: fc.nat(9999),
    scoreReps: fc.nat(9999),
    avgHR: fc.integer({ min: 40, max: 220 }),
    localDate: anyTimestamp.map((timestamp) => timestamp.slice(0, 10)),
    durationSec: fc.nat(86_400),
    loads: fc.uniqueArray(anyLoad, { selector: (load) => load.movementId, maxLength: 3 }),
    splitsSec: fc.array(fc.nat(3600), { maxLength: 5 }),
    stationsSec: fc.array(fc.array(fc.nat(3600), { maxLength: 3 }), { maxLength: 2 }),
    partial: fc.boolean(),
  },
);

const listOf = (arbitrary) => fc.uniqueArray(arbitrary, { selector: ({ id }) => id });

export const anyLog = listOf(anyEntry);

const anySavedPlan = fc
  .tuple(anyPlan, record({ id: fc.uuid(), updatedAt: anyTimestamp, deleted: fc.boolean() }))
  .map(([plan, stamps]) => ({ ...plan, ...stamps }));

export const anyProfile = record(
  {
    level: fc.constantFrom(...levels),
    equipment: fc.subarray(idsOf(equipment)),
    defaultBudgetMin: fc.integer({ min: 5, max: 60 }),
    audioOn: fc.boolean(),
    syncOn: fc.boolean(),
    weightUnit: fc.constantFrom('kg', 'lb'),
    createdAt: anyTimestamp,
  },
  { todayPlan: anyPlan, updatedAt: anyTimestamp, todayUpdatedAt: anyTimestamp },
).map(sampleProfile);

const anyRun = record({
  entryId: fc.constant('unfinished'),
  run: record({
    plan: anyPlan,
    countInSec: fc.constant(10),
    events: fc.array(record({ type: fc.constantFrom('round', 'rep'), atMs: fc.nat(600_000) })),
  }),
  startedAt: anyTimestamp,
  atMs: fc.nat(600_000),
  wallMs: fc.nat(),
});

export const anyAthleteData = record({
  profile: anyProfile,
  savedPlans: listOf(anySavedPlan),
  log: anyLog,
  unfinishedRun: fc.option(anyRun),
});
