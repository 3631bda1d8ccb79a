import { computeArea, intersectRects } from '@/lib/geometry/rect';
import type { Detection } from '@/lib/services/detector';

import type { ZoneMotionAnalysis } from './analyzeZoneMotion';
import type { TriggerThresholds } from './sensitivity';

/** A bird that turns its head changes a smaller area than a bird that lands. */
const MOVING_AREA_RATIO = 0.5;

/** One frame's measurements, compared with the thresholds of the chosen sensitivity. */
export type ZoneObservation = {
  timestampMs: number;
  /** The zone differs from its background. This stays true for a subject that lands and freezes. */
  hasForeground: boolean;
  isMoving: boolean;
  /** There is foreground and, when detection is used, a bird is tracked on it. */
  hasSubject: boolean;
  /** When detection is used, a bird is tracked, whether or not it moves. Otherwise there is foreground. */
  isOccupied: boolean;
  /** Meter values, as multiples of their thresholds. */
  movementLevel: number;
  birdLevel: number;
};

type Measurements = {
  timestampMs: number;
  motion: ZoneMotionAnalysis;
  track: Detection | null;
  usesDetection: boolean;
};

export function observeZone(measurements: Measurements, thresholds: TriggerThresholds): ZoneObservation {
  const { timestampMs, motion, track, usesDetection } = measurements;
  const movementLevel = motion.foregroundFraction / thresholds.minAreaFraction;
  const birdLevel = (track?.confidence ?? 0) / thresholds.minConfidence;
  const hasForeground = movementLevel >= 1;
  // Without this overlap, a bird-shaped stump and a leaf elsewhere in the zone would trigger together.
  const isTrackOnForeground =
    track !== null && motion.bounds !== null && computeArea(intersectRects(track.box, motion.bounds)) > 0;
  return {
    timestampMs,
    hasForeground,
    isMoving: motion.movingFraction >= thresholds.minAreaFraction * MOVING_AREA_RATIO,
    hasSubject: hasForeground && (!usesDetection || (birdLevel >= 1 && isTrackOnForeground)),
    isOccupied: usesDetection ? track !== null : hasForeground,
    movementLevel,
    birdLevel,
  };
}
