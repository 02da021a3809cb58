import { Button } from '@workout-timer/app-core/components/button';
import { EmptyState } from '@workout-timer/app-core/components/empty-state';
import { TextField } from '@workout-timer/app-core/components/text-field';
import type { Movement } from '@workout-timer/catalog';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { List } from '@/src/components/list';
import { searchMovements } from '../domain/search';
import { MovementRow } from './movement-row';

type Props = {
  movements: readonly Movement[];
  /** Turns the rows into checkboxes. */
  selectedIds?: readonly string[];
  /** With this many ticked, the other rows are disabled. */
  maxSelected?: number;
  onPress: (movementId: string) => void;
};

/** A search field over a list. It fills its parent and scrolls by itself. */
export function MovementList({ movements, selectedIds, maxSelected = Infinity, onPress }: Props) {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const found = useMemo(() => searchMovements(movements, query), [movements, query]);
  const press = useLatestCallback(onPress);
  const isFull = selectedIds !== undefined && selectedIds.length >= maxSelected;

  return (
    <View className="w-full max-w-[720px] flex-1 self-center">
      <TextField
        label="Search movements"
        placeholder="Search movements"
        hideLabel
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        value={typed}
        onChangeText={setTyped}
        className="px-4 py-3"
      />
      <List
        // A new search starts from the top.
        key={query}
        data={found}
        estimatedItemSize={76}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <MovementRow
            movement={item}
            checked={selectedIds?.includes(item.id)}
            disabled={isFull && !selectedIds.includes(item.id)}
            onPress={press}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No movement found"
            hint="Check the spelling, or try one word, such as “squat”."
          >
            <Button label="Clear search" onPress={() => setTyped('')} />
          </EmptyState>
        }
      />
    </View>
  );
}
