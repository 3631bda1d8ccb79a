import type { Rect, Size } from '@/lib/geometry/rect';
import type { Rotation } from '@/lib/geometry/rotation';

/** `rgb` has three bytes a pixel and `luma` one. Both are full-range, gamma-encoded and have no row padding. */
export type PixelFormat = 'rgb' | 'luma';

/** One camera frame, valid only during the `analyzeFrame` call that receives it. */
export type CameraFrame = {
  /** Pixel size in frame space. */
  size: Size;
  /** Monotonic camera time. Encoded packets use the same clock. */
  timestampMs: number;
  /**
   * Crops `region`, rotates it clockwise by `rotation` and scales it to `outputSize` (1-2048 px a side), averaging when
   * it reduces. `region` is in frame space and must lie inside the frame. Each call returns a new array.
   */
  sampleRegion: (region: Rect, outputSize: Size, pixelFormat: PixelFormat, rotation: Rotation) => Uint8Array;
};
