import { View, type ViewProps } from 'react-native';
import { Text } from './text';

type Props = ViewProps & { title?: string; hint?: string };

export function Card({ title, hint, className, children, ...rest }: Props) {
  return (
    <View
      className={`gap-3 rounded-2xl border border-line bg-card p-4 ${className ?? ''}`}
      {...rest}
    >
      {title !== undefined && (
        <View className="gap-0.5">
          <Text variant="strong" role="heading" aria-level={2}>
            {title}
          </Text>
          {hint !== undefined && (
            <Text variant="small" tone="muted">
              {hint}
            </Text>
          )}
        </View>
      )}
      {children}
    </View>
  );
}
