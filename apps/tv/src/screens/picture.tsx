import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const SIZE = { width: 1280, height: 720 };
/** What is left inside the edges, which a TV may crop. */
export const ROOM = { width: 1152, height: 640 };

/** One layout, scaled to the screen: Apple TV is 1,080 points high and Android TV 540. */
export function Picture({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width / SIZE.width, height / SIZE.height);
  return (
    <View className="flex-1 items-center justify-center overflow-hidden">
      <View style={{ ...ROOM, transform: [{ scale }] }}>{children}</View>
    </View>
  );
}

export const Column = ({ children }: { children: ReactNode }) => (
  <View className="w-1/3 flex-1 justify-center gap-4 self-center">{children}</View>
);

/** Nobody scrolls a TV, so what is too tall is drawn smaller. */
export function ShrunkToFit({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(ROOM.height);
  const scale = Math.min(1, ROOM.height / height);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={{ transform: [{ scale }], transformOrigin: 'left' }}
    >
      {children}
    </View>
  );
}
