import type { CameraCapabilities } from '@/lib/services/cameraSession';

/** A lens that supports every manual control. */
export const FAKE_CAPABILITIES: Omit<CameraCapabilities, 'frameSize'> = {
  maxZoom: 8,
  supportsManualFocus: true,
  sensorLimits: { minIso: 50, maxIso: 3200, minShutterS: 1 / 16000, maxShutterS: 1 / 4 },
  whiteBalanceControl: 'gains',
};
