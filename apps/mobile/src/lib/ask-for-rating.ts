import { isAvailableAsync, requestReview, storeUrl } from 'expo-store-review';
import { Linking } from 'react-native';

/**
 * Opens the store page that app.json names. The system's own prompt is second best: both stores
 * ration it, and then show nothing and report success.
 */
export async function askForRating(): Promise<void> {
  const page = storeUrl();
  if (page) return Linking.openURL(page);
  if (!(await isAvailableAsync())) throw new Error('No store on this device takes ratings.');
  await requestReview();
}
