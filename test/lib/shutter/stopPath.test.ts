import { createShutterFixture } from '@/test/support/createShutterFixture';
import { readClipPackets } from '@/test/support/readClipPackets';

const STOP_CASES = [
  {
    stopReason: 'background',
    applyCondition: ({ appLifecycle }) => appLifecycle.setForeground(false),
    message: 'Recording stopped when you left Eyering. The clip is saved.',
  },
  {
    stopReason: 'thermalCritical',
    applyCondition: ({ deviceHealth }) => deviceHealth.setThermalState('critical'),
    message: 'Too hot to keep recording. The clip is saved.',
  },
  {
    stopReason: 'lowStorage',
    applyCondition({ fileSystem, freeSpace }) {
      fileSystem.freeBytes = 99e6;
      freeSpace.refreshFreeSpace();
    },
    message: 'No room to keep recording. The clip is saved.',
  },
  {
    stopReason: 'cameraError',
    applyCondition: ({ fakeCamera }) => fakeCamera.emitCameraEvent({ type: 'interrupted', reason: 'other' }),
    message: 'Recording was interrupted. The clip is saved up to that point.',
  },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe.each([0, 5])('with %i s of pre-roll', (prerollSeconds) => {
  async function recordFor(durationMs, settings = {}) {
    const fixture = await createShutterFixture({ prerollSeconds, ...settings });
    const { completion } = fixture.shutter.startRecording('manual');
    await jest.advanceTimersByTimeAsync(durationMs);
    return { ...fixture, completion };
  }

  // No timer is advanced before `completion`, because Android stops timers in the background.
  it.each(STOP_CASES)(
    'stores the first 4 s of a clip at $stopReason',
    async ({ stopReason, applyCondition, message }) => {
      const fixture = await recordFor(4000);

      applyCondition(fixture);
      const [capture] = await fixture.completion;
      await jest.advanceTimersByTimeAsync(0);

      const { frameIndices } = await readClipPackets(fixture.fileSystem, capture.mediaPath);
      expect(frameIndices.length / 30).toBeCloseTo(4, 1);
      expect(fixture.shutter.store.getState()).toMatchObject({
        recording: null,
        pendingSaveCount: 0,
        lastStopReason: stopReason,
      });
      expect(fixture.listMessages().at(-1)).toBe(message);
    },
  );

  it('records again after a return from the background', async () => {
    const { appLifecycle, shutter, tapShutter } = await recordFor(4000);
    appLifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(1000);
    appLifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    shutter.startRecording('manual');
    await jest.advanceTimersByTimeAsync(1000);

    expect(await tapShutter()).toMatchObject([{ kind: 'clip' }]);
  });

  it('stores a 4K clip at a serious thermal state, and continues at 1080p', async () => {
    const { deviceHealth, tapShutter, cameraSession } = await recordFor(4000, { clipResolution: '4K' });
    cameraSession.startSession.mockClear();

    deviceHealth.setThermalState('serious');
    await jest.advanceTimersByTimeAsync(2000);

    expect(cameraSession.startSession).toHaveBeenCalledTimes(1);
    expect(await tapShutter()).toMatchObject([
      { width: 2160, thermalReduced: false, durationMs: expect.closeTo(4000, -2) },
      { width: 1080, thermalReduced: true, durationMs: expect.closeTo(2000, -2) },
    ]);
  });

  it('leaves a 720p clip whole at a serious thermal state', async () => {
    const { deviceHealth, tapShutter } = await recordFor(1000, { clipResolution: '720' });

    deviceHealth.setThermalState('serious');
    await jest.advanceTimersByTimeAsync(1000);

    expect(await tapShutter()).toMatchObject([{ width: 720 }]);
  });

  it('returns to 4K at a nominal thermal state only after the clip has ended', async () => {
    const { deviceHealth, tapShutter, camera } = await recordFor(1000, { clipResolution: '4K', prerollOutput: 'clip' });
    deviceHealth.setThermalState('serious');
    await jest.advanceTimersByTimeAsync(1000);

    deviceHealth.setThermalState('nominal');
    await jest.advanceTimersByTimeAsync(1000);
    expect(camera.store.getState().output.resolution).toBe('1080');
    await tapShutter();

    expect(camera.store.getState().output.resolution).toBe('4K');
  });
});

it('keeps the written part of a pre-roll recording after a failed write', async () => {
  const { shutter, fileSystem, listMessages } = await createShutterFixture({ prerollSeconds: 5 });
  const failAtMs = Date.now() + 3200;
  const { openFile } = fileSystem;
  jest.spyOn(fileSystem, 'openFile').mockImplementationOnce(async (path) => {
    const handle = await openFile(path);
    function writeBytes(offset, bytes) {
      if (Date.now() >= failAtMs) throw new Error('disk full');
      handle.writeBytes(offset, bytes);
    }
    return { ...handle, writeBytes };
  });

  const { completion } = shutter.startRecording('manual');
  await jest.advanceTimersByTimeAsync(6000);

  expect(await completion).toMatchObject([{ durationMs: 3000 }]);
  expect(shutter.store.getState().recording).toBeNull();
  expect(listMessages()).toContain('Saving was interrupted. Eyering kept what it could of the clip.');
});
