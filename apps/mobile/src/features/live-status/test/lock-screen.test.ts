import { act, renderHook } from '@testing-library/react-native';
import { pass } from '@workout-timer/app-core/features/cues/test/gym';
import { cueSoundMs, recordTap } from '@workout-timer/clock';
import { amrapRun, tabataRun } from '@workout-timer/clock/test/track-runs';
import { requestPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification';
import { useLiveStatus } from '../hooks/use-live-status';
import { posted } from './fake-notifications';
import { system } from './fake-widgets';

const START = Date.UTC(2027, 0, 6, 7);
const android = { notification: undefined, serviceRunning: false, refuses: false };

/** Each system's ticking clock, seen the same way. */
const lockScreen = Platform.select({
  ios: {
    ticking: () =>
      system.activities.map(({ props: { status }, staleDate }) => ({
        text: [status.label, status.pausedAt].filter(Boolean).join(' · '),
        endsAt: staleDate?.getTime(),
      })),
    refuse: (refuses) => (system.enabled = !refuses),
  },
  android: {
    ticking: () =>
      (android.notification ? [android.notification] : []).map(({ body, android: shown }) => ({
        text: body,
        endsAt:
          shown.showChronometer && shown.chronometerDirection === 'down'
            ? shown.timestamp
            : undefined,
      })),
    refuse: (refuses) => (android.refuses = refuses),
  },
});

function start(run) {
  return renderHook((current) => useLiveStatus(current, () => Date.now() - START), {
    initialProps: run,
  });
}

function comeIntoView() {
  AppState.currentState = 'active';
  act(() => jest.mocked(AppState.addEventListener).mock.calls.at(-1)[1]('active'));
}

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  AppState.currentState = 'active';
  lockScreen.refuse(false);
  jest.mocked(notifee.displayNotification).mockImplementation(async (notification) => {
    if (android.refuses) throw new Error('refused');
    android.notification = validateNotification(notification);
    android.serviceRunning = notification.android.asForegroundService;
    return notification.id;
  });
  jest.mocked(notifee.stopForegroundService).mockImplementation(async () => {
    android.serviceRunning = false;
  });
  jest.mocked(notifee.cancelNotification).mockImplementation(async () => {
    if (!android.serviceRunning) android.notification = undefined;
  });
});

test('a permission prompt that is left open delays nothing, and a refusal changes nothing', async () => {
  let refuse;
  jest
    .mocked(requestPermissionsAsync)
    .mockReturnValue(new Promise((resolve) => (refuse = resolve)));
  start(tabataRun());
  await pass(5000);
  // A Live Activity needs no permission to notify.
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(lockScreen.ticking()).toEqual([
    { text: 'Work · Interval 1 of 8', endsAt: START + 25_000 },
  ]);

  refuse({ granted: false });
  await pass(20_000);
  expect(lockScreen.ticking()).toEqual([{ text: 'Rest', endsAt: START + 35_000 }]);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('the lock screen is not frozen: the system counts, through every phase, and it is cleared at the finish', async () => {
  start(tabataRun());
  await pass(0);
  expect(lockScreen.ticking()).toEqual([{ text: 'Get ready', endsAt: START + 5000 }]);
  AppState.currentState = 'background';
  await pass(220_000);
  expect(lockScreen.ticking()).toEqual([
    { text: 'Work · Interval 8 of 8', endsAt: START + 235_000 },
  ]);
  expect(android.serviceRunning).toBe(Platform.OS === 'android');
  await pass(17_000);
  expect(lockScreen.ticking()).toEqual([]);
  expect(android.serviceRunning).toBe(false);
});

test('it stops in a pause', async () => {
  const { rerender } = start(amrapRun(10));
  await pass(35_000);
  rerender(recordTap(amrapRun(10), { type: 'pause', atMs: 35_000 }));
  await pass(600_000);
  expect(lockScreen.ticking()).toEqual([{ text: 'Paused · 0 rounds + 0 reps · 9:30' }]);
});

test('it catches up on coming back from a sleep in which no timer ran', async () => {
  start(tabataRun());
  await pass(6000);
  jest.setSystemTime(START + 100_000);
  comeIntoView();
  await pass(0);
  expect(lockScreen.ticking()).toEqual([
    { text: 'Work · Interval 4 of 8', endsAt: START + 115_000 },
  ]);
});

test('a run that is discarded at once leaves nothing', async () => {
  start(tabataRun()).rerender(null);
  await pass(60_000);
  expect(lockScreen.ticking()).toEqual([]);
});

test('a launch with no run clears what a kill left', async () => {
  system.activities.push({ end: async () => system.activities.pop() });
  android.notification = {};
  posted.set('workout-phase', {});
  start(null);
  await pass(0);
  expect(lockScreen.ticking()).toEqual([]);
  expect(posted.size).toBe(0);
  system.activities = [];
});

test('a plain notification stands in while the ticking clock is refused', async () => {
  lockScreen.refuse(true);
  start(tabataRun());
  await pass(26_000);
  expect([...posted.values()]).toMatchObject([
    { body: expect.stringMatching(/^Rest · until \d\d:\d\d:35$/) },
  ]);

  lockScreen.refuse(false);
  comeIntoView();
  await pass(0);
  expect(lockScreen.ticking()).toHaveLength(1);
  expect(posted.size).toBe(0);
});

test('when every call fails, nothing is thrown and the next phase tries again', async () => {
  lockScreen.refuse(true);
  jest.mocked(scheduleNotificationAsync).mockRejectedValueOnce(new Error('refused'));
  start(tabataRun());
  await pass(1000);
  expect([lockScreen.ticking().length, posted.size]).toEqual([0, 0]);
  lockScreen.refuse(false);
  await pass(5000);
  expect(lockScreen.ticking()).toHaveLength(1);
});

if (Platform.OS === 'android') {
  test('the service is started only while the app is in view', async () => {
    AppState.currentState = 'background';
    start(tabataRun());
    await pass(1000);
    expect(android.serviceRunning).toBe(false);
    comeIntoView();
    await pass(0);
    expect(android.serviceRunning).toBe(true);
  });

  test('out of view, the service outlasts the finish cue, which is silenced without it', async () => {
    start(amrapRun(1));
    await pass(0);
    AppState.currentState = 'background';
    await pass(65_000 + cueSoundMs('finish'));
    expect(android.serviceRunning).toBe(true);
    await pass(1000);
    expect(android.serviceRunning).toBe(false);
  });

  test("the service's task stays open until the run is over", async () => {
    start(amrapRun(1));
    await pass(0);
    const [[runTask]] = jest.mocked(notifee.registerForegroundService).mock.calls;
    const ended = jest.fn();
    void runTask(android.notification).then(ended);
    await pass(64_000);
    expect(ended).not.toHaveBeenCalled();
    await pass(1000);
    expect(ended).toHaveBeenCalled();
  });
}
