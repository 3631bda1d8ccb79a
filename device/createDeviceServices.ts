import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/lib/services/services';

import { appLifecycle } from './appLifecycle';
import { createDeviceCamera } from './camera/createDeviceCamera';
import DateField from './DateField';
import { deviceHealth } from './deviceHealth';
import { createDisplay } from './display';
import { createDeviceImageProcessor } from './imaging/deviceImageProcessor';
import { loadTfliteDetector } from './loadTfliteDetector';
import { deviceLocationProvider } from './locationProvider';
import { createDevicePhotoLibrary } from './media/photoLibrary';
import { createDeviceShareSheet } from './media/shareSheet';
import { createDeviceThumbnailGenerator } from './media/thumbnailGenerator';
import { createDeviceVideoFrameExtractor } from './media/videoFrameExtractor';
import { permissions } from './permissions';
import { remoteKeys } from './remoteKeys';
import { createDeviceFileSystem } from './storage/fileSystem';
import { watchBridge } from './watchBridge';

export function createDeviceServices(): Services {
  const fileSystem = createDeviceFileSystem();
  const videoFrameExtractor = createDeviceVideoFrameExtractor(fileSystem);
  const { CameraPreview, ...cameraServices } = createDeviceCamera(fileSystem);
  return {
    ...cameraServices,
    loadDetector: loadTfliteDetector,
    createUuid: randomUUID,
    appLifecycle,
    deviceHealth,
    display: createDisplay(),
    fileSystem,
    imageProcessor: createDeviceImageProcessor(fileSystem),
    keyValueStore: AsyncStorage,
    locationProvider: deviceLocationProvider,
    permissions,
    photoLibrary: createDevicePhotoLibrary(fileSystem),
    remoteKeys,
    shareSheet: createDeviceShareSheet(fileSystem),
    thumbnailGenerator: createDeviceThumbnailGenerator(fileSystem, videoFrameExtractor),
    videoFrameExtractor,
    watchBridge,
    views: { CameraPreview, DateField },
  };
}
