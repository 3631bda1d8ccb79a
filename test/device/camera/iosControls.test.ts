import '@/test/fakes/phone/mockCameraPackages';

import { createIosDevice } from '@/test/fakes/phone/fakeCameraDevices';
import { createRunningDeviceCamera, VIDEO_OUTPUT } from '@/test/support/createDeviceCameraFixture';

const REGION = { x: 0, y: 0.25, width: 0.5, height: 0.5 };

function createCamera(deviceOverrides = {}) {
  return createRunningDeviceCamera('ios', { devices: [createIosDevice('wide-angle', deviceOverrides)] });
}

it('focuses with a continuous AF-only request at the point in the landscape sensor image', async () => {
  const { focusControl, controller } = await createCamera();

  await focusControl.focusAtPoint({ x: 0.25, y: 0.1 });

  expect(controller.focusTo).toHaveBeenCalledWith(
    { x: 0.1, y: 0.75 },
    { modes: ['AF'], responsiveness: 'steady', adaptiveness: 'continuous', autoResetAfter: null },
  );
});

it.each([
  ['holdFocus', 'lockCurrentFocus'],
  ['setLensPosition', 'setFocusLocked'],
])('%s replaces the pending autofocus request before it calls %s', async (methodName, nativeMethodName) => {
  const { focusControl, controller } = await createCamera();
  await focusControl.focusAtPoint({ x: 0.5, y: 0.5 });
  const calls = [];
  controller.focusTo.mockImplementation(async (_point, options) => calls.push(options.adaptiveness));
  controller[nativeMethodName].mockImplementation(async () => calls.push(nativeMethodName));

  await focusControl[methodName](0.3);

  expect(calls).toEqual(['locked', nativeMethodName]);
});

it('sends no focus command to a fixed-focus lens', async () => {
  const { focusControl, controller } = await createCamera({
    supportsFocusMetering: false,
    supportsFocusLocking: false,
  });

  await focusControl.focusAtPoint({ x: 0.5, y: 0.5 });
  await focusControl.holdFocus();
  await expect(focusControl.setLensPosition(0.3)).rejects.toThrow('supportsManualFocus');

  expect(controller.focusTo).not.toHaveBeenCalled();
  expect(controller.lockCurrentFocus).not.toHaveBeenCalled();
  expect(controller.setFocusLocked).not.toHaveBeenCalled();
});

it('keeps a manual exposure within the limits after rounding to microseconds', async () => {
  const { exposureControl, controller } = await createCamera();

  await exposureControl.setExposure({ iso: 6400, shutterS: 1e-6 });

  expect(controller.setExposureLocked).toHaveBeenCalledWith(expect.closeTo(15e-6, 9), 3072);
});

it('limits white balance gains to the range of the device', async () => {
  const { exposureControl, controller } = await createCamera();

  await exposureControl.setWhiteBalanceGains({ red: 5, green: 0.9, blue: 2 });

  expect(controller.setWhiteBalanceLocked).toHaveBeenCalledWith({ redGain: 4, greenGain: 1, blueGain: 2 });
});

it('does not restart automatic exposure for a metering region on a lens with manual exposure', async () => {
  const { exposureControl, controller } = await createCamera();

  await exposureControl.setMeteringRegion(REGION);

  expect(controller.focusTo).not.toHaveBeenCalled();
});

it('meters at the centre of the region on a lens without manual exposure', async () => {
  const { exposureControl, controller } = await createCamera({ supportsExposureLocking: false });

  await exposureControl.setMeteringRegion(REGION);

  expect(controller.focusTo).toHaveBeenCalledWith({ x: 0.5, y: 0.75 }, expect.objectContaining({ modes: ['AE'] }));
});

it('returns the lens to automatic control when the session is reconfigured', async () => {
  const { startSession, controller } = await createCamera();

  await startSession({ output: VIDEO_OUTPUT });

  expect(controller.resetFocus).toHaveBeenCalledTimes(1);
});
