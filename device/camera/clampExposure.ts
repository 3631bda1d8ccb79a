import { clampValue } from '@/lib/geometry/scalar';
import type { SensorLimits } from '@/lib/services/cameraSession';
import type { Exposure } from '@/lib/services/exposureControl';

export function clampExposure({ iso, shutterS }: Exposure, sensorLimits: SensorLimits | null): Exposure {
  if (sensorLimits === null) throw new Error('setExposure requires sensorLimits, received null');
  return {
    iso: clampValue(iso, sensorLimits.minIso, sensorLimits.maxIso),
    shutterS: clampValue(shutterS, sensorLimits.minShutterS, sensorLimits.maxShutterS),
  };
}
