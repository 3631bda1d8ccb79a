import { setImmediate } from 'node:timers/promises';

import { createOpticsFixture, VIDEO_OUTPUT } from '@/test/support/createOpticsFixture';

it('applies a new slowest shutter without waiting for a frame', async () => {
  const { sensor, settings, fakeCamera } = await createOpticsFixture();
  sensor.runFrames(30);

  settings.updateSettings({ slowestShutterS: 1 / 1000 });

  expect(fakeCamera.state.exposure).toEqual({ iso: 400, shutterS: 1 / 1000 });
});

it('reapplies the exposure after a reconfiguration', async () => {
  const { sensor, camera, exposureControl } = await createOpticsFixture();
  sensor.runFrames(30);
  exposureControl.setExposure.mockClear();

  await camera.setOutput(VIDEO_OUTPUT);

  expect(exposureControl.setExposure.mock.calls).toEqual([[{ iso: 100, shutterS: 1 / 250 }]]);
});

it.each([
  [-4, false],
  [-6, true],
])('at %d EV, sets isLowLight to %s', async (lightEv, isLowLight) => {
  const { sensor, exposure } = await createOpticsFixture({ lightEv });

  sensor.runFrames(90);

  expect(exposure.store.getState().isLowLight).toBe(isLowLight);
});

it('updates the readout at most twice a second', async () => {
  const { sensor, exposure } = await createOpticsFixture({ lightEv: -6 });
  const listener = jest.fn();
  exposure.store.subscribe(listener);

  sensor.runFrames(30);

  expect(listener).toHaveBeenCalledTimes(2);
});

it('has no readout when the sensor reports no values', async () => {
  const { fakeCamera, exposure } = await createOpticsFixture();
  fakeCamera.emitAnalysis({ timestampMs: 0 });

  fakeCamera.state.exposure = null;
  fakeCamera.emitAnalysis({ timestampMs: 500 });

  expect(exposure.store.getState().exposure).toBeNull();
});

it('limits compensation to 2 EV', async () => {
  const { exposure } = await createOpticsFixture();

  exposure.setCompensation(-5);

  expect(exposure.store.getState().compensationEv).toBe(-2);
});

it('holds the exposure while the zoom has pushed the circle out of the frame', async () => {
  const eyepieceCircle = { wide: { cx: 0.2, cy: 0.2, r: 0.15 } };
  const { sensor, camera, exposureControl } = await createOpticsFixture({ eyepieceCircle });
  camera.setZoom(8);

  sensor.runFrames(30);

  expect(exposureControl.setExposure).not.toHaveBeenCalled();
});

it('reports a run of rejected commands once', async () => {
  const { sensor, exposureControl, notices } = await createOpticsFixture({ lightEv: -1 });
  exposureControl.setExposure.mockRejectedValue(new Error('Device is locked'));

  for (let commandIndex = 0; commandIndex < 3; commandIndex++) {
    sensor.runFrames(6);
    await setImmediate();
  }

  expect(notices.map((notice) => notice.message)).toEqual(['The exposure could not be set.']);
});

it('does not report a command that a newer one cancelled', async () => {
  const { sensor, exposureControl, notices } = await createOpticsFixture({ lightEv: -3 });
  exposureControl.setExposure.mockRejectedValueOnce(new Error('Cancelled'));

  sensor.runFrames(12);
  await setImmediate();

  expect(notices).toEqual([]);
});

describe('on a lens without manual exposure', () => {
  const options = {
    capabilities: { sensorLimits: null, whiteBalanceControl: 'region' },
    eyepieceCircle: { wide: { cx: 0.5, cy: 0.4, r: 0.2 * Math.SQRT2 } },
  };

  function expectLastRegion(exposureControl, [x, y, width, height]) {
    expect(exposureControl.setMeteringRegion).toHaveBeenLastCalledWith({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
      width: expect.closeTo(width),
      height: expect.closeTo(height),
    });
  }

  it('meters the square inside the circle', async () => {
    const { exposureControl } = await createOpticsFixture(options);

    expectLastRegion(exposureControl, [0.3, 0.25, 0.4, 0.3]);
  });

  it('moves the metering region with the zoom', async () => {
    const { camera, exposureControl } = await createOpticsFixture(options);

    camera.setZoom(2);

    expectLastRegion(exposureControl, [0.1, 0, 0.8, 0.6]);
  });

  it('sends no manual command', async () => {
    const { sensor, exposureControl } = await createOpticsFixture({ ...options, lightEv: -2 });

    sensor.runFrames(60);

    expect(exposureControl.setExposure).not.toHaveBeenCalled();
    expect(exposureControl.setWhiteBalanceGains).not.toHaveBeenCalled();
  });

  it('sends compensation as a bias, and again after a reconfiguration', async () => {
    const { camera, exposure, exposureControl } = await createOpticsFixture(options);

    exposure.setCompensation(-1);
    await camera.setOutput(VIDEO_OUTPUT);

    expect(exposureControl.setExposureBias.mock.calls).toEqual([[-1], [-1]]);
  });
});
