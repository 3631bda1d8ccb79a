import { clampValue } from '@/lib/geometry/scalar';

import { computeExposureError, type SceneContrast } from './exposureError';
import type { Brightness } from './patchStatistics';

const LOOP_GAIN = 0.7;
const MIN_LOOP_GAIN = 0.2;
const MAX_STEP_EV = 3;

/** Hysteresis keeps the exposure constant while the bird moves about, so that clips do not flicker. */
const START_ERROR_EV = 0.2;
const STOP_ERROR_EV = 0.06;

export type ExposureLoopState = {
  /** The change to apply now; 0 once the loop has settled. */
  stepEv: number;
  loopGain: number;
  contrast: SceneContrast;
  compensationEv: number;
};

export const INITIAL_EXPOSURE_LOOP_STATE: ExposureLoopState = {
  stepEv: 0,
  loopGain: LOOP_GAIN,
  contrast: { protectionEv: 0, meanToShadowRatio: 1 },
  compensationEv: 0,
};

/** Computes the next step from a frame that was exposed after the previous step took effect. */
export function updateExposure(
  state: ExposureLoopState,
  brightness: Brightness,
  compensationEv: number,
): ExposureLoopState {
  const { errorEv, contrast } = computeExposureError(brightness, state.contrast, compensationEv);
  const isSettled = state.stepEv === 0 && state.compensationEv === compensationEv;
  if (Math.abs(errorEv) < (isSettled ? START_ERROR_EV : STOP_ERROR_EV)) {
    // An oscillation also passes through zero, so the gain is restored only by a second small error in a row.
    return { stepEv: 0, loopGain: isSettled ? LOOP_GAIN : state.loopGain, contrast, compensationEv };
  }

  // An overshoot means that the tone curve is steeper, or the sensor slower, than assumed.
  const hasOvershot = errorEv * state.stepEv < 0;
  const loopGain = hasOvershot ? Math.max(state.loopGain / 2, MIN_LOOP_GAIN) : state.loopGain;
  return { stepEv: clampValue(loopGain * errorEv, -MAX_STEP_EV, MAX_STEP_EV), loopGain, contrast, compensationEv };
}
