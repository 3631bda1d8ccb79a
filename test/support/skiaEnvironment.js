const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** react-native-skia's Jest setup builds its API on `global.CanvasKit`. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // Skia and mediabunny must agree on this symbol, which Node 20 does not define in a new context.
    this.global.Symbol.dispose ??= Symbol.dispose;
    this.global.CanvasKit = await loadCanvasKit({});
  }
};
