import { createMemoryFileSystem } from '@/dev/fakes/memoryFileSystem';
import { correctFringe } from '@/lib/fringe/correctFringe';
import { createScriptedImageProcessor } from '@/test/fakes/scriptedImageProcessor';
import { encodeWithCameraExif } from '@/test/support/jpegFixtures';

const PATHS = { sourcePath: 'media/original.jpg', targetPath: 'media/corrected.jpg' };

function createDependencies(sourceBytes) {
  const fileSystem = createMemoryFileSystem(new Map([[PATHS.sourcePath, Buffer.from(sourceBytes)]]));
  return { fileSystem, imageProcessor: createScriptedImageProcessor() };
}

async function createJpegWithDeclaredSize(width, height) {
  const bytes = await encodeWithCameraExif();
  const frameHeaderOffset = bytes.lastIndexOf(Buffer.of(0xff, 0xc0));
  bytes.writeUInt16BE(height, frameHeaderOffset + 5);
  bytes.writeUInt16BE(width, frameHeaderOffset + 7);
  return bytes;
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

it.each([
  ['applied', [PATHS.sourcePath, PATHS.targetPath]],
  ['skipped', [PATHS.sourcePath]],
])('keeps the original byte for byte when the correction is %s', async (outcome, expectedPaths) => {
  const sourceBytes = await encodeWithCameraExif();
  const { fileSystem, imageProcessor } = createDependencies(sourceBytes);
  imageProcessor.outcome = outcome;

  expect(await correctFringe({ fileSystem, imageProcessor }, PATHS)).toBe(outcome);
  expect([...fileSystem.files.keys()]).toEqual(expectedPaths);
  expect(fileSystem.files.get(PATHS.sourcePath)).toEqual(sourceBytes);
});

it.each([
  ['a truncated JPEG', async () => (await encodeWithCameraExif()).subarray(0, -10)],
  ['a JPEG over 100 MP', () => createJpegWithDeclaredSize(10_001, 10_000)],
  ['an empty file', async () => new Uint8Array()],
])('skips %s without decoding it', async (_, createBytes) => {
  const dependencies = createDependencies(await createBytes());

  expect(await correctFringe(dependencies, PATHS)).toBe('skipped');
  expect(dependencies.imageProcessor.removeFringes).not.toHaveBeenCalled();
});

it('corrects a JPEG of exactly 100 MP', async () => {
  const dependencies = createDependencies(await createJpegWithDeclaredSize(10_000, 10_000));

  expect(await correctFringe(dependencies, PATHS)).toBe('applied');
});

it('skips the photo when the image processor fails', async () => {
  const dependencies = createDependencies(await encodeWithCameraExif());
  dependencies.imageProcessor.removeFringes.mockRejectedValue(new Error('out of memory'));

  expect(await correctFringe(dependencies, PATHS)).toBe('skipped');
});

it('leaves no file at targetPath when the disk fills during the write', async () => {
  const { fileSystem, imageProcessor } = createDependencies(await encodeWithCameraExif());
  fileSystem.writeFile = async (path, bytes) => {
    fileSystem.files.set(path, bytes.subarray(0, 100));
    throw new Error('no space left on device');
  };

  expect(await correctFringe({ fileSystem, imageProcessor }, PATHS)).toBe('skipped');
  expect(fileSystem.files.has(PATHS.targetPath)).toBe(false);
});
