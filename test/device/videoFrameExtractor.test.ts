import { createVideoPlayer } from 'expo-video';

import { createMemoryFileSystem } from '@/dev/fakes/memoryFileSystem';
import { createDeviceVideoFrameExtractor } from '@/device/media/videoFrameExtractor';

const mockReleasedNames = [];

function mockSharedObject(name, members = {}) {
  return { ...members, release: () => mockReleasedNames.push(name) };
}

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const renderAsync = async () => mockSharedObject('image', { saveAsync: async () => ({ uri: 'frame.jpg' }) });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => mockSharedObject('context', { renderAsync }) },
  };
});
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => Uint8Array.of(0xff, 0xd8), delete: () => mockReleasedNames.push(uri) })),
}));

/** As on iOS, the player reports `statusEvent` after `replaceAsync` has resolved, and has no frames until then. */
function openVideo(statusEvent) {
  mockReleasedNames.length = 0;
  let statusListener;
  let isLoaded = false;
  const player = mockSharedObject('player', {
    addListener: (_, listener) => (statusListener = listener),
    replaceAsync: jest.fn(async () => {
      setTimeout(() => {
        isLoaded = true;
        statusListener(statusEvent);
      });
    }),
    generateThumbnailsAsync: jest.fn(async () => (isLoaded ? [mockSharedObject('frame')] : [])),
  });
  createVideoPlayer.mockReturnValue(player);
  return {
    player,
    pendingReader: createDeviceVideoFrameExtractor(createMemoryFileSystem()).openVideo('media/clip.mp4'),
  };
}

it('returns the JPEG of the frame at the requested time', async () => {
  const { player, pendingReader } = openVideo({ status: 'readyToPlay' });

  expect(await (await pendingReader).readFrameJpeg(1.25)).toEqual(Uint8Array.of(0xff, 0xd8));
  expect(player.replaceAsync).toHaveBeenCalledWith('file:///container/media/clip.mp4');
  expect(player.generateThumbnailsAsync).toHaveBeenCalledWith([1.25]);
});

it('releases each native object and the temporary file', async () => {
  const reader = await openVideo({ status: 'readyToPlay' }).pendingReader;

  await reader.readFrameJpeg(0);
  reader.closeVideo();

  expect(mockReleasedNames.sort()).toEqual(['context', 'frame', 'frame.jpg', 'image', 'player']);
});

it('rejects and releases the player when the file cannot be loaded', async () => {
  const { pendingReader } = openVideo({ status: 'error', error: { message: 'unsupported format' } });

  await expect(pendingReader).rejects.toThrow('unsupported format');
  expect(mockReleasedNames).toEqual(['player']);
});
