import { createAndroidDevice, createIosDevice, DEFAULT_DEVICES } from '@/test/fakes/phone/fakeCameraDevices';
import {
  createDeviceCameraFixture,
  createRunningDeviceCamera,
  PLATFORMS,
} from '@/test/support/createDeviceCameraFixture';

/** Longer than the first-frame timeout. */
const TIMEOUT_FRAME_COUNT = 160;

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

  it('does not take a macro camera for the wide lens', async () => {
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

  it('falls back to the logical camera, below its tele lens, when the pinned wide lens delivers no frame', async () => {
    const { phone, startSession } = createDeviceCameraFixture('android', { supportsPinning: false });

    const capabilities = await startSession({ frameCount: TIMEOUT_FRAME_COUNT });

    expect(phone.cameraControls.physicalCameraId).toBeUndefined();
    expect(capabilities.maxZoom).toBe(4.5);
  });

  it('does not pin again after a fallback', async () => {
    const { phone, startSession } = createDeviceCameraFixture('android', { supportsPinning: false });
    await startSession({ frameCount: TIMEOUT_FRAME_COUNT });
    phone.cameraControls.configurePreview.mockClear();

    await startSession({ frameCount: TIMEOUT_FRAME_COUNT });

    expect(phone.cameraControls.configurePreview.mock.calls).toEqual([[false, undefined]]);
  });

  it('fails when the pinned tele lens delivers no frame', async () => {
    const { startSession } = createDeviceCameraFixture('android', { supportsPinning: false });

    await expect(startSession({ lens: 'tele', frameCount: TIMEOUT_FRAME_COUNT })).rejects.toThrow('no frame');
  });
});
