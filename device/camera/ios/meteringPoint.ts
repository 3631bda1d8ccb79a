import { VisionCamera, type FocusOptions, type MeteringPoint } from 'react-native-vision-camera';

import type { Point } from '@/lib/geometry/rect';

/** VisionCamera's defaults run a one-shot scan and return to the centre after 5 s. */
export const CONTINUOUS_METERING: FocusOptions = {
  responsiveness: 'steady',
  adaptiveness: 'continuous',
  autoResetAfter: null,
};

/** A point of interest is in the landscape sensor image, whose origin is the top right of the portrait frame. */
export function createMeteringPoint(framePoint: Point): MeteringPoint {
  return VisionCamera.createNormalizedMeteringPoint(framePoint.y, 1 - framePoint.x);
}
