import type { Rect, Size } from '@/lib/geometry/rect';
import { clampValue } from '@/lib/geometry/scalar';
import type { CameraFrame } from '@/lib/services/cameraFrame';

const KEYFRAME_SIZE = 96;

/** A small RGB copy of a detector input. A detection arrives after its frame is gone, so templates are cut from this. */
export type Keyframe = { region: Rect; rgb: Uint8Array };

export function sampleKeyframe(frame: CameraFrame, region: Rect): Keyframe {
  'worklet';
  return { region, rgb: frame.sampleRegion(region, { width: KEYFRAME_SIZE, height: KEYFRAME_SIZE }, 'rgb', 0) };
}

/** Returns the keyframe coordinate of the centre of each of `count` cells that span `start` to `start + length`. */
function listCellCenters(start: number, length: number, count: number): number[] {
  'worklet';
  const centers: number[] = [];
  for (let index = 0; index < count; index++) {
    const center = (start + ((index + 0.5) / count) * length) * KEYFRAME_SIZE - 0.5;
    centers.push(clampValue(center, 0, KEYFRAME_SIZE - 1.001));
  }
  return centers;
}

/** Resamples `box`, given in frame space, to RGB of `size`, bilinearly. */
export function cropKeyframe({ region, rgb }: Keyframe, box: Rect, size: Size): Uint8Array {
  'worklet';
  const columns = listCellCenters((box.x - region.x) / region.width, box.width / region.width, size.width);
  const rows = listCellCenters((box.y - region.y) / region.height, box.height / region.height, size.height);
  const output = new Uint8Array(size.width * size.height * 3);
  let outputIndex = 0;
  for (const y of rows) {
    const lowerWeight = y - (y | 0);
    for (const x of columns) {
      const rightWeight = x - (x | 0);
      const pixelStart = ((y | 0) * KEYFRAME_SIZE + (x | 0)) * 3;
      for (let upper = pixelStart; upper < pixelStart + 3; upper++) {
        const lower = upper + KEYFRAME_SIZE * 3;
        const upperValue = rgb[upper] + (rgb[upper + 3] - rgb[upper]) * rightWeight;
        const lowerValue = rgb[lower] + (rgb[lower + 3] - rgb[lower]) * rightWeight;
        output[outputIndex++] = upperValue + (lowerValue - upperValue) * lowerWeight + 0.5;
      }
    }
  }
  return output;
}
