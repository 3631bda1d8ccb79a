import type { Circle } from '@/lib/geometry/circle';
import {
  containsPoint,
  createCenteredRect,
  getRectCenter,
  type Point,
  type Rect,
  type Size,
} from '@/lib/geometry/rect';
import { clampValue } from '@/lib/geometry/scalar';

const MIN_ZONE_SIDE = 0.1;
const DEFAULT_ZONE_SIZE = { width: 0.4, height: 0.3 };
const ADJUSTMENT_STEP = 0.04;

/** Numbers of steps. Negative values move left or up, and shrink. */
export type ZoneAdjustment = { right?: number; down?: number; growth?: number };

/** Limits `size`, then moves the zone inside the frame. */
function createZone(center: Point, size: Size): Rect {
  'worklet';
  const width = clampValue(size.width, MIN_ZONE_SIDE, 1);
  const height = clampValue(size.height, MIN_ZONE_SIDE, 1);
  const { x, y } = createCenteredRect(center, { width, height });
  return { x: clampValue(x, 0, 1 - width), y: clampValue(y, 0, 1 - height), width, height };
}

function createZoneFromCorners(anchor: Point, corner: Point): Rect {
  'worklet';
  const x = clampValue(corner.x, 0, 1);
  const y = clampValue(corner.y, 0, 1);
  const center = { x: (anchor.x + x) / 2, y: (anchor.y + y) / 2 };
  return createZone(center, { width: Math.abs(x - anchor.x), height: Math.abs(y - anchor.y) });
}

/** A drag from within `cornerTolerance` of a corner resizes `zone`, one from inside moves it, and any other draws anew. */
export function dragZone(zone: Rect | null, start: Point, end: Point, cornerTolerance: Size): Rect {
  'worklet';
  if (zone === null) return createZoneFromCorners(start, end);

  const translatePoint = ({ x, y }: Point): Point => ({ x: x + end.x - start.x, y: y + end.y - start.y });
  const center = getRectCenter(zone);
  const corner = {
    x: start.x < center.x ? zone.x : zone.x + zone.width,
    y: start.y < center.y ? zone.y : zone.y + zone.height,
  };
  const isNearCorner =
    Math.abs(start.x - corner.x) <= cornerTolerance.width && Math.abs(start.y - corner.y) <= cornerTolerance.height;
  // The corners of a small zone reach across all of it, so its middle is reserved for moving.
  const middle = createCenteredRect(center, { width: zone.width / 2, height: zone.height / 2 });
  if (isNearCorner && !containsPoint(middle, start)) {
    const oppositeCorner = { x: 2 * center.x - corner.x, y: 2 * center.y - corner.y };
    return createZoneFromCorners(oppositeCorner, translatePoint(corner));
  }
  return containsPoint(zone, start) ? createZone(translatePoint(center), zone) : createZoneFromCorners(start, end);
}

export function createDefaultZone(circle: Circle): Rect {
  return createZone({ x: circle.cx, y: circle.cy }, DEFAULT_ZONE_SIZE);
}

export function adjustZone(zone: Rect, { right = 0, down = 0, growth = 0 }: ZoneAdjustment): Rect {
  const center = getRectCenter(zone);
  return createZone(
    { x: center.x + right * ADJUSTMENT_STEP, y: center.y + down * ADJUSTMENT_STEP },
    { width: zone.width + growth * ADJUSTMENT_STEP, height: zone.height + growth * ADJUSTMENT_STEP },
  );
}
