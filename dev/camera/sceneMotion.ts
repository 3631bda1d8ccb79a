import type { Point } from '@/lib/geometry/rect';
import { clampValue } from '@/lib/geometry/scalar';

// Positions are of the bird image's top left, in background pixels.
const PERCH_POSITIONS = [
  { x: 741, y: 640 },
  { x: 716, y: 520 },
  { x: 741, y: 640 },
  { x: 764, y: 740 },
];
const OUT_OF_VIEW_POSITION = { x: 2000, y: 200 };

const HOP_INTERVAL_MS = 3200;
const HOP_DURATION_MS = 260;
const FLIGHT_DURATION_MS = 450;
const SHAKE_AMPLITUDE_PX = 4;

type BirdState = { isBirdPresent: boolean; isBirdHopping: boolean; flightStartMs: number };

function interpolatePoints(start: Point, end: Point, progress: number): Point {
  const easedProgress = (1 - Math.cos(Math.PI * clampValue(progress, 0, 1))) / 2;
  return { x: start.x + (end.x - start.x) * easedProgress, y: start.y + (end.y - start.y) * easedProgress };
}

function computeHopPosition(timestampMs: number): Point {
  const hopIndex = Math.floor(timestampMs / HOP_INTERVAL_MS);
  return interpolatePoints(
    PERCH_POSITIONS[hopIndex % PERCH_POSITIONS.length],
    PERCH_POSITIONS[(hopIndex + 1) % PERCH_POSITIONS.length],
    (timestampMs % HOP_INTERVAL_MS) / HOP_DURATION_MS,
  );
}

export function computeBirdPosition(state: BirdState, timestampMs: number): Point {
  const perchPosition = state.isBirdHopping ? computeHopPosition(timestampMs) : PERCH_POSITIONS[0];
  const flightProgress = (timestampMs - state.flightStartMs) / FLIGHT_DURATION_MS;
  return interpolatePoints(
    OUT_OF_VIEW_POSITION,
    perchPosition,
    state.isBirdPresent ? flightProgress : 1 - flightProgress,
  );
}

export function computeShakeOffset(timestampMs: number): Point {
  return { x: SHAKE_AMPLITUDE_PX * Math.sin(timestampMs / 430), y: SHAKE_AMPLITUDE_PX * Math.sin(timestampMs / 670) };
}
