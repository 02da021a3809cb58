import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Icon } from '@workout-timer/app-core/components/icon';
import { Text } from '@workout-timer/app-core/components/text';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import { Pressable, View } from 'react-native';

const tabs = [
  { name: 'Today', icon: Dumbbell },
  { name: 'Benchmarks', icon: Trophy },
  { name: 'Log', icon: CalendarDays },
  { name: 'Movements', icon: BookOpen },
  { name: 'You', icon: User },
];

/** Tabs take the width of their labels: five equal ones would cut "Benchmarks" at 320 pt. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-bar"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {tabs.map((tab) => (
        <Tab key={tab.name} {...tab} selected={current === tab.name} open={navigation.navigate} />
      ))}
    </View>
  );
}

type TabProps = (typeof tabs)[number] & { selected: boolean; open: (name: string) => void };

function Tab({ name, icon, selected, open }: TabProps) {
  const tone = selected ? 'accent' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={selected}
      onPress={() => open(name)}
      className="min-h-14 min-w-12 grow items-center justify-center gap-1 active:opacity-60"
    >
      <Icon of={icon} tone={tone} size={22} />
      <Text variant="tab" tone={tone} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </Pressable>
  );
}
