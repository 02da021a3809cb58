import { Button } from '@workout-timer/app-core/components/button';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

const PAGE = 10;

type Props<Item> = { items: readonly Item[]; children: (item: Item) => ReactNode };

/** For a list that is mostly short, newest first. It opens sooner than a `List`. */
export function NewestFew<Item>({ items, children: rowOf }: Props<Item>) {
  const [count, setCount] = useState(PAGE);
  return (
    <View>
      {items.slice(0, count).map(rowOf)}
      {items.length > count && <Button label="Show older" onPress={() => setCount(count + PAGE)} />}
    </View>
  );
}
