import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import type { FileSystem } from '@/lib/services/fileSystem';
import type { CameraServices } from '@/lib/services/services';

import { createAndroidPlatform } from './android/androidPlatform';
import { createCameraSession } from './cameraSession';
import { createCameraPreview } from './createCameraPreview';
import { createFrameSource } from './frameSource';
import { createIosPlatform } from './ios/iosPlatform';
import { createMountOrientation } from './mountOrientation';
import { createPacketEncoder } from './packetEncoder';
import { createExposureControl, createFocusControl } from './sessionControls';
import { createStillCamera } from './stillCamera';
import { createVideoRecorder } from './videoRecorder';

export function createDeviceCamera(fileSystem: FileSystem): CameraServices & { CameraPreview: ComponentType } {
  const platform = Platform.OS === 'ios' ? createIosPlatform() : createAndroidPlatform();
  const frameSource = createFrameSource(platform.timestampUnitMs);
  const mountOrientation = createMountOrientation(platform);
  const cameraSession = createCameraSession({ platform, frameSource, mountOrientation });
  const captureDependencies = { cameraSession, mountOrientation, fileSystem };

  return {
    cameraSession,
    frameSource,
    focusControl: createFocusControl(cameraSession),
    exposureControl: createExposureControl(cameraSession),
    stillCamera: createStillCamera(captureDependencies),
    videoRecorder: createVideoRecorder(captureDependencies, platform.clipFileExtension),
    packetEncoder: createPacketEncoder(cameraSession, frameSource),
    CameraPreview: createCameraPreview(platform),
  };
}
