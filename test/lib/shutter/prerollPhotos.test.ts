import ExifReader from 'exifreader';

import { readFrameIndex } from '@/test/fakes/encodedPackets';
import { createShutterFixture } from '@/test/support/createShutterFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Runs the camera for `frameCount` frames after frame 0. Frames in `sharpIndices` get the higher score. */
async function createScoredFixture(frameCount, sharpIndices = []) {
  const fixture = await createShutterFixture({ prerollSeconds: 2 });
  for (let frameIndex = 0; frameIndex <= frameCount; frameIndex++) {
    fixture.fakeCamera.state.exposure = { iso: 100 + frameIndex, shutterS: 1 / 500 };
    const sharpness = { subject: 'circle', score: sharpIndices.includes(frameIndex) ? 90 : 10 };
    fixture.fakeCamera.emitAnalysis({ timestampMs: (frameIndex * 1000) / 30, sharpness });
  }
  await jest.advanceTimersByTimeAsync((frameCount * 1000) / 30);
  const readPhoto = (capture) => fixture.fileSystem.files.get(`media/${capture.mediaPath}`);
  return { ...fixture, readPhoto, listFrameIndices: (captures) => captures.map(readPhoto).map(readFrameIndex) };
}

it('saves the sharpest frame of each tenth of the buffer, and the press frame', async () => {
  const sharpIndices = [31, 41, 42, 50, 59, 63, 66, 77, 80, 86];
  const { tapShutter, listFrameIndices } = await createScoredFixture(90, sharpIndices);

  expect(listFrameIndices(await tapShutter())).toEqual([...sharpIndices, 90]);
});

it('stores the photos as one burst, and no clip', async () => {
  const { tapShutter, fileSystem } = await createScoredFixture(90);

  const captures = await tapShutter();

  const expected = { kind: 'photo', source: 'preroll', prerollSeconds: 2, width: 1080, height: 1920, durationMs: null };
  expect(captures).toMatchObject(Array(11).fill({ ...expected, burstId: captures[0].burstId }));
  expect(captures[0].burstId).not.toBeNull();
  expect([...fileSystem.files.keys()].filter((path) => path.endsWith('.mp4'))).toEqual([]);
});

it('gives each photo its own time and exposure, in the record and in Exif', async () => {
  jest.setSystemTime(new Date(2027, 4, 1, 6, 30, 0));
  const { tapShutter, readPhoto } = await createScoredFixture(90, [33]);

  const [capture] = await tapShutter();

  expect(Date.parse(capture.createdAt)).toBe(new Date(2027, 4, 1, 6, 30, 1, 100).getTime());
  expect(capture).toMatchObject({ iso: 133, pressOffsetMs: -1900 });
  expect(ExifReader.load(Buffer.from(readPhoto(capture)))).toMatchObject({
    DateTimeOriginal: { description: '2027:05:01 06:30:01' },
    SubSecTimeOriginal: { description: '100' },
    ISOSpeedRatings: { value: 133 },
  });
});

it('takes the press frame from the time of touch-down', async () => {
  const { tapShutter, listFrameIndices } = await createScoredFixture(90);

  const captures = await tapShutter({ pressedAtMs: Date.now() - 200 });

  expect(listFrameIndices(captures).at(-1)).toBe(84);
});

it('saves every frame of a buffer that holds fewer than eleven', async () => {
  const { tapShutter, listFrameIndices } = await createScoredFixture(3);

  expect(listFrameIndices(await tapShutter())).toEqual([0, 1, 2, 3]);
});

it('gives a remote press the source remote', async () => {
  const { tapShutter } = await createScoredFixture(90);

  expect(await tapShutter({ source: 'remote' })).toMatchObject(Array(11).fill({ source: 'remote', prerollSeconds: 2 }));
});

it('saves five frames from the first motion onward for Trap', async () => {
  const { shutter, listFrameIndices } = await createScoredFixture(90, [70, 76, 83, 88]);

  const { completion } = shutter.captureForTrap({
    trapSessionId: 'session',
    output: 'photos',
    firstMotionTimestampMs: 2500,
  });
  await jest.advanceTimersByTimeAsync(500);

  expect(listFrameIndices(await completion)).toEqual([76, 83, 88, 94, 100]);
});

it('keeps the buffer as a clip when its frames cannot be extracted', async () => {
  const { tapShutter, videoFrameExtractor, listMessages } = await createScoredFixture(60);
  videoFrameExtractor.openVideo.mockRejectedValueOnce(new Error('no decoder'));

  expect(await tapShutter()).toMatchObject([{ kind: 'clip', durationMs: 2033 }]);
  expect(listMessages()).toEqual(['Not every photo could be made, so the moment is kept as a clip.']);
});

it('extracts the photos on return when the decoder fails in the background', async () => {
  const { tapShutter, videoFrameExtractor, appLifecycle } = await createScoredFixture(60);
  videoFrameExtractor.openVideo.mockImplementationOnce(async () => {
    appLifecycle.setForeground(false);
    throw new Error('decoder session invalidated');
  });
  const completion = tapShutter();
  await jest.advanceTimersByTimeAsync(60_000);

  appLifecycle.setForeground(true);

  expect(await completion).toMatchObject(Array(11).fill({ kind: 'photo' }));
});

it('requests sharpness only while pre-roll is on', async () => {
  const { fakeCamera, settings } = await createScoredFixture(1);
  expect(fakeCamera.state.request.sharpness).toMatchObject({ subject: 'circle' });

  settings.updateSettings({ prerollSeconds: 0 });
  await jest.advanceTimersByTimeAsync(0);

  expect(fakeCamera.state.request.sharpness).toBeNull();
});
