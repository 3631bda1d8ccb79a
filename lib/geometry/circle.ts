import { createCenteredRect, type Point, type Rect, type Size } from './rect';

/** `cx` and `cy` are normalized to the frame; `r` is a fraction of the frame's short side. */
export type Circle = { cx: number; cy: number; r: number };

/** Contains the corners of a 16:9 frame, so it represents a view with no vignette. */
export const WHOLE_FRAME_CIRCLE: Circle = { cx: 0.5, cy: 0.5, r: 1.1 };

/** Returns the circle's bounding square as a normalized rect, which may extend past the frame. */
export function getCircleBounds(circle: Circle, frameSize: Size): Rect {
  'worklet';
  const diameterPx = 2 * circle.r * Math.min(frameSize.width, frameSize.height);
  return createCenteredRect(
    { x: circle.cx, y: circle.cy },
    { width: diameterPx / frameSize.width, height: diameterPx / frameSize.height },
  );
}

/** Returns the distance of `point` from the centre in radii: 1 on the rim. */
export function computeRadialDistance(circle: Circle, point: Point, frameSize: Size): number {
  'worklet';
  const distancePx = Math.hypot((point.x - circle.cx) * frameSize.width, (point.y - circle.cy) * frameSize.height);
  return distancePx / (circle.r * Math.min(frameSize.width, frameSize.height));
}
