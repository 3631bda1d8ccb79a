import { createTrapFixture } from '@/test/support/createTrapFixture';
import { PERCHED_BIRD } from '@/test/support/perchScene';

async function createRecordingFixture() {
  const fixture = await createTrapFixture({ options: { output: 'untilLeaves', cooldownS: 5 } });
  await fixture.playScene(3000, { bird: PERCHED_BIRD });
  return fixture;
}

it('stores the session at each change of state', async () => {
  const { playScene, readSessions } = await createRecordingFixture();
  const states = [readSessions()[0].state];

  for (const durationMs of [4000, 6000]) {
    await playScene(durationMs);
    states.push(readSessions()[0].state);
  }

  expect(states).toEqual(['capturing', 'cooldown', 'armed']);
});

it.each([
  ['disarm', ({ trap }) => trap.disarmTrap()],
  ['lowStorage', ({ fileSystem }) => (fileSystem.freeBytes = 50e6)],
  ['background', ({ appLifecycle }) => appLifecycle.setForeground(false)],
  ['cameraError', ({ fakeCamera }) => fakeCamera.emitCameraEvent({ type: 'failed', error: new Error('disconnected') })],
])('saves the open recording and stores the stopReason %s', async (stopReason, causeStop) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const fixture = await createRecordingFixture();

  causeStop(fixture);
  await jest.advanceTimersByTimeAsync(2000);

  const [session] = fixture.readSessions();
  expect(session).toMatchObject({ state: 'stopped', stopReason, triggerCount: 1, endedAt: expect.any(String) });
  expect(fixture.readCaptures()).toMatchObject([{ kind: 'clip', trapSessionId: session.id }]);
});

it('holds the camera from arming until disarming', async () => {
  const { camera, trap, releaseLease } = await createTrapFixture();

  releaseLease();
  await jest.advanceTimersByTimeAsync(0);
  expect(camera.store.getState().status).toBe('running');

  trap.disarmTrap();
  await jest.advanceTimersByTimeAsync(0);
  expect(camera.store.getState().status).toBe('off');
});

describe('the zone', () => {
  it('stays on the same part of the scene through a zoom', async () => {
    const { camera, trap } = await createTrapFixture();

    camera.setZoom(2);

    expect(trap.store.getState().zone).toMatchObject({ x: expect.closeTo(0.1), width: expect.closeTo(0.8) });
  });

  it('cannot be armed in the vignette', async () => {
    const { trap } = await createTrapFixture();
    trap.disarmTrap();

    trap.setZone({ x: 0, y: 0, width: 0.15, height: 0.15 });
    trap.armTrap();

    expect(trap.store.getState().session).toBeNull();
  });

  it('stops Trap when a profile change crops it out of the frame', async () => {
    const { trap, settings } = await createTrapFixture();
    trap.setZone({ x: 0.02, y: 0.45, width: 0.1, height: 0.1 });

    settings.updateSettings({ prerollSeconds: 5 });
    await jest.advanceTimersByTimeAsync(0);

    expect(trap.store.getState().endedSession.stopReason).toBe('reconfiguration');
  });
});

describe('pauseForPlayback', () => {
  it('saves the open recording and does not trigger again', async () => {
    const { trap, playScene, readCaptures } = await createRecordingFixture();

    trap.pauseForPlayback();
    await playScene(6000);
    await playScene(2000, { bird: PERCHED_BIRD });

    expect(readCaptures()).toHaveLength(1);
    expect(trap.store.getState().session.triggerCount).toBe(1);
  });

  it('restarts the camera and triggers again once resumed', async () => {
    const { trap, cameraSession, playScene } = await createTrapFixture({ options: { output: 'clip' } });
    const resumeTrap = trap.pauseForPlayback();
    cameraSession.startSession.mockClear();

    resumeTrap();
    await playScene(1000);
    await playScene(2000, { bird: PERCHED_BIRD });

    expect(cameraSession.startSession).toHaveBeenCalledTimes(1);
    expect(trap.store.getState().session.state).toBe('capturing');
  });
});

describe('recoverSessions', () => {
  it('closes the session that the previous run left open, and not the running one', async () => {
    const { keyValueStore } = await createTrapFixture();

    const { readSessions } = await createTrapFixture({ keyValueStore });

    expect(readSessions()).toMatchObject([
      { state: 'stopped', stopReason: 'appClosed', endedAt: expect.any(String) },
      { state: 'armed', endedAt: null },
    ]);
  });

  it('leaves an unreadable record as it is', async () => {
    const { keyValueStore } = await createTrapFixture();
    keyValueStore.values.set('trapSession:damaged', '{"schemaVer');

    await createTrapFixture({ keyValueStore });

    expect(keyValueStore.values.get('trapSession:damaged')).toBe('{"schemaVer');
  });
});
