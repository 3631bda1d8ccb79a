import { createTrapFixture } from '@/test/support/createTrapFixture';
import { PERCHED_BIRD } from '@/test/support/perchScene';

it.each([true, false])('does not trigger on a 30%% brightness swing, with detection %s', async (detectionDefault) => {
  const fixture = await createTrapFixture({ options: { sensitivity: 5 }, settings: { detectionDefault } });

  for (const brightness of [1.15, 1.3, 1, 0.7, 1.3, 0.7]) await fixture.playScene(1000, { brightness });

  expect(fixture.readSessions()).toMatchObject([{ state: 'armed', triggerCount: 0 }]);
});

it('triggers once when the detector misses every third frame', async () => {
  const { detector, playScene, readSessions } = await createTrapFixture({ options: { output: 'untilLeaves' } });
  const detectBirds = detector.detect.getMockImplementation();
  detector.detect.mockImplementation(async () => (detector.detect.mock.calls.length % 3 === 0 ? [] : detectBirds()));

  await playScene(15_000, { bird: PERCHED_BIRD });

  expect(readSessions()).toMatchObject([{ state: 'capturing', triggerCount: 1 }]);
});

it.each([
  [true, 0],
  [false, 1],
])('with detection %s, gives an object that is not a bird %d triggers', async (detectionDefault, triggerCount) => {
  const { playScene, readSessions } = await createTrapFixture({ settings: { detectionDefault } });

  await playScene(2000, { bird: PERCHED_BIRD, isDetectable: false });

  expect(readSessions()).toMatchObject([{ triggerCount }]);
});

it('learns the background again, without a trigger, when the tap on Arm has moved the scope', async () => {
  const { trap, playScene } = await createTrapFixture({ settings: { detectionDefault: false } });
  trap.disarmTrap();

  trap.armTrap();
  await playScene(200, { shake: { x: 0.1, y: 0.1 } });
  await playScene(5000);
  expect(trap.store.getState().session.triggerCount).toBe(0);

  await playScene(1000, { bird: PERCHED_BIRD });
  expect(trap.store.getState().session.triggerCount).toBe(1);
});

it('does not trigger on the departure of a bird that sat through a camera restart', async () => {
  const { camera, playScene, readSessions } = await createTrapFixture({
    options: { cooldownS: 5 },
    settings: { detectionDefault: false },
  });
  await playScene(2000, { bird: PERCHED_BIRD });

  camera.restartSession();
  await playScene(6000, { bird: PERCHED_BIRD });
  await playScene(3000);

  expect(readSessions()).toMatchObject([{ state: 'armed', triggerCount: 1 }]);
});

it('ignores a bird outside the zone', async () => {
  const { playScene, readCaptures } = await createTrapFixture();

  await playScene(2000, { bird: { ...PERCHED_BIRD, x: 0.75 } });

  expect(readCaptures()).toEqual([]);
});

it('does not trigger again on a bird that sits still through the cooldown', async () => {
  const { playScene, readSessions } = await createTrapFixture({ options: { cooldownS: 5 } });

  await playScene(10_000, { bird: PERCHED_BIRD });

  expect(readSessions()).toMatchObject([{ state: 'armed', triggerCount: 1 }]);
});

it('runs at most one inference a second on a still, empty zone', async () => {
  const { detector, playScene } = await createTrapFixture();
  detector.detect.mockClear();

  await playScene(10_000);

  expect(detector.detect.mock.calls.length).toBeLessThanOrEqual(10);
});

it('focuses on the centre of the empty zone', async () => {
  const { focusControl } = await createTrapFixture();

  expect(focusControl.focusAtPoint.mock.lastCall[0]).toEqual({ x: expect.closeTo(0.5), y: expect.closeTo(0.5) });
});

describe.each([0, 10])('with prerollSeconds %d', (prerollSeconds) => {
  async function captureVisit(output) {
    const { playScene, readCaptures } = await createTrapFixture({ options: { output }, settings: { prerollSeconds } });
    await playScene(11_000);
    await playScene(2000, { bird: PERCHED_BIRD });
    await playScene(10_000);
    return readCaptures();
  }

  it('saves five photos', async () => {
    expect(await captureVisit('photos')).toMatchObject(Array(5).fill({ kind: 'photo', source: 'trap' }));
  });

  it('saves a 10 s clip, of which at most 5 s is pre-roll', async () => {
    const [clip] = await captureVisit('clip');

    expect(clip.durationMs / 1000).toBeCloseTo(10, 0);
    expect(Math.ceil(clip.prerollSeconds)).toBe(Math.min(prerollSeconds, 5));
  });

  it('records from the pre-roll until 3 s after the bird leaves', async () => {
    const [clip] = await captureVisit('untilLeaves');

    // The bird stays for 1.5 s after the trigger.
    expect(clip.durationMs / 1000).toBeCloseTo(clip.prerollSeconds + 1.5 + 3, 0);
    expect(clip.prerollSeconds).toBeCloseTo(prerollSeconds, 0);
  });
});

it('ends an untilLeaves recording after 5 minutes', async () => {
  const fixture = await createTrapFixture({
    options: { output: 'untilLeaves' },
    settings: { detectionDefault: false },
  });

  for (let elapsedS = 0; elapsedS < 305; elapsedS++) {
    fixture.emitMotion(true);
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(fixture.readCaptures()).toMatchObject([{ durationMs: expect.closeTo(300_000, -3) }]);
  expect(fixture.readSessions()).toMatchObject([{ state: 'cooldown' }]);
});
