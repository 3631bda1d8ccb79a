import fc from 'fast-check';

import { subscribeToValue } from '@/lib/events/store';
import { createTrapFixture } from '@/test/support/createTrapFixture';

const COOLDOWN_S = 5;

async function playMotion({ camera, emitMotion }, hasMotion, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 250) {
    await jest.advanceTimersByTimeAsync(250);
    if (camera.store.getState().status === 'running') emitMotion(hasMotion);
  }
}

/** Applies a fault for `durationMs`, then arms again as a user would. */
async function runFault(fixture, durationMs, setFault) {
  setFault(true);
  await playMotion(fixture, true, durationMs);
  setFault(false);
  await jest.advanceTimersByTimeAsync(durationMs);
  fixture.trap.armTrap();
}

const ACTIONS = {
  showSubject: (fixture, durationMs) => playMotion(fixture, true, 750 + durationMs),
  showEmptyZone: (fixture, durationMs) => playMotion(fixture, false, durationMs),
  disarmTrap: (fixture, durationMs) => runFault(fixture, durationMs, () => fixture.trap.disarmTrap()),
  overheatPhone: (fixture, durationMs) =>
    runFault(fixture, durationMs, (isActive) =>
      fixture.deviceHealth.setThermalState(isActive ? 'critical' : 'nominal'),
    ),
  fillStorage: (fixture, durationMs) =>
    runFault(fixture, durationMs, (isActive) => (fixture.fileSystem.freeBytes = isActive ? 50e6 : 18e9)),
  leaveApp: (fixture, durationMs) =>
    runFault(fixture, durationMs, (isActive) => fixture.appLifecycle.setForeground(!isActive)),
  interruptCamera: (fixture, durationMs) =>
    runFault(fixture, durationMs, (isActive) =>
      fixture.fakeCamera.emitCameraEvent({ type: isActive ? 'interrupted' : 'resumed', reason: 'other' }),
    ),
  async playClip(fixture, durationMs) {
    const resumeTrap = fixture.trap.pauseForPlayback();
    await playMotion(fixture, true, durationMs);
    resumeTrap();
  },
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(fc.constantFrom('showSubject', 'showEmptyZone'), fc.constantFrom(...Object.keys(ACTIONS))),
  durationMs: fc.constantFrom(0, 250, 1500, 4000, 12_000),
});
const scenarioArbitrary = fc.record({
  output: fc.constantFrom('photos', 'clip', 'untilLeaves'),
  prerollSeconds: fc.constantFrom(0, 2),
  steps: fc.array(stepArbitrary, { minLength: 4, maxLength: 12 }),
});

/** Runs the steps on the real controllers, then disarms. Also returns the time from each cooldown to the next capture. */
async function runScenario({ output, prerollSeconds, steps }) {
  const settings = { prerollSeconds, detectionDefault: false };
  const fixture = await createTrapFixture({ options: { output, cooldownS: COOLDOWN_S }, settings });
  const cooldownDurationsMs = [];
  let cooldownStartMs = null;
  subscribeToValue(
    fixture.trap.store,
    (state) => state.session?.state,
    (sessionState) => {
      if (sessionState === 'cooldown') cooldownStartMs = Date.now();
      if (sessionState === undefined) cooldownStartMs = null;
    },
  );
  fixture.shutter.addCaptureListener(() => {
    if (cooldownStartMs !== null) cooldownDurationsMs.push(Date.now() - cooldownStartMs);
  });

  for (const { actionName, durationMs } of steps) await ACTIONS[actionName](fixture, durationMs);
  fixture.trap.disarmTrap();
  await jest.advanceTimersByTimeAsync(5000);
  return { ...fixture, cooldownDurationsMs };
}

function assertForAllScenarios(seed, assertResult) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => assertResult(await runScenario(scenario)));
  return fc.assert(property, { seed, numRuns: 20 });
}

it('never starts a capture during the cooldown', async () => {
  expect.hasAssertions();
  await assertForAllScenarios(1, ({ cooldownDurationsMs }) => {
    for (const durationMs of cooldownDurationsMs) expect(durationMs).toBeGreaterThanOrEqual(COOLDOWN_S * 1000);
  });
});

it('never leaves a recording or a session open', () =>
  assertForAllScenarios(2, ({ shutter, videoRecorder, readSessions }) => {
    expect(shutter.store.getState()).toMatchObject({ recording: null, pendingSaveCount: 0 });
    expect(videoRecorder.isRecording()).toBe(false);
    expect(readSessions().filter((session) => session.endedAt === null)).toEqual([]);
  }));

it('stores a triggerCount equal to the number of bursts and clips of each session', () =>
  assertForAllScenarios(3, ({ readSessions, readCaptures }) => {
    for (const { id, triggerCount } of readSessions()) {
      const captures = readCaptures().filter((capture) => capture.trapSessionId === id);
      expect(triggerCount).toBe(new Set(captures.map((capture) => capture.burstId ?? capture.id)).size);
    }
  }));
