import type { SensorLimits } from '@/lib/services/cameraSession';
import type { Exposure } from '@/lib/services/exposureControl';

import { computeExposure } from './computeExposure';
import type { Brightness } from './patchStatistics';
import { INITIAL_EXPOSURE_LOOP_STATE, updateExposure } from './updateExposure';

/** The starting point when the sensor does not report its automatic exposure. */
const DAYLIGHT_EXPOSURE: Exposure = { iso: 100, shutterS: 1 / 500 };

const MIN_CHANGE_EV = 0.001;

export type ExposureLoop = {
  handleBrightness: (brightness: Brightness, compensationEv: number, limits: SensorLimits) => void;
  /** Sends the current exposure again, split for the current slowest shutter. */
  reapplyExposure: (limits: SensorLimits) => void;
  resetLoop: () => void;
};

type Options = {
  getSlowestShutterS: () => number;
  getExposure: () => Exposure | null;
  setExposure: (exposure: Exposure) => void;
};

function computeProduct({ iso, shutterS }: Exposure): number {
  return iso * shutterS;
}

/** Takes over from the phone's automatic exposure at the first measurement. */
export function createExposureLoop({ getSlowestShutterS, getExposure, setExposure }: Options): ExposureLoop {
  let state = INITIAL_EXPOSURE_LOOP_STATE;
  let appliedProduct: number | null = null;

  function applyExposure(exposure: Exposure): void {
    appliedProduct = computeProduct(exposure);
    setExposure(exposure);
  }

  return {
    handleBrightness(brightness, compensationEv, limits) {
      state = updateExposure(state, brightness, compensationEv);
      const product = appliedProduct ?? computeProduct(getExposure() ?? DAYLIGHT_EXPOSURE);
      const exposure = computeExposure(product * 2 ** state.stepEv, getSlowestShutterS(), limits);
      const hasChanged = Math.abs(Math.log2(computeProduct(exposure) / product)) > MIN_CHANGE_EV;
      if (hasChanged || appliedProduct === null) applyExposure(exposure);
      // A step that the sensor's limits cancelled cannot have caused an overshoot.
      if (!hasChanged) state = { ...state, stepEv: 0 };
    },
    reapplyExposure(limits) {
      if (appliedProduct !== null) applyExposure(computeExposure(appliedProduct, getSlowestShutterS(), limits));
    },
    resetLoop() {
      state = INITIAL_EXPOSURE_LOOP_STATE;
      appliedProduct = null;
    },
  };
}
