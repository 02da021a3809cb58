import { trendPlotOf } from '../domain/trend-plot';

const plotOf = (loads, unit = 'kg') =>
  trendPlotOf(
    Object.entries(loads).map(([day, loadKg]) => ({ day, loadKg })),
    unit,
  );

test('dots are placed by date and load, with the line through a steady climb', () => {
  const { dots, bestFit, ticks } = plotOf({
    '2027-01-01': 40,
    '2027-01-02': 42.5,
    '2027-01-05': 50,
  });
  expect(ticks).toEqual([60, 45, 30]);
  expect(dots.map(({ x }) => x)).toEqual([0, 0.25, 1]);
  expect(dots[0].y).toBeCloseTo(1 / 3);
  expect(bestFit.from.y).toBeCloseTo(1 / 3);
  expect(bestFit.to.y).toBeCloseTo(2 / 3);
});

test('a single load stands in the middle, in the unit shown, with no line', () => {
  expect(plotOf({ '2027-01-01': 43.09 }, 'lb')).toEqual({
    dots: [{ x: 0.5, y: 0.5 }],
    bestFit: undefined,
    ticks: [100, 95, 90],
  });
});

test('the axis stops at zero', () => {
  expect(plotOf({ '2027-01-01': 0, '2027-01-02': 0 }).ticks).toEqual([10, 5, 0]);
});
