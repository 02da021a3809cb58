import { Deferred } from '@workout-timer/app-core/components/deferred';
import { Screen } from '@/src/components/screen';
import { BackupSection } from '@/src/features/backup/ui/backup-section';
import { MembershipSection } from '@/src/features/billing/ui/membership-section';
import { SyncSection } from '@/src/features/devices/ui/sync-section';
import { AboutSection } from '@/src/features/profile/ui/about-section';
import { AthleteSettings } from '@/src/features/profile/ui/athlete-settings';
import { ClockSettings } from '@/src/features/profile/ui/clock-settings';

export function YouScreen() {
  return (
    <Screen title="You" kind="tab">
      <AthleteSettings />
      <ClockSettings />
      <Deferred>
        <BackupSection />
        <SyncSection />
        <MembershipSection />
        <AboutSection />
      </Deferred>
    </Screen>
  );
}
