import { palettes } from '@workout-timer/app-core/theme/colors';
import type { LiveSurface } from '../domain/live-status';
import { withFallback } from '../domain/with-fallback';
import { clockActivity } from '../ui/clock-activity';
import { plainNotification } from './notifications';

const { bar, ink, muted, accent, rest } = palettes.dark;
const colors = { bar, ink, muted, accent, rest };

// iOS is asked each time, because an activity outlives a kill and can be swiped away.
const liveActivity: LiveSurface = {
  async show(status) {
    const { phase, pausedAt } = status;
    const staleDate = phase.toMs && !pausedAt ? new Date(phase.toMs) : undefined;
    const [activity] = clockActivity.getInstances();
    if (activity) await activity.update({ status, colors }, staleDate);
    else clockActivity.start({ status, colors }, undefined, staleDate);
  },
  async clear() {
    await Promise.all(clockActivity.getInstances().map((activity) => activity.end('immediate')));
  },
};

export const surface = withFallback(liveActivity, plainNotification);
