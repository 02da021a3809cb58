import { idSchema, weightUnits } from '@workout-timer/catalog';
import { scoreValuesSchema } from '@workout-timer/logbook';
import * as v from 'valibot';
import { storedDocument } from '../../records/data/stored-document';

/** What has been typed on Score and not yet saved. */
export const scoreDraft = storedDocument(
  'score-draft',
  v.object({
    entryId: idSchema,
    weightUnit: v.picklist(weightUnits),
    /** Changed fields only, so that the rest follow the clock if the athlete goes back to it. */
    typed: v.partial(scoreValuesSchema),
  }),
);
