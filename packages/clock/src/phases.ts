import {
  blockClockSec,
  TABATA,
  type Block,
  type BlockFormat,
  type Run,
} from '@workout-timer/catalog';

/**
 * A stretch of the workout with one word and one colour. Its times are track time: from the Start
 * tap, with the count-in and without pauses.
 */
export type Phase = {
  kind: 'countIn' | 'work' | 'rest';
  /** A rest belongs to the block that it follows. */
  blockIndex: number;
  /** Which interval of an EMOM or Tabata, from 0. Absent in the count-in and between blocks. */
  interval?: number;
  startMs: number;
  /** Infinity while a For Time block waits for the athlete. */
  endMs: number;
};

/** When the athlete ended each For Time block, in track time, by block index. */
export type Finishes = Readonly<Record<number, { trackMs: number; atMs: number }>>;

type Span = Omit<Phase, 'blockIndex'>;

/** The length of an interval, and how much of it is work. An AMRAP is one long interval. */
const rhythms: Record<BlockFormat, (block: Block) => { everySec: number; workSec: number } | null> =
  {
    forTime: () => null,
    amrap: () => null,
    emom: ({ intervalSec = 60 }) => ({ everySec: intervalSec, workSec: intervalSec }),
    tabata: () => ({ everySec: TABATA.workSec + TABATA.restSec, workSec: TABATA.workSec }),
  };

function spansOfBlock(block: Block, startMs: number, endMs: number): Span[] {
  const rhythm = rhythms[block.format](block);
  if (!rhythm || endMs === startMs) return [{ kind: 'work', interval: 0, startMs, endMs }];

  const spans: Span[] = [];
  const everyMs = rhythm.everySec * 1000;
  const intervals = Math.ceil(Math.round(endMs - startMs) / everyMs);
  for (let interval = 0; interval < intervals; interval++) {
    const fromMs = startMs + interval * everyMs;
    const workEndMs = Math.min(fromMs + rhythm.workSec * 1000, endMs);
    const nextMs = startMs + (interval + 1) * everyMs;
    const restsAfter = rhythm.workSec < rhythm.everySec && interval < intervals - 1;
    spans.push({ kind: 'work', interval, startMs: fromMs, endMs: workEndMs });
    if (restsAfter) spans.push({ kind: 'rest', interval, startMs: workEndMs, endMs: nextMs });
  }
  return spans;
}

/** Lays the phases end to end, as far as they are known: up to an unfinished For Time block. */
export function layOutPhases({ plan, countInSec }: Run, finishes: Finishes): Phase[] {
  let nextMs = countInSec * 1000;
  const phases: Phase[] = [];
  if (nextMs > 0) phases.push({ kind: 'countIn', blockIndex: 0, startMs: 0, endMs: nextMs });

  for (const [blockIndex, block] of plan.blocks.entries()) {
    const clockSec = blockClockSec(block);
    const endMs =
      clockSec === undefined
        ? (finishes[blockIndex]?.trackMs ?? Infinity)
        : nextMs + clockSec * 1000;
    for (const span of spansOfBlock(block, nextMs, endMs)) {
      phases.push({ ...span, blockIndex });
      nextMs = span.endMs;
    }
    if (nextMs === Infinity) break;

    if (block.restAfterSec > 0 && blockIndex < plan.blocks.length - 1) {
      const startMs = nextMs;
      nextMs += block.restAfterSec * 1000;
      phases.push({ kind: 'rest', blockIndex, startMs, endMs: nextMs });
    }
  }
  return phases;
}

/** The phase under way; undefined once the workout is over. */
export const phaseAt = (phases: readonly Phase[], trackMs: number): Phase | undefined =>
  phases.find((phase) => trackMs < phase.endMs);

/** A block's first phase of work, which is all of a For Time block. */
export const workOfBlock = (phases: readonly Phase[], blockIndex: number): Phase | undefined =>
  phases.find((phase) => phase.blockIndex === blockIndex && phase.kind === 'work');

export const endOfPhases = (phases: readonly Phase[]): number => phases.at(-1)?.endMs ?? 0;

export const isBetweenBlocks = (phase: Phase): boolean =>
  phase.kind === 'rest' && phase.interval === undefined;
