import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { expo } from '../../../app.json';
import { askForRating } from '../ask-for-rating';

const mockStore = { isAvailableAsync: jest.fn(), requestReview: jest.fn() };
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-store-review/build/ExpoStoreReview', () => ({
  isAvailableAsync: () => mockStore.isAvailableAsync(),
  requestReview: () => mockStore.requestReview(),
}));

beforeEach(() => jest.clearAllMocks());

test('it opens the store page, since the system may withhold its own prompt', async () => {
  const appStoreUrl = 'https://apps.apple.com/app/id1?action=write-review';
  Constants.expoConfig = { ...expo, ios: { appStoreUrl } };
  await askForRating();
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: appStoreUrl,
      android: `https://play.google.com/store/apps/details?id=${expo.android.package}`,
    }),
  );
  expect(mockStore.requestReview).not.toHaveBeenCalled();
});

test("with no page named, it asks for the system's prompt, or fails where there is none", async () => {
  Constants.expoConfig = {};
  mockStore.isAvailableAsync.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await askForRating();
  await expect(askForRating()).rejects.toThrow('No store');
  expect(mockStore.requestReview).toHaveBeenCalledTimes(1);
});
