import { readAllCaptures } from '@/test/support/captureData';
import { createWatchFixture } from '@/test/support/createWatchFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('acks', () => {
  it('captures a photo with source remote', async () => {
    const { sendCommand, captures } = await createWatchFixture();

    expect(await sendCommand('shutter')).toBe('captured');
    expect(await readAllCaptures({ captures })).toMatchObject([{ kind: 'photo', source: 'remote' }]);
  });

  it('saves pre-roll plus 3 s, as the on-screen shutter does', async () => {
    const { sendCommand, captures } = await createWatchFixture({ prerollSeconds: 2, prerollOutput: 'clip' });
    await jest.advanceTimersByTimeAsync(3000);

    await sendCommand('shutter');
    await jest.advanceTimersByTimeAsync(4000);

    const [{ source, prerollSeconds, durationMs }] = await readAllCaptures({ captures });
    expect({ source, prerollSeconds }).toEqual({ source: 'remote', prerollSeconds: 2 });
    expect(durationMs).toBeCloseTo(5000, -2);
  });

  it('records a clip from record until stop', async () => {
    const { sendCommand, captures } = await createWatchFixture();

    expect(await sendCommand('record')).toBe('recording');
    await jest.advanceTimersByTimeAsync(4000);
    expect(await sendCommand('stop')).toBe('stopped');
    await jest.advanceTimersByTimeAsync(1000);

    expect(await readAllCaptures({ captures })).toMatchObject([{ kind: 'clip', source: 'remote', durationMs: 4000 }]);
  });

  it('starts and stops a clip with the shutter when the output is Clip', async () => {
    const { sendCommand } = await createWatchFixture({ prerollOutput: 'clip' });

    expect([await sendCommand('shutter'), await sendCommand('shutter')]).toEqual(['recording', 'stopped']);
  });

  it('starts and cancels the timer with the shutter', async () => {
    const { sendCommand, shutter } = await createWatchFixture();
    shutter.setTimerEnabled(true);

    expect([await sendCommand('shutter'), await sendCommand('shutter')]).toEqual(['timerStarted', 'ready']);
  });

  it('answers a status command without capturing', async () => {
    const { sendCommand, stillCamera } = await createWatchFixture();

    expect(await sendCommand('status')).toBe('ready');
    expect(stillCamera.takePhoto).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  it.each(['status', 'shutter', 'record'])(
    'answers %s with cameraUnavailable while the camera is off',
    async (action) => {
      const { sendCommand, releaseLease } = await createWatchFixture();
      releaseLease();
      await jest.advanceTimersByTimeAsync(0);

      expect(await sendCommand(action)).toBe('cameraUnavailable');
    },
  );

  it('answers storageFull below 100 MB', async () => {
    const { sendCommand, fileSystem } = await createWatchFixture();
    fileSystem.freeBytes = 99e6;
    await jest.advanceTimersByTimeAsync(2000);

    expect(await sendCommand('shutter')).toBe('storageFull');
  });

  it('answers tooHot in the critical thermal state', async () => {
    const { sendCommand, deviceHealth } = await createWatchFixture();
    deviceHealth.setThermalState('critical');

    expect(await sendCommand('shutter')).toBe('tooHot');
  });

  it('follows the ack with saveFailed when the photo fails', async () => {
    const { sendCommand, stillCamera, phoneMessages } = await createWatchFixture();
    stillCamera.takePhoto.mockRejectedValueOnce(new Error('Capture failed'));

    await sendCommand('shutter');

    expect(phoneMessages).toMatchObject([{ result: 'captured' }, { reason: 'saveFailed' }]);
  });

  it('shows saveFailed for a clip that fails after its stop command', async () => {
    const { sendCommand, videoRecorder } = await createWatchFixture();
    videoRecorder.startRecording.mockResolvedValueOnce({ stopRecording: () => Promise.reject(new Error('No file')) });
    await sendCommand('record');

    expect(await sendCommand('stop')).toBe('saveFailed');
  });
});

describe('phone state', () => {
  it('tells the watch when a clip starts and ends on the phone', async () => {
    const { shutter, phoneMessages } = await createWatchFixture();

    shutter.startRecording('manual');
    void shutter.stopRecording('user');

    expect(phoneMessages).toMatchObject([
      { type: 'status', recordingElapsedMs: 0 },
      { type: 'status', recordingElapsedMs: null },
    ]);
  });

  it('follows the connection of the bridge', async () => {
    const { watch, watchBridge } = await createWatchFixture();

    watchBridge.store.setState({ connection: 'unreachable' });
    await jest.advanceTimersByTimeAsync(0);

    expect(watch.store.getState().connection).toBe('unreachable');
  });
});
