/** An amount to be chosen, from `choices` in rising order. */
export type Dial = { choices: readonly number[]; aim: number; unitSec: number };

/**
 * Amounts whose time adds up as near to the target as the choices allow. From the smallest, it
 * keeps raising whichever is furthest below its aim, so the round grows in proportion.
 */
export function fill(dials: readonly Dial[], targetSec: number): number[] | undefined {
  if (dials.some((dial) => dial.choices.length === 0)) return undefined;
  const states = dials.map((dial) => ({ dial, step: 0, amount: dial.choices[0] ?? 0 }));
  let leftSec = states.reduce((sec, { dial, amount }) => sec - amount * dial.unitSec, targetSec);

  for (;;) {
    let raised: (typeof states)[number] | undefined;
    let raisedTo = 0;
    let lowestFullness = Infinity;
    for (const state of states) {
      const next = state.dial.choices[state.step + 1];
      const comesCloser = next && (next - state.amount) * state.dial.unitSec < 2 * leftSec;
      if (comesCloser && next / state.dial.aim < lowestFullness) {
        raised = state;
        raisedTo = next;
        lowestFullness = next / state.dial.aim;
      }
    }
    if (!raised) return states.map((state) => state.amount);
    leftSec -= (raisedTo - raised.amount) * raised.dial.unitSec;
    raised.amount = raisedTo;
    raised.step += 1;
  }
}
