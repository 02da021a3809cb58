import { attempt } from '@workout-timer/app-core/lib/attempt';
import type { LiveSurface } from './live-status';

/** Uses `fallback` for as long as `preferred` refuses, and never shows both. */
export function withFallback(preferred: LiveSurface, fallback: LiveSurface): LiveSurface {
  return {
    async show(status) {
      if (await attempt(() => preferred.show(status))) await fallback.clear();
      else await fallback.show(status);
    },
    async clear() {
      await Promise.all([attempt(preferred.clear), attempt(fallback.clear)]);
    },
  };
}
