import { movements } from '@workout-timer/catalog';
import { searchMovements } from '../domain/search';

const find = (query) => searchMovements(movements, query).map(({ name }) => name);

test.each(['pullup', 'pull up', 'Pull-ups', '  PULL   UP ', 'pull–up', 'pullups'])(
  '%j finds the pull-ups, the plain one first',
  (query) => expect(find(query)).toEqual(['Pull-up', 'Chest-to-bar pull-up', 'L pull-up']),
);

test.each([
  ['snatches', 'Snatch'],
  ['farmer’s carries', "Farmer's carry"],
  ['farmers carry', "Farmer's carry"],
  ['clean & jerk', 'Clean and jerk'],
  ['squat front', 'Front squat'],
  ['wallballs', 'Wall ball'],
  ['row', 'Row'],
  ['HSPUs', 'Handstand push-up'],
  ['T2B', 'Toes-to-bar'],
  ['db snatch', 'Dumbbell snatch'],
])('%j finds %s first', (query, name) => expect(find(query)[0]).toBe(name));

test('no movement drops out of the list while its name is being typed', () => {
  const lost = movements.flatMap(({ name }) =>
    [...name]
      .map((_, end) => name.slice(0, end + 1))
      .filter((typed) => !find(typed).includes(name)),
  );
  expect(lost).toEqual([]);
});

test('an empty search lists everything from A to Z', () => {
  expect(find('  ')).toEqual(movements.map(({ name }) => name).sort((a, b) => a.localeCompare(b)));
});

test.each(['zumba', 'присед', 'constructor', '(pull|zzz)'])('%j finds nothing', (query) =>
  expect(find(query)).toEqual([]),
);
