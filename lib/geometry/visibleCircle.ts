import { computeRadialDistance, getCircleBounds, type Circle } from './circle';
import { FULL_FRAME, intersectRects, type Rect, type Size } from './rect';

export function scaleRadius(circle: Circle, factor: number): Circle {
  'worklet';
  return { cx: circle.cx, cy: circle.cy, r: circle.r * factor };
}

/** Returns the part of the circle's bounding square inside the frame, or `null` when it is under a pixel across. */
export function getVisibleBounds(circle: Circle, frameSize: Size): Rect | null {
  'worklet';
  const bounds = intersectRects(getCircleBounds(circle, frameSize), FULL_FRAME);
  return bounds.width * frameSize.width >= 1 && bounds.height * frameSize.height >= 1 ? bounds : null;
}

export function coversFrame(circle: Circle, frameSize: Size): boolean {
  const farthestCorner = { x: circle.cx < 0.5 ? 1 : 0, y: circle.cy < 0.5 ? 1 : 0 };
  return computeRadialDistance(circle, farthestCorner, frameSize) <= 1;
}
