import { bodyParts, equipmentName, type Movement } from '@workout-timer/catalog';

export const equipmentText = (movement: Movement) =>
  movement.equipment.map(equipmentName).join(', ') || 'No equipment';

export const bodyPartsText = (movement: Movement) =>
  bodyParts
    .filter(({ id }) => movement.bodyParts.includes(id))
    .map(({ name }) => name)
    .join(', ');
