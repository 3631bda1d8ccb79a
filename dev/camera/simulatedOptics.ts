import { clampValue } from '@/lib/geometry/scalar';
import type { ExposureControl } from '@/lib/services/exposureControl';
import type { FocusControl } from '@/lib/services/focusControl';

import { DAYLIGHT_EXPOSURE, DAYLIGHT_GAINS, SUBJECT_LENS_POSITION, type OpticsState } from './renderFrame';

const INITIAL_LENS_POSITION = 0.56;
const LENS_TRAVEL_PER_MS = 0.0006;

type SimulatedOptics = {
  optics: OpticsState;
  focusControl: FocusControl;
  exposureControl: ExposureControl;
  moveLens: (elapsedMs: number) => void;
};

/** The lens starts out of focus. The whole scene is at one distance, so any autofocus request finds it. */
export function createSimulatedOptics(): SimulatedOptics {
  const optics: OpticsState = {
    lens: 'wide',
    zoom: 1,
    lensPosition: INITIAL_LENS_POSITION,
    exposure: DAYLIGHT_EXPOSURE,
    whiteBalanceGains: DAYLIGHT_GAINS,
  };
  let targetLensPosition = INITIAL_LENS_POSITION;

  async function setLensPosition(lensPosition: number): Promise<void> {
    targetLensPosition = lensPosition;
  }

  async function updateOptics(changes: Partial<OpticsState>): Promise<void> {
    Object.assign(optics, changes);
  }

  return {
    optics,
    moveLens(elapsedMs) {
      const maxTravel = elapsedMs * LENS_TRAVEL_PER_MS;
      optics.lensPosition += clampValue(targetLensPosition - optics.lensPosition, -maxTravel, maxTravel);
    },
    focusControl: {
      focusAtPoint: () => setLensPosition(SUBJECT_LENS_POSITION),
      holdFocus: () => setLensPosition(optics.lensPosition),
      setLensPosition,
      getLensPosition: () => optics.lensPosition,
    },
    exposureControl: {
      getExposure: () => optics.exposure,
      setExposure: (exposure) => updateOptics({ exposure }),
      getWhiteBalanceGains: () => optics.whiteBalanceGains,
      setWhiteBalanceGains: (whiteBalanceGains) => updateOptics({ whiteBalanceGains }),
      // These two steer automatic exposure, which the simulated camera does not have.
      setExposureBias: async () => {},
      setMeteringRegion: async () => {},
    },
  };
}
