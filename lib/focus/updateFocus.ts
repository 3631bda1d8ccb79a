import { getRectCenter, type Point, type Rect } from '@/lib/geometry/rect';
import type { TrackEvent } from '@/lib/tracking/trackingController';

/** At most 3 requests a second: each one restarts the camera's focus scan. */
const MIN_REQUEST_INTERVAL_MS = 340;
const HOLD_TIMEOUT_MS = 1000;
/** After a tap, a track elsewhere does not take the focus back for this long. */
const TAP_PRIORITY_MS = 2000;

/** The box has moved when its centre is this far from the focus point, in both box sizes and frame sizes. */
const MIN_BOX_MOVEMENT = 0.25;
const MIN_FRAME_MOVEMENT = 0.025;

export type Autofocus = {
  /** The latest requested point. */
  point: Point | null;
  isHeld: boolean;
  /** The time of the latest box; `null` once its loss has been handled. */
  trackedAtMs: number | null;
  nextRequestAtMs: number;
  timestampMs: number;
};

export type FocusEffect = { type: 'focus'; point: Point } | { type: 'hold' };

export const INITIAL_AUTOFOCUS: Autofocus = {
  point: null,
  isHeld: false,
  trackedAtMs: null,
  nextRequestAtMs: -Infinity,
  timestampMs: -Infinity,
};

function hasMoved(box: Rect, point: Point): boolean {
  const center = getRectCenter(box);
  return (
    Math.abs(center.x - point.x) > Math.max(MIN_FRAME_MOVEMENT, box.width * MIN_BOX_MOVEMENT) ||
    Math.abs(center.y - point.y) > Math.max(MIN_FRAME_MOVEMENT, box.height * MIN_BOX_MOVEMENT)
  );
}

export function applyTap(previous: Autofocus, point: Point): Autofocus {
  return {
    ...previous,
    point,
    isHeld: false,
    trackedAtMs: null,
    nextRequestAtMs: previous.timestampMs + TAP_PRIORITY_MS,
  };
}

/** Follows the box. When it has been lost for HOLD_TIMEOUT_MS, returns to `restPoint`, or holds the lens without one. */
export function updateFocus(
  previous: Autofocus,
  { timestampMs, track }: TrackEvent,
  restPoint: Point | null,
): { autofocus: Autofocus; effect: FocusEffect | null } {
  const autofocus = { ...previous, timestampMs, trackedAtMs: track === null ? previous.trackedAtMs : timestampMs };
  const nextRequestAtMs = timestampMs + MIN_REQUEST_INTERVAL_MS;

  if (track !== null) {
    const isOnBird = !previous.isHeld && previous.point !== null && !hasMoved(track.box, previous.point);
    if (isOnBird || timestampMs < previous.nextRequestAtMs) return { autofocus, effect: null };
    const point = getRectCenter(track.box);
    return { autofocus: { ...autofocus, point, isHeld: false, nextRequestAtMs }, effect: { type: 'focus', point } };
  }
  if (previous.trackedAtMs === null || timestampMs - previous.trackedAtMs <= HOLD_TIMEOUT_MS) {
    return { autofocus, effect: null };
  }
  if (restPoint === null) {
    return { autofocus: { ...autofocus, trackedAtMs: null, isHeld: true }, effect: { type: 'hold' } };
  }
  return {
    autofocus: { ...autofocus, trackedAtMs: null, point: restPoint, nextRequestAtMs },
    effect: { type: 'focus', point: restPoint },
  };
}
