import type { Circle } from '@/lib/geometry/circle';
import { FULL_FRAME, intersectRects, type Rect } from '@/lib/geometry/rect';
import { mapSensorRectToFrame, type FrameCrop } from '@/lib/geometry/sensorSpace';

import { CELL_COUNT, listActiveCells } from './motion/zoneGrid';

const MIN_VISIBLE_SIDE = 0.02;
const MIN_ACTIVE_CELL_COUNT = CELL_COUNT / 10;

/** Returns the part of `sensorZone` in the frame, or `null` when too little is inside the frame and `circle`. */
export function findVisibleZone(sensorZone: Rect, crop: FrameCrop, circle: Circle): Rect | null {
  const zone = intersectRects(mapSensorRectToFrame(sensorZone, crop), FULL_FRAME);
  if (Math.min(zone.width, zone.height) < MIN_VISIBLE_SIDE) return null;
  return listActiveCells(zone, circle, crop.frameSize).length < MIN_ACTIVE_CELL_COUNT ? null : zone;
}
