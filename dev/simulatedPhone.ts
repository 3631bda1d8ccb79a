import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PermissionsState } from '@/lib/permissions/permissionsController';
import type { Services } from '@/lib/services/services';

import { createBrowserFrameExtractor } from './camera/browserFrameExtractor';
import { createScene, type Scene } from './camera/scene';
import { createSimulatedCamera, type SimulatedCamera } from './camera/simulatedCamera';
import DateField from './DateField';
import { loadBrowserDetector } from './detection/loadBrowserDetector';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakes/fakeAppLifecycle';
import { createFakeDeviceHealth, type FakeDeviceHealth } from './fakes/fakeDeviceHealth';
import { createFakeDisplay, type FakeDisplay } from './fakes/fakeDisplay';
import { createFakeLocationProvider, type FakeLocationProvider } from './fakes/fakeLocationProvider';
import { createFakePermissions, type FakePermissions } from './fakes/fakePermissions';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './fakes/fakePhotoLibrary';
import { createFakeRemoteKeys, type FakeRemoteKeys } from './fakes/fakeRemoteKeys';
import { createFakeWatchBridge, type FakeWatchBridge } from './fakes/fakeWatchBridge';
import { createBrowserImageProcessor } from './imaging/browserImageProcessor';
import { panelStore } from './panel/panelStore';
import { createBrowserFileSystem, type BrowserFileSystem } from './storage/browserFileSystem';
import { createBrowserShareSheet } from './storage/browserShareSheet';
import { createBrowserThumbnailGenerator } from './storage/browserThumbnailGenerator';

const PERMISSIONS_STORAGE_KEY = 'simulated-permissions';

/** The services for the app, and the handles with which the control panel changes their behaviour. */
export type SimulatedPhone = {
  services: Services;
  scene: Scene;
  camera: SimulatedCamera;
  appLifecycle: FakeAppLifecycle;
  deviceHealth: FakeDeviceHealth;
  display: FakeDisplay;
  fileSystem: BrowserFileSystem;
  locationProvider: FakeLocationProvider;
  permissions: FakePermissions;
  photoLibrary: FakePhotoLibrary;
  remoteKeys: FakeRemoteKeys;
  watchBridge: FakeWatchBridge;
  /** Leaves the app, changes permissions in the system settings, and returns. */
  changePermissions: (changes: Partial<PermissionsState>) => void;
};

function createStoredPermissions(): FakePermissions {
  const permissions = createFakePermissions('undetermined', async () => panelStore.setState({ isOpen: true }));
  permissions.store.setState(JSON.parse(localStorage.getItem(PERMISSIONS_STORAGE_KEY) ?? '{}'));
  permissions.store.subscribe((state) => localStorage.setItem(PERMISSIONS_STORAGE_KEY, JSON.stringify(state)));
  return permissions;
}

export async function createSimulatedPhone(): Promise<SimulatedPhone> {
  const [scene, fileSystem] = await Promise.all([createScene(), createBrowserFileSystem()]);
  const camera = createSimulatedCamera(fileSystem, scene);
  const fakes = {
    appLifecycle: createFakeAppLifecycle(),
    deviceHealth: createFakeDeviceHealth(),
    display: createFakeDisplay(),
    fileSystem,
    locationProvider: createFakeLocationProvider(),
    permissions: createStoredPermissions(),
    photoLibrary: createFakePhotoLibrary(fileSystem),
    remoteKeys: createFakeRemoteKeys(),
    watchBridge: createFakeWatchBridge(),
  };
  const services: Services = {
    ...camera.services,
    ...fakes,
    loadDetector: loadBrowserDetector,
    createUuid: () => crypto.randomUUID(),
    imageProcessor: createBrowserImageProcessor(fileSystem),
    keyValueStore: AsyncStorage,
    shareSheet: createBrowserShareSheet(fileSystem),
    thumbnailGenerator: createBrowserThumbnailGenerator(fileSystem),
    videoFrameExtractor: createBrowserFrameExtractor(fileSystem),
    views: { CameraPreview: camera.CameraPreview, DateField },
  };

  function changePermissions(changes: Partial<PermissionsState>): void {
    fakes.appLifecycle.setForeground(false);
    fakes.permissions.store.setState(changes);
    fakes.appLifecycle.setForeground(true);
  }

  return { ...fakes, services, scene, camera, changePermissions };
}
