import type { Circle } from '@/lib/geometry/circle';
import type { Point, Size } from '@/lib/geometry/rect';
import { clampValue } from '@/lib/geometry/scalar';

export const MIN_RADIUS = 0.15;
const MAX_RADIUS = 1.1;
const HANDLE_HIT_RADIUS_PT = 32;

export const HANDLE_DIRECTIONS: Point[] = [
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
];

/** Distances in view points. */
export type RingChange = { right?: number; down?: number; growth?: number };

/** A ring is a circle in the view points of a preview. */
export function mapCircleToRing({ cx, cy, r }: Circle, { width, height }: Size): Circle {
  return { cx: cx * width, cy: cy * height, r: r * Math.min(width, height) };
}

export function mapRingToCircle({ cx, cy, r }: Circle, { width, height }: Size): Circle {
  return { cx: cx / width, cy: cy / height, r: r / Math.min(width, height) };
}

/** Keeps the centre in view. A ring that the zoom has taken past MAX_RADIUS can only shrink. */
export function changeRing(ring: Circle, change: RingChange, { width, height }: Size): Circle {
  'worklet';
  const { right = 0, down = 0, growth = 0 } = change;
  const shortSide = Math.min(width, height);
  return {
    cx: clampValue(ring.cx + right, 0, width),
    cy: clampValue(ring.cy + down, 0, height),
    r: clampValue(ring.r + growth, MIN_RADIUS * shortSide, Math.max(ring.r, MAX_RADIUS * shortSide)),
  };
}

/** Returns the direction of the handle under `point`, or `null`. */
export function findHandle(ring: Circle, point: Point): Point | null {
  'worklet';
  for (const direction of HANDLE_DIRECTIONS) {
    const distance = Math.hypot(ring.cx + direction.x * ring.r - point.x, ring.cy + direction.y * ring.r - point.y);
    if (distance <= HANDLE_HIT_RADIUS_PT) return direction;
  }
  return null;
}

/** A handle follows the finger while the opposite side stays still, so each side can be matched in turn. */
export function computeDragChange(handle: Point | null, movement: Point): RingChange {
  'worklet';
  if (handle === null) return { right: movement.x, down: movement.y };
  const growth = (movement.x * handle.x + movement.y * handle.y) / 2;
  return { right: growth * handle.x, down: growth * handle.y, growth };
}
