import { products, type Entitlement, type Product } from '@workout-timer/catalog';
import type { MutationRequestPurchaseArgs, ProductOrSubscription, Purchase } from 'expo-iap';

/** The product ids to create in App Store Connect and the Play Console. */
export const skus: Record<Product, string> = {
  monthly: 'workouttimer.monthly',
  yearly: 'workouttimer.yearly',
  lifetime: 'workouttimer.lifetime',
};

/** Google Play reports no expiry. */
const expiryOf = (purchase: Purchase) =>
  ('expirationDateIOS' in purchase ? purchase.expirationDateIOS : undefined) ?? undefined;

const isRefunded = (purchase: Purchase) =>
  'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);

/** The App Store replays unfinished transactions, however old. */
export const hasExpired = (purchase: Purchase): boolean =>
  (expiryOf(purchase) ?? Infinity) <= Date.now();

/** Google Play refunds a purchase that is not acknowledged within three days. */
export const isUnacknowledged = (purchase: Purchase): boolean =>
  purchase.purchaseState === 'purchased' &&
  'isAcknowledgedAndroid' in purchase &&
  !purchase.isAcknowledgedAndroid;

/** What the longest-lasting paid purchase grants; undefined if none is paid for. */
export function entitlementOf(purchases: readonly Purchase[]): Entitlement | undefined {
  const paid = purchases.filter(
    (purchase) => purchase.purchaseState === 'purchased' && !isRefunded(purchase),
  );
  for (const product of [...products].reverse()) {
    const purchase = paid.find(({ productId }) => productId === skus[product]);
    if (!purchase) continue;
    const expiry = expiryOf(purchase);
    const expiresAt = expiry === undefined ? undefined : new Date(expiry).toISOString();
    return { active: true, product, expiresAt, checkedAt: new Date().toISOString() };
  }
  return undefined;
}

export function requestFor(listing: ProductOrSubscription): MutationRequestPurchaseArgs {
  const sku = listing.id;
  if (listing.type !== 'subs')
    return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  // Google Play sells a subscription only through the token of one of its offers.
  const offerToken = listing.subscriptionOffers?.[0]?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return { type: 'subs', request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } } };
}
