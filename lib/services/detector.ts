import type { Rect } from '@/lib/geometry/rect';

/** `box` is normalized to the detector's input image; `confidence` is 0-1. */
export type Detection = { box: Rect; confidence: number };

export type Detector = {
  /** Finds birds in an upright 300 x 300 RGB image, highest confidence first. Calls must not overlap. */
  detect: (frame: Uint8Array) => Promise<Detection[]>;
};
