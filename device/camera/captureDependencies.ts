import type { FilePath, FileSystem } from '@/lib/services/fileSystem';

import type { DeviceCameraSession } from './cameraSession';
import type { MountOrientation } from './mountOrientation';

/** What the still camera and the recorder need to write an upright file. */
export type CaptureDependencies = {
  cameraSession: DeviceCameraSession;
  mountOrientation: MountOrientation;
  fileSystem: FileSystem;
};

/** VisionCamera takes an absolute path, not a URI. */
export function getNativePath(fileSystem: FileSystem, path: FilePath): string {
  return decodeURIComponent(fileSystem.getUri(path).replace(/^file:\/\//, ''));
}
