import {
  createCenteredRect,
  denormalizeRect,
  getRectCenter,
  type Point,
  type Rect,
  type Size,
} from '@/lib/geometry/rect';
import { constrainRect } from '@/lib/geometry/rectTransforms';

import { computeMeanSidePx, type View } from './view';

/** A smaller crop is too blurred, once enlarged to the detector's input, to show a bird. */
const MIN_CROP_SIDE_PX = 64;

/** `scale` is in box sizes. A crop follows the shape of its box up to `maxAspectRatio`, and is then stretched to a square. */
export type CropShape = { scale: number; maxAspectRatio: number };

/** Keeps the crop inside `bounds`, because the detector is much less accurate beside a wide vignette. */
function createCrop(center: Point, sizePx: Size, { frameSize, bounds }: View): Rect {
  const width = Math.max(sizePx.width, MIN_CROP_SIDE_PX) / frameSize.width;
  const height = Math.max(sizePx.height, MIN_CROP_SIDE_PX) / frameSize.height;
  return constrainRect(createCenteredRect(center, { width, height }), bounds);
}

/** Returns a square crop whose side is `viewFraction` of the view's. */
export function createCropAt(center: Point, viewFraction: number, view: View): Rect {
  const sidePx = viewFraction * computeMeanSidePx(view.bounds, view.frameSize);
  return createCrop(center, { width: sidePx, height: sidePx }, view);
}

export function createCropAround(box: Rect, { scale, maxAspectRatio }: CropShape, view: View): Rect {
  const { width, height } = denormalizeRect(box, view.frameSize);
  const sizePx = {
    width: scale * Math.max(width, height / maxAspectRatio),
    height: scale * Math.max(height, width / maxAspectRatio),
  };
  return createCrop(getRectCenter(box), sizePx, view);
}

/** The detector often misses a bird in one crop and finds it in a slightly different one, and its errors differ too. */
const INSPECTION_SHAPES: CropShape[] = [
  { scale: 1.6, maxAspectRatio: 1 },
  { scale: 2.1, maxAspectRatio: 1.7 },
  { scale: 1.3, maxAspectRatio: 1 },
  { scale: 1.6, maxAspectRatio: 1.7 },
  { scale: 2.6, maxAspectRatio: 1 },
];

export const INSPECTION_CROP_COUNT = INSPECTION_SHAPES.length;

/** Returns crop number `attemptIndex` of a repeating series around `box`. */
export function createInspectionCrop(box: Rect, attemptIndex: number, view: View): Rect {
  return createCropAround(box, INSPECTION_SHAPES[attemptIndex % INSPECTION_CROP_COUNT], view);
}
