import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { deleteAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { DirectoryName, FileHandle, FilePath, FileSystem } from '@/lib/services/fileSystem';
import { excludeFromBackup } from '@/modules/device-events';

function openFileHandle(file: File): FileHandle {
  // iOS cannot open a file that does not exist.
  if (!file.exists) file.create();
  const handle = file.open(FileMode.ReadWrite);
  return {
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    writeBytes(offset, bytes) {
      handle.offset = offset;
      handle.writeBytes(bytes);
    },
    closeFile: async () => handle.close(),
  };
}

export function createDeviceFileSystem(): FileSystem {
  const directories: Record<DirectoryName, Directory> = {
    media: new Directory(Paths.document, 'media'),
    cache: new Directory(Paths.cache, 'eyering'),
  };
  directories.media.create({ idempotent: true });
  excludeFromBackup(directories.media.uri);

  function getDirectory(directoryName: DirectoryName): Directory {
    // Android may delete the cache directory while the app runs.
    if (directoryName === 'cache') directories.cache.create({ idempotent: true, intermediates: true });
    return directories[directoryName];
  }

  function getFile(path: FilePath): File {
    const [directoryName, fileName] = path.split('/');
    return new File(getDirectory(directoryName as DirectoryName), fileName);
  }

  // Listing and deleting use the legacy API because it runs off the JS thread; both can involve thousands of files.
  return {
    getUri: (path) => getFile(path).uri,
    listFileNames: async (directoryName) => readDirectoryAsync(getDirectory(directoryName).uri),
    async getFileInfo(path) {
      const file = getFile(path);
      return file.exists ? { sizeBytes: file.size } : null;
    },
    readFile: async (path) => getFile(path).bytes(),
    writeFile: async (path, bytes) => getFile(path).write(bytes),
    openFile: async (path) => openFileHandle(getFile(path)),
    moveFile: async (sourcePath, targetPath) => getFile(sourcePath).move(getFile(targetPath), { overwrite: true }),
    deleteFile: async (path) => deleteAsync(getFile(path).uri, { idempotent: true }),
    getFreeBytes: () => Paths.availableDiskSpace,
  };
}
