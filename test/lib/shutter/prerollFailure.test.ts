import { SENSOR_SIZE } from '@/test/fakes/fakeCamera';
import { createShutterFixture } from '@/test/support/createShutterFixture';

const MESSAGE = '“Before I press” is not working. You can still shoot without it.';

const START_FAILURES = [
  ['the profile is rejected', (fixture) => fixture.rejectProfile('preroll')],
  [
    'the encoder is rejected',
    ({ packetEncoder }) => packetEncoder.startEncoding.mockRejectedValue(new Error('no codec')),
  ],
  ['the encoder emits nothing', ({ packetEncoder }) => packetEncoder.startEncoding.mockResolvedValue(undefined)],
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

it.each(START_FAILURES)('says so and takes a still for a waiting tap when %s', async (_, applyFailure) => {
  const fixture = await createShutterFixture();
  applyFailure(fixture);

  fixture.settings.updateSettings({ prerollSeconds: 5 });
  const completion = fixture.tapShutter();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await completion).toMatchObject([{ source: 'manual', prerollSeconds: 0, ...SENSOR_SIZE }]);
  expect(fixture.listMessages()).toEqual([MESSAGE]);
  expect(fixture.shutter.store.getState().isPrerollAvailable).toBe(false);
  expect(fixture.settings.store.getState().prerollSeconds).toBe(5);
});

it('continues a clip with the recorder when the encoder fails', async () => {
  const { shutter, packetEncoder, tapShutter } = await createShutterFixture({ prerollSeconds: 5 });
  shutter.startRecording('manual');
  await jest.advanceTimersByTimeAsync(2000);

  packetEncoder.emitError(new Error('codec reclaimed'));
  await jest.advanceTimersByTimeAsync(1000);

  expect(await tapShutter()).toMatchObject([{ source: 'preroll' }, { source: 'manual', durationMs: 1000 }]);
});

it('ends a clip when the encoder has been silent for 10 s', async () => {
  const { packetEncoder, tapShutter } = await createShutterFixture({ prerollSeconds: 5, prerollOutput: 'clip' });
  await jest.advanceTimersByTimeAsync(2000);
  await packetEncoder.stopEncoding();

  const completion = tapShutter();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await completion).toMatchObject([{ durationMs: 2033 }]);
});

it('tries pre-roll again at another resolution', async () => {
  const { packetEncoder, settings, shutter } = await createShutterFixture({ prerollSeconds: 5, clipResolution: '4K' });
  packetEncoder.emitError(new Error('4K is not supported'));
  await jest.advanceTimersByTimeAsync(0);

  settings.updateSettings({ clipResolution: '1080' });
  await jest.advanceTimersByTimeAsync(0);

  expect(shutter.store.getState().isPrerollAvailable).toBe(true);
  expect(packetEncoder.isEncoding()).toBe(true);
});

it('keeps pre-roll after a camera failure that also occurs without it', async () => {
  const { cameraSession, camera, settings, packetEncoder, listMessages } = await createShutterFixture();
  const startSession = cameraSession.startSession.getMockImplementation();
  cameraSession.startSession.mockRejectedValue(new Error('camera in use'));
  settings.updateSettings({ prerollSeconds: 5 });
  await jest.advanceTimersByTimeAsync(1000);

  cameraSession.startSession.mockImplementation(startSession);
  camera.restartSession();
  await jest.advanceTimersByTimeAsync(0);

  expect(packetEncoder.isEncoding()).toBe(true);
  expect(listMessages()).toEqual([]);
});
