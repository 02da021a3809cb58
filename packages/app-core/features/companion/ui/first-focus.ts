import { Platform } from 'react-native';

/**
 * Props for the button that a remote starts on. Android TV focuses nothing once the focused button
 * has gone. A watch must not get the flag: its first tap would only focus the button.
 */
export const firstFocus = { id: 'first-focus', hasTVPreferredFocus: Platform.isTV };
