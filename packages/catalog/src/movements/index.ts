import { paces } from '../calibrated/paces';
import { ballsSledsAndCarries } from './families/balls-sleds-and-carries';
import { barAndRings } from './families/bar-and-rings';
import { barbellStrength } from './families/barbell-strength';
import { bodyweightLegs } from './families/bodyweight-legs';
import { bodyweightPush } from './families/bodyweight-push';
import { cardio } from './families/cardio';
import { dumbbellsAndKettlebells } from './families/dumbbells-and-kettlebells';
import { olympicLifts } from './families/olympic-lifts';
import { trunk } from './families/trunk';
import type { Movement } from './types';

export const movements: readonly Movement[] = [
  ...barbellStrength,
  ...olympicLifts,
  ...dumbbellsAndKettlebells,
  ...ballsSledsAndCarries,
  ...barAndRings,
  ...bodyweightPush,
  ...bodyweightLegs,
  ...trunk,
  ...cardio,
].map((facts) => ({ ...facts, secPerUnit: paces[facts.id], clip: `${facts.id}.mp4` }));

const byId = new Map(movements.map((movement) => [movement.id, movement]));

export const movementById = (id: string): Movement | undefined => byId.get(id);

/** An old log may hold an id that has left the catalog; it still has to read as a name. */
export const movementName = (id: string): string =>
  byId.get(id)?.name ?? id.charAt(0).toUpperCase() + id.slice(1).replaceAll('-', ' ');
