export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/**
 * Unless a name says otherwise, points and rects are in frame space: normalized 0-1 from the top left of the camera
 * frame as the portrait preview shows it.
 */
export type Rect = Point & Size;

export const FULL_FRAME: Rect = { x: 0, y: 0, width: 1, height: 1 };

export function getRectCenter(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function createCenteredRect(center: Point, size: Size): Rect {
  'worklet';
  return { x: center.x - size.width / 2, y: center.y - size.height / 2, width: size.width, height: size.height };
}

export function computeArea(size: Size): number {
  'worklet';
  return size.width * size.height;
}

/** Returns a rect of zero area when `first` and `second` are disjoint. */
export function intersectRects(first: Rect, second: Rect): Rect {
  'worklet';
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return { x, y, width: Math.max(0, right - x), height: Math.max(0, bottom - y) };
}

export function computeIntersectionOverUnion(first: Rect, second: Rect): number {
  'worklet';
  const intersectionArea = computeArea(intersectRects(first, second));
  if (intersectionArea === 0) return 0;
  return intersectionArea / (computeArea(first) + computeArea(second) - intersectionArea);
}

export function containsPoint(rect: Rect, point: Point): boolean {
  'worklet';
  return point.x >= rect.x && point.x <= rect.x + rect.width && point.y >= rect.y && point.y <= rect.y + rect.height;
}

/** Converts a normalized rect to the units of `size`. */
export function denormalizeRect(rect: Rect, size: Size): Rect {
  'worklet';
  return {
    x: rect.x * size.width,
    y: rect.y * size.height,
    width: rect.width * size.width,
    height: rect.height * size.height,
  };
}
