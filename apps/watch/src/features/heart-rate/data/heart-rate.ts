import { requireNativeModule, type NativeModule } from 'expo';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import type { HeartRateSource } from '../domain/heart-rate-source';

type Events = { onReading: (reading: { bpm: number }) => void };

const sensor = requireNativeModule<InstanceType<typeof NativeModule<Events>>>('HeartRate');

// Wear OS 6 replaced the permission with one that React Native has no name for.
const permission = () =>
  Number(Platform.Version) >= 36
    ? ('android.permission.health.READ_HEART_RATE' as Permission)
    : 'android.permission.BODY_SENSORS';

export const heartRate: HeartRateSource = {
  async requestAccess() {
    await PermissionsAndroid.request(permission());
  },
  listen(onReading) {
    const subscription = sensor.addListener('onReading', ({ bpm }) => onReading(bpm));
    return () => subscription.remove();
  },
};
