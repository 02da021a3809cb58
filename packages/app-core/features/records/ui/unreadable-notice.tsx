import type { Unreadable } from '@workout-timer/logbook';
import { useSyncExternalStore } from 'react';
import { Notice } from '../../../components/notice';
import { unreadableReport } from '../data/unreadable-report';

const messages: Record<Unreadable['reason'], string> = {
  damaged:
    'Some saved data is damaged and cannot be shown. It has been set aside, not erased, and Export JSON includes it.',
  newer:
    'Some data was saved by a newer version of the app. It is untouched: update the app to see it.',
  unavailable:
    'This device could not read some saved data, so the log and exports may have gaps. Close the app and open it again.',
};

/** Says what stored data could not be read. Shows nothing when all of it could. */
export function UnreadableNotice() {
  const unreadable = useSyncExternalStore(unreadableReport.subscribe, unreadableReport.all);
  const reasons = new Set(unreadable.map(({ reason }) => reason));
  return [...reasons].map((reason) => (
    <Notice key={reason} kind="error" message={messages[reason]} />
  ));
}
