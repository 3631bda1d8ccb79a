import { readJpegMetadata } from '@/lib/jpeg/readJpegMetadata';
import type { FilePath, FileSystem } from '@/lib/services/fileSystem';
import type { StillCamera, StillPhoto } from '@/lib/services/stillCamera';

import { getNativePath, type CaptureDependencies } from './captureDependencies';
import { requireProfile } from './captureOutput';

/** Reads the whole file, because some vendors put megabytes of metadata before the frame header. */
async function readStillPhoto(fileSystem: FileSystem, path: FilePath): Promise<StillPhoto> {
  const { size, iso, shutterS } = readJpegMetadata(await fileSystem.readFile(path));
  return { size, exposure: iso === null || shutterS === null ? null : { iso, shutterS } };
}

export function createStillCamera({ cameraSession, mountOrientation, fileSystem }: CaptureDependencies): StillCamera {
  return {
    async takePhoto(path) {
      const { output } = requireProfile(cameraSession.getCaptureOutput(), 'photo');
      output.outputOrientation = mountOrientation.getOrientation();
      // The system still plays the shutter sound in regions that require it.
      const photo = await output.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {});
      try {
        await photo.saveToFileAsync(getNativePath(fileSystem, path));
      } finally {
        photo.dispose();
      }
      return readStillPhoto(fileSystem, path);
    },
  };
}
