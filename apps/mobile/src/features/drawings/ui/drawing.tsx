import { useQuery } from '@tanstack/react-query';
import { Button } from '@workout-timer/app-core/components/button';
import { Text } from '@workout-timer/app-core/components/text';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Drawings } from '../data/load-drawings';
import { drawingsQuery } from '../hooks/drawings-query';

type Props = {
  /** What the picture says, for someone who cannot see it. */
  label: string;
  height: number;
  children: (drawings: Drawings, width: number) => ReactNode;
};

/** Holds the place of a Skia canvas, so that the screen neither waits for Skia nor jumps. */
export function Drawing({ label, height, children }: Props) {
  const [width, setWidth] = useState(0);
  // Starting Skia can wait until the screen has been laid out.
  const drawings = useQuery({ ...drawingsQuery, enabled: width > 0 });

  if (drawings.isError) {
    return (
      <View className="flex-1 items-center justify-center" style={{ minHeight: height }}>
        <Text variant="small" tone="muted" className="text-center">
          The chart could not be loaded.
        </Text>
        <Button variant="quiet" label="Try again" onPress={() => drawings.refetch()} />
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={`flex-1 rounded-lg ${drawings.data ? '' : 'bg-raised'}`}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {drawings.data && width > 0 && children(drawings.data, width)}
    </View>
  );
}
