import { products, type Entitlement, type Product } from '@workout-timer/catalog';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductOrSubscription,
  type Purchase,
} from 'expo-iap';
import {
  noEntitlement,
  STORE_UNAVAILABLE,
  type Billing,
  type PurchaseOutcome,
} from '../domain/billing';
import { entitlementDocument } from './entitlement-document';
import { entitlementOf, hasExpired, isUnacknowledged, requestFor, skus } from './store-purchases';

const REFUSED = 'The store refused the purchase. Check your payment method and try again.';
const refusals: unknown[] = [
  ErrorCode.PurchaseError,
  ErrorCode.UserError,
  ErrorCode.PurchaseVerificationFailed,
];
const waits: unknown[] = [ErrorCode.Pending, ErrorCode.DeferredPayment];

const codeOf = (error: unknown) =>
  error instanceof Object && 'code' in error ? error.code : undefined;

/** Connects first, since Google Play drops an idle connection. */
async function ask<T>(question: () => Promise<T>): Promise<T> {
  try {
    await initConnection();
    return await question();
  } catch (cause) {
    throw new Error(STORE_UNAVAILABLE, { cause });
  }
}

async function fetchListings(): Promise<ProductOrSubscription[]> {
  const found = await ask(() => fetchProducts({ skus: Object.values(skus), type: 'all' }));
  // Google Play lists a product that it could not fetch too, with an empty price.
  const listings = found?.filter(({ displayPrice }) => displayPrice !== '');
  if (!listings?.length) throw new Error(STORE_UNAVAILABLE);
  return listings;
}

/** A failure loses nothing: the store offers an unfinished purchase again. */
const finish = (purchase: Purchase) =>
  finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);

const stored = async () => (await entitlementDocument.read()) ?? noEntitlement();

/** The App Store and Google Play, through expo-iap. */
export function createStoreBilling(): Billing {
  let open: { sku: string; settle: (outcome: Promise<PurchaseOutcome>) => void } | undefined;
  let grants = 0;

  /** Saves before finishing, so that a purchase is never closed without being granted. */
  async function accept(purchase: Purchase): Promise<PurchaseOutcome> {
    if (purchase.purchaseState !== 'purchased') return 'pending';
    const granted = hasExpired(purchase) ? undefined : entitlementOf([purchase]);
    if (granted) {
      grants += 1;
      await entitlementDocument.update((held) =>
        held?.active && held.product === 'lifetime' ? held : granted,
      );
    }
    await finish(purchase);
    return granted ? 'purchased' : 'pending';
  }

  function onPurchase(purchase: Purchase) {
    const outcome = accept(purchase);
    if (open?.sku === purchase.productId && !hasExpired(purchase)) open.settle(outcome);
    // Nobody is waiting to be told, and the next check tries again.
    outcome.catch(() => undefined);
  }

  async function check(): Promise<Entitlement> {
    const grantsBefore = grants;
    const purchases = await ask(() => getAvailablePurchases());
    const owned = entitlementOf(purchases);
    // Both stores answer from a cache when offline, which may lack a renewal. Listings need a network.
    if (!owned && (await stored()).active) await fetchListings();
    // A purchase that arrived meanwhile is newer than this answer.
    await entitlementDocument.update((held) =>
      grants === grantsBefore ? (owned ?? { ...held, ...noEntitlement() }) : held,
    );
    await Promise.all(purchases.filter(isUnacknowledged).map(finish));
    return stored();
  }

  async function outcomeOfError(error: unknown): Promise<PurchaseOutcome> {
    const code = codeOf(error);
    if (code === ErrorCode.UserCancelled) return 'cancelled';
    if (waits.includes(code)) return 'pending';
    if (code === ErrorCode.AlreadyOwned) return (await check()).active ? 'purchased' : 'pending';
    throw new Error(refusals.includes(code) ? REFUSED : STORE_UNAVAILABLE, { cause: error });
  }

  /** The store reports one failure twice, to the listener and to the request. */
  function onError(error: unknown) {
    open?.settle(outcomeOfError(error));
    open = undefined;
  }

  async function purchase(product: Product): Promise<PurchaseOutcome> {
    const listing = (await fetchListings()).find(({ id }) => id === skus[product]);
    if (!listing) throw new Error(STORE_UNAVAILABLE);
    return new Promise<PurchaseOutcome>((settle) => {
      open = { sku: listing.id, settle };
      // The listener stays silent on iOS about a transaction it has seen, so read the reply too.
      requestPurchase(requestFor(listing)).then(
        (reply) => open && [reply ?? []].flat().forEach(onPurchase),
        onError,
      );
    }).finally(() => (open = undefined));
  }

  return {
    isTest: false,
    purchase,
    async getProducts() {
      const listings = await fetchListings();
      return products.flatMap((product) =>
        listings
          .filter(({ id }) => id === skus[product])
          .map(({ displayPrice }) => ({ product, price: displayPrice })),
      );
    },
    async restore() {
      await ask(() => restorePurchases());
      return check();
    },
    getEntitlement: () => check().catch(stored),
    listen() {
      const subscriptions = [purchaseUpdatedListener(onPurchase), purchaseErrorListener(onError)];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
