import { fireEvent, render, screen } from '@testing-library/react-native';
import { movementById } from '@workout-timer/catalog';
import { MovementList } from '../ui/movement-list';

// The list adds its rows on timers, which would outlive the test.
jest.useFakeTimers();

const few = ['burpee', 'row', 'thruster'].map(movementById);
const checkbox = (name) => screen.getByRole('checkbox', { name });

test('a full picker lets a movement be unticked but no more be ticked', () => {
  const onPress = jest.fn();
  render(
    <MovementList
      movements={few}
      selectedIds={['row', 'burpee']}
      maxSelected={2}
      onPress={onPress}
    />,
  );
  expect(checkbox('Row')).toBeChecked();
  expect(checkbox('Thruster')).not.toBeChecked();

  fireEvent.press(checkbox('Thruster'));
  fireEvent.press(checkbox('Row'));
  expect(onPress.mock.calls).toEqual([['row']]);
});
