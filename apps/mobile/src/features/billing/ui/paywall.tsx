import { Button } from '@workout-timer/app-core/components/button';
import { Icon } from '@workout-timer/app-core/components/icon';
import { Notice } from '@workout-timer/app-core/components/notice';
import { Sheet } from '@workout-timer/app-core/components/sheet';
import { Text } from '@workout-timer/app-core/components/text';
import { benefitsOn } from '@workout-timer/app-core/features/billing/domain/gates';
import {
  useEntitlement,
  useRestorePurchases,
} from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { membershipStatus } from '../domain/membership-text';
import { Checkout } from './checkout';
import { LegalText } from './legal-text';
import { RestoreNotice } from './restore-notice';

export function Paywall({ onClosed }: { onClosed: () => void }) {
  const [visible, setVisible] = useState(true);
  const close = () => setVisible(false);
  const restore = useRestorePurchases();
  // As it was on opening, so that the sheet does not rearrange itself while it slides away.
  const [held] = useState(useEntitlement().data);
  const owned = held?.active ? held.product : undefined;

  return (
    <Sheet
      title={owned ? 'Your membership' : 'Unlock everything'}
      visible={visible}
      onClose={close}
      onHidden={onClosed}
      inModalRoute
    >
      {owned && <Notice kind="success" message={membershipStatus(held)} />}
      <View role="list" className="gap-1.5">
        {benefitsOn(Platform.OS).map((benefit) => (
          <View key={benefit} role="listitem" className="flex-row items-center gap-2">
            <Icon of={Check} tone="rest" size={16} />
            <Text variant="small" className="flex-1">
              {benefit}
            </Text>
          </View>
        ))}
      </View>
      {owned !== 'lifetime' && <Checkout isSubscriber={owned !== undefined} onPurchased={close} />}
      <RestoreNotice restore={restore} />
      <Button
        variant="quiet"
        label="Restore"
        busy={restore.isPending}
        onPress={() =>
          restore.mutate(undefined, { onSuccess: ({ active }) => active && !owned && close() })
        }
      />
      <LegalText />
    </Sheet>
  );
}
