import type { Unreadable } from '@workout-timer/logbook';
import { Button } from '../../../components/button';
import { Notice } from '../../../components/notice';
import { useUnreadable } from '../hooks/use-unreadable';

const messages: Record<Unreadable['reason'], string> = {
  damaged:
    'Some saved data is damaged and cannot be shown. It has been set aside, not erased, and Export JSON includes it.',
  newer:
    'Some data was saved by a newer version of the app. It is untouched: update the app to see it.',
  unavailable:
    'This device could not read some saved data, so the log and exports may have gaps. Close the app and open it again.',
};

/**
 * Says what stored data could not be read, and shows nothing when all of it could. Damage does not
 * heal, so its message can be dismissed, except where it is `lasting`.
 */
export function UnreadableNotice({ lasting = false }) {
  const { reasons, isDamageSeen, markDamageSeen } = useUnreadable();
  return reasons.map((reason) => {
    const isDismissible = reason === 'damaged' && !lasting;
    if (isDismissible && isDamageSeen) return null;
    return (
      <Notice key={reason} kind="error" message={messages[reason]}>
        {isDismissible && <Button label="Dismiss" onPress={markDamageSeen} />}
      </Notice>
    );
  });
}
