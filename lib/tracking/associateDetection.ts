import { computeIntersectionOverUnion, type Rect, type Size } from '@/lib/geometry/rect';
import { computeCenterOffset } from '@/lib/geometry/rectTransforms';
import type { Detection } from '@/lib/services/detector';

import { isMatched, type TrackState } from './track';
import { computeMeanSidePx, computeOverlap } from './view';

/** While the template matches, the bird's position is known, and a detection must cover it. */
const MIN_MATCHED_OVERLAP = 0.6;
/** Otherwise the bird may have hopped clear of its box, by up to this many box sizes. */
const MAX_UNMATCHED_DISTANCE = 2;
const MAX_SIZE_RATIO = 2.2;
/** A detection under this confidence counts only where it agrees with the box. */
const MIN_RELOCATING_CONFIDENCE = 0.2;
const MIN_AGREEING_IOU = 0.4;

function computeDistancePx(first: Rect, second: Rect, frameSize: Size): number {
  const offset = computeCenterOffset(first, second);
  return Math.hypot(offset.x * frameSize.width, offset.y * frameSize.height);
}

function isPlausible({ box, confidence }: Detection, track: TrackState, frameSize: Size): boolean {
  const distancePx = computeDistancePx(box, track.box, frameSize);
  if (track.neighbors.some((neighbor) => computeDistancePx(box, neighbor, frameSize) < distancePx)) return false;
  if (computeIntersectionOverUnion(box, track.box) >= MIN_AGREEING_IOU) return true;
  if (confidence < MIN_RELOCATING_CONFIDENCE) return false;
  if (isMatched(track)) return computeOverlap(box, track.box) >= MIN_MATCHED_OVERLAP;

  const expectedSidePx = computeMeanSidePx(track.box, frameSize);
  const sizeRatio = computeMeanSidePx(box, frameSize) / expectedSidePx;
  return Math.max(sizeRatio, 1 / sizeRatio) <= MAX_SIZE_RATIO && distancePx <= MAX_UNMATCHED_DISTANCE * expectedSidePx;
}

/** Returns the detection of the tracked bird, which need not be the one with the highest confidence. */
export function associateDetection(detections: Detection[], track: TrackState, frameSize: Size): Detection | null {
  const computeScore = ({ box, confidence }: Detection): number =>
    confidence + computeIntersectionOverUnion(box, track.box);
  const plausibleDetections = detections.filter((detection) => isPlausible(detection, track, frameSize));
  return plausibleDetections.sort((first, second) => computeScore(second) - computeScore(first))[0] ?? null;
}
