import {
  createCenteredRect,
  getRectCenter,
  containsPoint,
  type Point,
  type Rect,
  type Size,
} from '@/lib/geometry/rect';
import { clampValue } from '@/lib/geometry/scalar';

const MIN_ZONE_SIDE = 0.1;
const ADJUSTMENT_STEP = 0.04;

/** The zone that the buttons start from when none has been drawn. */
export const DEFAULT_ZONE_SIZE: Size = { width: 0.4, height: 0.3 };

/** Drawing and resizing both stretch the zone from a fixed `anchor` to a dragged `corner`. */
export type ZoneDrag = { type: 'stretch'; anchor: Point; corner: Point } | { type: 'move'; zone: Rect };

/** A number of steps to move and to grow; negative values move left or up, and shrink. */
export type ZoneAdjustment = { right?: number; down?: number; growth?: number };

/** Limits the size of `zone`, then moves it inside the frame. */
export function fitZoneToFrame(zone: Rect): Rect {
  'worklet';
  const width = clampValue(zone.width, MIN_ZONE_SIDE, 1);
  const height = clampValue(zone.height, MIN_ZONE_SIDE, 1);
  const { x, y } = createCenteredRect(getRectCenter(zone), { width, height });
  return { x: clampValue(x, 0, 1 - width), y: clampValue(y, 0, 1 - height), width, height };
}

/** A drag within `cornerReach` of a corner resizes `zone`, a drag inside it moves it, and any other draws a new one. */
export function beginZoneDrag(zone: Rect | null, point: Point, cornerReach: Size): ZoneDrag {
  'worklet';
  if (zone === null) return { type: 'stretch', anchor: point, corner: point };
  const center = getRectCenter(zone);
  const corner = {
    x: point.x < center.x ? zone.x : zone.x + zone.width,
    y: point.y < center.y ? zone.y : zone.y + zone.height,
  };
  const isNearCorner =
    Math.abs(point.x - corner.x) <= cornerReach.width && Math.abs(point.y - corner.y) <= cornerReach.height;
  // The corners of a small zone reach across all of it, so its middle is reserved for moving.
  const isInMiddle = containsPoint(
    createCenteredRect(center, { width: zone.width / 2, height: zone.height / 2 }),
    point,
  );
  if (isNearCorner && !isInMiddle) {
    return { type: 'stretch', anchor: { x: 2 * center.x - corner.x, y: 2 * center.y - corner.y }, corner };
  }
  return containsPoint(zone, point) ? { type: 'move', zone } : { type: 'stretch', anchor: point, corner: point };
}

export function applyZoneDrag(drag: ZoneDrag, translation: Point): Rect {
  'worklet';
  if (drag.type === 'move') {
    const { x, y, width, height } = drag.zone;
    return fitZoneToFrame({ x: x + translation.x, y: y + translation.y, width, height });
  }
  const { anchor } = drag;
  const x = clampValue(drag.corner.x + translation.x, 0, 1);
  const y = clampValue(drag.corner.y + translation.y, 0, 1);
  return fitZoneToFrame({
    x: Math.min(x, anchor.x),
    y: Math.min(y, anchor.y),
    width: Math.abs(x - anchor.x),
    height: Math.abs(y - anchor.y),
  });
}

export function adjustZone(zone: Rect, { right = 0, down = 0, growth = 0 }: ZoneAdjustment): Rect {
  const center = getRectCenter(zone);
  return fitZoneToFrame(
    createCenteredRect(
      { x: center.x + right * ADJUSTMENT_STEP, y: center.y + down * ADJUSTMENT_STEP },
      { width: zone.width + growth * ADJUSTMENT_STEP, height: zone.height + growth * ADJUSTMENT_STEP },
    ),
  );
}
