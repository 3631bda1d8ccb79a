const IOS_DEVICE = {
  position: 'back',
  supportsFocusMetering: true,
  supportsFocusLocking: true,
  supportsExposureMetering: true,
  supportsExposureLocking: true,
  supportsWhiteBalanceLocking: true,
  maxWhiteBalanceGain: 4,
  minExposureBias: -8,
  maxExposureBias: 8,
};

const ANDROID_DEVICE = { position: 'back', supportsExposureBias: true, minExposureBias: -9, maxExposureBias: 9 };

const ANDROID_LENS = {
  physicalCameraIds: [],
  isColorCamera: true,
  focalLengthMm: 7,
  sensorWidthMm: 10,
  sensorRotation: 90,
  supportsAutofocus: true,
  maxFocusDiopters: 10,
  exposureLimits: { minIso: 50, maxIso: 3200, minShutterS: 1 / 10_000, maxShutterS: 1 },
  exposureBiasStepEv: 1 / 6,
  supportsFocusRegion: true,
  supportsExposureRegion: true,
  supportsWhiteBalanceRegion: true,
};

export function createIosDevice(type, overrides = {}) {
  return { ...IOS_DEVICE, id: type, type, ...overrides };
}

/** `isListed: false` makes a camera reachable only as a member of a logical camera. */
export function createAndroidDevice(id, { isListed = true, ...characteristics } = {}) {
  return { ...ANDROID_DEVICE, id, isListed, characteristics: { ...ANDROID_LENS, ...characteristics } };
}

/** Each phone has three rear lenses. Android's are members of one logical camera, at 0.5x, 1x and 5x. */
export const DEFAULT_DEVICES = {
  ios: [
    createIosDevice('triple'),
    createIosDevice('wide-angle', { id: 'front', position: 'front' }),
    ...['wide-angle', 'telephoto', 'ultra-wide-angle'].map((type) => createIosDevice(type)),
  ],
  android: [
    createAndroidDevice('logical', { physicalCameraIds: ['main', 'ultra', 'tele'] }),
    createAndroidDevice('main', { isListed: false }),
    createAndroidDevice('ultra', { isListed: false, focalLengthMm: 1.75, sensorWidthMm: 5 }),
    createAndroidDevice('tele', { isListed: false, focalLengthMm: 17.5, sensorWidthMm: 5 }),
  ],
};

export function createAsyncMock() {
  return jest.fn(async () => {});
}

/** On Android it has no manual controls, so a call to one fails as it does in VisionCamera. */
export function createFakeController(os, device) {
  const controller = { device, maxZoom: 30, setZoom: createAsyncMock(), setExposureBias: createAsyncMock() };
  if (os === 'android') return { ...controller, minZoom: 0.5 };
  return {
    ...controller,
    minISO: 32,
    maxISO: 3072,
    minExposureDuration: 14e-6,
    maxExposureDuration: 1,
    iso: 200,
    exposureDuration: 1 / 500,
    lensPosition: 0.8,
    whiteBalanceGains: { redGain: 2, greenGain: 1, blueGain: 1.5 },
    focusTo: createAsyncMock(),
    resetFocus: createAsyncMock(),
    lockCurrentFocus: createAsyncMock(),
    setFocusLocked: createAsyncMock(),
    setExposureLocked: createAsyncMock(),
    setWhiteBalanceLocked: createAsyncMock(),
  };
}
