import type { CameraController } from 'react-native-vision-camera';

import { clampExposure } from '@/device/camera/clampExposure';
import { clampValue } from '@/lib/geometry/scalar';
import { FRAME_RATE } from '@/lib/services/cameraSession';
import type { ExposureControl } from '@/lib/services/exposureControl';

import type { InteropSession } from './interopSession';

export function createAndroidExposureControl(session: InteropSession, controller: CameraController): ExposureControl {
  const { characteristics } = session;
  const { device } = controller;

  return {
    getExposure() {
      const { iso, shutterS } = session.getCaptureState();
      return iso && shutterS ? { iso, shutterS } : null;
    },
    async setExposure(exposure) {
      const { iso, shutterS } = clampExposure(exposure, characteristics.exposureLimits ?? null);
      // With automatic exposure off, the session's frame rate no longer applies.
      const frameDurationS = Math.max(shutterS, 1 / FRAME_RATE);
      await session.updateControls({ exposure: { iso: Math.round(iso), shutterS, frameDurationS } });
    },
    async setExposureBias(biasEv) {
      if (!device.supportsExposureBias) return;
      // On Android, VisionCamera's bias and its limits count compensation steps, not EV.
      const stepCount = Math.round(biasEv / characteristics.exposureBiasStepEv);
      await controller.setExposureBias(clampValue(stepCount, device.minExposureBias, device.maxExposureBias));
    },
    setMeteringRegion(region) {
      const sensorRegion = session.mapRegionToSensor(region);
      return session.updateControls({
        exposureRegion: characteristics.supportsExposureRegion ? sensorRegion : undefined,
        whiteBalanceRegion: characteristics.supportsWhiteBalanceRegion ? sensorRegion : undefined,
      });
    },
    // Manual gains also need a vendor's colour matrix, so Android reports `whiteBalanceControl` as region or none.
    getWhiteBalanceGains: () => null,
    setWhiteBalanceGains: () => Promise.reject(new Error("setWhiteBalanceGains requires whiteBalanceControl 'gains'")),
  };
}
