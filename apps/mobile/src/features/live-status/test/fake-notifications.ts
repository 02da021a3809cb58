// Stands in for expo-notifications. A notification replaces the one with its identifier.

export const posted = new Map();

export const AndroidImportance = { DEFAULT: 5 };
export const AndroidNotificationVisibility = { PUBLIC: 1 };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const getPermissionsAsync = jest.fn(async () => ({ granted: false, canAskAgain: true }));
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const scheduleNotificationAsync = jest.fn(async ({ identifier, content }) => {
  posted.set(identifier, content);
});
export const dismissNotificationAsync = jest.fn(async (identifier) => {
  posted.delete(identifier);
});
