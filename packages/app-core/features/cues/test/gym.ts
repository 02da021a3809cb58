import { act, renderHook } from '@testing-library/react-native';
import { cueTimeline, recordTap, type ClockEvent, type Run } from '@workout-timer/clock';
import { Directory, Paths } from 'expo-file-system';
import { beepsIn } from '../../../../clock/test/track-listener';
import { useCues } from '../hooks/use-cues';
import { device } from './fake-audio';

export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Time goes by and JavaScript gets none of it, as behind a lock screen. */
export const freeze = (ms: number) => jest.setSystemTime(Date.now() + ms);

export const cachedFiles = () => new Directory(Paths.cache, 'cues').list().map(({ name }) => name);

/** Mounts the cues on a run that is `fromMs` old, and watches and listens. */
export function startCues(firstRun: Run, { fromMs = 0, ...switches } = {}) {
  let startedAt = Date.now() - fromMs;
  const nowMs = () => Date.now() - startedAt;
  const beats = [];
  const onBeat = (kind) => beats.push({ atMs: nowMs(), kind });
  let props = { run: firstRun, nowMs, onBeat, audioOn: true, hapticsOn: true, ...switches };
  const { result, rerender } = renderHook(useCues, { initialProps: props });
  const change = (changes) => rerender((props = { ...props, ...changes }));

  return {
    beats,
    change,
    soundFailed: () => result.current.soundFailed,
    tap: (type: ClockEvent['type']) =>
      change({ run: recordTap(props.run, { type, atMs: nowMs() }) }),
    startOver() {
      startedAt = Date.now();
      change({ run: { ...firstRun } });
    },
    /** The cues that should have sounded so far. */
    due: () => cueTimeline(props.run).filter(({ atMs }) => atMs >= fromMs && atMs <= nowMs()),
    /** When each beep left the speaker, in the run's time. */
    heard: () =>
      device.players
        .flatMap((player) => beepsIn(player.bytes).flatMap(({ atMs }) => player.heardAt(atMs)))
        .map((wallMs) => Math.round(wallMs - startedAt))
        .sort((a, b) => a - b),
  };
}

export function expectEveryCueHeard(gym: ReturnType<typeof startCues>, withinMs = 25) {
  const [due, heard] = [gym.due(), gym.heard()];
  expect(due.length).toBeGreaterThan(0);
  const onTheBeat = (atMs) =>
    due.find((cue) => Math.abs(cue.atMs - atMs) <= withinMs)?.atMs ?? atMs;
  expect(heard.map(onTheBeat)).toEqual(due.map(({ atMs }) => atMs));
}
