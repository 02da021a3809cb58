import type { LayoutInfo } from '@logicwind/react-native-fold-detection';
import { DeviceEventEmitter, NativeModules, PixelRatio } from 'react-native';
import type { Hinge } from '../domain/posture';
import type { WatchHinge } from './hinge-sensor.types';

function hingeOf(fold: Partial<LayoutInfo> | undefined): Hinge | undefined {
  const isTabletop = fold?.state === 'HALF_OPENED' && fold.orientation === 'HORIZONTAL';
  if (!isTabletop || !fold.bounds) return undefined;
  const { top, bottom } = fold.bounds;
  return { top: top / PixelRatio.get(), height: (bottom - top) / PixelRatio.get() };
}

// The library's own provider ignores the empty event that says the phone has been shut, and would
// stay half-open on the cover screen, so this listens to its native module.
export const watchHinge: WatchHinge = (report) => {
  const listener = DeviceEventEmitter.addListener(
    'onLayoutInfoChange',
    (event: { displayFeatures?: Partial<LayoutInfo> }) => report(hingeOf(event.displayFeatures)),
  );
  NativeModules.FoldingFeature?.startListening();
  return () => {
    listener.remove();
    NativeModules.FoldingFeature?.stopListening();
  };
};
