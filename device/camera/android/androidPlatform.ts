import type { CameraPlatform, LensSource } from '@/device/camera/cameraPlatform';
import { createCameraControls, type CameraControls } from '@/modules/camera-controls';

import { createAndroidExposureControl } from './androidExposureControl';
import { createAndroidFocusControl } from './androidFocusControl';
import { listAndroidLenses, type AndroidLens } from './androidLenses';
import { createInteropSession } from './interopSession';

function createLensSource(cameraControls: CameraControls, lens: AndroidLens): LensSource {
  const { device, physicalCameraId, characteristics, canSwitchLens } = lens;
  return {
    device,
    prepareSession: (output) => cameraControls.configurePreview(output.profile !== 'photo', physicalCameraId),
    createControls(controller, frameSize) {
      const session = createInteropSession(cameraControls, { controller, characteristics, frameSize });
      // A logical camera that cannot zoom out crops a pinned ultra lens to its own field of view.
      const baseZoomRatio = Math.max(controller.minZoom, lens.baseZoomRatio);
      const maxZoomRatio = Math.min(controller.maxZoom, lens.maxZoomRatio);
      return {
        capabilities: {
          frameSize,
          maxZoom: Math.max(1, maxZoomRatio / baseZoomRatio),
          canSwitchLens,
          supportsManualFocus: characteristics.maxFocusDiopters !== undefined,
          sensorLimits: characteristics.exposureLimits ?? null,
          whiteBalanceControl: characteristics.supportsWhiteBalanceRegion ? 'region' : 'none',
        },
        focus: createAndroidFocusControl(session),
        exposure: createAndroidExposureControl(session, controller),
        setZoom: (zoom) => controller.setZoom(Math.min(zoom * baseZoomRatio, maxZoomRatio)),
        resetControls: () => cameraControls.applyControls(controller, {}),
      };
    },
  };
}

export function createAndroidPlatform(): CameraPlatform {
  const cameraControls = createCameraControls();
  return {
    previewOutput: cameraControls.previewOutput,
    setPreviewVisible: (isVisible) => cameraControls.setPreviewVisible(isVisible),
    // VisionCamera destroys a session with its activity, which the JS runtime outlives.
    isSessionReusable: false,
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
