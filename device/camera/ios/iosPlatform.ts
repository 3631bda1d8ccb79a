import { VisionCamera, type CameraController, type DeviceType } from 'react-native-vision-camera';

import type { CameraPlatform, LensControls } from '@/device/camera/cameraPlatform';
import type { Size } from '@/lib/geometry/rect';
import type { Lens } from '@/lib/services/cameraSession';

import { createIosExposureControl, readSensorLimits } from './iosExposureControl';
import { createIosFocusControl } from './iosFocusControl';

/** These devices have one lens each, so their zoom is only a crop. The virtual devices switch lenses. */
const DEVICE_TYPES: Record<Lens, DeviceType> = { ultra: 'ultra-wide-angle', wide: 'wide-angle', tele: 'telephoto' };

function createControls(controller: CameraController, frameSize: Size): LensControls {
  const sensorLimits = readSensorLimits(controller);
  return {
    capabilities: {
      frameSize,
      maxZoom: controller.maxZoom,
      supportsManualFocus: controller.device.supportsFocusLocking,
      sensorLimits,
      whiteBalanceControl: controller.device.supportsWhiteBalanceLocking ? 'gains' : 'none',
    },
    focus: createIosFocusControl(controller),
    exposure: createIosExposureControl(controller, sensorLimits),
    setZoom: (zoom) => controller.setZoom(zoom),
    resetControls: () => controller.resetFocus(),
  };
}

export function createIosPlatform(): CameraPlatform {
  return {
    previewOutput: VisionCamera.createPreviewOutput(),
    isSessionReusable: true,
    timestampUnitMs: 1000,
    mountRotations: { up: 0, right: 90, down: 180, left: 270 },
    // The other modes fuse several frames, and may override the manual ISO and shutter to do so.
    photoPrioritization: 'speed',
    clipFileExtension: 'mov',
    listLensSources: (deviceFactory, lens) =>
      deviceFactory.cameraDevices
        .filter((device) => device.position === 'back' && device.type === DEVICE_TYPES[lens])
        .map((device) => ({ device, createControls })),
  };
}
