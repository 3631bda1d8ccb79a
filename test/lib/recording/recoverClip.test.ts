import { createMemoryFileSystem } from '@/dev/fakes/memoryFileSystem';
import { recoverClip } from '@/lib/recording/recoverClip';
import { AAC_FORMAT, PCM_FORMAT } from '@/test/fakes/encodedPackets';
import { createRange, readClipPackets } from '@/test/support/readClipPackets';
import { truncateInFrame, writeTestClip } from '@/test/support/writeTestClip';

const PATH = 'media/clip.mp4';

async function createClip(options) {
  const fileSystem = createMemoryFileSystem();
  await writeTestClip({ fileSystem }, { path: PATH, durationS: 4, isFragmented: true, ...options });
  return fileSystem;
}

it.each([
  ['clip.mp4', AAC_FORMAT],
  ['clip.mov', PCM_FORMAT],
])('turns a truncated %s into a plain file with each complete frame', async (fileName, audioFormat) => {
  const path = `media/${fileName}`;
  const fileSystem = await createClip({ path, audioFormat });
  truncateInFrame(fileSystem, path, 81);

  expect(await recoverClip(fileSystem, path)).toEqual({ size: { width: 36, height: 64 }, durationMs: 2700 });

  const { frameIndices, audioPackets, isFragmented } = await readClipPackets(fileSystem, fileName);
  expect({ frameIndices, isFragmented }).toEqual({ frameIndices: createRange(0, 80), isFragmented: false });
  expect(audioPackets.at(-1).timestamp + audioPackets.at(-1).duration).toBeCloseTo(2.5, 1);
});

it('leaves a plain clip unchanged', async () => {
  const fileSystem = await createClip({ isFragmented: false });
  const bytes = fileSystem.files.get(PATH);

  expect(await recoverClip(fileSystem, PATH)).toMatchObject({ durationMs: 4000 });
  expect(fileSystem.files.get(PATH)).toBe(bytes);
});

it.each([
  ['does not fit', (fileSystem) => (fileSystem.freeBytes = 150e6)],
  ['cannot replace it', (fileSystem) => jest.spyOn(fileSystem, 'moveFile').mockRejectedValue(new Error('I/O error'))],
])('keeps the fragmented clip when the copy %s', async (_, applyFault) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const fileSystem = await createClip();
  const bytes = fileSystem.files.get(PATH);
  applyFault(fileSystem);

  expect(await recoverClip(fileSystem, PATH)).toMatchObject({ durationMs: 4000 });
  expect([...fileSystem.files]).toEqual([[PATH, bytes]]);
});

it('rejects a truncated plain clip', async () => {
  const fileSystem = await createClip({ isFragmented: false });
  truncateInFrame(fileSystem, PATH, 81);

  await expect(recoverClip(fileSystem, PATH)).rejects.toThrow();
});

it('rejects a missing file without creating it', async () => {
  const fileSystem = createMemoryFileSystem();

  await expect(recoverClip(fileSystem, PATH)).rejects.toThrow('path must be an existing file');
  expect(fileSystem.files.size).toBe(0);
});
