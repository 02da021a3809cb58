import type { Billing } from '../domain/billing';
import { createLocalBilling } from './local-billing';
import { createStoreBilling } from './store-billing';

/** No setting takes part in this choice, so a release build can only use the store. */
export const billing: Billing = __DEV__ ? createLocalBilling() : createStoreBilling();
