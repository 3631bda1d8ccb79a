import { clampValue } from '@/lib/geometry/scalar';

import { CLIPPED_BRIGHTNESS, type Brightness } from './patchStatistics';

/** Above 18% grey, because frames are measured after the tone curve and a bird is usually darker than its backdrop. */
export const TARGET_MEAN = 0.28;
const TARGET_HIGHLIGHT = 0.85;

/** Limits the underexposure that protects highlights, so that a patch of sky cannot turn the bird black. */
const MAX_PROTECTION_EV = 2;

/** A clipped value hides how far over it is; these are the assumed amounts. */
const CLIPPED_HIGHLIGHT_ERROR_EV = -0.7;
const ERROR_EV_PER_CLIPPED_AREA = -2;
const CLIPPED_MEAN_ERROR_EV = -4;

/** Properties of the scene that a clipped frame hides, carried over from earlier frames. */
export type SceneContrast = {
  /** How far below TARGET_MEAN the view is held to keep its highlights. */
  protectionEv: number;
  meanToShadowRatio: number;
};

/**
 * Positive compensation can clip a whole sky, after which the measured mean stops rising with the exposure. The shadows
 * still rise, so they give the mean, up to what the clipped area can hide.
 */
function estimateUnclippedMean(brightness: Brightness, meanToShadowRatio: number, compensationEv: number): number {
  const { mean, shadow, clippedRatio } = brightness;
  return clampValue(shadow * meanToShadowRatio, mean, mean + clippedRatio * Math.max(0, 2 ** compensationEv - 1));
}

function computeProtectionEv(previousEv: number, brightness: Brightness, compensationEv: number): number {
  const { mean, highlight, clippedRatio } = brightness;
  const isClipped = highlight >= CLIPPED_BRIGHTNESS;
  const clippedErrorEv = CLIPPED_HIGHLIGHT_ERROR_EV + clippedRatio * ERROR_EV_PER_CLIPPED_AREA;
  // Positive compensation clips highlights on purpose, so the loop must not counteract it.
  const highlightErrorEv = isClipped && compensationEv <= 0 ? clippedErrorEv : Math.log2(TARGET_HIGHLIGHT / highlight);
  const requiredEv = Math.log2(TARGET_MEAN / mean) - highlightErrorEv;
  return clampValue(requiredEv, isClipped ? previousEv : 0, MAX_PROTECTION_EV);
}

/** A positive `errorEv` means that the frame is too dark. */
export function computeExposureError(
  brightness: Brightness,
  previous: SceneContrast,
  compensationEv: number,
): { errorEv: number; contrast: SceneContrast } {
  if (brightness.mean >= CLIPPED_BRIGHTNESS) {
    return { errorEv: CLIPPED_MEAN_ERROR_EV + compensationEv, contrast: previous };
  }

  const mean = estimateUnclippedMean(brightness, previous.meanToShadowRatio, compensationEv);
  const protectionEv = computeProtectionEv(previous.protectionEv, { ...brightness, mean }, compensationEv);
  // Compensation stops before the shadows clip too, which would leave nothing to measure.
  const shadowHeadroomEv = Math.log2(TARGET_HIGHLIGHT / brightness.shadow);
  return {
    errorEv: Math.min(Math.log2(TARGET_MEAN / mean) - protectionEv + compensationEv, shadowHeadroomEv),
    contrast: { protectionEv, meanToShadowRatio: mean / brightness.shadow },
  };
}
