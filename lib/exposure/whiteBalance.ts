import type { WhiteBalanceGains } from '@/lib/services/exposureControl';

import type { ColorShift, Neutrals } from './patchStatistics';

export const NO_COLOR_SHIFT: ColorShift = { blueEv: 0, greenEv: 0 };

/** Low, because a phone's colour matrix and tone curve can double the effect of a gain change. */
const LOOP_GAIN = 0.3;
const MIN_STEP_EV = 0.01;

/** A cast is fully removed only when this fraction of the view shows it. A small grey area may be a coloured object. */
const FULL_CONFIDENCE_AREA_RATIO = 0.7;

/** Moves `correction` one step towards removing the cast. Returns the same object once it has settled. */
export function updateColorCorrection(correction: ColorShift, neutrals: Neutrals): ColorShift {
  const confidence = Math.min(1, neutrals.areaRatio / FULL_CONFIDENCE_AREA_RATIO);

  function updateAxis(axis: keyof ColorShift): number {
    const targetEv = confidence * (correction[axis] - neutrals.cast[axis]);
    return correction[axis] + LOOP_GAIN * (targetEv - correction[axis]);
  }

  const next = { blueEv: updateAxis('blueEv'), greenEv: updateAxis('greenEv') };
  const stepEv = Math.hypot(next.blueEv - correction.blueEv, next.greenEv - correction.greenEv);
  return stepEv < MIN_STEP_EV ? correction : next;
}

/** The smallest of the returned gains is 1, which is the minimum that a sensor accepts. */
export function computeGains(referenceGains: WhiteBalanceGains, correction: ColorShift): WhiteBalanceGains {
  const red = referenceGains.red * 2 ** (-correction.blueEv / 2);
  const green = referenceGains.green * 2 ** correction.greenEv;
  const blue = referenceGains.blue * 2 ** (correction.blueEv / 2);
  const smallestGain = Math.min(red, green, blue);
  return { red: red / smallestGain, green: green / smallestGain, blue: blue / smallestGain };
}
