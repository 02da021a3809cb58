import { sumOf } from '../estimate';

/** An amount to be chosen, from `choices` in rising order. */
type Dial = { choices: readonly number[]; aim: number; unitSec: number };

/** A dial at one of its choices, with what the next step up would mean. */
function turnedTo(dial: Dial, step: number) {
  const amount = dial.choices[step] ?? 0;
  const next = dial.choices[step + 1] ?? Infinity;
  return { dial, step, amount, stepSec: (next - amount) * dial.unitSec, fullness: next / dial.aim };
}

/**
 * Amounts whose time adds up as near to the target as the choices allow. It keeps raising
 * whichever is furthest below its aim, so that the round grows in proportion.
 */
export function fill(dials: readonly Dial[], targetSec: number): number[] | undefined {
  if (dials.some((dial) => dial.choices.length === 0)) return undefined;
  // Starting from a share of the aims that cannot overshoot saves most of the steps.
  const spareSec = targetSec - sumOf(dials, (dial) => (dial.choices[0] ?? 0) * dial.unitSec);
  const headStart = spareSec / sumOf(dials, (dial) => dial.aim * dial.unitSec);
  const settings = dials.map((dial) => {
    const passed = dial.choices.filter((choice) => choice <= dial.aim * headStart).length;
    return turnedTo(dial, Math.max(0, passed - 1));
  });

  let leftSec = targetSec - sumOf(settings, ({ dial, amount }) => amount * dial.unitSec);
  for (;;) {
    const closer = settings.filter(({ stepSec }) => stepSec < 2 * leftSec);
    if (closer.length === 0) return settings.map(({ amount }) => amount);
    const emptiest = closer.reduce((a, b) => (b.fullness < a.fullness ? b : a));
    leftSec -= emptiest.stepSec;
    settings[settings.indexOf(emptiest)] = turnedTo(emptiest.dial, emptiest.step + 1);
  }
}
