import '@/test/fakes/phone/mockCameraPackages';

import { createAndroidDevice, createIosDevice, DEFAULT_DEVICES } from '@/test/fakes/phone/fakeCameraDevices';
import {
  createDeviceCameraFixture,
  createRunningDeviceCamera,
  PLATFORMS,
} from '@/test/support/createDeviceCameraFixture';

const SINGLE_CAMERA = { ios: [createIosDevice('wide-angle')], android: [createAndroidDevice('main')] };

describe.each(PLATFORMS)('on %s', (os) => {
  it('lists three rear lenses, widest first', async () => {
    const { cameraSession } = createDeviceCameraFixture(os);

    expect(await cameraSession.listLenses()).toEqual(['ultra', 'wide', 'tele']);
  });

  it('lists only wide on a phone with one rear camera', async () => {
    const { cameraSession } = createDeviceCameraFixture(os, { devices: SINGLE_CAMERA[os] });

    expect(await cameraSession.listLenses()).toEqual(['wide']);
  });

  it('does not open another lens in place of a missing tele', async () => {
    const { startSession } = createDeviceCameraFixture(os, { devices: SINGLE_CAMERA[os] });

    await expect(startSession({ lens: 'tele' })).rejects.toThrow('no rear camera for the lens tele');
  });
});

it('zooms the single-lens telephoto device on iOS', async () => {
  const { cameraSession, controller } = await createRunningDeviceCamera('ios', { lens: 'tele' });

  await cameraSession.setZoom(5);

  expect(controller.device.type).toBe('telephoto');
  expect(controller.setZoom).toHaveBeenCalledWith(5);
});

describe('on Android', () => {
  it('pins a member of the logical camera', async () => {
    const { phone, controller } = await createRunningDeviceCamera('android', { lens: 'tele' });

    expect([controller.device.id, phone.cameraControls.physicalCameraId]).toEqual(['logical', 'tele']);
  });

  it('zooms relative to the pinned 5x lens', async () => {
    const { cameraSession, controller, capabilities } = await createRunningDeviceCamera('android', { lens: 'tele' });

    await cameraSession.setZoom(2);

    expect(controller.setZoom).toHaveBeenCalledWith(10);
    expect(capabilities.maxZoom).toBe(6);
  });

  it('prefers a separately listed camera to pinning', async () => {
    const devices = DEFAULT_DEVICES.android.map((device) => ({ ...device, isListed: true }));

    const { phone, controller } = await createRunningDeviceCamera('android', { lens: 'tele', devices });

    expect([controller.device.id, phone.cameraControls.physicalCameraId]).toEqual(['tele', undefined]);
  });

  it('does not select a macro camera as the wide lens', async () => {
    const devices = [...DEFAULT_DEVICES.android, createAndroidDevice('macro', { focalLengthMm: 2, sensorWidthMm: 3 })];

    const { phone } = await createRunningDeviceCamera('android', { devices });

    expect(phone.cameraControls.physicalCameraId).toBe('main');
  });

  it.each([
    ['a crop of the main sensor', { sensorWidthMm: 5 }],
    ['a depth sensor', { focalLengthMm: 20, isColorCamera: false }],
  ])('does not list %s as tele', async (_description, characteristics) => {
    const devices = [createAndroidDevice('main'), createAndroidDevice('other', characteristics)];
    const { cameraSession } = createDeviceCameraFixture('android', { devices });

    expect(await cameraSession.listLenses()).toEqual(['wide']);
  });

  it('zooms a pinned ultra lens from the minimum ratio of a logical camera that cannot zoom out', async () => {
    const { phone, cameraSession, startSession } = createDeviceCameraFixture('android');
    const configureSession = phone.session.configure.getMockImplementation();
    phone.session.configure.mockImplementation(async (connections) =>
      (await configureSession(connections)).map((controller) => ({ ...controller, minZoom: 1 })),
    );
    await startSession({ lens: 'ultra' });

    await cameraSession.setZoom(2);

    expect(phone.session.controller.setZoom).toHaveBeenCalledWith(2);
  });
});
