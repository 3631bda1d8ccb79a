import type { WhiteBalanceGains } from '@/lib/services/exposureControl';

import type { ColorShift, Neutrals } from './patchStatistics';
import { computeGains, NO_COLOR_SHIFT, updateColorCorrection } from './whiteBalance';

/** The phone's automatic white balance gets this many well-exposed measurements to converge. */
const WARM_UP_MEASUREMENT_COUNT = 3;

export type WhiteBalanceLoop = {
  getCorrection: () => ColorShift;
  handleNeutrals: (neutrals: Neutrals) => void;
  reapplyGains: () => void;
  resetLoop: () => void;
};

type Options = { getGains: () => WhiteBalanceGains | null; setGains: (gains: WhiteBalanceGains) => void };

/** Neutral gains differ between sensors, so the loop corrects relative to the gains that the phone chose at the start. */
export function createWhiteBalanceLoop({ getGains, setGains }: Options): WhiteBalanceLoop {
  let measurementCount = 0;
  let referenceGains: WhiteBalanceGains | null = null;
  let correction = NO_COLOR_SHIFT;

  function applyGains(): void {
    if (referenceGains !== null) setGains(computeGains(referenceGains, correction));
  }

  return {
    getCorrection: () => correction,
    handleNeutrals(neutrals) {
      measurementCount += 1;
      if (measurementCount < WARM_UP_MEASUREMENT_COUNT) return;
      const nextCorrection = updateColorCorrection(correction, neutrals);
      if (referenceGains !== null && nextCorrection === correction) return;
      referenceGains ??= getGains();
      if (referenceGains === null) return;
      correction = nextCorrection;
      applyGains();
    },
    reapplyGains: applyGains,
    resetLoop() {
      measurementCount = 0;
      referenceGains = null;
      correction = NO_COLOR_SHIFT;
    },
  };
}
