import { Canvas, Path, rect, rrect, Skia } from '@shopify/react-native-skia';
import { useColors } from '@workout-timer/app-core/theme/colors';
import type { HeatmapDay } from '@workout-timer/logbook';
import { CELL_GAP, DAYS_IN_WEEK, ROW_HEIGHT, shadeOf, shades } from '../../log/domain/heatmap-grid';

type Props = { days: readonly HeatmapDay[]; width: number };

/** The days of one shade as a single path, which is redrawn much sooner than a shape for each. */
function cellsOf(shade: (typeof shades)[number], { days, width }: Props) {
  const columnWidth = (width + CELL_GAP) / (days.length / DAYS_IN_WEEK);
  const cells = Skia.PathBuilder.Make();
  days.forEach(({ count }, index) => {
    if (shadeOf(count) !== shade) return;
    const x = Math.floor(index / DAYS_IN_WEEK) * columnWidth;
    const y = (index % DAYS_IN_WEEK) * ROW_HEIGHT + CELL_GAP / 2;
    cells.addRRect(rrect(rect(x, y, columnWidth - CELL_GAP, ROW_HEIGHT - CELL_GAP), 4, 4));
  });
  return cells.detach();
}

/** A column to a week, with today at the bottom right. */
export function HeatmapCanvas({ days, width }: Props) {
  const colors = useColors();
  return (
    <Canvas style={{ width, height: DAYS_IN_WEEK * ROW_HEIGHT }}>
      {shades.map((shade) => (
        <Path
          key={shade.label}
          path={cellsOf(shade, { days, width })}
          color={colors[shade.tone]}
          opacity={shade.opacity}
        />
      ))}
    </Canvas>
  );
}
