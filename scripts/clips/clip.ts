import type { MovementId } from '@workout-timer/catalog';
import type { Shape } from '../drawing/shapes';
import type { Key } from './pose';
import type { Skeleton } from './skeleton';

/** Equipment, drawn anew for each frame. `phase` runs from 0 to 1 over the loop. */
export type Prop = (
  body: Skeleton,
  phase: number,
) => Partial<Record<'behind' | 'within' | 'inFront', Shape[]>>;

export type Clip = {
  keys: readonly Key[];
  prop?: Prop;
  /** Centimetres covered in one loop. The camera follows. */
  travel?: number;
  /** The athlete turns round after `travel` and comes back, and the camera stays put. */
  returns?: boolean;
  /** Seen from the front, where the near limbs are those on the right of the picture. */
  frontal?: boolean;
};

export type Clips = Partial<Record<MovementId, Clip>>;
