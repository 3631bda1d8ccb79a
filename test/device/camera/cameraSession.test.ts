import '@/test/fakes/phone/mockCameraPackages';

import {
  advanceFrames,
  createDeviceCameraFixture,
  createRunningDeviceCamera,
  PHOTO_OUTPUT,
  PLATFORMS,
  PREROLL_OUTPUT,
  TIMEOUT_FRAME_COUNT,
  VIDEO_OUTPUT,
} from '@/test/support/createDeviceCameraFixture';

describe.each(PLATFORMS)('on %s', (os) => {
  it.each([
    ['photo', PHOTO_OUTPUT],
    ['video', VIDEO_OUTPUT],
    ['encoder', PREROLL_OUTPUT],
  ])('binds the %s output beside the preview and the frames', async (outputName, output) => {
    const { phone } = await createRunningDeviceCamera(os, { output });

    const outputNames = phone.session.connection.outputs.map((entry) => entry.output.name);
    expect(outputNames).toEqual(['preview', 'frames', outputName]);
  });

  it('reports the portrait frame size of each profile', async () => {
    const { startSession } = createDeviceCameraFixture(os);

    const photoCapabilities = await startSession({ output: PHOTO_OUTPUT });
    const videoCapabilities = await startSession({ output: VIDEO_OUTPUT });

    expect(photoCapabilities.frameSize).toEqual({ width: 1080, height: 1440 });
    expect(videoCapabilities.frameSize).toEqual({ width: 1080, height: 1920 });
  });

  it('rejects with the native error when the configuration is refused', async () => {
    const { phone, startSession } = createDeviceCameraFixture(os);
    phone.session.configure.mockRejectedValue(new Error('unsupported surface combination'));

    await expect(startSession()).rejects.toThrow('unsupported surface combination');
  });

  it('delivers no frame after stopSession', async () => {
    const { phone, cameraSession } = await createRunningDeviceCamera(os);

    await cameraSession.stopSession();
    await advanceFrames(5);

    expect(phone.session.frames).toHaveLength(1);
  });

  it('rejects a command after stopSession', async () => {
    const { cameraSession, focusControl } = await createRunningDeviceCamera(os);

    await cameraSession.stopSession();

    await expect(focusControl.holdFocus()).rejects.toThrow('not running');
  });
});

it('starts again after Android has destroyed the activity', async () => {
  const { phone, cameraSession, startSession } = await createRunningDeviceCamera('android');
  await cameraSession.stopSession();
  phone.session.isDestroyed = true;

  await expect(startSession({ frameCount: 2 * TIMEOUT_FRAME_COUNT })).resolves.toHaveProperty('frameSize');
});

it('does not let a superseded start reconfigure the running session', async () => {
  const { phone, cameraSession, startSession } = createDeviceCameraFixture('android');
  phone.isCameraBusy = true;
  const supersededStart = Promise.allSettled([cameraSession.startSession({ lens: 'wide', output: PHOTO_OUTPUT })]);
  await advanceFrames(1);
  phone.isCameraBusy = false;

  await startSession({ lens: 'tele', frameCount: TIMEOUT_FRAME_COUNT });

  expect(phone.cameraControls.physicalCameraId).toBe('tele');
  expect(await supersededStart).toMatchObject([{ status: 'rejected' }]);
});

it.each([
  ['video-device-not-available-due-to-system-pressure', 'systemPressure'],
  ['video-device-in-use-by-another-client', 'other'],
])('reports the interruption %s as %s, and its end', async (nativeReason, reason) => {
  const { phone, cameraSession } = await createRunningDeviceCamera('ios');
  const events = [];
  cameraSession.addEventListener((event) => events.push(event));

  phone.session.onInterruptionStarted(nativeReason);
  phone.session.onInterruptionEnded();

  expect(events).toEqual([{ type: 'interrupted', reason }, { type: 'resumed' }]);
});

it('reports a session error as a failure', async () => {
  const { phone, cameraSession } = await createRunningDeviceCamera('android');
  const listener = jest.fn();
  const error = new Error('camera disconnected');
  cameraSession.addEventListener(listener);

  phone.session.onError(error);

  expect(listener).toHaveBeenCalledWith({ type: 'failed', error });
});

it.each([
  ['ios', 'right'],
  ['android', 'left'],
])("reports a rotation of 90 when the phone's top edge points right, which %s calls %s", async (os, orientation) => {
  const { phone, cameraSession } = await createRunningDeviceCamera(os);
  const listener = jest.fn();
  cameraSession.addRotationListener(listener);

  phone.orientationManager.setOrientation(orientation);

  expect(listener).toHaveBeenCalledWith(90);
});
