import { waitForState } from '@/lib/events/store';
import { createOpticsFixture, VIDEO_OUTPUT } from '@/test/support/createOpticsFixture';
import { BLACK, createEyepieceScene, createTexturedScene, decodeColor } from '@/test/support/eyepieceScenes';
import { createToneCurve } from '@/test/support/simulatedSensor';

/** 7500 K under a 5500 K white balance, in linear RGB. */
const SHADE = [0.85, 1, 1.29];

/** Distance of the net colour gains from neutral, in EV. */
function computeCastEv([red, green, blue]) {
  return Math.hypot(Math.log2(red / green), Math.log2(blue / green));
}

describe.each([
  ['the assumed gamma', undefined],
  ['a curve 1.4 times as steep', createToneCurve(1.4)],
])('with %s and three frames of delay', (_, toneCurve) => {
  it('removes 80% of a daylight-to-shade cast in 2 s', async () => {
    const { sensor } = await createOpticsFixture({ toneCurve });
    sensor.runFrames(30);

    sensor.illuminant = SHADE;

    expect(computeCastEv(sensor.runFrames(60).at(-1).colorGains)).toBeLessThan(0.2 * computeCastEv(SHADE));
  });

  it('stops sending gains once the cast is removed', async () => {
    const { sensor, exposureControl } = await createOpticsFixture({ toneCurve, illuminant: SHADE });
    sensor.runFrames(120);
    exposureControl.setWhiteBalanceGains.mockClear();

    sensor.runFrames(60);

    expect(exposureControl.setWhiteBalanceGains).not.toHaveBeenCalled();
  });
});

it.each([
  ['a green hedge', createTexturedScene(decodeColor([85, 120, 60]))],
  ['grey-green willow', createTexturedScene(decodeColor([120, 140, 115]))],
  ['a blue sky', () => decodeColor([110, 160, 230])],
  ['a sky that pales towards the horizon', (_, y) => decodeColor([80 + 150 * y, 140 + 100 * y, 235])],
  ['dry reeds', createTexturedScene(decodeColor([190, 160, 110]))],
])('leaves the colour of %s', async (_, inside) => {
  const { sensor } = await createOpticsFixture({ scene: createEyepieceScene({ inside }) });

  expect(computeCastEv(sensor.runFrames(150).at(-1).colorGains)).toBeLessThan(0.1);
});

it('keeps the smallest gain at 1', async () => {
  const { sensor, fakeCamera } = await createOpticsFixture({ illuminant: [1, 1.1, 1] });

  sensor.runFrames(90);

  expect(fakeCamera.state.whiteBalanceGains.green).toBe(1);
  expect(fakeCamera.state.whiteBalanceGains.red).toBeGreaterThan(2.1);
});

it('leaves the automatic white balance on while frames are black', async () => {
  const { sensor, exposureControl } = await createOpticsFixture({ scene: () => BLACK });

  sensor.runFrames(90);

  expect(exposureControl.setWhiteBalanceGains).not.toHaveBeenCalled();
});

it('reapplies the gains after a reconfiguration', async () => {
  const { sensor, camera, fakeCamera, exposureControl } = await createOpticsFixture({ illuminant: SHADE });
  sensor.runFrames(90);
  const { whiteBalanceGains } = fakeCamera.state;
  exposureControl.setWhiteBalanceGains.mockClear();

  await camera.setOutput(VIDEO_OUTPUT);

  expect(exposureControl.setWhiteBalanceGains.mock.calls).toEqual([[whiteBalanceGains]]);
});

it('starts from the automatic gains again after the camera was off', async () => {
  const scene = createEyepieceScene({ inside: () => decodeColor([60, 120, 40]) });
  const { sensor, camera, fakeCamera, exposureControl, releaseLease } = await createOpticsFixture({ scene });
  sensor.runFrames(60);
  releaseLease();
  await waitForState(camera.store, (state) => state.status === 'off');
  fakeCamera.state.whiteBalanceGains = { red: 1.3, green: 1, blue: 2.9 };

  camera.acquireLease();
  await waitForState(camera.store, (state) => state.status === 'running');
  sensor.runFrames(60);

  expect(exposureControl.setWhiteBalanceGains).toHaveBeenLastCalledWith({ red: 1.3, green: 1, blue: 2.9 });
});
