import { DeviceEventEmitter, NativeModules, PixelRatio } from 'react-native';
import { watchHinge } from '../data/hinge-sensor.android';
import { postureOf } from '../domain/posture';

test.each([
  ['a phone', 390, 844, 'phone', false],
  ['a small phone', 320, 568, 'phone', false],
  ['a phone on its side', 844, 390, 'phone', true],
  ['a cover screen', 360, 374, 'cover', true],
  ['an unfolded phone', 690, 829, 'book', false],
  ['an unfolded phone in landscape', 829, 690, 'book', true],
])('%s gets its layout', (_, width, height, layout, sideBar) => {
  expect(postureOf({ width, height })).toEqual({ layout, sideBar });
});

test("Android's hinge is reported in points, and only while half-open and horizontal", () => {
  NativeModules.FoldingFeature = { startListening: jest.fn(), stopListening: jest.fn() };
  const pixels = 400 * PixelRatio.get();
  const bounds = { top: pixels, bottom: pixels, left: 0, right: 1080 };
  const fold = (state, orientation) => ({ displayFeatures: { state, orientation, bounds } });
  const reports = [];

  const stop = watchHinge((hinge) => reports.push(hinge));
  DeviceEventEmitter.emit('onLayoutInfoChange', fold('HALF_OPENED', 'HORIZONTAL'));
  DeviceEventEmitter.emit('onLayoutInfoChange', {});
  DeviceEventEmitter.emit('onLayoutInfoChange', fold('FLAT', 'HORIZONTAL'));
  DeviceEventEmitter.emit('onLayoutInfoChange', fold('HALF_OPENED', 'VERTICAL'));
  stop();

  expect(reports).toEqual([{ top: 400, height: 0 }, undefined, undefined, undefined]);
  expect(NativeModules.FoldingFeature.startListening).toHaveBeenCalledTimes(1);
  expect(NativeModules.FoldingFeature.stopListening).toHaveBeenCalledTimes(1);
});
