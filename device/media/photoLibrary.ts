import { Asset } from 'expo-media-library';

import type { FileSystem } from '@/lib/services/fileSystem';
import type { PhotoLibrary } from '@/lib/services/photoLibrary';

export function createDevicePhotoLibrary(fileSystem: FileSystem): PhotoLibrary {
  return {
    async addFile(path) {
      // Passing an album, or reading a property of the asset, would require read access.
      await Asset.create(fileSystem.getUri(path));
    },
  };
}
