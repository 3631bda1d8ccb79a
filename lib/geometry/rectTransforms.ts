import { createCenteredRect, denormalizeRect, getRectCenter, type Point, type Rect } from './rect';
import { clampValue } from './scalar';

export function translateRect(rect: Rect, offset: Point): Rect {
  'worklet';
  return { x: rect.x + offset.x, y: rect.y + offset.y, width: rect.width, height: rect.height };
}

/** Scales `rect` about its centre. */
export function inflateRect(rect: Rect, factor: number): Rect {
  'worklet';
  return createCenteredRect(getRectCenter(rect), { width: rect.width * factor, height: rect.height * factor });
}

/** Moves `rect` inside `bounds`, and shrinks it only on an axis where it does not fit. */
export function constrainRect(rect: Rect, bounds: Rect): Rect {
  'worklet';
  const width = Math.min(rect.width, bounds.width);
  const height = Math.min(rect.height, bounds.height);
  const x = clampValue(rect.x, bounds.x, bounds.x + (bounds.width - width));
  const y = clampValue(rect.y, bounds.y, bounds.y + (bounds.height - height));
  return { x, y, width, height };
}

export function computeCenterOffset(from: Rect, to: Rect): Point {
  'worklet';
  return { x: to.x - from.x + (to.width - from.width) / 2, y: to.y - from.y + (to.height - from.height) / 2 };
}

export function interpolateRects(from: Rect, to: Rect, fraction: number): Rect {
  'worklet';
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    width: from.width + (to.width - from.width) * fraction,
    height: from.height + (to.height - from.height) * fraction,
  };
}

/** Converts a rect that is normalized to `region` to frame space. */
export function mapRegionRectToFrame(rect: Rect, region: Rect): Rect {
  return translateRect(denormalizeRect(rect, region), region);
}

export function mapFrameRectToRegion(rect: Rect, region: Rect): Rect {
  'worklet';
  return {
    x: (rect.x - region.x) / region.width,
    y: (rect.y - region.y) / region.height,
    width: rect.width / region.width,
    height: rect.height / region.height,
  };
}
