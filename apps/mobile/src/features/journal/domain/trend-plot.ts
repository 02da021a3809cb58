import { fromKg, type WeightUnit } from '@workout-timer/catalog';
import type { LoadPoint } from '@workout-timer/logbook';

/** The axis runs between multiples of this, which puts its middle label on a multiple of five. */
const AXIS_STEP = 10;

/** A place on the chart, from 0 to 1 rightwards and upwards. */
export type Spot = { x: number; y: number };
export type TrendPlot = {
  dots: Spot[];
  bestFit?: { from: Spot; to: Spot };
  /** The top, middle and bottom of the load axis. */
  ticks: number[];
};

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** The least-squares line, across the whole chart. */
function bestFitOf(dots: Spot[]) {
  const centre = { x: mean(dots.map(({ x }) => x)), y: mean(dots.map(({ y }) => y)) };
  const slope =
    mean(dots.map(({ x, y }) => (x - centre.x) * (y - centre.y))) /
    mean(dots.map(({ x }) => (x - centre.x) ** 2));
  const at = (x: number) => ({ x, y: centre.y + slope * (x - centre.x) });
  return { from: at(0), to: at(1) };
}

/** Places loads by their date, so that a month off shows as a gap. */
export function trendPlotOf(points: readonly LoadPoint[], unit: WeightUnit): TrendPlot {
  const values = points.map(({ day, loadKg }) => ({ x: Date.parse(day), y: fromKg(loadKg, unit) }));
  const loads = values.map(({ y }) => y);
  const bottom = Math.max(0, Math.ceil(Math.min(...loads) / AXIS_STEP) - 1) * AXIS_STEP;
  const top = (Math.floor(Math.max(...loads) / AXIS_STEP) + 1) * AXIS_STEP;
  const start = values[0]?.x ?? 0;
  const span = (values.at(-1)?.x ?? 0) - start;
  const dots = values.map(({ x, y }) => ({
    x: span === 0 ? 0.5 : (x - start) / span,
    y: (y - bottom) / (top - bottom),
  }));
  return {
    dots,
    bestFit: dots.length > 1 ? bestFitOf(dots) : undefined,
    ticks: [top, (top + bottom) / 2, bottom],
  };
}
