import { computeRadialDistance, type Circle } from '@/lib/geometry/circle';
import {
  computeArea,
  createCenteredRect,
  getRectCenter,
  intersectRects,
  type Point,
  type Rect,
  type Size,
} from '@/lib/geometry/rect';
import { constrainRect } from '@/lib/geometry/rectTransforms';

/** A smaller crop is too blurred, once enlarged to the detector's input, to show a bird. */
const MIN_CROP_SIDE_PX = 64;
const MIN_ZONE_OVERLAP = 0.3;

/** The Trap zone, with the result of its motion analysis. */
export type WatchZone = { region: Rect; hasMotion: boolean; motionBounds: Rect | null };

/** Where birds are looked for. `bounds` is the part of the circle's bounding square that is inside the frame. */
export type View = { frameSize: Size; circle: Circle; bounds: Rect; zone: WatchZone | null };

/** Returns the side of the square that has the area of `rect`. */
export function computeMeanSidePx(rect: Rect, frameSize: Size): number {
  return Math.sqrt(computeArea(rect) * computeArea(frameSize));
}

/** Returns the share of the smaller rect that the other covers. */
export function computeOverlap(first: Rect, second: Rect): number {
  return computeArea(intersectRects(first, second)) / Math.min(computeArea(first), computeArea(second));
}

/** Returns a square crop, kept inside `view.bounds` because the detector is much less accurate beside a wide vignette. */
export function createCrop(center: Point, sidePx: number, { frameSize, bounds }: View): Rect {
  const cropSidePx = Math.max(sidePx, MIN_CROP_SIDE_PX);
  const size = { width: cropSidePx / frameSize.width, height: cropSidePx / frameSize.height };
  return constrainRect(createCenteredRect(center, size), bounds);
}

/** Returns a crop whose side is `scale` times the long side of `box`. */
export function createCropAround(box: Rect, scale: number, view: View): Rect {
  const longSidePx = Math.max(box.width * view.frameSize.width, box.height * view.frameSize.height);
  return createCrop(getRectCenter(box), longSidePx * scale, view);
}

export function isInView(box: Rect, { circle, frameSize, zone }: View): boolean {
  if (computeRadialDistance(circle, getRectCenter(box), frameSize) > 1) return false;
  return zone === null || computeOverlap(box, zone.region) >= MIN_ZONE_OVERLAP;
}
