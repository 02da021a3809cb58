import { Notice } from '../../../components/notice';
import { useActiveRun } from '../hooks/use-active-run';
import { use } from 'react';
import { SoundFailedContext } from '../hooks/sound-failed-context';

export function RunNotices() {
  const { saveFailed } = useActiveRun();
  const soundFailed = use(SoundFailedContext);
  return (
    <>
      {soundFailed && <Notice message="Sound is off: it could not be played. The clock runs on." />}
      {saveFailed && (
        <Notice
          kind="error"
          message="This run cannot be backed up. Keep the app open until you have scored it."
        />
      )}
    </>
  );
}
