import { createShutterFixture } from '@/test/support/createShutterFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('starts a clip at one tap and stops it at the next', async () => {
  const { tapShutter, shutter } = await createShutterFixture({ prerollOutput: 'clip', clipResolution: '720' });

  const completion = tapShutter();
  expect(shutter.store.getState().recording).toEqual({ startedAtMs: Date.now(), source: 'manual' });
  await jest.advanceTimersByTimeAsync(4000);
  await tapShutter();

  expect(await completion).toMatchObject([
    { kind: 'clip', source: 'manual', width: 720, height: 1280, durationMs: 4000, prerollSeconds: 0 },
  ]);
});

it('changes from the photo profile to the video profile and back for a long press', async () => {
  const { shutter, listStartedOutputs } = await createShutterFixture();

  shutter.startRecording('manual');
  await jest.advanceTimersByTimeAsync(2000);
  await shutter.stopRecording('user');

  expect(listStartedOutputs().map((output) => output.profile)).toEqual(['photo', 'video', 'photo']);
});

it('applies a new resolution only after the clip has ended', async () => {
  const { tapShutter, settings, camera } = await createShutterFixture({ prerollOutput: 'clip' });
  tapShutter();
  await jest.advanceTimersByTimeAsync(1000);

  settings.updateSettings({ clipResolution: '4K' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(await tapShutter()).toMatchObject([{ width: 1080, durationMs: 2000 }]);
  expect(camera.store.getState().output).toMatchObject({ resolution: '4K' });
});

it('starts the next clip only after the recorder has finished the previous one', async () => {
  const { tapShutter, listMessages } = await createShutterFixture({ prerollOutput: 'clip' });
  const firstCompletion = tapShutter();
  await jest.advanceTimersByTimeAsync(1000);

  tapShutter();
  tapShutter();
  await jest.advanceTimersByTimeAsync(2000);

  expect([...(await firstCompletion), ...(await tapShutter())]).toMatchObject([
    { durationMs: 1000 },
    { durationMs: 2000 },
  ]);
  expect(listMessages()).toEqual([]);
});

it('times out, shows a message and stays usable when the recorder never answers a stop', async () => {
  const { tapShutter, videoRecorder, listMessages } = await createShutterFixture({ prerollOutput: 'clip' });
  const startRecording = videoRecorder.startRecording.getMockImplementation();
  videoRecorder.startRecording.mockImplementationOnce(async (...parameters) => {
    await startRecording(...parameters);
    return { stopRecording: () => new Promise(() => {}) };
  });
  tapShutter();
  await jest.advanceTimersByTimeAsync(1000);

  const completion = tapShutter();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await completion).toEqual([]);
  expect(listMessages()).toEqual(['The clip did not finish saving. Eyering will look for it the next time it opens.']);

  tapShutter();
  await jest.advanceTimersByTimeAsync(1000);
  expect(await tapShutter()).toMatchObject([{ durationMs: 1000 }]);
});

it('closes the recording when the recorder cannot start', async () => {
  const { tapShutter, shutter, videoRecorder, listMessages } = await createShutterFixture({ prerollOutput: 'clip' });
  videoRecorder.startRecording.mockRejectedValueOnce(new Error('recorder busy'));

  tapShutter();
  await jest.advanceTimersByTimeAsync(0);

  expect(shutter.store.getState()).toMatchObject({ recording: null, pendingSaveCount: 0 });
  expect(listMessages()).toEqual(['The clip could not be saved.']);
});

it('stores a clip that the recorder ends by itself', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { tapShutter, shutter, videoRecorder } = await createShutterFixture({ prerollOutput: 'clip' });
  const completion = tapShutter();
  await jest.advanceTimersByTimeAsync(2000);

  videoRecorder.endRecording(new Error('encoder reset'));

  expect(await completion).toMatchObject([{ durationMs: 2000 }]);
  expect(shutter.store.getState()).toMatchObject({ recording: null, lastStopReason: 'cameraError' });
});

it('reports a long press whose profile cannot start, and returns to the photo profile', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { shutter, tapShutter, rejectProfile, listMessages } = await createShutterFixture();
  rejectProfile('video');

  shutter.startRecording('manual');
  await jest.advanceTimersByTimeAsync(0);

  expect(listMessages()).toEqual(['The camera was not ready, so nothing was captured.']);
  expect(await tapShutter()).toMatchObject([{ kind: 'photo' }]);
});
