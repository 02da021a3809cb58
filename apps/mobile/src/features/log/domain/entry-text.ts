import {
  formatLoad,
  movementName,
  type LogEntry,
  type WeightUnit,
  type WorkoutPlan,
} from '@workout-timer/catalog';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const NAMED_MOVEMENTS = 3;

const dayAs = (pattern: string) => (day: string) => format(parseISO(day), pattern);

export const longDay = dayAs('EEEE d MMMM yyyy');
export const shortDay = dayAs('d MMM yyyy');
export const weekday = dayAs('EEE');

export const divisionOf = ({ rx }: LogEntry): string => (rx ? 'RX' : 'Scaled');

export const liftedText = (load: { movementId: string; loadKg: number }, unit: WeightUnit) =>
  `${movementName(load.movementId)} ${formatLoad(load.loadKg, unit)}`;

/** "Thruster, Pull-up", or the first few of a long workout and how many more there are. */
export function movementsText({ blocks }: WorkoutPlan): string {
  const ids = [...new Set(blocks.flatMap(({ items }) => items.map((item) => item.movementId)))];
  const named = ids.slice(0, NAMED_MOVEMENTS).map(movementName).join(', ');
  return ids.length > NAMED_MOVEMENTS ? `${named} +${ids.length - NAMED_MOVEMENTS}` : named;
}
