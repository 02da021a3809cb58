import { useNavigation } from '@react-navigation/native';
import { Card } from '@workout-timer/app-core/components/card';
import { SettingRow } from '@workout-timer/app-core/components/setting-row';
import {
  useEntitlement,
  useRestorePurchases,
} from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { membershipStatus } from '../domain/membership-text';
import { RestoreNotice } from './restore-notice';

export function MembershipSection() {
  const navigation = useNavigation();
  const { data: entitlement } = useEntitlement();
  const restore = useRestorePurchases();
  return (
    <Card title="Membership" hint={membershipStatus(entitlement)}>
      <SettingRow
        icon={Crown}
        label={entitlement?.active ? 'See your membership' : 'Unlock everything'}
        onPress={() => {
          restore.reset();
          navigation.navigate('Paywall');
        }}
      />
      <SettingRow
        icon={RotateCcw}
        label="Restore purchases"
        disabled={restore.isPending}
        onPress={() => restore.mutate()}
      />
      <RestoreNotice restore={restore} />
    </Card>
  );
}
