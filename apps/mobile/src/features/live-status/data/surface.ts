import type { LiveSurface } from '../domain/live-status';

/** A browser has no lock screen to show a clock on. */
export const surface: LiveSurface = { show: async () => {}, clear: async () => {} };
