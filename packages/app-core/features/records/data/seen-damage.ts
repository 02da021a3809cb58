import * as v from 'valibot';
import { storedDocument } from './stored-document';

/** How many damaged items there were when the athlete last dismissed the notice. */
export const seenDamage = storedDocument('seen-damage', v.object({ count: v.number() }));
