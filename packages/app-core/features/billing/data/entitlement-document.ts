import { entitlementSchema } from '@workout-timer/catalog';
import { storedDocument } from '../../records/data/stored-document';

export const entitlementDocument = storedDocument('entitlement', entitlementSchema);
