import { Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import { VisionCamera } from 'react-native-vision-camera';

import { DEFAULT_DEVICES } from './fakeCameraDevices';
import { createFakeCaptureOutputs } from './fakeCaptureOutputs';
import { sampleNearestPixels } from './fakeFrames';
import { createFakeNativeSession } from './fakeNativeSession';

function createFakeCameraControls(devices) {
  const cameraControls = {
    previewOutput: { name: 'preview' },
    captureState: {
      iso: 200,
      shutterS: 1 / 500,
      focusDiopters: 2,
      cropRegion: { x: 0, y: 0, width: 4000, height: 3000 },
    },
    configurePreview: jest.fn(
      (_isWidescreen, physicalCameraId) => (cameraControls.physicalCameraId = physicalCameraId),
    ),
    setPreviewVisible: jest.fn(),
    getLensCharacteristics: (cameraId) => devices.find((device) => device.id === cameraId).characteristics,
    getCaptureState: () => cameraControls.captureState,
    applyControls: async (_controller, controls) => void (cameraControls.controls = controls),
  };
  return cameraControls;
}

function createFakeOrientationManager() {
  let listener = null;
  const manager = {
    startOrientationUpdates: (onChanged) => void (listener = onChanged),
    stopOrientationUpdates: () => void (listener = null),
    setOrientation(orientation) {
      manager.currentOrientation = orientation;
      listener?.(orientation);
    },
  };
  return manager;
}

function createFakeFrameOutput(options) {
  const output = { name: 'frames', ...options, setOnFrameCallback: (onFrame) => void (output.onFrame = onFrame) };
  return output;
}

/** Implements the mocks of mockCameraPackages.ts with a new fake phone, and returns its native objects. */
export function installFakePhone(os, options) {
  const { writeFile, devices = DEFAULT_DEVICES[os], frameOrientation = 'left', supportsPinning = true } = options;
  const listedDevices = devices.filter((device) => device.isListed !== false);
  const cameraControls = createFakeCameraControls(devices);
  const canStream = () => !phone.isCameraBusy && (supportsPinning || cameraControls.physicalCameraId === undefined);
  const phone = {
    isCameraBusy: false,
    ...createFakeCaptureOutputs(writeFile),
    cameraControls,
    session: createFakeNativeSession({ os, frameOrientation, canStream }),
    orientationManager: createFakeOrientationManager(),
    sampler: { sampleRegion: jest.fn(sampleNearestPixels) },
    createEncoder: jest.fn(() => phone.encoder),
  };
  const hybridObjects = {
    FrameSampler: phone.sampler,
    PacketEncoderFactory: { createEncoder: phone.createEncoder },
    CameraControls: os === 'android' ? cameraControls : undefined,
  };

  Platform.OS = os;
  NitroModules.createHybridObject = (name) => hybridObjects[name];
  Object.assign(VisionCamera, {
    cameraPermissionStatus: 'authorized',
    microphonePermissionStatus: 'authorized',
    createDeviceFactory: async () => ({ cameraDevices: listedDevices, getDefaultCamera: () => listedDevices[0] }),
    createCameraSession: async () => Object.assign(phone.session, { isDestroyed: false }),
    createOrientationManager: () => phone.orientationManager,
    createNormalizedMeteringPoint: (x, y) => ({ x, y }),
    createPreviewOutput: () => ({ name: 'preview' }),
    createFrameOutput: createFakeFrameOutput,
    createPhotoOutput: () => phone.photoOutput,
    createVideoOutput: () => phone.videoOutput,
  });
  return phone;
}
