import { createFakeRemoteKeys, MAX_VOLUME } from '@/dev/fakes/fakeRemoteKeys';
import { createRemoteController } from '@/lib/remote/remoteController';
import { createCameraFixture } from '@/test/support/createCameraFixture';

async function createFixture({ remoteEnabled = true, hasInputDevice = false } = {}) {
  const fixture = await createCameraFixture({ settings: { remoteEnabled } });
  const remoteKeys = createFakeRemoteKeys();
  remoteKeys.store.setState({ hasInputDevice });
  const shutter = { pressShutter: jest.fn() };
  const remote = createRemoteController({ ...fixture, remoteKeys, shutter });
  remote.setCameraScreenActive(true);
  return { ...fixture, remoteKeys, shutter, remote };
}

beforeEach(() => jest.useFakeTimers({ now: 1_000_000 }));
afterEach(() => jest.useRealTimers());

describe('presses', () => {
  it.each(['volume', 'enter', 'camera'])('presses the shutter for the %s key', async (key) => {
    const { remoteKeys, shutter } = await createFixture();

    remoteKeys.pressKey(key);

    expect(shutter.pressShutter.mock.calls).toEqual([[{ source: 'remote', pressedAtMs: 1_000_000 }]]);
  });

  it.each([
    { volume: 0, volumeStep: -1 },
    { volume: MAX_VOLUME, volumeStep: 1 },
  ])('presses once at volume $volume', async ({ volume, volumeStep }) => {
    const { remoteKeys, shutter } = await createFixture();
    remoteKeys.store.setState({ volume });

    remoteKeys.pressVolumeKey(volumeStep);

    expect(shutter.pressShutter).toHaveBeenCalledTimes(1);
  });

  it('presses once for a key-down with 20 repeats', async () => {
    const { remoteKeys, shutter } = await createFixture();

    remoteKeys.pressKey('volume', 20);

    expect(shutter.pressShutter).toHaveBeenCalledTimes(1);
  });

  it.each([
    { secondKey: 'volume', intervalMs: 30, expectedPressCount: 1 },
    { secondKey: 'volume', intervalMs: 200, expectedPressCount: 2 },
    { secondKey: 'enter', intervalMs: 100, expectedPressCount: 2 },
  ])(
    'counts enter followed by $secondKey after $intervalMs ms as $expectedPressCount',
    async ({ secondKey, intervalMs, expectedPressCount }) => {
      const { remoteKeys, shutter } = await createFixture();

      remoteKeys.pressKey('enter');
      jest.advanceTimersByTime(intervalMs);
      remoteKeys.pressKey(secondKey);

      expect(shutter.pressShutter).toHaveBeenCalledTimes(expectedPressCount);
    },
  );

  it('ignores a key that was in flight when the Camera screen was left', async () => {
    const { remote, remoteKeys, shutter } = await createFixture();
    jest.spyOn(remoteKeys, 'setIntercepting').mockResolvedValue();
    remote.setCameraScreenActive(false);

    remoteKeys.pressKey('enter');

    expect(shutter.pressShutter).not.toHaveBeenCalled();
  });
});

describe('interception', () => {
  it('leaves the keys to the system while remoteEnabled is off', async () => {
    const { remoteKeys } = await createFixture({ remoteEnabled: false });

    expect(remoteKeys.store.getState().isIntercepting).toBe(false);
  });

  it('intercepts the keys when remoteEnabled is turned on', async () => {
    const { remoteKeys, settings } = await createFixture({ remoteEnabled: false });

    settings.updateSettings({ remoteEnabled: true });

    expect(remoteKeys.store.getState().isIntercepting).toBe(true);
  });

  it('returns the keys to the system when the Camera screen is left', async () => {
    const { remote, remoteKeys } = await createFixture();

    remote.setCameraScreenActive(false);

    expect(remoteKeys.store.getState().isIntercepting).toBe(false);
  });

  it('reports a failure to intercept the keys', async () => {
    const { remoteKeys, settings, notices } = await createFixture({ remoteEnabled: false });
    jest.spyOn(remoteKeys, 'setIntercepting').mockRejectedValue(new Error('No activity'));

    settings.updateSettings({ remoteEnabled: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(notices).toMatchObject([{ tone: 'error', message: 'The remote shutter could not be set up.' }]);
  });
});

describe('connection', () => {
  it('is connected by the first press of a remote that the system does not list', async () => {
    const { remote, remoteKeys } = await createFixture({ hasInputDevice: false });

    remoteKeys.pressKey('volume');

    expect(remote.store.getState().isConnected).toBe(true);
  });

  it('is connected at start-up when an input device is present', async () => {
    const { remote } = await createFixture({ hasInputDevice: true });

    expect(remote.store.getState().isConnected).toBe(true);
  });

  it('is disconnected when the input device is removed', async () => {
    const { remote, remoteKeys } = await createFixture({ hasInputDevice: true });

    remoteKeys.store.setState({ hasInputDevice: false });

    expect(remote.store.getState().isConnected).toBe(false);
  });
});

describe('button test', () => {
  async function createButtonTestFixture() {
    const fixture = await createFixture();
    fixture.remote.setCameraScreenActive(false);
    fixture.releaseLease();
    const stopButtonTest = fixture.remote.startButtonTest();
    await jest.advanceTimersByTimeAsync(0);
    return { ...fixture, stopButtonTest };
  }

  it('counts a press without pressing the shutter', async () => {
    const { remote, remoteKeys, shutter } = await createButtonTestFixture();

    remoteKeys.pressKey('volume');

    expect(remote.store.getState().pressCount).toBe(1);
    expect(shutter.pressShutter).not.toHaveBeenCalled();
  });

  it('keeps the camera running', async () => {
    const { camera } = await createButtonTestFixture();

    expect(camera.store.getState().status).toBe('running');
  });

  it('releases the camera and the keys when it stops', async () => {
    const { camera, remoteKeys, stopButtonTest } = await createButtonTestFixture();

    stopButtonTest();
    await jest.advanceTimersByTimeAsync(0);

    expect(camera.store.getState().status).toBe('off');
    expect(remoteKeys.store.getState().isIntercepting).toBe(false);
  });
});
