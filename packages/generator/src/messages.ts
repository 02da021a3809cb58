import { equipmentName, limits, movementName, skills } from '@workout-timer/catalog';

const skillName = (id: string) => skills.find((skill) => skill.id === id)?.name ?? id;
const listOf = (equipmentIds: readonly string[]) =>
  equipmentIds.map((id) => equipmentName(id).toLowerCase()).join(', ');

/** Why there is no plan. */
export const messages = {
  emptyPool: 'Add equipment or skills',
  badBudget: `Choose a whole number of minutes from ${limits.budgetMin.min} to ${limits.budgetMin.max}.`,
  noBodyPart: 'Choose at least one body part.',
  noPick: 'Choose at least one movement.',
  tooManyPicks: `Choose at most ${limits.pickedMovements} movements.`,
  unknownPick: (id: string) => `${movementName(id)} is not in the movement library.`,
  lacksSkill: (id: string, skill: string) =>
    `${movementName(id)} needs a skill you have not turned on: ${skillName(skill).toLowerCase()}.`,
  lacksEquipment: (id: string, missing: readonly string[]) =>
    `${movementName(id)} needs equipment you have not added: ${listOf(missing)}.`,
  leftOut: (id: string, excluded: readonly string[]) =>
    `${movementName(id)} needs equipment you chose to go without: ${listOf(excluded)}.`,
  noFit: 'Nothing fits that time safely. Try another time budget.',
  fixedBenchmark: 'A benchmark is done as published, so its movements cannot be swapped.',
  notInPlan: (id: string) => `${movementName(id)} is not in this plan.`,
  outgrown: 'Your level or equipment has changed since this plan was made. Generate a new one.',
  noSwap: (id: string) => `Nothing else you can do fits in place of ${movementName(id)}.`,
};

/** Lines under a plan that say why it is not quite what was asked for. */
export const notes = {
  otherWork:
    'More work on the parts you chose would be too much in one session, so other work fills the time.',
  spaced:
    'These movements reach a safe volume quickly, so the sets are spread out. Rest for what is left of each interval.',
  lessRunning: 'More running would be too much in one session, so other work takes some legs.',
  raceRests: 'The rests keep this session to a safe volume for your level.',
};
