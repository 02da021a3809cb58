import {
  blockHeading,
  countOf,
  describeItem,
  formatDuration,
  itemDetails,
  workText,
  type Item,
  type TextOptions,
} from '@workout-timer/catalog';
import { isOver, type ClockFace } from '@workout-timer/clock';
import { unbroken } from '../../plan/domain/unbroken';
import { phaseLooks } from './phase-look';
import type { WorkLine } from './work-size';

/** "4 minutes 30 seconds left". A screen reader would say 4:30 as a time of day. */
export function spokenTime(sec: number, countsDown: boolean): string {
  const parts = [
    [Math.floor(sec / 3600), 'hour'],
    [Math.floor(sec / 60) % 60, 'minute'],
    [sec % 60, 'second'],
  ] as const;
  const words = parts.filter(([count]) => count > 0).map(([count, unit]) => countOf(count, unit));
  return `${words.join(' ') || '0 seconds'} ${countsDown ? 'left' : 'elapsed'}`;
}

/** "Next: 15 Thrusters · 95 lb, 15 Pull-ups", "Next: rest 1:00". */
function nextText({ next, upNext }: ClockFace, options: TextOptions): string | undefined {
  if (!next) return undefined;
  const lead = upNext === undefined ? 'Next' : 'Then';
  if ('restSec' in next) return `${lead}: rest ${formatDuration(next.restSec)}`;
  if ('block' in next) return `${lead}: ${blockHeading(next.block)}`;
  return `${lead}: ${next.items.map((item) => describeItem(item, options)).join(', ')}`;
}

/** A lone movement gives its load a line of its own, so that its name can be set large. */
function movementTexts(items: Item[], options: TextOptions): string[] {
  const [lone] = items;
  if (!lone || items.length > 1) return items.map((item) => describeItem(item, options));
  return [workText(lone, lone.amount), itemDetails(lone, options).join(' · ')].filter(Boolean);
}

/** The work list from top to bottom. */
export function workLines(face: ClockFace, options: TextOptions): WorkLine[] {
  const note = (text?: string) => (text === undefined ? [] : [{ text, isNote: true }]);
  const work = movementTexts(face.items, options).map((text) => ({ text, isNote: false }));
  const lines = [...note(face.upNext), ...work, ...note(nextText(face, options))];
  return lines.map((line) => ({ ...line, text: unbroken(line.text) }));
}

export const progressText = ({ progress, repsLabel }: ClockFace): string =>
  repsLabel === undefined ? progress : `${progress} · ${repsLabel}`;

/** "Work, Station 4 of 16, 50 m Sled Push · 152 kg". A list is too long to say at every tap. */
export function spokenState(face: ClockFace, options: TextOptions): string {
  const { state, phase, blockLabel, items } = face;
  const { word } = phaseLooks[state];
  if (isOver(face) || state === 'paused' || state === 'countIn') return word;
  const work = phase.kind === 'work' && items.length === 1 ? items : [];
  const parts = [word, blockLabel, progressText(face)];
  return [...parts, ...work.map((item) => describeItem(item, options))].filter(Boolean).join(', ');
}

/** Says what Undo will take back. */
export const undoLabels: Record<NonNullable<ClockFace['undoes']>, string> = {
  round: 'Undo round',
  rep: 'Undo rep',
  station: 'Undo next',
  finishBlock: 'Undo finish',
  end: 'Undo end',
};
