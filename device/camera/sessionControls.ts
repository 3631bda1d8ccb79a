import type { ExposureControl } from '@/lib/services/exposureControl';
import type { FocusControl } from '@/lib/services/focusControl';

import type { DeviceCameraSession } from './cameraSession';

// Both services forward to the running session. Without one, a command rejects and a getter returns `null`.

export function createFocusControl({ getControls, requireControls }: DeviceCameraSession): FocusControl {
  return {
    focusAtPoint: async (point) => requireControls().focus.focusAtPoint(point),
    holdFocus: async () => requireControls().focus.holdFocus(),
    setLensPosition: async (lensPosition) => requireControls().focus.setLensPosition(lensPosition),
    getLensPosition: () => getControls()?.focus.getLensPosition() ?? null,
  };
}

export function createExposureControl({ getControls, requireControls }: DeviceCameraSession): ExposureControl {
  return {
    getExposure: () => getControls()?.exposure.getExposure() ?? null,
    setExposure: async (exposure) => requireControls().exposure.setExposure(exposure),
    setExposureBias: async (biasEv) => requireControls().exposure.setExposureBias(biasEv),
    setMeteringRegion: async (region) => requireControls().exposure.setMeteringRegion(region),
    getWhiteBalanceGains: () => getControls()?.exposure.getWhiteBalanceGains() ?? null,
    setWhiteBalanceGains: async (gains) => requireControls().exposure.setWhiteBalanceGains(gains),
  };
}
