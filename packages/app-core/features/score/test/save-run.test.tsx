import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { benchmarkById } from '@workout-timer/catalog';
import { dayOf } from '@workout-timer/logbook';
import { AppProviders } from '../../../components/app-providers';
import { Button } from '../../../components/button';
import { Text } from '../../../components/text';
import { logRepository } from '../../records/data/log-repository';
import { checkpointDocument } from '../../run/data/checkpoint-document';
import { createRunStore } from '../../run/data/run-store';
import { scoreDraft } from '../data/score-draft';
import { useSaveRun } from '../hooks/use-save-run';
import { ScoreFields } from '../ui/score-fields';

const startedAt = '2026-03-01T18:00:00.000Z';
/** Fran in 4:30 after a ten-second count-in, scored days later. */
const checkpoint = {
  entryId: 'run-1',
  run: {
    plan: benchmarkById('fran').plan,
    countInSec: 10,
    events: [100_000, 200_000, 280_000].map((atMs) => ({ type: 'round', atMs })),
  },
  startedAt,
  atMs: 300_000,
  wallMs: Date.parse(startedAt) + 300_000,
};
const onSaved = jest.fn();
const onDiscarded = jest.fn();

function Score() {
  const options = { device: 'watch', avgHR: 171, onSaved, onDiscarded };
  const { score, save, saveError, discard } = useSaveRun(checkpoint, options);
  return (
    <>
      <ScoreFields {...score} />
      <Text>{saveError}</Text>
      <Button label="Save" onPress={save} />
      <Button label="Discard" onPress={discard} />
    </>
  );
}

async function open() {
  const view = render(
    <AppProviders>
      <Score />
    </AppProviders>,
  );
  await act(() => scoreDraft.read());
  return view;
}

const field = (label) => screen.getByLabelText(label);
const type = (label, text) => act(async () => fireEvent.changeText(field(label), text));
const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const untilSaved = () => waitFor(() => expect(onSaved).toHaveBeenCalled());

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  await checkpointDocument.write(checkpoint);
});

test('a run is logged once, dated when it ended, however often Save is tapped', async () => {
  await open();
  expect(field('Time')).toHaveDisplayValue('4:30');
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  });
  await untilSaved();
  const completedAt = '2026-03-01T18:04:40.000Z';
  expect(await logRepository.readAll()).toEqual([
    expect.objectContaining({
      id: 'run-1',
      benchmarkId: 'fran',
      scoreTimeSec: 270,
      splitsSec: [90, 190, 270],
      device: 'watch',
      avgHR: 171,
      completedAt,
      localDate: dayOf(new Date(completedAt)),
    }),
  ]);
  expect(await checkpointDocument.read()).toBeNull();
});

test('a failed save says why, and keeps the form and the run for another try', async () => {
  await open();
  await type('Notes', 'Grip went');
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await press('Save');
  expect(await screen.findByText(/Storage may be full/)).toBeVisible();
  expect(field('Notes')).toHaveDisplayValue('Grip went');
  expect(await checkpointDocument.read()).toEqual(checkpoint);
  expect(onSaved).not.toHaveBeenCalled();

  await press('Save');
  await untilSaved();
  expect(await logRepository.readAll()).toMatchObject([{ notes: 'Grip went' }]);
});

test('a saved run whose checkpoint outlived it is not offered again', async () => {
  async function runAtLaunch() {
    const { getStatus } = createRunStore();
    await waitFor(() => expect(getStatus().loaded).toBe(true));
    return getStatus().checkpoint;
  }
  expect(await runAtLaunch()).toEqual(checkpoint);

  await open();
  jest.spyOn(checkpointDocument, 'update').mockRejectedValueOnce(new Error('disk full'));
  await press('Save');
  await untilSaved();
  expect(await checkpointDocument.read()).toEqual(checkpoint);

  expect(await runAtLaunch()).toBeNull();
  expect(await checkpointDocument.read()).toBeNull();
});

test('what was typed, right or wrong, is back after a kill, and gone after a discard', async () => {
  const first = await open();
  await type('Time', '4:7');
  await type(/^Thruster/, '32,5');
  await press('Scaled', 'radio');
  first.unmount();

  await open();
  expect(field('Time')).toHaveDisplayValue('4:7');
  expect(field(/^Thruster/)).toHaveDisplayValue('32,5');
  expect(screen.getByRole('radio', { name: 'Scaled' })).toBeChecked();

  await press('Discard');
  await waitFor(() => expect(onDiscarded).toHaveBeenCalled());
  expect(await Promise.all([checkpointDocument.read(), scoreDraft.read()])).toEqual([null, null]);
  expect(await logRepository.readAll()).toEqual([]);
});

test("another run's draft is not used", async () => {
  for (const weightUnit of ['kg', 'lb']) {
    await scoreDraft.write({ entryId: 'older', weightUnit, typed: { time: '9:99' } });
    const view = await open();
    expect(field('Time')).toHaveDisplayValue('4:30');
    view.unmount();
  }
});

test('a time can be typed on a number pad, with the colon key at the caret', async () => {
  await open();
  expect(field('Time').props.inputMode).toBe('numeric');
  await type('Time', '512');
  await press('Save');
  expect(await screen.findByText(/Add a colon/)).toBeVisible();

  fireEvent(field('Time'), 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });
  await press('Colon');
  expect(field('Time')).toHaveDisplayValue('5:12');
  expect(screen.queryByText(/Add a colon/)).toBeNull();
});
