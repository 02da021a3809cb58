import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Button } from '@workout-timer/app-core/components/button';
import { EmptyState } from '@workout-timer/app-core/components/empty-state';
import { Loading } from '@workout-timer/app-core/components/loading';
import { Notice } from '@workout-timer/app-core/components/notice';
import { useLog } from '@workout-timer/app-core/features/records/hooks/use-log';
import { UnreadableNotice } from '@workout-timer/app-core/features/records/ui/unreadable-notice';
import type { LogEntry } from '@workout-timer/catalog';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { View } from 'react-native';
import { Page } from '@/src/components/screen';
import { EntryRow } from './entry-row';
import { LogSummary } from './log-summary';

const idOf = (entry: LogEntry) => entry.id;

const renderRow = ({ item }: { item: LogEntry }) => (
  <View className="pb-2">
    <EntryRow entry={item} />
  </View>
);

export function LogList() {
  const navigation = useNavigation();
  const log = useLog();

  if (log.isPending) return <Loading label="Loading your log" />;
  if (log.isError) {
    return (
      <Page>
        <Notice kind="error" message={`Your log could not be opened. ${log.error.message}`}>
          <Button label="Try again" onPress={() => log.refetch()} />
        </Notice>
      </Page>
    );
  }
  if (log.data.length === 0) {
    return (
      <Page>
        <UnreadableNotice />
        <EmptyState
          icon={NotebookText}
          title="No workouts yet."
          hint="Finish one on the clock and its score is kept here."
        >
          <Button
            label="Build a workout"
            onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
          />
        </EmptyState>
      </Page>
    );
  }
  return (
    <View className="w-full max-w-[720px] flex-1 self-center">
      <FlashList
        data={log.data}
        keyExtractor={idOf}
        renderItem={renderRow}
        ListHeaderComponent={<LogSummary entries={log.data} />}
        contentContainerStyle={{ padding: 16 }}
        // Left on, a new entry would scroll the summary out of sight to hold the old first row still.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}
