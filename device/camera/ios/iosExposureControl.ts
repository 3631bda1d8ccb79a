import type { CameraController } from 'react-native-vision-camera';

import { clampExposure } from '@/device/camera/clampExposure';
import { getRectCenter } from '@/lib/geometry/rect';
import { clampValue } from '@/lib/geometry/scalar';
import type { SensorLimits } from '@/lib/services/cameraSession';
import type { ExposureControl } from '@/lib/services/exposureControl';

import { CONTINUOUS_METERING, createMeteringPoint } from './meteringPoint';

/**
 * VisionCamera rounds a duration to microseconds after its range check, and AVFoundation terminates the app when the
 * result is out of range.
 */
const SHUTTER_MARGIN_S = 1e-6;

export function readSensorLimits(controller: CameraController): SensorLimits | null {
  if (!controller.device.supportsExposureLocking) return null;
  return {
    minIso: controller.minISO,
    maxIso: controller.maxISO,
    minShutterS: controller.minExposureDuration + SHUTTER_MARGIN_S,
    maxShutterS: controller.maxExposureDuration - SHUTTER_MARGIN_S,
  };
}

export function createIosExposureControl(
  controller: CameraController,
  sensorLimits: SensorLimits | null,
): ExposureControl {
  const { device } = controller;
  const clampGain = (gain: number): number => clampValue(gain, 1, device.maxWhiteBalanceGain);

  return {
    getExposure() {
      const { iso, exposureDuration: shutterS } = controller;
      return iso > 0 && shutterS > 0 ? { iso, shutterS } : null;
    },
    async setExposure(exposure) {
      const { iso, shutterS } = clampExposure(exposure, sensorLimits);
      await controller.setExposureLocked(shutterS, iso);
    },
    setExposureBias: (biasEv) =>
      controller.setExposureBias(clampValue(biasEv, device.minExposureBias, device.maxExposureBias)),
    async setMeteringRegion(region) {
      // Metering would end a manual exposure. iOS meters exposure at a point, and white balance over the whole frame.
      if (sensorLimits !== null || !device.supportsExposureMetering) return;
      await controller.focusTo(createMeteringPoint(getRectCenter(region)), { ...CONTINUOUS_METERING, modes: ['AE'] });
    },
    getWhiteBalanceGains() {
      const { redGain, greenGain, blueGain } = controller.whiteBalanceGains;
      return { red: redGain, green: greenGain, blue: blueGain };
    },
    setWhiteBalanceGains: ({ red, green, blue }) =>
      controller.setWhiteBalanceLocked({
        redGain: clampGain(red),
        greenGain: clampGain(green),
        blueGain: clampGain(blue),
      }),
  };
}
