import { randomUUID } from 'node:crypto';

import { createFakeAppLifecycle } from '@/dev/fakes/fakeAppLifecycle';
import { createFakeDeviceHealth } from '@/dev/fakes/fakeDeviceHealth';
import { createFakeDisplay } from '@/dev/fakes/fakeDisplay';
import { createFakeLocationProvider } from '@/dev/fakes/fakeLocationProvider';
import { createFakePermissions } from '@/dev/fakes/fakePermissions';
import { createFakePhotoLibrary } from '@/dev/fakes/fakePhotoLibrary';
import { createFakeRemoteKeys } from '@/dev/fakes/fakeRemoteKeys';
import { createFakeWatchBridge } from '@/dev/fakes/fakeWatchBridge';
import { createMemoryFileSystem } from '@/dev/fakes/memoryFileSystem';
import { createMemoryKeyValueStore } from '@/dev/fakes/memoryKeyValueStore';
import { encodeRecord } from '@/lib/storage/recordCodec';

import { createFakeCamera } from './fakeCamera';
import { createFakeEncoding } from './fakeEncoding';
import { createFakeShareSheet } from './fakeShareSheet';
import { createFakeThumbnailGenerator } from './fakeThumbnailGenerator';
import { createScriptedDetector } from './scriptedDetector';
import { createScriptedImageProcessor } from './scriptedImageProcessor';

/** A full `Services`, plus `fakeCamera` and `detector`. Pass an earlier `fileSystem` and `keyValueStore` to simulate a restart. */
export function createFakeServices({
  settings = {},
  permissions: permissionStatuses = {},
  fileSystem = createMemoryFileSystem(),
  keyValueStore = createMemoryKeyValueStore(),
  lenses,
  capabilities,
  ...serviceOverrides
} = {}) {
  for (const [fieldName, value] of Object.entries({ firstRunCompleted: true, ...settings })) {
    keyValueStore.values.set(`settings:${fieldName}`, encodeRecord(value));
  }
  const permissions = createFakePermissions(
    'granted',
    jest.fn(async () => {}),
  );
  permissions.store.setState(permissionStatuses);
  const fakeCamera = createFakeCamera({ fileSystem, lenses, capabilities });
  const detector = serviceOverrides.detector ?? createScriptedDetector(fakeCamera.services.frameSource);

  return {
    ...fakeCamera.services,
    ...createFakeEncoding({ fakeCamera, fileSystem }),
    fakeCamera,
    detector,
    loadDetector: async () => detector,
    createUuid: randomUUID,
    appLifecycle: createFakeAppLifecycle(),
    deviceHealth: createFakeDeviceHealth(),
    display: createFakeDisplay(),
    fileSystem,
    imageProcessor: createScriptedImageProcessor(),
    keyValueStore,
    locationProvider: createFakeLocationProvider(),
    permissions,
    photoLibrary: createFakePhotoLibrary(fileSystem),
    remoteKeys: createFakeRemoteKeys(),
    shareSheet: createFakeShareSheet(fileSystem),
    thumbnailGenerator: createFakeThumbnailGenerator(fileSystem),
    watchBridge: createFakeWatchBridge(),
    // The test renderer treats a string as a host component with the given props.
    views: { CameraPreview: 'CameraPreview', DateField: 'DateField' },
    ...serviceOverrides,
  };
}
