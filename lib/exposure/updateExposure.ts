import { clampValue } from '@/lib/geometry/scalar';

import type { Brightness } from './patchStatistics';

/** Above 18% grey, because frames are measured after the tone curve and a bird is usually darker than its backdrop. */
export const TARGET_MEAN = 0.28;
const TARGET_HIGHLIGHT = 0.85;
const CLIPPED_BRIGHTNESS = 0.97;

/** Limits the underexposure that protects highlights, so that a patch of sky cannot turn the bird black. */
const MAX_PROTECTION_EV = 2;

/** A clipped value hides how far over it is; these are the assumed amounts. */
const CLIPPED_HIGHLIGHT_ERROR_EV = -0.7;
const CLIPPED_MEAN_ERROR_EV = -4;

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
  /** How far below TARGET_MEAN the view is held to keep its highlights. */
  protectionEv: number;
  compensationEv: number;
};

export const INITIAL_EXPOSURE_LOOP_STATE: ExposureLoopState = {
  stepEv: 0,
  loopGain: LOOP_GAIN,
  protectionEv: 0,
  compensationEv: 0,
};

function computeProtectionEv(previousEv: number, { mean, highlight }: Brightness, compensationEv: number): number {
  const isClipped = highlight >= CLIPPED_BRIGHTNESS;
  // Positive compensation clips highlights on purpose, so the loop must not counteract it.
  const highlightErrorEv =
    isClipped && compensationEv <= 0 ? CLIPPED_HIGHLIGHT_ERROR_EV : Math.log2(TARGET_HIGHLIGHT / highlight);
  const requiredEv = Math.log2(TARGET_MEAN / mean) - highlightErrorEv;
  return clampValue(requiredEv, isClipped ? previousEv : 0, MAX_PROTECTION_EV);
}

/** Computes the next step from a frame that was exposed after the previous step took effect. */
export function updateExposure(
  state: ExposureLoopState,
  brightness: Brightness,
  compensationEv: number,
): ExposureLoopState {
  const protectionEv = computeProtectionEv(state.protectionEv, brightness, compensationEv);
  const meanErrorEv =
    brightness.mean >= CLIPPED_BRIGHTNESS ? CLIPPED_MEAN_ERROR_EV : Math.log2(TARGET_MEAN / brightness.mean);
  const errorEv = meanErrorEv - protectionEv + compensationEv;
  const isSettled = state.stepEv === 0 && state.compensationEv === compensationEv;
  if (Math.abs(errorEv) < (isSettled ? START_ERROR_EV : STOP_ERROR_EV)) {
    // An oscillation also passes through zero, so the gain is restored only by a second small error in a row.
    return { stepEv: 0, loopGain: isSettled ? LOOP_GAIN : state.loopGain, protectionEv, compensationEv };
  }

  // An overshoot means that the tone curve is steeper, or the sensor slower, than assumed.
  const hasOvershot = errorEv * state.stepEv < 0;
  const loopGain = hasOvershot ? Math.max(state.loopGain / 2, MIN_LOOP_GAIN) : state.loopGain;
  return { stepEv: clampValue(loopGain * errorEv, -MAX_STEP_EV, MAX_STEP_EV), loopGain, protectionEv, compensationEv };
}
