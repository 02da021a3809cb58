import type { WatchHinge } from './hinge-sensor.types';

/** iOS reports no hinge. The clock's tabletop switch still works there. */
export const watchHinge: WatchHinge = () => () => {};
