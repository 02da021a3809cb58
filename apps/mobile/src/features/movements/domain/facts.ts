import { bodyParts, equipmentName, type Movement, type Unit } from '@workout-timer/catalog';

export const equipmentText = (movement: Movement) =>
  movement.equipment.map(equipmentName).join(', ') || 'No equipment';

const bodyPartsText = (movement: Movement) =>
  bodyParts
    .filter(({ id }) => movement.bodyParts.includes(id))
    .map(({ name }) => name)
    .join(', ');

const unitNames: Record<Unit, string> = {
  reps: 'Reps',
  seconds: 'Seconds',
  meters: 'Metres',
  calories: 'Calories',
};

export const factsOf = (movement: Movement) => [
  { label: 'Counted in', value: unitNames[movement.unit] },
  { label: 'Equipment', value: equipmentText(movement) },
  { label: 'Works', value: bodyPartsText(movement) },
];
