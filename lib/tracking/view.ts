import { computeRadialDistance, type Circle } from '@/lib/geometry/circle';
import { computeArea, getRectCenter, intersectRects, type Rect, type Size } from '@/lib/geometry/rect';

const MIN_ZONE_OVERLAP = 0.3;

/** The Trap zone, with the result of its motion analysis. */
export type WatchZone = { region: Rect; hasMotion: boolean; motionBounds: Rect | null };

/** Where birds are looked for. `bounds` is the part of the circle's bounding square that is inside the frame. */
export type View = { frameSize: Size; circle: Circle; bounds: Rect; zone: WatchZone | null };

/** Returns the side of the square that has the area of `rect`. */
export function computeMeanSidePx(rect: Rect, frameSize: Size): number {
  return Math.sqrt(computeArea(rect) * computeArea(frameSize));
}

/** Returns the fraction of the smaller rect that the other covers. */
export function computeOverlap(first: Rect, second: Rect): number {
  return computeArea(intersectRects(first, second)) / Math.min(computeArea(first), computeArea(second));
}

export function isInView(box: Rect, { circle, frameSize, zone }: View): boolean {
  if (computeRadialDistance(circle, getRectCenter(box), frameSize) > 1) return false;
  return zone === null || computeOverlap(box, zone.region) >= MIN_ZONE_OVERLAP;
}
