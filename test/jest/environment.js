const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKit;

/** React Native's environment, plus the CanvasKit that Skia's mock draws with. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKit ??= await loadCanvasKit({});
    this.global.CanvasKit = canvasKit;
  }
};
