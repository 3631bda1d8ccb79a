import { CENTER_BIRD, createTrackingFixture } from '@/test/support/createTrackingFixture';

const ZONE = { x: 0.3, y: 0.3, width: 0.4, height: 0.4 };

it('runs at most 150 inferences in 10 s at 60 fps when every result asks for another', async () => {
  const { playFrames, detector, tracking } = await createTrackingFixture();

  for (let tapIndex = 0; tapIndex < 40; tapIndex++) {
    tracking.selectBirdAt({ x: 0.5, y: 0.5 });
    await playFrames(15, {}, 60);
  }

  expect(detector.detect).toHaveBeenCalledTimes(150);
});

it('runs no inference with detection off', async () => {
  const { playFrames, detector } = await createTrackingFixture({ settings: { detectionDefault: false } });

  await playFrames(600, { birds: [CENTER_BIRD] }, 60);

  expect(detector.detect).not.toHaveBeenCalled();
});

it('starts no inference while one is pending', async () => {
  const { playFrames, detector } = await createTrackingFixture();
  detector.detect.mockReturnValue(new Promise(() => {}));

  await playFrames(30, {});

  expect(detector.detect).toHaveBeenCalledTimes(1);
});

it.each([
  ['a steady track', { birds: [CENTER_BIRD] }],
  ['an unchanging empty view', {}],
])('slows to 3-4 inferences a second on %s', async (_, scene) => {
  const { playFrames, detector } = await createTrackingFixture();
  await playFrames(60, scene);
  detector.detect.mockClear();

  await playFrames(30, scene);

  expect([3, 4]).toContain(detector.detect.mock.calls.length);
});

it('runs one inference a second in a still, empty watch zone', async () => {
  const { playFrames, detector, tracking } = await createTrackingFixture();
  tracking.setWatchZone({ region: ZONE, hasMotion: false, motionBounds: null });

  await playFrames(150, {});

  expect(detector.detect).toHaveBeenCalledTimes(5);
});

it('examines motion in a watch zone without waiting for that second', async () => {
  const { playFrames, tracking, getTrackOverlap } = await createTrackingFixture();
  tracking.setWatchZone({ region: ZONE, hasMotion: false, motionBounds: null });
  await playFrames(5, {});

  tracking.setWatchZone({ region: ZONE, hasMotion: true, motionBounds: CENTER_BIRD });
  await playFrames(3, { birds: [CENTER_BIRD] });

  expect(getTrackOverlap(CENTER_BIRD)).toBeGreaterThan(0.7);
});
