import type { Rect, Size } from '@/lib/geometry/rect';
import { mapFrameRectToRegion } from '@/lib/geometry/rectTransforms';
import { clampValue } from '@/lib/geometry/scalar';
import type { CameraFrame } from '@/lib/services/cameraFrame';

import type { LumaPatch } from './correlation';

/** A small RGB image of `region`. */
export type FramePatch = { region: Rect; size: Size; rgb: Uint8Array };

export function samplePatch(frame: CameraFrame, region: Rect, size: Size): FramePatch {
  'worklet';
  return { region, size, rgb: frame.sampleRegion(region, size, 'rgb', 0) };
}

export function convertToLuma({ rgb, size }: FramePatch): LumaPatch {
  'worklet';
  const values = new Uint8Array(size.width * size.height);
  for (let index = 0, offset = 0; index < values.length; index++, offset += 3) {
    values[index] = (77 * rgb[offset] + 150 * rgb[offset + 1] + 29 * rgb[offset + 2]) >> 8;
  }
  return { ...size, values };
}

/** Divides the normalized span from `start` into `cellCount` cells, and returns the pixel coordinate of each centre. */
function listCellCenters(start: number, length: number, cellCount: number, pixelCount: number): number[] {
  'worklet';
  const centers: number[] = [];
  for (let index = 0; index < cellCount; index++) {
    const center = (start + ((index + 0.5) / cellCount) * length) * pixelCount - 0.5;
    centers.push(clampValue(center, 0, pixelCount - 1.001));
  }
  return centers;
}

/** Resamples `region`, given in frame space, to `side` x `side` pixels, bilinearly. The border of `patch` is repeated. */
export function cropPatch(patch: FramePatch, region: Rect, side: number): FramePatch {
  'worklet';
  const { size, rgb: sourceRgb } = patch;
  const crop = mapFrameRectToRegion(region, patch.region);
  const columns = listCellCenters(crop.x, crop.width, side, size.width);
  const rows = listCellCenters(crop.y, crop.height, side, size.height);
  const rowLength = size.width * 3;
  const rgb = new Uint8Array(side * side * 3);
  let outputIndex = 0;
  for (const y of rows) {
    const lowerWeight = (y * 256) & 255;
    for (const x of columns) {
      const rightWeight = (x * 256) & 255;
      const pixelStart = (y | 0) * rowLength + (x | 0) * 3;
      for (let upper = pixelStart; upper < pixelStart + 3; upper++) {
        const lower = upper + rowLength;
        const upperValue = sourceRgb[upper] * (256 - rightWeight) + sourceRgb[upper + 3] * rightWeight;
        const lowerValue = sourceRgb[lower] * (256 - rightWeight) + sourceRgb[lower + 3] * rightWeight;
        rgb[outputIndex++] = (upperValue * (256 - lowerWeight) + lowerValue * lowerWeight) >> 16;
      }
    }
  }
  return { region, size: { width: side, height: side }, rgb };
}
