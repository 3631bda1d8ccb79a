import { getCircleBounds, type Circle } from '@/lib/geometry/circle';
import { computeArea, denormalizeRect, type Rect, type Size } from '@/lib/geometry/rect';
import { getVisibleBounds } from '@/lib/geometry/visibleCircle';
import type { CameraFrame } from '@/lib/services/cameraFrame';

/** Holds the circle of a 1080p frame at full resolution, and bounds the copy between threads at 4K. */
const MAX_PIXEL_COUNT = 1_000_000;

const NOISE_GRID_SIZE = 20;
/** For Gaussian noise, the lower quartile of |a - b - c + d| over 2 x 2 blocks, in standard deviations. */
const NOISE_QUARTILE_SIGMAS = 0.637;

/** `dueAtMs` is on the frame clock. */
export type PeakingRequest = { circle: Circle; dueAtMs: number };

export type PeakingImage = {
  luma: Uint8Array;
  size: Size;
  /** The part of the frame that `luma` shows. */
  region: Rect;
  circleBounds: Rect;
  /** Standard deviation of the sensor noise, in luma levels. */
  noiseLevel: number;
};

/** Reads a grid over the central 70%, which is inside the circle. The lower quartile discounts edges and texture. */
function estimateNoiseLevel(luma: Uint8Array, { width, height }: Size): number {
  'worklet';
  const residuals = new Uint16Array(NOISE_GRID_SIZE * NOISE_GRID_SIZE);
  for (let row = 0; row < NOISE_GRID_SIZE; row++) {
    const rowOffset = Math.floor((0.15 + (0.7 * row) / NOISE_GRID_SIZE) * height) * width;
    for (let column = 0; column < NOISE_GRID_SIZE; column++) {
      const offset = rowOffset + Math.floor((0.15 + (0.7 * column) / NOISE_GRID_SIZE) * width);
      const residual = luma[offset] - luma[offset + 1] - luma[offset + width] + luma[offset + width + 1];
      residuals[row * NOISE_GRID_SIZE + column] = Math.abs(residual);
    }
  }
  return residuals.sort()[residuals.length / 4] / NOISE_QUARTILE_SIGMAS;
}

export function samplePeakingImage(frame: CameraFrame, request: PeakingRequest): PeakingImage | null {
  'worklet';
  if (frame.timestampMs < request.dueAtMs) return null;
  const region = getVisibleBounds(request.circle, frame.size);
  if (region === null) return null;

  const regionPx = denormalizeRect(region, frame.size);
  const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / computeArea(regionPx)));
  const size = { width: Math.round(regionPx.width * scale), height: Math.round(regionPx.height * scale) };
  const luma = frame.sampleRegion(region, size, 'luma', 0);
  const circleBounds = getCircleBounds(request.circle, frame.size);
  return { luma, size, region, circleBounds, noiseLevel: estimateNoiseLevel(luma, size) };
}
