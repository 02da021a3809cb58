import { cueSoundMs } from '@workout-timer/clock';
import { AppState } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidVisibility,
} from 'react-native-notify-kit';
import type { LiveStatus, LiveSurface } from '../domain/live-status';
import { withFallback } from '../domain/with-fallback';
import { askToNotify, CHANNEL_ID, createChannel, plainNotification } from './notifications';

const NOTIFICATION_ID = 'workout-clock';
/** The finish cue, and a Bluetooth speaker's delay. */
const RING_OUT_MS = cueSoundMs('finish') + 500;

let serviceRunning = false;
let endServiceTask: (() => void) | undefined;

// While this task is open, Android keeps playing the cue track and running JavaScript's timers.
notifee.registerForegroundService(async () => {
  if (serviceRunning) await new Promise<void>((resolve) => (endServiceTask = resolve));
});
// A press only opens the app, but the library warns unless it has a handler.
notifee.onBackgroundEvent(async () => {});

const display = ({ title, label, phase, pausedAt }: LiveStatus) =>
  notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body: pausedAt ? `${label} · ${pausedAt}` : label,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'notification_icon',
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK],
      category: AndroidCategory.PROGRESS,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      onlyAlertOnce: true,
      autoCancel: false,
      pressAction: { id: 'default' },
      showChronometer: !pausedAt,
      chronometerDirection: phase.toMs ? 'down' : 'up',
      timestamp: phase.toMs ?? phase.fromMs,
    },
  });

const chronometer: LiveSurface = {
  async show(status) {
    if (!serviceRunning) {
      await createChannel();
      if (AppState.currentState !== 'active') {
        throw new Error('Android starts a foreground service only for an app that is in view.');
      }
      serviceRunning = true;
    }
    await display(status);
    // Only now, because the prompt takes the app out of view. The service runs whatever the answer.
    askToNotify();
  },
  async clear() {
    if (serviceRunning) {
      // Android 17 silences an app that is out of view once its service has stopped.
      if (AppState.currentState !== 'active') {
        await new Promise((resolve) => setTimeout(resolve, RING_OUT_MS));
      }
      serviceRunning = false;
      endServiceTask?.();
      await notifee.stopForegroundService();
    }
    await notifee.cancelNotification(NOTIFICATION_ID);
  },
};

export const surface = withFallback(chronometer, plainNotification);
