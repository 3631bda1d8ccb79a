import type { AppLifecycle } from './appLifecycle';
import type { CameraSession } from './cameraSession';
import type { Detector } from './detector';
import type { DeviceHealth } from './deviceHealth';
import type { Display } from './display';
import type { ExposureControl } from './exposureControl';
import type { FileSystem } from './fileSystem';
import type { FocusControl } from './focusControl';
import type { FrameSource } from './frameSource';
import type { ImageProcessor } from './imageProcessor';
import type { KeyValueStore } from './keyValueStore';
import type { LocationProvider } from './locationProvider';
import type { NativeViews } from './nativeViews';
import type { PacketEncoder } from './packetEncoder';
import type { Permissions } from './permissions';
import type { PhotoLibrary } from './photoLibrary';
import type { RemoteKeys } from './remoteKeys';
import type { ShareSheet } from './shareSheet';
import type { StillCamera } from './stillCamera';
import type { ThumbnailGenerator } from './thumbnailGenerator';
import type { VideoFrameExtractor } from './videoFrameExtractor';
import type { VideoRecorder } from './videoRecorder';
import type { WatchBridge } from './watchBridge';

/** The services that share one camera session. */
export type CameraServices = {
  cameraSession: CameraSession;
  frameSource: FrameSource;
  focusControl: FocusControl;
  exposureControl: ExposureControl;
  stillCamera: StillCamera;
  videoRecorder: VideoRecorder;
  packetEncoder: PacketEncoder;
};

/** Everything that the app needs from a device. Each entry point supplies its own. */
export type Services = CameraServices & {
  loadDetector: () => Promise<Detector>;
  createUuid: () => string;
  appLifecycle: AppLifecycle;
  deviceHealth: DeviceHealth;
  display: Display;
  fileSystem: FileSystem;
  imageProcessor: ImageProcessor;
  keyValueStore: KeyValueStore;
  locationProvider: LocationProvider;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  remoteKeys: RemoteKeys;
  shareSheet: ShareSheet;
  thumbnailGenerator: ThumbnailGenerator;
  videoFrameExtractor: VideoFrameExtractor;
  watchBridge: WatchBridge;
  views: NativeViews;
};
