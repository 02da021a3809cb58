import { useNavigation } from '@react-navigation/native';
import { Button } from '@workout-timer/app-core/components/button';
import { EmptyState } from '@workout-timer/app-core/components/empty-state';
import { Loading } from '@workout-timer/app-core/components/loading';
import { Notice } from '@workout-timer/app-core/components/notice';
import { useLog } from '@workout-timer/app-core/features/records/hooks/use-log';
import { UnreadableNotice } from '@workout-timer/app-core/features/records/ui/unreadable-notice';
import type { LogEntry } from '@workout-timer/catalog';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { View } from 'react-native';
import { List } from '@/src/components/list';
import { Page } from '@/src/components/screen';
import { EntryRow } from './entry-row';
import { LogSummary } from './log-summary';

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
    <List
      data={log.data}
      renderItem={renderRow}
      initialNumToRender={2}
      ListHeaderComponent={<LogSummary entries={log.data} />}
    />
  );
}
