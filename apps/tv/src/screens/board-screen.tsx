import { Button } from '@workout-timer/app-core/components/button';
import { EmptyState } from '@workout-timer/app-core/components/empty-state';
import { Notice } from '@workout-timer/app-core/components/notice';
import { billing } from '@workout-timer/app-core/features/billing/data/billing';
import {
  usePurchase,
  useRestorePurchases,
} from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import { useBoard } from '@workout-timer/app-core/features/companion/hooks/use-board';
import { firstFocus } from '@workout-timer/app-core/features/companion/ui/first-focus';
import { PlanBoard } from '@workout-timer/app-core/features/plan/ui/plan-board';
import { SyncNotice } from '@workout-timer/app-core/features/sync/ui/sync-notice';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';
import { Column, ShrunkToFit } from './picture';

export function BoardScreen() {
  const { profile, isUnlocked, plan, waiting, start } = useBoard('tv');
  if (!isUnlocked) return <Locked />;

  const notices = (
    <>
      <SyncNotice />
      {waiting !== undefined && <Notice message={waiting} />}
    </>
  );

  if (!plan) {
    return (
      <Column>
        <EmptyState
          icon={Smartphone}
          title="No workout yet"
          hint="Switch on Sync on your phone, then spin today's workout there. Both must use the same cloud account."
        />
        {notices}
      </Column>
    );
  }
  return (
    <View className="flex-1 flex-row items-center gap-12">
      <View role="region" aria-label="Today's workout" className="flex-[2]">
        <ShrunkToFit>
          <PlanBoard plan={plan} options={profile} size="tv" />
        </ShrunkToFit>
      </View>
      <View className="flex-1 gap-4">
        <Button
          variant="primary"
          label="Start"
          icon={Play}
          className="h-20"
          onPress={start}
          {...firstFocus}
        />
        {notices}
      </View>
    </View>
  );
}

function Locked() {
  const restore = useRestorePurchases();
  const purchase = usePurchase();
  const error = restore.error ?? purchase.error;
  return (
    <View className="flex-1 justify-center">
      <EmptyState
        icon={Lock}
        title="The TV app needs a membership"
        hint="Buy it on your phone, then restore it here."
      >
        <Button
          label="Restore"
          busy={restore.isPending}
          onPress={() => restore.mutate()}
          {...firstFocus}
        />
        {/* A browser has no store account that the phone's purchase could be restored from. */}
        {billing.isTest && (
          <Button label="Test purchase" onPress={() => purchase.mutate('lifetime')} />
        )}
        {restore.isSuccess && <Notice message="This store account has no membership." />}
        {error && <Notice kind="error" message={error.message} />}
      </EmptyState>
    </View>
  );
}
