import { createFakeAppLifecycle } from '@/dev/fakes/fakeAppLifecycle';
import { createMemoryFileSystem } from '@/dev/fakes/memoryFileSystem';
import { PCM_FORMAT } from '@/test/fakes/encodedPackets';
import { createRange, readClipPackets } from '@/test/support/readClipPackets';
import { writeTestClip } from '@/test/support/writeTestClip';

/** 960 KB of samples. */
const LARGE_CLIP = { path: 'media/clip.mov', durationS: 10, audioFormat: PCM_FORMAT };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => jest.clearAllTimers());

function createStorage() {
  return { fileSystem: createMemoryFileSystem(), appLifecycle: createFakeAppLifecycle() };
}

function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

it('yields the JS thread before half of a large clip is written', async () => {
  const storage = createStorage();

  void writeTestClip(storage, LARGE_CLIP);
  await flushMicrotasks();

  expect(storage.fileSystem.files.get(LARGE_CLIP.path).length).toBeLessThan(480_000);
});

it('completes a large clip without timers once the app is in the background', async () => {
  const storage = createStorage();
  const written = writeTestClip(storage, LARGE_CLIP);
  await flushMicrotasks();

  storage.appLifecycle.setForeground(false);

  expect(await written).toEqual({ size: { width: 36, height: 64 }, durationMs: 10_000 });
});

it.each([0, 2])('keeps writing video to disk when the audio ends after %i s', async (audioDurationS) => {
  const storage = createStorage();
  const stopped = new Promise(() => {});

  void writeTestClip(storage, { path: 'media/clip.mp4', durationS: 8, audioDurationS, isFragmented: true, stopped });
  await flushMicrotasks();

  expect((await readClipPackets(storage.fileSystem, 'clip.mp4')).frameIndices).toEqual(createRange(0, 224));
});

it.each([1, 2, 4, 5])('rejects and closes the file when write %i fails', async (failingWriteNumber) => {
  let writeCount = 0;
  const handle = {
    closeFile: jest.fn(async () => {}),
    writeBytes() {
      if (++writeCount === failingWriteNumber) throw new Error('disk full');
    },
  };

  const written = writeTestClip(
    { fileSystem: { openFile: async () => handle } },
    { path: 'media/clip.mp4', durationS: 0.4 },
  );

  await expect(written).rejects.toBeDefined();
  expect(handle.closeFile).toHaveBeenCalledTimes(1);
});
