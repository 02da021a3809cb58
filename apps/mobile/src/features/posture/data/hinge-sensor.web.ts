import type { Hinge } from '../domain/posture';
import type { WatchHinge } from './hinge-sensor.types';

const stacked = matchMedia('(vertical-viewport-segments: 2)');

function readHinge(): Hinge | undefined {
  const { viewport } = window as { viewport?: { segments: DOMRect[] | null } };
  const [upper, lower] = viewport?.segments ?? [];
  if (!stacked.matches || !upper || !lower) return undefined;
  return { top: upper.bottom, height: lower.top - upper.bottom };
}

export const watchHinge: WatchHinge = (report) => {
  const update = () => report(readHinge());
  // Folding fires no resize event.
  stacked.addEventListener('change', update);
  update();
  return () => stacked.removeEventListener('change', update);
};
