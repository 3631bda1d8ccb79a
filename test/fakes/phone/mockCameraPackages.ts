// Must be the first import of a test that calls installFakePhone, so that device/ loads these mocks.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {},
  NativePreviewView: 'NativePreviewView',
  CommonResolutions: { HIGHEST_4_3: { width: 30_000, height: 40_000 } },
  CommonDynamicRanges: { ANY_SDR: { bitDepth: 'sdr-8-bit', colorSpace: 'srgb', colorRange: 'full' } },
}));
jest.mock('react-native-vision-camera-worklets', () => ({ createWorkletRuntimeForThread: () => ({}) }));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => ({}),
  // On a phone each read returns a new copy.
  createSynchronizable: (value) => ({
    getBlocking: () => structuredClone(value),
    setBlocking: (nextValue) => (value = nextValue),
  }),
  scheduleOnRuntime: (_runtime, worklet, ...workletArguments) => worklet(...workletArguments),
}));
