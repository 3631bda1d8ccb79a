import { createShutterFixture } from '@/test/support/createShutterFixture';
import { createRange, readClipPackets } from '@/test/support/readClipPackets';

const SETTINGS = { prerollSeconds: 5, prerollOutput: 'clip' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function tapAfter(fixture, delayMs, press = {}) {
  await jest.advanceTimersByTimeAsync(delayMs);
  const completion = fixture.tapShutter(press);
  await jest.advanceTimersByTimeAsync(3100);
  const [capture] = await completion;
  return { capture, ...(await readClipPackets(fixture.fileSystem, capture.mediaPath)) };
}

it('saves the 5 s before a tap and the 3 s after it', async () => {
  const fixture = await createShutterFixture(SETTINGS);

  const { capture, frameIndices } = await tapAfter(fixture, 10_000);

  expect(frameIndices).toEqual(createRange(150, 389));
  expect(capture).toMatchObject({ kind: 'clip', source: 'preroll', durationMs: 8000, prerollSeconds: 5 });
});

it('dates a clip by its first frame', async () => {
  const fixture = await createShutterFixture(SETTINGS);
  const encoderStartedAtMs = Date.now();

  const { capture } = await tapAfter(fixture, 10_000);

  expect(Date.parse(capture.createdAt)).toBe(encoderStartedAtMs + 5000);
});

it('starts on a key frame when the ring has wrapped three times and the tap falls between key frames', async () => {
  const fixture = await createShutterFixture(SETTINGS);

  const { capture, videoPackets, frameIndices } = await tapAfter(fixture, 22_200);

  expect(videoPackets[0].type).toBe('key');
  expect(frameIndices).toEqual(createRange(510, 755));
  expect(capture.prerollSeconds).toBe(5.2);
});

it('records the real pre-roll of a tap before the buffer is full', async () => {
  const fixture = await createShutterFixture(SETTINGS);

  const { capture } = await tapAfter(fixture, 1200);

  expect(capture).toMatchObject({ prerollSeconds: 1.2, durationMs: 4200 });
});

it('saves a second clip for a tap during the first', async () => {
  const fixture = await createShutterFixture(SETTINGS);
  await jest.advanceTimersByTimeAsync(6000);
  const firstCompletion = fixture.tapShutter();

  const second = await tapAfter(fixture, 1000);

  expect(await firstCompletion).toMatchObject([{ durationMs: 8000 }]);
  expect(second.frameIndices).toEqual(createRange(60, 299));
});

it('saves the halved pre-roll under memory pressure', async () => {
  const fixture = await createShutterFixture(SETTINGS);
  await jest.advanceTimersByTimeAsync(6000);
  fixture.deviceHealth.emitMemoryPressure();

  const { capture } = await tapAfter(fixture, 0);

  expect(capture).toMatchObject({ prerollSeconds: 2, durationMs: 5000, thermalReduced: false });
});

it.each([
  { mountRotation: 0, rotation: 90, width: 1080, height: 1920 },
  { mountRotation: 90, rotation: 180, width: 1920, height: 1080 },
  { mountRotation: 180, rotation: 270, width: 1080, height: 1920 },
  { mountRotation: 270, rotation: 0, width: 1920, height: 1080 },
])('saves an upright clip at a mount rotation of $mountRotation', async ({ mountRotation, rotation, ...size }) => {
  const fixture = await createShutterFixture(SETTINGS);
  fixture.fakeCamera.emitRotation(mountRotation);

  const clip = await tapAfter(fixture, 0);

  expect(clip).toMatchObject({ rotation, capture: size });
});

it('saves a silent clip without microphone access', async () => {
  const fixture = await createShutterFixture(SETTINGS);
  fixture.fakePermissions.store.setState({ microphone: 'denied' });
  await fixture.permissions.refreshStatuses();

  const { capture, audioPackets } = await tapAfter(fixture, 1000);

  expect(capture.durationMs).toBe(4000);
  expect(audioPackets).toEqual([]);
});

it('starts a long-press clip in the buffer, and stores it unfragmented at the next tap', async () => {
  const { shutter, tapShutter, fileSystem } = await createShutterFixture(SETTINGS);
  await jest.advanceTimersByTimeAsync(6000);
  shutter.startRecording('manual');
  await jest.advanceTimersByTimeAsync(7000);

  const [capture] = await tapShutter();

  expect(await readClipPackets(fileSystem, capture.mediaPath)).toMatchObject({
    frameIndices: createRange(30, 390),
    isFragmented: false,
  });
  expect(await fileSystem.listFileNames('cache')).toEqual([]);
});
