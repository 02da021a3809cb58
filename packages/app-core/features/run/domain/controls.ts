import { undoLabels } from './clock-text';
import type { ClockEvent } from '@workout-timer/catalog';
import { isOver, type ClockFace } from '@workout-timer/clock';

export type Control = {
  action: Exclude<ClockEvent['type'], 'end'> | 'score';
  label: string;
  disabled?: boolean;
};

export type ControlSet = {
  /** The largest target. */
  main: Control;
  /** Finish, beside +1 Round or Next, for an athlete who does not tap off every round or station. */
  finish?: Control;
  others: Control[];
};

export const pauseControl = ({ state }: ClockFace): Control =>
  state === 'paused' ? { action: 'resume', label: 'Resume' } : { action: 'pause', label: 'Pause' };

/** A block's controls keep their places through its rest, so a late tap hits nothing else. */
export function controlsOf(face: ClockFace): ControlSet {
  const { blockTaps, taps, undoes, isLastRound, isLastStation, isLastBlock } = face;
  const counting = (action: ClockFace['taps'][number], label: string): Control => ({
    action,
    label,
    disabled: !taps.includes(action),
  });
  const undo: Control = {
    action: 'undo',
    label: undoes ? undoLabels[undoes] : 'Undo',
    disabled: !undoes,
  };
  const undoIfAny = undoes ? [undo] : [];
  const pause = pauseControl(face);
  const rep = counting('rep', '+1 Rep');

  if (isOver(face)) return { main: { action: 'score', label: 'Score' }, others: undoIfAny };
  if (blockTaps.includes('round')) {
    const step = blockTaps.includes('station')
      ? ({ action: 'station', label: 'Next', isLast: isLastStation } as const)
      : ({ action: 'round', label: '+1 Round', isLast: isLastRound } as const);
    const finishLabel = isLastBlock ? 'Finish' : 'Finish block';
    const canFinishEarly = blockTaps.includes('finishBlock') && !step.isLast;
    return {
      main: counting(step.action, step.isLast ? finishLabel : step.label),
      finish: canFinishEarly ? counting('finishBlock', finishLabel) : undefined,
      others: [undo, pause, rep],
    };
  }
  if (blockTaps.includes('rep')) return { main: rep, others: [undo, pause] };
  return { main: pause, others: undoIfAny };
}
