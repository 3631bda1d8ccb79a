import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { createDeviceThumbnailGenerator } from '@/device/media/thumbnailGenerator';
import { createDeviceFileSystem } from '@/device/storage/fileSystem';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: () => ({ excludeFromBackup() {} }) }));
jest.mock('expo-image-manipulator', () => ({ SaveFormat: {}, ImageManipulator: { manipulate: jest.fn() } }));

/** An image is text here, and resizing appends the width to it. */
function createResizedContext(sourceUri, width) {
  async function saveAsync() {
    const outputFile = new File(Paths.cache, 'output.jpg');
    outputFile.write(`${await new File(sourceUri).text()}, ${width} px`);
    return { uri: outputFile.uri };
  }
  return { renderAsync: async () => ({ saveAsync, release() {} }), release() {} };
}

function createFixture(readFrameJpeg) {
  ImageManipulator.manipulate.mockImplementation((uri) => ({
    resize: ({ width }) => createResizedContext(uri, width),
  }));
  const fileSystem = createDeviceFileSystem();
  const reader = { readFrameJpeg, closeVideo: jest.fn() };
  const generator = createDeviceThumbnailGenerator(fileSystem, { openVideo: async () => reader });

  async function createThumbnail(kind, sourcePath) {
    await generator.writeThumbnail({ kind, sourcePath, targetPath: 'media/thumbnail.jpg' });
    return new File(fileSystem.getUri('media/thumbnail.jpg')).text();
  }

  return { fileSystem, reader, createThumbnail };
}

it('downscales a photo', async () => {
  const { fileSystem, createThumbnail } = createFixture();
  await fileSystem.writeFile('media/photo.jpg', new TextEncoder().encode('photo'));

  expect(await createThumbnail('photo', 'media/photo.jpg')).toBe('photo, 480 px');
});

it('downscales the first frame of a clip', async () => {
  const { createThumbnail } = createFixture(async (timeS) => new TextEncoder().encode(`frame at ${timeS} s`));

  expect(await createThumbnail('clip', 'media/clip.mp4')).toBe('frame at 0 s, 480 px');
});

it('closes a clip whose first frame cannot be read', async () => {
  const { reader, createThumbnail } = createFixture(() => Promise.reject(new Error('decoder error')));

  await expect(createThumbnail('clip', 'media/clip.mp4')).rejects.toThrow('decoder error');
  expect(reader.closeVideo).toHaveBeenCalledTimes(1);
});
