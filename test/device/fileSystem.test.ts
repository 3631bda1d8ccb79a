import { requireNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';

import { createDeviceFileSystem } from '@/device/storage/fileSystem';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo', () => {
  const nativeModule = { excludeFromBackup: jest.fn() };
  return { ...jest.requireActual('expo'), requireNativeModule: () => nativeModule };
});

it('excludes the media directory from backups', () => {
  const fileSystem = createDeviceFileSystem();

  const [directoryUri] = requireNativeModule('BackupExclusion').excludeFromBackup.mock.lastCall;
  expect(fileSystem.getUri('media/photo.jpg')).toBe(Paths.join(directoryUri, 'photo.jpg'));
});

it('creates a file on opening, and reads and writes at offsets', async () => {
  const file = await createDeviceFileSystem().openFile('media/clip.mp4');

  file.writeBytes(0, Uint8Array.of(1, 2, 3, 4));
  file.writeBytes(1, Uint8Array.of(9));

  expect([...(await file.readBytes(1, 2))]).toEqual([9, 3]);
});

it('replaces the target of a move', async () => {
  const fileSystem = createDeviceFileSystem();
  await fileSystem.writeFile('cache/new.jpg', Uint8Array.of(1, 2));
  await fileSystem.writeFile('media/old.jpg', Uint8Array.of(3));

  await fileSystem.moveFile('cache/new.jpg', 'media/old.jpg');

  expect(await fileSystem.getFileInfo('media/old.jpg')).toEqual({ sizeBytes: 2 });
  expect(await fileSystem.getFileInfo('cache/new.jpg')).toBeNull();
});

it('creates the cache directory again after the system has deleted it', () => {
  const fileSystem = createDeviceFileSystem();
  const cacheDirectory = new Directory(Paths.dirname(fileSystem.getUri('cache/first.csv')));
  cacheDirectory.delete();

  fileSystem.getUri('cache/second.csv');

  expect(cacheDirectory.exists).toBe(true);
});
