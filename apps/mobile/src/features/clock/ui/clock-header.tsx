import { Button } from '@workout-timer/app-core/components/button';
import { IconButton } from '@workout-timer/app-core/components/icon-button';
import { Text } from '@workout-timer/app-core/components/text';
import Rows from 'lucide-react-native/icons/rows-2';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export type HeaderProps = {
  title: string;
  /** Absent once the run is over. */
  onEnd?: () => void;
  /** Absent while the hinge itself decides the layout. */
  tabletop?: { isOn: boolean; toggle: () => void };
};

/** End lives up here, as far from Pause as the screen allows. Children stand beside the title. */
export function ClockHeader({
  title,
  onEnd,
  tabletop,
  children,
}: HeaderProps & { children?: ReactNode }) {
  return (
    <View className="min-h-12 flex-row items-center gap-2">
      <Text
        variant="heading"
        role="heading"
        aria-level={1}
        numberOfLines={1}
        className={children ? 'max-w-[35%] px-1' : 'flex-1 px-1'}
      >
        {title}
      </Text>
      {children}
      {tabletop && (
        <IconButton
          role="switch"
          aria-checked={tabletop.isOn}
          label="Tabletop layout"
          icon={Rows}
          tone={tabletop.isOn ? 'on-accent' : 'muted'}
          className={tabletop.isOn ? 'bg-accent' : ''}
          onPress={tabletop.toggle}
        />
      )}
      {onEnd && <Button variant="danger" label="End" icon={Square} onPress={onEnd} />}
    </View>
  );
}
