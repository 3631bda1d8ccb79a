import '@/test/fakes/phone/mockCameraPackages';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { Asset } from 'expo-media-library';

import { createDeviceServices } from '@/device/createDeviceServices';
import { getRectCenter } from '@/lib/geometry/rect';
import { createNotifier } from '@/lib/notices/notifier';
import { createSettingsController } from '@/lib/settings/settingsController';
import { PHOTO_JPEG } from '@/test/fakes/phone/fakeCaptureOutputs';
import { installFakePhone } from '@/test/fakes/phone/installFakePhone';
import { advanceTime, pressControl, renderWithServices } from '@/test/support/renderApp';

jest.mock('react-native-fast-tflite', () => jest.requireActual('@/test/fakes/phone/fakeTflite'));
jest.mock('@/assets/models/bird_detector.tflite', () => 1);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const appModules = {
    DeviceHealth: { getThermalState: () => 'nominal' },
    RemoteKeys: { hasInputDevice: () => false, setIntercepting: async () => {} },
    BackupExclusion: { excludeFromBackup: () => {} },
    WatchBridge: { getConnection: async () => 'noWatch', sendMessage: async () => {} },
  };
  const requireNativeModule = (name) =>
    name in appModules ? Object.assign(new expo.EventEmitter(), appModules[name]) : expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});
jest.mock('expo-asset', () => jest.requireActual('@/test/fakes/phone/fakeExpoAsset'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system/legacy', () => ({ readDirectoryAsync: async () => [] }));
jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: async () => ({ status: 'denied' }) }));
jest.mock('expo-media-library', () => ({
  getPermissionsAsync: async () => ({ status: 'granted' }),
  Asset: { create: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = jest.requireActual('expo-file-system');
  async function saveAsync() {
    const file = new File(Paths.cache, 'thumbnail.jpg');
    file.write('thumbnail');
    return { uri: file.uri };
  }
  const context = { resize: () => context, renderAsync: async () => ({ saveAsync, release() {} }), release() {} };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

/** Each returns the latest autofocus point, normalized to the sensor. */
const FOCUS_POINT_READERS = {
  ios: (phone) => phone.session.controller.focusTo.mock.lastCall[0],
  android(phone) {
    const { x, y } = getRectCenter(phone.cameraControls.controls.focusRegion);
    return { x: x / 4000, y: y / 3000 };
  },
};

async function renderOnPhone(os) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  Asset.create.mockClear();
  await AsyncStorage.clear();
  const phone = installFakePhone(os, { writeFile: (path, bytes) => new File(`file://${path}`).write(bytes) });
  const services = createDeviceServices();
  createSettingsController({ ...services, notifier: createNotifier() }).updateSettings({
    firstRunCompleted: true,
    fringeCorrection: false,
  });
  await renderWithServices(services);
  return phone;
}

it.each(['ios', 'android'])('on %s, takes camera frames through to a focus call and a saved photo', async (os) => {
  const phone = await renderOnPhone(os);

  await advanceTime(700);
  await pressControl('button', 'Take photo');
  await advanceTime(100);

  const focusPoint = FOCUS_POINT_READERS[os](phone);
  expect(Math.hypot(focusPoint.x - 0.75, focusPoint.y - 0.4)).toBeLessThan(0.05);
  const [libraryUri] = Asset.create.mock.lastCall;
  expect([...(await new File(libraryUri).bytes())]).toEqual([...PHOTO_JPEG]);
});

it('on Android, streams to the preview view only while the Camera tab is shown', async () => {
  const { cameraControls } = await renderOnPhone('android');

  await pressControl('tab', 'Settings');

  expect(cameraControls.setPreviewVisible.mock.calls).toEqual([[true], [false]]);
});
