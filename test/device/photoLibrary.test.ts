import { Asset } from 'expo-media-library';

import { createMemoryFileSystem } from '@/dev/fakes/memoryFileSystem';
import { createDevicePhotoLibrary } from '@/device/media/photoLibrary';

// Only the call that add-only access permits exists, so a read or album call would throw.
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn(async () => undefined) } }));

it('adds a file with no album and no read', async () => {
  await createDevicePhotoLibrary(createMemoryFileSystem()).addFile('media/photo.jpg');

  expect(Asset.create.mock.calls).toEqual([['file:///container/media/photo.jpg']]);
});
