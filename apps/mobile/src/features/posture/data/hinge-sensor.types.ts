import type { Hinge } from '../domain/posture';

/** Reports the hinge whenever it changes, or nothing once the phone lies flat. Returns a stop. */
export type WatchHinge = (report: (hinge: Hinge | undefined) => void) => () => void;
