export { estimateSec, itemSec, levelFactor, sumOf, totalAmount } from './formula';
export { fittedModel, predictorOf, predictRounds, predictSec, type PaceModel } from './predict';
