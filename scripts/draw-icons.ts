import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { toward, type Point } from './drawing/geometry';
import { loadPainter } from './drawing/painter';
import { disc, line, ring, slab } from './drawing/shapes';

const folder = join(__dirname, '../apps/mobile/assets/images');
const night = '#21222C';
const purple = '#BD93F9';
const chalk = '#F8F8F2';
const white = '#FFFFFF';

/** A stopwatch loaded like a barbell, 100 units wide. */
function mark(watch: string, iron: string) {
  const hub: Point = [0, 0];
  const plates = [-1, 1].flatMap((side) => [
    line(iron, 5, [side * 28, 0], [side * 47.5, 0]),
    slab(iron, [side * 35.5 - 3.5, -18], [side * 35.5 + 3.5, 18], 2.6),
    slab(iron, [side * 43.5 - 3, -11.5], [side * 43.5 + 3, 11.5], 2.4),
  ]);
  return [
    ...plates,
    line(watch, 5.5, [0, 26], [0, 35]),
    line(watch, 6, [-6.5, 36], [6.5, 36]),
    ring(watch, 7, hub, 25),
    line(iron, 5, hub, toward(hub, 38, 14)),
    disc(iron, hub, 4.4),
  ];
}

const inColour = mark(purple, chalk);

// `fill` is the share of the width that the mark takes. Android masks all but the middle 61%.
const icons = [
  { name: 'icon', size: 1024, fill: 0.8, shapes: inColour, background: night },
  { name: 'adaptive-icon', size: 1024, fill: 0.56, shapes: inColour },
  { name: 'splash-icon', size: 512, fill: 0.9, shapes: inColour },
  { name: 'favicon', size: 48, fill: 0.94, shapes: inColour, background: night },
  { name: 'notification-icon', size: 96, fill: 0.96, shapes: mark(white, white) },
];

void loadPainter().then((painter) => {
  for (const { name, size, fill, ...picture } of icons) {
    const view = { width: size, height: size, centre: [0, 3] as const, scale: (size * fill) / 100 };
    writeFileSync(join(folder, `${name}.png`), painter.png({ view, ...picture }));
  }
  console.log(`Drew ${icons.length} icons in ${folder}`);
});
