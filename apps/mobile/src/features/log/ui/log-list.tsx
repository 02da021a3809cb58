import { useNavigation } from '@react-navigation/native';
import { Button } from '@workout-timer/app-core/components/button';
import { EmptyState } from '@workout-timer/app-core/components/empty-state';
import { Loading } from '@workout-timer/app-core/components/loading';
import { Notice } from '@workout-timer/app-core/components/notice';
import { useLog } from '@workout-timer/app-core/features/records/hooks/use-log';
import { UnreadableNotice } from '@workout-timer/app-core/features/records/ui/unreadable-notice';
import type { LogEntry } from '@workout-timer/catalog';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useDeferredValue, useState } from 'react';
import { List } from '@/src/components/list';
import { Page } from '@/src/components/screen';
import { EntryRow } from './entry-row';
import { LogSummary } from './log-summary';

/** The list places all that it holds after each change, so it is given a page at a time. */
const PAGE = 100;

const renderRow = ({ item }: { item: LogEntry }) => <EntryRow entry={item} />;

export function LogList() {
  const navigation = useNavigation();
  const log = useLog();
  // Rows are redrawn between taps, so that a save on another screen does not wait for them.
  const entries = useDeferredValue(log.data);
  const [listed, setListed] = useState(PAGE);

  if (log.isError) {
    return (
      <Page>
        <Notice kind="error" message={`Your log could not be opened. ${log.error.message}`}>
          <Button label="Try again" onPress={() => log.refetch()} />
        </Notice>
      </Page>
    );
  }
  if (!entries) return <Loading label="Loading your log" />;
  if (entries.length === 0) {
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
      data={entries.slice(0, listed)}
      renderItem={renderRow}
      onEndReached={() => listed < entries.length && setListed(listed + PAGE)}
      onEndReachedThreshold={3}
      ListHeaderComponent={<LogSummary entryCount={entries.length} />}
      estimatedHeaderSize={530}
    />
  );
}
