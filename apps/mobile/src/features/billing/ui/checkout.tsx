import { Button } from '@workout-timer/app-core/components/button';
import { Loading } from '@workout-timer/app-core/components/loading';
import { Notice } from '@workout-timer/app-core/components/notice';
import { Text } from '@workout-timer/app-core/components/text';
import { billing } from '@workout-timer/app-core/features/billing/data/billing';
import {
  useOffers,
  usePurchase,
} from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import type { Product } from '@workout-timer/catalog';
import { useState } from 'react';
import { OfferList } from './offer-list';

type Props = { isSubscriber: boolean; onPurchased: () => void };

function smallPrint(isSubscriber: boolean): string {
  if (billing.isTest) return 'This is a test purchase. You will not be charged.';
  return isSubscriber
    ? 'Buying Lifetime does not cancel your subscription. Cancel it in your store account.'
    : 'A subscription renews until you cancel it in your store account.';
}

export function Checkout({ isSubscriber, onPurchased }: Props) {
  const offers = useOffers();
  const purchase = usePurchase();
  const [choice, setChoice] = useState<Product>('yearly');

  if (offers.isPending) return <Loading label="Asking the store for prices" />;
  if (offers.isError) {
    return (
      <Notice kind="error" message={offers.error.message}>
        <Button label="Try again" busy={offers.isFetching} onPress={() => offers.refetch()} />
      </Notice>
    );
  }

  // Google Play would bill a second subscription beside the first.
  const onSale = offers.data.filter(({ product }) => !isSubscriber || product === 'lifetime');
  const chosen = onSale.find(({ product }) => product === choice) ?? onSale[0];
  if (!chosen) return null;
  const buy = () =>
    purchase.mutate(chosen.product, {
      onSuccess: (outcome) => outcome === 'purchased' && onPurchased(),
    });

  return (
    <>
      <OfferList offers={onSale} chosen={chosen.product} onChoose={setChoice} />
      {purchase.error && <Notice kind="error" message={purchase.error.message} />}
      {purchase.data === 'pending' && (
        <Notice message="Your purchase is waiting for approval or payment. Everything unlocks when it goes through." />
      )}
      <Button variant="primary" label="Purchase" busy={purchase.isPending} onPress={buy} />
      <Text variant="small" tone="muted" className="text-center">
        {smallPrint(isSubscriber)}
      </Text>
    </>
  );
}
