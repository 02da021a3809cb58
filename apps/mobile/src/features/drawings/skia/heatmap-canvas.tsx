import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { useColors } from '@workout-timer/app-core/theme/colors';
import type { HeatmapDay } from '@workout-timer/logbook';
import { CELL_GAP, DAYS_IN_WEEK, ROW_HEIGHT, shadeOf } from '../../log/domain/heatmap-grid';

type Props = { days: readonly HeatmapDay[]; width: number };

/** A column to a week, with today at the bottom right. */
export function HeatmapCanvas({ days, width }: Props) {
  const colors = useColors();
  const columnWidth = (width + CELL_GAP) / (days.length / DAYS_IN_WEEK);
  return (
    <Canvas style={{ width, height: DAYS_IN_WEEK * ROW_HEIGHT }}>
      {days.map(({ day, count }, index) => (
        <RoundedRect
          key={day}
          x={Math.floor(index / DAYS_IN_WEEK) * columnWidth}
          y={(index % DAYS_IN_WEEK) * ROW_HEIGHT + CELL_GAP / 2}
          width={columnWidth - CELL_GAP}
          height={ROW_HEIGHT - CELL_GAP}
          r={4}
          color={colors[shadeOf(count).tone]}
          opacity={shadeOf(count).opacity}
        />
      ))}
    </Canvas>
  );
}
