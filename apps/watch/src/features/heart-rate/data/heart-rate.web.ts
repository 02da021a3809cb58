import { createListeners } from '@workout-timer/app-core/features/records/domain/listeners';
import type { HeartRateSource } from '../domain/heart-rate-source';

// The little of Web Bluetooth that a chest strap needs.
type Measurement = EventTarget & { value: DataView; startNotifications(): Promise<unknown> };
type Service = { getCharacteristic(name: string): Promise<Measurement> };
type Connection = { getPrimaryService(name: string): Promise<Service> };
type Strap = EventTarget & { gatt: { connected: boolean; connect(): Promise<Connection> } };

declare global {
  interface Navigator {
    bluetooth?: { requestDevice(options: { filters: { services: string[] }[] }): Promise<Strap> };
  }
}

const { subscribe, notify } = createListeners<[bpm: number]>();
let strap: Strap | undefined;

/** The first flag says whether the value takes two bytes or one. */
const bpmOf = (value: DataView) =>
  value.getUint8(0) & 1 ? value.getUint16(1, true) : value.getUint8(1);

/** A browser has no pulse sensor, but it can pair with a Bluetooth heart-rate strap. */
export const heartRate: HeartRateSource = {
  async requestAccess() {
    if (!navigator.bluetooth || strap?.gatt.connected) return;
    strap = await navigator.bluetooth.requestDevice({ filters: [{ services: ['heart_rate'] }] });
    strap.addEventListener('gattserverdisconnected', () => notify(0));
    const service = await (await strap.gatt.connect()).getPrimaryService('heart_rate');
    const measurement = await service.getCharacteristic('heart_rate_measurement');
    measurement.addEventListener('characteristicvaluechanged', () =>
      notify(bpmOf(measurement.value)),
    );
    await measurement.startNotifications();
  },
  listen: subscribe,
};
