import { Canvas, Circle, Group, Line, vec } from '@shopify/react-native-skia';
import { useColors } from '@workout-timer/app-core/theme/colors';
import type { Spot, TrendPlot } from '../../journal/domain/trend-plot';

const MARGIN = 8;

type Props = { plot: TrendPlot; width: number; height: number };

export function TrendCanvas({ plot: { dots, bestFit }, width, height }: Props) {
  const colors = useColors();
  const place = ({ x, y }: Spot) =>
    vec(MARGIN + x * (width - 2 * MARGIN), height - MARGIN - y * (height - 2 * MARGIN));
  return (
    <Canvas style={{ width, height }}>
      <Group color={colors.line} strokeWidth={1}>
        {[0, 0.5, 1].map((y) => (
          <Line key={y} p1={place({ x: 0, y })} p2={place({ x: 1, y })} />
        ))}
      </Group>
      {bestFit && (
        <Line p1={place(bestFit.from)} p2={place(bestFit.to)} color={colors.gold} strokeWidth={2} />
      )}
      {dots.map((dot, index) => (
        <Circle
          key={dot.x}
          c={place(dot)}
          r={index === dots.length - 1 ? 6 : 3.5}
          color={colors.sky}
        />
      ))}
    </Canvas>
  );
}
