/** In a browser the TV and watch apps share the phone app's origin, and must not share its log. */
export const storageName = `workout-timer${process.env.EXPO_BASE_URL ?? ''}`;
