import type { CameraPlatform, LensSource } from '@/device/camera/cameraPlatform';
import { clampValue } from '@/lib/geometry/scalar';
import { createCameraControls, type CameraControls } from '@/modules/camera-controls';

import { createAndroidExposureControl } from './androidExposureControl';
import { createAndroidFocusControl } from './androidFocusControl';
import { listAndroidLenses, type AndroidLens } from './androidLenses';
import { createInteropSession } from './interopSession';

function createLensSource(cameraControls: CameraControls, lens: AndroidLens): LensSource {
  const { device, physicalCameraId, characteristics, baseZoomRatio } = lens;
  return {
    device,
    prepareSession: (output) => cameraControls.configurePreview(output.profile !== 'photo', physicalCameraId),
    createControls(controller, frameSize) {
      const session = createInteropSession(cameraControls, { controller, characteristics, frameSize });
      const maxZoomRatio = Math.min(controller.maxZoom, lens.maxZoomRatio);
      return {
        capabilities: {
          frameSize,
          maxZoom: Math.max(1, maxZoomRatio / baseZoomRatio),
          supportsManualFocus: characteristics.maxFocusDiopters !== undefined,
          sensorLimits: characteristics.exposureLimits ?? null,
          whiteBalanceControl: characteristics.supportsWhiteBalanceRegion ? 'region' : 'none',
        },
        focus: createAndroidFocusControl(session),
        exposure: createAndroidExposureControl(session, controller),
        setZoom: (zoom) => controller.setZoom(clampValue(zoom * baseZoomRatio, controller.minZoom, maxZoomRatio)),
        resetControls: () => cameraControls.applyControls(controller, {}),
      };
    },
  };
}

export function createAndroidPlatform(): CameraPlatform {
  const cameraControls = createCameraControls();
  return {
    previewOutput: cameraControls.previewOutput,
    timestampUnitMs: 1e-6,
    mountRotations: { up: 0, left: 90, down: 180, right: 270 },
    // `speed` is zero shutter lag, which returns an earlier frame, and `quality` runs a new focus scan.
    photoPrioritization: 'balanced',
    clipFileExtension: 'mp4',
    listLensSources: (deviceFactory, lens) =>
      listAndroidLenses(cameraControls, deviceFactory, lens).map((candidate) =>
        createLensSource(cameraControls, candidate),
      ),
  };
}
