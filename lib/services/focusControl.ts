import type { Point } from '@/lib/geometry/rect';

/** No call changes exposure or white balance. */
export type FocusControl = {
  /** Runs continuous autofocus at `point` in frame space. Rejects when a later request cancels it, or on a timeout. */
  focusAtPoint: (point: Point) => Promise<void>;
  /** Locks the lens at its current position until the next call. */
  holdFocus: () => Promise<void>;
  /** Locks the lens at `lensPosition`: 0 is nearest and 1 is farthest. Requires `supportsManualFocus`. */
  setLensPosition: (lensPosition: number) => Promise<void>;
  getLensPosition: () => number | null;
};
