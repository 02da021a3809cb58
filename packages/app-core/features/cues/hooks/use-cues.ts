import type { Run } from '@workout-timer/catalog';
import type { CueKind } from '@workout-timer/clock';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { openPlayback } from '../data/audio';
import { buzz } from '../data/haptics';
import { BeatScheduler } from '../domain/beats';
import { CuePlayer } from '../domain/cue-player';

type Options = {
  run: Run | null;
  /** The run's time at the moment of the call. */
  nowMs: () => number;
  audioOn: boolean;
  hapticsOn: boolean;
  /** Called on every beat, whatever the two switches say. */
  onBeat?: (kind: CueKind) => void;
};

/** Sounds, buzzes and announces every beat of the run. Mount it once, above the screens. */
export function useCues(options: Options): { soundFailed: boolean } {
  useBeats(options);
  return { soundFailed: useSound(options) };
}

function useBeats({ run, nowMs, hapticsOn, onBeat }: Options) {
  const scheduler = useRef<BeatScheduler>(null);
  const now = useEffectEvent(nowMs);
  const beat = useEffectEvent((kind: CueKind) => {
    if (hapticsOn) buzz(kind);
    onBeat?.(kind);
  });

  useEffect(() => {
    if (!run) return;
    const beats = (scheduler.current ??= new BeatScheduler(
      () => now(),
      (kind) => beat(kind),
    ));
    beats.follow(run);
    return () => beats.stop();
  }, [run]);
}

function useSound({ run, nowMs, audioOn }: Options): boolean {
  const [failed, setFailed] = useState(false);
  const player = useRef<CuePlayer>(null);
  const now = useEffectEvent(nowMs);
  const sounding = audioOn && run !== null;

  useEffect(() => {
    if (!sounding) return;
    const created = new CuePlayer({
      open: openPlayback,
      nowMs: () => now(),
      onFailedChange: setFailed,
    });
    player.current = created;
    return () => created.stop();
  }, [sounding]);

  useEffect(() => {
    if (sounding) player.current?.follow(run);
  }, [sounding, run]);

  return failed;
}
