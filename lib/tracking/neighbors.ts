import { computeIntersectionOverUnion, type Rect } from '@/lib/geometry/rect';
import { computeCenterOffset, inflateRect, translateRect } from '@/lib/geometry/rectTransforms';

import type { InferenceResult } from './inferencePlan';
import { computeOverlap } from './view';

const MIN_NEIGHBOR_CONFIDENCE = 0.2;
/** A box that overlaps the tracked one by more than this is a part of the same bird. */
const MAX_NEIGHBOR_OVERLAP = 0.3;
const MAX_NEIGHBOR_COUNT = 8;
const SAME_BIRD_IOU = 0.4;
/** A bird that the edge of a crop cuts is often missed, so only a miss in this middle part shows that it has left. */
const EXAMINED_CROP_SCALE = 0.85;
const FULL_OVERLAP = 0.99;

/** Returns the boxes of the birds other than the one at `box`. Those that the crop could not show are kept. */
export function updateNeighbors(neighbors: Rect[], { detections, region }: InferenceResult, box: Rect): Rect[] {
  const detectedBoxes = detections
    .filter(({ confidence }) => confidence >= MIN_NEIGHBOR_CONFIDENCE)
    .map((detection) => detection.box);
  const unexaminedBoxes = neighbors.filter(
    (neighbor) =>
      computeOverlap(neighbor, inflateRect(region, EXAMINED_CROP_SCALE)) < FULL_OVERLAP &&
      detectedBoxes.every((detectedBox) => computeOverlap(neighbor, detectedBox) <= MAX_NEIGHBOR_OVERLAP),
  );
  return [...detectedBoxes, ...unexaminedBoxes]
    .filter((neighbor) => computeOverlap(neighbor, box) <= MAX_NEIGHBOR_OVERLAP)
    .slice(0, MAX_NEIGHBOR_COUNT);
}

/** Most of a box's movement is the scope's, so the neighbours are assumed to move with it. */
export function moveNeighbors(neighbors: Rect[], previousBox: Rect, box: Rect): Rect[] {
  const offset = computeCenterOffset(previousBox, box);
  return neighbors.map((neighbor) => translateRect(neighbor, offset));
}

export function isOnNeighbor(box: Rect, neighbors: Rect[]): boolean {
  return neighbors.some((neighbor) => computeIntersectionOverUnion(neighbor, box) >= SAME_BIRD_IOU);
}
