import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../lib/use-announcement';
import { Icon } from './icon';
import { Text } from './text';

const kinds = {
  error: { icon: CircleAlert, tone: 'danger', border: 'border-danger', role: 'alert' },
  success: { icon: CircleCheck, tone: 'rest', border: 'border-rest', role: 'status' },
  info: { icon: Info, tone: 'muted', border: 'border-line', role: 'status' },
} as const;

type Props = { kind?: keyof typeof kinds; message: string; children?: ReactNode };

/** A message that a screen reader announces. Children are the actions that answer it. */
export function Notice({ kind = 'info', message, children }: Props) {
  const { icon, tone, border, role } = kinds[kind];
  useAnnouncement(message);
  return (
    <View className={`gap-3 rounded-2xl border bg-bar p-3 ${border}`}>
      <View className="flex-row items-center gap-2">
        <Icon of={icon} tone={tone} size={18} />
        <Text variant="small" role={role} aria-live="polite" className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
