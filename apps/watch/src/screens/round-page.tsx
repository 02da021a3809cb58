import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** A column that keeps clear of a round screen's edge, and scrolls its ends into the middle. */
export function RoundPage({ children }: { children: ReactNode }) {
  return (
    <ScrollView showsVerticalScrollIndicator={false} tabIndex={0}>
      <View className="gap-1.5 px-[10%] pb-16 pt-6">{children}</View>
    </ScrollView>
  );
}
