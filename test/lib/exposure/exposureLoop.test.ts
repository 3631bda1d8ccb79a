import { createOpticsFixture } from '@/test/support/createOpticsFixture';
import { BLACK, createEyepieceScene, GREY, isInsideCircle } from '@/test/support/eyepieceScenes';
import { createToneCurve } from '@/test/support/simulatedSensor';

const TONE_CURVES = [
  ['the assumed gamma', undefined],
  ['a steep S-curve', (value) => Math.min(1, (1.08 * value ** 1.5) / (value ** 1.5 + 0.137))],
  ['a flat curve', createToneCurve(0.8)],
];

const WHITE_BIRD_ON_DARK_WATER = createEyepieceScene({
  inside: (x, y) => (isInsideCircle({ cx: 0.5, cy: 0.5, r: 0.07 }, x, y) ? [0.9, 0.9, 0.9] : [0.05, 0.05, 0.05]),
});

const DARK_HEDGE_UNDER_SKY = createEyepieceScene({
  inside: (_, y) => (y < 0.46 ? [0.54, 0.54, 0.54] : [0.02, 0.02, 0.02]),
});

function computeWorstErrorEv(frames) {
  return Math.max(...frames.map((frame) => Math.abs(frame.errorEv)));
}

function countDistinctExposures(frames) {
  return new Set(frames.map((frame) => frame.errorEv)).size;
}

describe.each(TONE_CURVES)('with %s and three frames of delay', (_, toneCurve) => {
  // The six start frames cover every phase of the measurement cycle.
  const steps = [4, -4].flatMap((stepEv) => [18, 19, 20, 21, 22, 23].map((frameIndex) => [stepEv, frameIndex]));

  it.each(steps)('settles within 1/3 EV in 1 s of a %d EV step at frame %d', async (stepEv, frameIndex) => {
    const { sensor } = await createOpticsFixture({ toneCurve });
    sensor.runFrames(frameIndex);

    sensor.lightEv = stepEv;
    sensor.runFrames(29);

    expect(computeWorstErrorEv(sensor.runFrames(20))).toBeLessThan(1 / 3);
  });

  it.each([4, -4])('holds one exposure from 2 s after a %d EV step', async (stepEv) => {
    const { sensor } = await createOpticsFixture({ toneCurve, lightEv: stepEv });
    sensor.runFrames(60);

    expect(countDistinctExposures(sensor.runFrames(60))).toBe(1);
  });

  it.each([-1, 0, 1 / 3, 1])('holds one exposure on a white bird at %d EV compensation', async (compensationEv) => {
    const { sensor, exposure } = await createOpticsFixture({ toneCurve, scene: WHITE_BIRD_ON_DARK_WATER, lightEv: 2 });
    exposure.setCompensation(compensationEv);
    sensor.runFrames(90);

    expect(countDistinctExposures(sensor.runFrames(60))).toBe(1);
  });
});

it.each([4, -4])('does not overshoot a %d EV step by 1/3 EV', async (stepEv) => {
  const { sensor } = await createOpticsFixture({ lightEv: stepEv });

  const overshootsEv = sensor.runFrames(60).map((frame) => -Math.sign(stepEv) * frame.errorEv);

  expect(Math.max(...overshootsEv)).toBeLessThan(1 / 3);
});

it('settles on a linear sensor with eight frames of delay', async () => {
  const toneCurve = createToneCurve(2.2);
  const { sensor } = await createOpticsFixture({ toneCurve, delayFrameCount: 8, lightEv: -4 });
  sensor.runFrames(150);

  const frames = sensor.runFrames(60);

  expect(countDistinctExposures(frames)).toBe(1);
  expect(computeWorstErrorEv(frames)).toBeLessThan(1 / 3);
});

it('ignores a flicker of 0.1 EV', async () => {
  const { sensor, exposureControl } = await createOpticsFixture();
  sensor.runFrames(30);
  exposureControl.setExposure.mockClear();

  for (const lightEv of [0.1, -0.1, 0.1, -0.1]) {
    sensor.lightEv = lightEv;
    sensor.runFrames(10);
  }

  expect(exposureControl.setExposure).not.toHaveBeenCalled();
});

it('recovers within 2 s of the lens cap coming off', async () => {
  const { sensor } = await createOpticsFixture({ scene: () => BLACK });
  sensor.runFrames(150);

  sensor.scene = createEyepieceScene();

  expect(Math.abs(sensor.runFrames(60).at(-1).errorEv)).toBeLessThan(1 / 3);
});

it('keeps a white bird on dark water bright but unclipped', async () => {
  const { sensor } = await createOpticsFixture({ scene: WHITE_BIRD_ON_DARK_WATER, lightEv: 2 });

  const birdBrightness = 0.9 * 2 ** sensor.runFrames(60).at(-1).errorEv;

  expect(birdBrightness).toBeGreaterThan(0.7);
  expect(birdBrightness).toBeLessThan(1);
});

it('lets a small glint clip', async () => {
  const getColor = (x, y) => (isInsideCircle({ cx: 0.5, cy: 0.5, r: 0.015 }, x, y) ? [20, 20, 20] : GREY);
  const { sensor } = await createOpticsFixture({ scene: createEyepieceScene({ inside: getColor }) });

  expect(computeWorstErrorEv(sensor.runFrames(60))).toBeLessThan(0.1);
});

it.each([-2, -1 / 3, 1 / 3, 2])('offsets the exposure by %d EV of compensation', async (compensationEv) => {
  const { sensor, exposure } = await createOpticsFixture();
  sensor.runFrames(30);

  exposure.setCompensation(compensationEv);

  expect(Math.abs(sensor.runFrames(60).at(-1).errorEv - compensationEv)).toBeLessThan(0.1);
});

it.each([-1, 1])('applies %d EV of compensation on top of highlight protection', async (compensationEv) => {
  const { sensor, exposure } = await createOpticsFixture({ scene: WHITE_BIRD_ON_DARK_WATER });
  const protectedEv = sensor.runFrames(60).at(-1).errorEv;

  exposure.setCompensation(compensationEv);

  expect(Math.abs(sensor.runFrames(60).at(-1).errorEv - protectedEv - compensationEv)).toBeLessThan(1 / 3);
});

it.each([0, -1, 1])(
  'holds +2 EV of compensation with a clipped sky when the light changes by %d EV',
  async (lightEv) => {
    const { sensor, exposure } = await createOpticsFixture({ scene: DARK_HEDGE_UNDER_SKY });
    exposure.setCompensation(2);
    sensor.runFrames(60);

    sensor.lightEv = lightEv;

    expect(Math.abs(sensor.runFrames(60).at(-1).errorEv - 2)).toBeLessThan(0.2);
  },
);

it('holds one exposure on a plain sky at +2 EV of compensation', async () => {
  const { sensor, exposure } = await createOpticsFixture({ scene: createEyepieceScene({ inside: () => GREY }) });
  exposure.setCompensation(2);
  sensor.runFrames(60);

  expect(countDistinctExposures(sensor.runFrames(60))).toBe(1);
});

it('gives the same exposure and white balance whatever is outside the circle', async () => {
  const conditions = { lightEv: -2, illuminant: [0.85, 1, 1.25] };
  const blackSurround = await createOpticsFixture(conditions);
  const scene = createEyepieceScene({ outside: (x) => (x < 0.5 ? [9, 9, 9] : [0.3, 0.22, 0.15]) });
  const litSurround = await createOpticsFixture({ ...conditions, scene });

  expect(litSurround.sensor.runFrames(90)).toEqual(blackSurround.sensor.runFrames(90));
});
