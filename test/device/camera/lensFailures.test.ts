import '@/test/fakes/phone/mockCameraPackages';

import { createAndroidDevice } from '@/test/fakes/phone/fakeCameraDevices';
import {
  createDeviceCameraFixture,
  createRunningDeviceCamera,
  TIMEOUT_FRAME_COUNT,
  VIDEO_OUTPUT,
} from '@/test/support/createDeviceCameraFixture';

describe('on an Android phone whose pinned lenses deliver no frames', () => {
  const createFixture = (devices) => createDeviceCameraFixture('android', { supportsPinning: false, devices });

  it('opens the logical camera for the wide lens, and limits its zoom to below the tele lens', async () => {
    const { phone, startSession } = createFixture();

    const capabilities = await startSession({ frameCount: TIMEOUT_FRAME_COUNT });

    expect(phone.cameraControls.physicalCameraId).toBeUndefined();
    expect(capabilities.maxZoom).toBe(4.5);
  });

  it('reports that the logical camera can switch lenses', async () => {
    const capabilities = await createFixture().startSession({ frameCount: TIMEOUT_FRAME_COUNT });

    expect(capabilities.canSwitchLens).toBe(true);
  });

  it('reports no switching when the only other member is a depth sensor', async () => {
    const { startSession } = createFixture([
      createAndroidDevice('logical', { physicalCameraIds: ['main', 'depth'] }),
      createAndroidDevice('main', { isListed: false }),
      createAndroidDevice('depth', { isListed: false, focalLengthMm: 2, isColorCamera: false }),
    ]);

    const capabilities = await startSession({ frameCount: TIMEOUT_FRAME_COUNT });

    expect(capabilities.canSwitchLens).toBe(false);
  });

  it('does not pin the wide lens again', async () => {
    const { phone, startSession } = createFixture();
    await startSession({ frameCount: TIMEOUT_FRAME_COUNT });
    phone.cameraControls.configurePreview.mockClear();

    await startSession();

    expect(phone.cameraControls.configurePreview.mock.calls).toEqual([[false, undefined]]);
  });

  it('stops listing the tele lens after its start has failed', async () => {
    const { cameraSession, startSession } = createFixture();

    await expect(startSession({ lens: 'tele', frameCount: TIMEOUT_FRAME_COUNT })).rejects.toThrow('no frame');

    expect(await cameraSession.listLenses()).toEqual(['ultra', 'wide']);
  });
});

it('reports no switching for a pinned lens', async () => {
  const { capabilities } = await createRunningDeviceCamera('android');

  expect(capabilities.canSwitchLens).toBe(false);
});

it('keeps listing a lens that refuses only the requested output', async () => {
  const { phone, cameraSession, startSession } = createDeviceCameraFixture('android');
  phone.session.configure.mockRejectedValueOnce(new Error('unsupported surface combination'));

  await expect(startSession({ lens: 'tele', output: VIDEO_OUTPUT })).rejects.toThrow('unsupported');

  expect(await cameraSession.listLenses()).toContain('tele');
});

it('keeps listing a lens that has worked before', async () => {
  const { phone, cameraSession, startSession } = await createRunningDeviceCamera('android', { lens: 'tele' });
  phone.isCameraBusy = true;

  await expect(startSession({ lens: 'tele', frameCount: TIMEOUT_FRAME_COUNT })).rejects.toThrow('no frame');

  expect(await cameraSession.listLenses()).toContain('tele');
});

it('lists a lens again when the wide lens fails too', async () => {
  const { phone, cameraSession, startSession } = createDeviceCameraFixture('android');
  phone.session.configure.mockRejectedValue(new Error('camera in use'));
  await expect(startSession({ lens: 'tele' })).rejects.toThrow('camera in use');

  await expect(startSession({ lens: 'wide' })).rejects.toThrow('camera in use');

  expect(await cameraSession.listLenses()).toContain('tele');
});
