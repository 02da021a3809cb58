import type { Billing } from '../domain/billing';
import { createLocalBilling } from './local-billing';

export const billing: Billing = createLocalBilling(() => navigator.onLine);
