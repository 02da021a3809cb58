import { attempt } from '@workout-timer/app-core/lib/attempt';
import { format } from 'date-fns/format';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LiveStatus, LiveSurface } from '../domain/live-status';

export const CHANNEL_ID = 'workout-clock';
const NOTIFICATION_ID = 'workout-phase';

let asked = false;

// In the list and on the lock screen, but never as a banner over the clock.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowList: true,
    shouldShowBanner: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Workout clock',
    // Any lower, and many phones leave it off the lock screen.
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
}

/** Shows the system's prompt at most once a launch, and does not wait for the answer. */
export function askToNotify(): void {
  if (asked) return;
  asked = true;
  void attempt(async () => {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) return;
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } });
  });
}

function describe({ label, phase, pausedAt }: LiveStatus): string {
  if (pausedAt) return `${label} · ${pausedAt}`;
  const time = (ms: number) => format(ms, 'HH:mm:ss');
  return `${label} · ${phase.toMs ? `until ${time(phase.toMs)}` : `since ${time(phase.fromMs)}`}`;
}

/** The phase and its end time, for where the system will not show a ticking clock. */
export const plainNotification: LiveSurface = {
  async show(status) {
    await createChannel();
    askToNotify();
    await Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: {
        title: status.title,
        body: describe(status),
        sound: false,
        interruptionLevel: 'passive',
      },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },
  clear: () => Notifications.dismissNotificationAsync(NOTIFICATION_ID),
};
