import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

type Props = { icon: LucideIcon; title: string; hint?: string; children?: ReactNode };

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <View className="items-center gap-3 px-4 py-10">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-accent/10">
        <Icon of={icon} tone="accent" size={30} />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="small" tone="muted" className="text-center">
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}
