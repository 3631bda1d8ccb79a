import '@/test/fakes/phone/mockCameraPackages';

import { createAndroidDevice } from '@/test/fakes/phone/fakeCameraDevices';
import { createRunningDeviceCamera, VIDEO_OUTPUT } from '@/test/support/createDeviceCameraFixture';

const TOP_LEFT_REGION = { x: 0, y: 0, width: 0.5, height: 0.25 };

const BASIC_LENS = { maxFocusDiopters: undefined, exposureLimits: undefined, supportsWhiteBalanceRegion: false };

async function createCamera(characteristics = {}, output = undefined) {
  const devices = [createAndroidDevice('main', characteristics)];
  const camera = await createRunningDeviceCamera('android', { devices, output });
  return { ...camera, cameraControls: camera.phone.cameraControls };
}

it('focuses on a region around the point, in pixels of the 4000 x 3000 sensor', async () => {
  const { focusControl, cameraControls } = await createCamera();

  await focusControl.focusAtPoint({ x: 0.25, y: 0.1 });

  const { x, y, width, height } = cameraControls.controls.focusRegion;
  expect([x + width / 2, y + height / 2]).toEqual([expect.closeTo(400), expect.closeTo(2250)]);
});

it.each([
  [90, { x: 0, y: 1500, width: 1000, height: 1500 }],
  [270, { x: 3000, y: 0, width: 1000, height: 1500 }],
])('maps a metering region to a sensor that is rotated by %i degrees', async (sensorRotation, expectedRegion) => {
  const { exposureControl, cameraControls } = await createCamera({ sensorRotation });

  await exposureControl.setMeteringRegion(TOP_LEFT_REGION);

  expect(cameraControls.controls).toEqual({ exposureRegion: expectedRegion, whiteBalanceRegion: expectedRegion });
});

it('maps a metering region through the zoom crop and the 16:9 crop', async () => {
  const { exposureControl, cameraControls } = await createCamera({}, VIDEO_OUTPUT);
  cameraControls.captureState.cropRegion = { x: 1200, y: 900, width: 1600, height: 1200 };

  await exposureControl.setMeteringRegion(TOP_LEFT_REGION);

  expect(cameraControls.controls.exposureRegion).toEqual({ x: 1200, y: 1500, width: 400, height: 450 });
});

it('keeps the manual exposure when focus moves', async () => {
  const { focusControl, exposureControl, cameraControls } = await createCamera();
  await exposureControl.setExposure({ iso: 399.6, shutterS: 1 / 250 });

  await focusControl.focusAtPoint({ x: 0.5, y: 0.5 });

  expect(cameraControls.controls.exposure).toEqual({ iso: 400, shutterS: 1 / 250, frameDurationS: 1 / 30 });
});

it('lengthens the frame for a shutter longer than 1/30 s', async () => {
  const { exposureControl, cameraControls } = await createCamera();

  await exposureControl.setExposure({ iso: 3200, shutterS: 1 / 15 });

  expect(cameraControls.controls.exposure.frameDurationS).toBe(1 / 15);
});

it('holds focus at the last reported distance', async () => {
  const { focusControl, cameraControls } = await createCamera();
  cameraControls.captureState.focusDiopters = 1.5;

  await focusControl.holdFocus();

  expect(cameraControls.controls.focusDiopters).toBe(1.5);
});

it('resumes autofocus after a hold', async () => {
  const { focusControl, cameraControls } = await createCamera();
  await focusControl.holdFocus();

  await focusControl.focusAtPoint({ x: 0.5, y: 0.5 });

  expect(cameraControls.controls).toMatchObject({ focusDiopters: undefined, isAutofocusPaused: false });
});

it.each([
  [0, 10],
  [0.75, 2.5],
  [1, 0],
])('converts between lensPosition %d and %d diopters', async (lensPosition, focusDiopters) => {
  const { focusControl, cameraControls } = await createCamera({ maxFocusDiopters: 10 });
  cameraControls.captureState.focusDiopters = focusDiopters;

  await focusControl.setLensPosition(lensPosition);

  expect(cameraControls.controls.focusDiopters).toBe(focusDiopters);
  expect(focusControl.getLensPosition()).toBe(lensPosition);
});

it('reports no exposure when the capture result has none', async () => {
  const { exposureControl, cameraControls } = await createCamera();

  cameraControls.captureState = {};

  expect(exposureControl.getExposure()).toBeNull();
});

it('clears the controls when the session is reconfigured', async () => {
  const { focusControl, startSession, cameraControls } = await createCamera();
  await focusControl.setLensPosition(0.5);

  await startSession({ output: VIDEO_OUTPUT });

  expect(cameraControls.controls).toEqual({});
});

describe('on a lens without manual controls', () => {
  it('reports what is missing', async () => {
    const { capabilities } = await createCamera(BASIC_LENS);

    expect(capabilities).toMatchObject({ supportsManualFocus: false, sensorLimits: null, whiteBalanceControl: 'none' });
  });

  it('holds focus by pausing autofocus', async () => {
    const { focusControl, cameraControls } = await createCamera(BASIC_LENS);

    await focusControl.holdFocus();

    expect(cameraControls.controls).toEqual({ isAutofocusPaused: true });
  });

  it.each([
    [-1, -6],
    [2, 9],
  ])('sends a bias of %d EV as %d steps of 1/6 EV, within the limit of 9', async (biasEv, stepCount) => {
    const { exposureControl, controller } = await createCamera(BASIC_LENS);

    await exposureControl.setExposureBias(biasEv);

    expect(controller.setExposureBias).toHaveBeenCalledWith(stepCount);
  });
});
